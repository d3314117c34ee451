import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { useSessionStore } from "./session";

function signedInStorage() {
  const { session, storage } = useSessionStore.getState();
  return session ? storage : null;
}

/**
 * A zustand store of plain data that survives restarts and belongs to the signed-in account.
 * A new field takes its initial value. For any other change of shape, append to `upgrades` the step from the last one.
 */
export function createAccountStore<State extends object>(
  name: string,
  initial: State,
  upgrades: ((saved: unknown) => unknown)[] = [],
) {
  const store = create<State>()(
    persist(() => initial, {
      name,
      version: upgrades.length + 1,
      storage: createJSONStorage(() => ({
        getItem: (key) => signedInStorage()?.getItem(key) ?? null,
        setItem: (key, value) => signedInStorage()?.setItem(key, value),
        removeItem: (key) => signedInStorage()?.removeItem(key),
      })),
      migrate: (saved, version) =>
        upgrades.slice(version - 1).reduce((state, upgrade) => upgrade(state), saved) as State,
      // The default merges over the current state, which may be the last account's.
      merge: (saved) => Object.assign({}, initial, saved),
    }),
  );
  useSessionStore.subscribe((now, before) => {
    if (now.storage !== before.storage) void store.persist.rehydrate();
  });
  return store;
}
