import type { PasswordChange, PasswordReset } from "@gas-delivery/domain/schemas/account";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

import { changePassword, requestResetCode, resetPassword } from "@/lib/api/account";
import { isUnreachable, refusalOf } from "@/lib/errors";

import { enterSession } from "./useSession";

/** Tries each of `others` as the current password for as long as that is what the server refuses. */
async function changeFromAny(passwords: PasswordChange, [next, ...others]: string[]): Promise<void> {
  try {
    await changePassword(passwords);
  } catch (error) {
    if (!next || refusalOf(error)?.field !== "currentPassword") throw error;
    await changeFromAny({ ...passwords, currentPassword: next }, others);
  }
}

/** A change whose reply was lost may have been made, and then its new password is the current one. */
export function useChangePassword() {
  const unanswered = useRef(new Set<string>());
  return useMutation({
    mutationFn: (passwords: PasswordChange) => changeFromAny(passwords, [...unanswered.current]),
    onError(error, { newPassword }) {
      if (isUnreachable(error)) unanswered.current.add(newPassword);
    },
  });
}

export const useRequestResetCode = () => useMutation({ mutationFn: requestResetCode });

export const useResetPassword = () =>
  useMutation({ mutationFn: async (reset: PasswordReset) => enterSession(await resetPassword(reset)) });
