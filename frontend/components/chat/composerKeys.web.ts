import type { KeyboardEvent } from "react";

/** Enter sends, and Shift+Enter starts a new line. */
export const composerKeys = (send: () => void): object => ({
  rows: 1,
  onKeyPress(event: KeyboardEvent) {
    if (event.key !== "Enter" || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    send();
  },
});

export const growsWithText: object = { fieldSizing: "content" };
