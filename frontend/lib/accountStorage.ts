import AsyncStorage from "@react-native-async-storage/async-storage";

import { reportError } from "./crashReports";
import { surface } from "./host";

/** One account's saved data. It is read whole when opened, so stores never render before their state is back. */
export interface AccountStorage {
  getItem(name: string): string | null;
  setItem(name: string, value: string): void;
  removeItem(name: string): void;
  /** Resolves once all that was set so far is on disk. */
  flush(): Promise<void>;
  /** Ignores every later write, such as a throttled save that comes after signing out. */
  close(): void;
}

const ACCOUNTS = `${surface}/account/`;

/** Opens an account's data, or with `null` the signed-out data, and erases every other account's. */
export async function openAccountStorage(accountId: string | null): Promise<AccountStorage> {
  const prefix = accountId ? `${ACCOUNTS}${accountId}/` : `${surface}/public/`;
  const values = new Map(await eraseOthersAndLoad(prefix).catch(startEmpty));
  let open = true;
  let lastWrite = Promise.resolve();

  return {
    getItem: (name) => values.get(prefix + name) ?? null,
    setItem(name, value) {
      if (!open || values.get(prefix + name) === value) return;
      values.set(prefix + name, value);
      lastWrite = AsyncStorage.setItem(prefix + name, value).catch(reportError);
    },
    removeItem(name) {
      if (open && values.delete(prefix + name)) AsyncStorage.removeItem(prefix + name).catch(reportError);
    },
    flush: () => lastWrite,
    close() {
      open = false;
    },
  };
}

async function eraseOthersAndLoad(prefix: string) {
  const keys = await AsyncStorage.getAllKeys();
  const others = keys.filter((key) => key.startsWith(ACCOUNTS) && !key.startsWith(prefix));
  if (others.length > 0) await AsyncStorage.multiRemove(others);
  // One by one, so that a value that cannot be read costs no other.
  const own = keys.filter((key) => key.startsWith(prefix));
  return (await Promise.all(own.map((key) => AsyncStorage.multiGet([key]).catch(startEmpty)))).flat();
}

function startEmpty(error: unknown) {
  reportError(error);
  return [];
}
