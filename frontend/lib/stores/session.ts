import { type Tokens, tokensSchema } from "@gas-delivery/domain/schemas/account";
import { z } from "zod";
import { create } from "zustand";

import { type AccountStorage, openAccountStorage } from "@/lib/accountStorage";
import { reportError } from "@/lib/crashReports";
import { erasePrivateFiles } from "@/lib/privateFiles";
import { vault } from "@/lib/vault";

const sessionSchema = tokensSchema.extend({ accountId: z.string() });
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
const readStoredSession = () => vault.read().then(parseSession, currentSession);

async function keep(session: Session) {
  await vault.write(JSON.stringify(session));
  await adopt(session);
}

/** Takes up the stored session: at start, and after another tab has changed it. */
export const loadSession = () => inTurn(async () => adopt(await readStoredSession()));

export const beginSession = (session: Session) => inTurn(() => keep(session));

/** Stores rotated tokens, unless the session they were issued to has ended meanwhile. */
export const replaceTokens = (previous: Session, tokens: Tokens) =>
  inTurn(async () => {
    if (currentSession()?.refreshToken === previous.refreshToken) await keep({ ...previous, ...tokens });
  });

/** Forgets the account on this device: its tokens, caches, drafts, queued messages and replies in flight. */
export const endSession = () => inTurn(() => vault.clear().finally(() => adopt(null)));

vault.watch(loadSession);
