import { create } from "zustand";

/** Whether the server can be reached. Unknown counts as online, so nothing is disabled on a guess. */
export const useConnectionStore = create(() => ({ online: true }));

export const isOnline = () => useConnectionStore.getState().online;

export function setOnline(online: boolean) {
  if (online !== isOnline()) useConnectionStore.setState({ online });
}
