import type { Address } from "@gas-delivery/domain/schemas/address";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { space } from "@/constants/spacing";
import { useSaveAddress } from "@/hooks/useAddressChanges";
import { useHome } from "@/hooks/useHome";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useReveal } from "@/hooks/useReveal";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { addressForm, addressFormValues, type AddressFormValues } from "@/lib/addressForm";
import { raiseToast } from "@/lib/stores/toast";

import { AddressFields } from "./AddressFields";
import { DeleteAddressButton } from "./DeleteAddressButton";
import { PinPicker } from "./PinPicker";
import { TankFields } from "./TankFields";

interface AddressFormProps {
  /** Absent for a new address. */
  address: Address | undefined;
  /** A covered address closes the screen when saved; one outside coverage is handed over instead. */
  onSavedUncovered: (address: Address) => void;
}

export function AddressForm({ address, onSavedUncovered }: AddressFormProps) {
  const { t } = useTranslation("addresses");
  const navigation = useNavigation();
  const { addresses = [], openOrders = [] } = useHome().data ?? {};
  const openOrder = openOrders.find(({ addressId }) => addressId === address?.id);
  const isOnlyAddress = addresses.every(({ id }) => id === address?.id);

  const form = useSchemaForm(
    addressForm,
    addressFormValues(address, isOnlyAddress ? t("fields.firstLabel") : ""),
  );
  const { isDirty, errors, submitCount } = form.formState;
  const leave = useLeaveGuard(isDirty);

  const { scrollRef, contentRef, partRef, reveal } = useReveal<keyof AddressFormValues>();
  const revealFirstError = useEffectEvent(() => reveal(...Object.keys(errors)));
  useEffect(() => revealFirstError(), [submitCount]);

  const saving = useSaveAddress(address?.id);
  const submit = form.submit(async (values) => {
    const saved = await saving.mutateAsync(values);
    if (!saved.inCoverage) return onSavedUncovered(saved);
    // A new address shows on the next screen, where a toast would cover it.
    if (address) raiseToast({ tone: "good", message: t("editor.saved") });
    leave();
  });

  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        <>
          {form.problem && <Notice tone="danger" message={form.problem} />}
          <Button
            variant="commit"
            label={t("editor.save")}
            onPress={submit}
            loading={form.isSubmitting}
            needsConnection
          />
        </>
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.sections}>
        {openOrder && (
          <Notice
            message={t("editor.orderKeepsCopy")}
            action={{
              label: t("editor.contact"),
              onPress: () => navigation.navigate("Contact", { orderId: openOrder.id }),
            }}
          />
        )}
        <View ref={partRef("pin")} collapsable={false}>
          <Controller
            control={form.control}
            name="pin"
            render={({ field: { ref, value, onChange }, fieldState }) => (
              <PinPicker
                ref={ref}
                value={value}
                onChange={onChange}
                missing={fieldState.invalid}
                onJump={() => reveal("pin")}
                onContact={
                  address && !address.inCoverage
                    ? () => navigation.navigate("Contact", { addressId: address.id })
                    : undefined
                }
              />
            )}
          />
        </View>
        <AddressFields form={form} partRef={partRef} />
        <View ref={partRef("tankCapacityL")} collapsable={false}>
          <TankFields form={form} />
        </View>
        {!isOnlyAddress && !address?.isDefault && (
          <Group>
            <Controller
              control={form.control}
              name="isDefault"
              render={({ field: { value = false, onChange } }) => (
                <SwitchRow
                  label={t("editor.makeDefault")}
                  detail={t("editor.makeDefaultDetail")}
                  value={value}
                  onChange={onChange}
                />
              )}
            />
          </Group>
        )}
      </View>
      {address && (
        <DeleteAddressButton address={address} hasOpenOrder={Boolean(openOrder)} onDeleted={leave} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.lg },
});
