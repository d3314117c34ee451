import { create } from "zustand";
import type { Tone } from "@/constants/colors";

export interface Toast {
  message: string;
  tone?: Tone;
  onPress?: () => void;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a message at the top for a few seconds, in place of any that is there. */
export const raiseToast = (toast: Toast) => useToastStore.setState({ toast: { ...toast } });

export const dismissToast = () => useToastStore.setState({ toast: null });
