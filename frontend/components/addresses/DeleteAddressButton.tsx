import { messageFor } from "@gas-delivery/domain/messages";
import type { Address } from "@gas-delivery/domain/schemas/address";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { useDeleteAddress } from "@/hooks/useAddressChanges";
import { useLanguage } from "@/hooks/useLanguage";
import { errorMessage } from "@/lib/errors";
import { askToConfirm } from "@/lib/stores/dialog";
import { raiseToast } from "@/lib/stores/toast";

interface DeleteAddressButtonProps {
  address: Address;
  hasOpenOrder: boolean;
  onDeleted: () => void;
}

export function DeleteAddressButton({ address, hasOpenOrder, onDeleted }: DeleteAddressButtonProps) {
  const { t } = useTranslation("addresses");
  const language = useLanguage();
  const deletion = useDeleteAddress();

  async function askAndDelete() {
    const confirmed = await askToConfirm({
      title: t("remove.title", { label: address.label }),
      message: t("remove.message"),
      confirmLabel: t("remove.confirm"),
      destructive: true,
    });
    if (!confirmed) return;
    deletion.mutate(address.id, {
      onSuccess() {
        raiseToast({ tone: "good", message: t("remove.done") });
        onDeleted();
      },
    });
  }

  return (
    <>
      <Button
        variant="danger"
        icon="delete-outline"
        label={t("remove.action")}
        onPress={askAndDelete}
        disabled={hasOpenOrder}
        loading={deletion.isPending}
        needsConnection
      />
      <FieldMessage
        align="center"
        hint={hasOpenOrder ? messageFor("address_in_use", language) : undefined}
        error={deletion.error ? errorMessage(deletion.error) : undefined}
      />
    </>
  );
}
