import type { TaxData, TaxProfile } from "@gas-delivery/domain/schemas/invoice";
import { taxProfileInput } from "@gas-delivery/domain/schemas/tax-profile";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import { DeleteTaxProfileButton } from "@/components/invoices/DeleteTaxProfileButton";
import { TaxProfileFields } from "@/components/invoices/TaxProfileFields";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useHome } from "@/hooks/useHome";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useSaveTaxProfile, useTaxProfiles } from "@/hooks/useTaxProfiles";
import { raiseToast } from "@/lib/stores/toast";

import type { ScreenProps } from "../navigation/routes";

const BLANK = { rfc: "", legalName: "", taxRegime: "", cfdiUse: "", postalCode: "" };

export function TaxProfileEditorScreen({ route, navigation }: ScreenProps<"TaxProfileEditor">) {
  const { t } = useTranslation("invoices");
  const id = route.params?.taxProfileId;
  const stored = useTaxProfiles().find((profile) => profile.id === id);
  // Kept once found, so that the form outlasts the profile's deletion until the screen has closed.
  const [profile, setProfile] = useState(stored);
  if (stored && !profile) setProfile(stored);

  if (!id || profile) return <Editor profile={profile} />;
  return (
    <Screen>
      <EmptyState
        icon="card-account-details-outline"
        title={t("editor.missing")}
        action={{ label: t("editor.seeAll"), onPress: () => navigation.popTo("TaxProfiles") }}
      />
    </Screen>
  );
}

function Editor({ profile }: { profile: TaxProfile | undefined }) {
  const { t } = useTranslation("invoices");
  const home = useHome().data;
  const initial: TaxData = profile ?? { ...BLANK, email: home?.user.email ?? "" };
  const form = useSchemaForm(taxProfileInput, initial);
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = useSaveTaxProfile(profile?.id);
  const submit = form.submit(async (values) => {
    await save.mutateAsync(values);
    raiseToast({ message: t("editor.saved"), tone: "good" });
    leave();
  });
  const scrollRef = useRef<ScrollView>(null);
  const isWanted = home?.openOrders.some((order) => order.taxProfileId === profile?.id);

  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        <>
          {form.problem && <Notice tone="danger" message={form.problem} />}
          <Button
            variant="commit"
            label={t("save", { ns: "ui" })}
            onPress={submit}
            loading={form.isSubmitting}
            needsConnection
          />
        </>
      }
    >
      <Text tone="secondary">{t("editor.intro")}</Text>
      {isWanted && <Notice message={t("editor.openOrder")} />}
      <TaxProfileFields form={form} revealCodes={() => scrollRef.current?.scrollToEnd({ animated: false })} />
      {profile && <DeleteTaxProfileButton id={profile.id} onDeleted={leave} />}
    </Screen>
  );
}
