import { tokensSchema } from "@gas-delivery/domain/schemas/account";

import { RequestError } from "@/lib/errors";
import { randomKey } from "@/lib/randomKey";
import { setOnline } from "@/lib/stores/connection";
import { amendSession, currentSession, endSession, loadSession, type Session } from "@/lib/stores/session";
import { vault } from "@/lib/vault";

import { exchange, isUnauthorized } from "./transport";

const renewals = new Map<string, Promise<void>>();

/**
 * Replaces the tokens of a session that the server no longer accepts; simultaneous callers share one refresh.
 * A rejected refresh signs out. One that gets no answer throws, and keeps the session.
 */
export function renewTokens(stale: Session): Promise<void> {
  const renewal =
    renewals.get(stale.refreshToken) ??
    vault.exclusively(() => refresh(stale)).finally(() => renewals.delete(stale.refreshToken));
  renewals.set(stale.refreshToken, renewal);
  return renewal;
}

/** An earlier refresh, or another tab, may have rotated the tokens already. */
async function isStillStored({ refreshToken }: Session) {
  await loadSession();
  return currentSession()?.refreshToken === refreshToken;
}

export async function endIfStillStored(session: Session) {
  if (await isStillStored(session)) await endSession();
}

async function refresh(stale: Session) {
  if (!(await isStillStored(stale))) return;
  const { refreshToken } = stale;
  const retryKey = currentSession()?.retryKey ?? randomKey();
  try {
    // Stored first, so that it outlasts a lost reply and a restart.
    await amendSession(stale, { retryKey });
    const reply = await exchange({ method: "POST", url: "/auth/refresh", data: { refreshToken, retryKey } });
    await amendSession(stale, { ...tokensSchema.parse(reply), retryKey: undefined });
  } catch (error) {
    if (isUnauthorized(error)) return endIfStillStored(stale);
    setOnline(false);
    throw new RequestError(null);
  }
}
