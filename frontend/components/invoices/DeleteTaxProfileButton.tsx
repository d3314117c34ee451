import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useDeleteTaxProfile } from "@/hooks/useTaxProfiles";
import { errorMessage } from "@/lib/errors";
import { askToConfirm } from "@/lib/stores/dialog";

export function DeleteTaxProfileButton({ id, onDeleted }: { id: string; onDeleted: () => void }) {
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
