import type { Credentials, RefreshInput, Session } from "@gas-delivery/domain/schemas/account";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

import { logIn, logOut, register } from "@/lib/api/account";
import { reportError } from "@/lib/crashReports";
import { isUnreachable, refusalOf, RequestError } from "@/lib/errors";
import { surface } from "@/lib/host";
import { i18n } from "@/lib/i18n";
import { askToConfirm } from "@/lib/stores/dialog";
import { beginSession, currentSession, endSession, useSessionStore } from "@/lib/stores/session";

export const useSignedIn = () => useSessionStore((state) => state.session !== null);

/** Tokens that never reach the server's logout expire by themselves, so a failure here can be let go. */
const revoke = (tokens: RefreshInput) => void logOut(tokens).catch(() => {});

/** Starts the session that the server granted, if the account is of the kind that this surface serves. */
export async function enterSession({ user, ...tokens }: Session) {
  const role = surface === "console" ? "agent" : "customer";
  if (user.role === role) return beginSession({ accountId: user.id, ...tokens });
  revoke(tokens);
  throw new RequestError({ code: "wrong_role", message: i18n.t(`errors.onlyFor.${role}`) });
}

export const useSignIn = () =>
  useMutation({ mutationFn: async (credentials: Credentials) => enterSession(await logIn(credentials)) });

/** An attempt whose reply was lost may have made the account, and then signing in is all that is left. */
export function useRegister() {
  const wentUnanswered = useRef(false);
  async function registerOnce(credentials: Credentials) {
    try {
      return await register(credentials);
    } catch (error) {
      wentUnanswered.current ||= isUnreachable(error);
      if (!wentUnanswered.current || refusalOf(error)?.code !== "email_taken") throw error;
      return logIn(credentials).catch(() => Promise.reject(error));
    }
  }
  return useMutation({
    mutationFn: async (credentials: Credentials) => enterSession(await registerOnce(credentials)),
  });
}

/** Works offline too. */
export function signOut() {
  const session = currentSession();
  if (session) revoke(session);
  endSession().catch(reportError);
}

/** Says first what signing out erases. */
export async function confirmSignOut() {
  const question = {
    title: i18n.t("account:signOut.title"),
    message: i18n.t("account:signOut.message"),
    confirmLabel: i18n.t("signOut"),
  };
  if (await askToConfirm(question)) signOut();
}
