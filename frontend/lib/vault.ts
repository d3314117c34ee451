import * as SecureStore from "expo-secure-store";

/** Where the session's tokens are kept. */
export interface Vault {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
  /** Runs a task while no other window of the app can run one. */
  exclusively<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Reports changes made by another window of the app. */
  watch(onChange: () => void): void;
}

const KEY = "app.session";

export const vault: Vault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (value) =>
    SecureStore.setItemAsync(KEY, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(KEY),
  exclusively: (task) => task(),
  watch() {},
};
