import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { useSessionStore } from "./session";

function signedInStorage() {
  const { session, storage } = useSessionStore.getState();
  return session ? storage : null;
}

/**
 * A zustand store of plain data that survives restarts and belongs to the signed-in account.
 * Raise `version` when its shape changes: older saved state is then discarded.
 */
export function createAccountStore<State extends object>(name: string, initial: State, version = 1) {
  const store = create<State>()(
    persist(() => initial, {
      name,
      version,
      storage: createJSONStorage(() => ({
        getItem: (key) => signedInStorage()?.getItem(key) ?? null,
        setItem: (key, value) => signedInStorage()?.setItem(key, value),
        removeItem: (key) => signedInStorage()?.removeItem(key),
      })),
      migrate: () => initial,
      // The default merges over the current state, which may be the last account's.
      merge: (saved) => Object.assign({}, initial, saved),
    }),
  );
  useSessionStore.subscribe((now, before) => {
    if (now.storage !== before.storage) void store.persist.rehydrate();
  });
  return store;
}
