import { create } from "zustand";

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface DialogState {
  open: (Question & { resolve: (confirmed: boolean) => void }) | null;
}

export const useDialogStore = create<DialogState>(() => ({ open: null }));

export function answerDialog(confirmed: boolean) {
  useDialogStore.getState().open?.resolve(confirmed);
  useDialogStore.setState({ open: null });
}

/** Resolves to false when the question is declined, dismissed or replaced by another. */
export function askToConfirm(question: Question): Promise<boolean> {
  answerDialog(false);
  return new Promise((resolve) => useDialogStore.setState({ open: { ...question, resolve } }));
}
