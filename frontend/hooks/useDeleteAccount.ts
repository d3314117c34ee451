import { useMutation } from "@tanstack/react-query";

import { deleteAccount } from "@/lib/api/account";
import { i18n } from "@/lib/i18n";
import { endSession } from "@/lib/stores/session";
import { raiseToast } from "@/lib/stores/toast";

export const useDeleteAccount = () =>
  useMutation({
    mutationFn: deleteAccount,
    async onSuccess() {
      await endSession();
      raiseToast({ message: i18n.t("account:deletion.done"), tone: "good" });
    },
  });
