import type { PasswordReset } from "@gas-delivery/domain/schemas/account";
import { useMutation } from "@tanstack/react-query";

import { changePassword, requestResetCode, resetPassword } from "@/lib/api/account";

import { enterSession } from "./useSession";

export const useChangePassword = () => useMutation({ mutationFn: changePassword });

export const useRequestResetCode = () => useMutation({ mutationFn: requestResetCode });

export const useResetPassword = () =>
  useMutation({ mutationFn: async (reset: PasswordReset) => enterSession(await resetPassword(reset)) });
