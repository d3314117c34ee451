import { tokensSchema } from "@gas-delivery/domain/schemas/account";
import { z } from "zod";
import { create } from "zustand";

import { type AccountStorage, openAccountStorage } from "@/lib/accountStorage";
import { reportError } from "@/lib/crashReports";
import { erasePrivateFiles } from "@/lib/privateFiles";
import { vault } from "@/lib/vault";

const sessionSchema = tokensSchema.extend({
  accountId: z.string(),
  /** Set while a refresh has gone unanswered: with it, the server takes the same refresh again however late. */
  retryKey: z.string().optional(),
});
export type Session = z.infer<typeof sessionSchema>;

interface SessionState {
  session: Session | null;
  /** The saved data of whoever is using the app; `null` until the stored session has been read. */
  storage: AccountStorage | null;
  /** Aborted when the account leaves, which drops its requests in flight. */
  lifetime: AbortController;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  storage: null,
  lifetime: new AbortController(),
}));

export const currentSession = () => useSessionStore.getState().session;

let lastChange: Promise<unknown> = Promise.resolve();

/** Changes run one at a time, so a late token refresh cannot undo a sign-out. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const result = lastChange.then(change);
  lastChange = result.catch(() => {});
  return result;
}

async function adopt(next: Session | null) {
  const { session, storage, lifetime } = useSessionStore.getState();
  if (storage && session?.accountId === next?.accountId) return useSessionStore.setState({ session: next });

  lifetime.abort();
  storage?.close();
  await erasePrivateFiles().catch(reportError);
  const nextStorage = await openAccountStorage(next?.accountId ?? null);
  useSessionStore.setState({ session: next, storage: nextStorage, lifetime: new AbortController() });
}

function parseSession(stored: string | null): Session | null {
  try {
    return sessionSchema.parse(JSON.parse(stored ?? ""));
  } catch {
    return null;
  }
}

/** A keychain that fails to answer signs nobody out, which would erase their drafts too. */
function readStoredSession() {
  return vault.read().then(parseSession, (error: unknown) => {
    const { session, storage } = useSessionStore.getState();
    if (!storage) throw error;
    return session;
  });
}

async function keep(session: Session) {
  await vault.write(JSON.stringify(session));
  await adopt(session);
}

/** Takes up the stored session: at start, when it throws if that cannot be read, and after another tab has changed it. */
export const loadSession = () => inTurn(async () => adopt(await readStoredSession()));

export const beginSession = (session: Session) => inTurn(() => keep(session));

/** Stores a change to a session, unless that session has ended or been given other tokens meanwhile. */
export const amendSession = (previous: Session, change: Partial<Omit<Session, "accountId">>) =>
  inTurn(async () => {
    if (currentSession()?.refreshToken === previous.refreshToken) await keep({ ...previous, ...change });
  });

/** Forgets the account on this device: its tokens, caches, drafts, queued messages and replies in flight. */
export const endSession = () => inTurn(() => vault.clear().finally(() => adopt(null)));

vault.watch(() => void loadSession().catch(reportError));
