import type { TaxData, TaxProfile } from "@gas-delivery/domain/schemas/invoice";
import { taxProfileInput } from "@gas-delivery/domain/schemas/tax-profile";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { TaxProfileFields } from "@/components/invoices/TaxProfileFields";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useHome } from "@/hooks/useHome";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useDeleteTaxProfile, useSaveTaxProfile, useTaxProfiles } from "@/hooks/useTaxProfiles";
import { errorMessage } from "@/lib/errors";
import { askToConfirm } from "@/lib/stores/dialog";
import { raiseToast } from "@/lib/stores/toast";

import type { ScreenProps } from "../navigation/routes";

const BLANK = { rfc: "", legalName: "", taxRegime: "", cfdiUse: "", postalCode: "" };

export function TaxProfileEditorScreen({ route }: ScreenProps<"TaxProfileEditor">) {
  const { t } = useTranslation("invoices");
  const id = route.params?.taxProfileId;
  const stored = useTaxProfiles().find((profile) => profile.id === id);
  // Kept once found, so that the form outlasts the profile's deletion until the screen has closed.
  const [profile, setProfile] = useState(stored);
  if (stored && !profile) setProfile(stored);

  if (!id || profile) return <Editor profile={profile} />;
  return (
    <Screen>
      <EmptyState icon="card-account-details-outline" title={t("editor.missing")} />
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
    raiseToast({ message: t("editor.saved") });
    leave();
  });
  const isWanted = home?.openOrders.some((order) => order.taxProfileId === profile?.id);

  return (
    <Screen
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
      <TaxProfileFields form={form} />
      {profile && <DeleteButton id={profile.id} onDeleted={leave} />}
    </Screen>
  );
}

function DeleteButton({ id, onDeleted }: { id: string; onDeleted: () => void }) {
  const { t } = useTranslation("invoices");
  const deletion = useDeleteTaxProfile();

  async function confirmAndDelete() {
    const confirmed = await askToConfirm({
      title: t("editor.deleteTitle"),
      message: t("editor.deleteMessage"),
      confirmLabel: t("editor.deleteConfirm"),
      destructive: true,
    });
    if (confirmed) deletion.mutate(id, { onSuccess: onDeleted });
  }
  return (
    <>
      {deletion.error && <Notice tone="danger" message={errorMessage(deletion.error)} />}
      <Button
        variant="danger"
        icon="delete-outline"
        label={t("editor.delete")}
        loading={deletion.isPending}
        needsConnection
        onPress={confirmAndDelete}
      />
    </>
  );
}
