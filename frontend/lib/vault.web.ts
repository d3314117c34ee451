import { surface } from "./host";
import type { Vault } from "./vault";

const KEY = `${surface}.session`;

export const vault: Vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
  // Plain HTTP has no Web Locks; there the server's grace for a rotated token covers the race.
  exclusively: async (task) => await (navigator.locks ? navigator.locks.request(KEY, task) : task()),
  watch(onChange) {
    window.addEventListener("storage", ({ key }) => {
      if (key === KEY || key === null) onChange();
    });
  },
};
