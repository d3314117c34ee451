import { streetLine } from "@gas-delivery/domain/address-text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radius } from "@/constants/spacing";
import { useSelectedAddress } from "@/hooks/useSelectedAddress";

import { AddressMenu } from "./AddressMenu";

/** Names the selected address and opens the others. It draws nothing for a customer with no address. */
export function AddressSwitcher() {
  const { t } = useTranslation("addresses");
  const address = useSelectedAddress();
  const [open, setOpen] = useState(false);
  if (!address) return null;

  const name = `${address.label} · ${streetLine(address)}`;
  return (
    <>
      <Touchable
        aria-label={t("switcher.open", { address: address.zone ? name : `${name} · ${t("uncovered")}` })}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={[layout.row, styles.header]}
      >
        {address.zone ? (
          <IconBadge name="map-marker-outline" />
        ) : (
          <IconBadge name="map-marker-off-outline" tone="warning" />
        )}
        <View style={layout.fill}>
          <Text variant="caption" tone={address.zone ? undefined : "warning"}>
            {t(address.zone ? "switcher.caption" : "uncovered")}
          </Text>
          <Text variant="heading" role="none" numberOfLines={2}>
            {name}
          </Text>
        </View>
        <Icon name="chevron-down" />
      </Touchable>
      {open && <AddressMenu selectedId={address.id} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { borderRadius: radius.control },
});
