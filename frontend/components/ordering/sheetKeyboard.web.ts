import { type RefObject, useEffect, useEffectEvent } from "react";
import type { View } from "react-native";

/** The sheet's own input calls into native code that browsers lack. */
export { TextInput as SheetInput } from "react-native";

const TAB_STOPS = 'input, a[href], button:not(:disabled), [tabindex="0"]';

/** Does for the sheet what a browser does for a modal dialog: takes the focus, keeps it, and gives it back. */
export function useDialogKeys(dialog: RefObject<View | null>, active: boolean, onEscape: () => void) {
  const escape = useEffectEvent(onEscape);

  useEffect(() => {
    const element: unknown = dialog.current;
    if (!active || !(element instanceof HTMLElement)) return;
    const opener = document.activeElement;
    // The sheet starts below the window, and following the focus there would scroll the whole page.
    element.focus({ preventScroll: true });

    const onKey = (event: KeyboardEvent) => {
      if (event.key === "Escape") escape();
      if (event.key !== "Tab") return;
      const stops = [...element.querySelectorAll<HTMLElement>(TAB_STOPS)];
      const [first, last] = event.shiftKey ? [stops.at(-1), stops[0]] : [stops[0], stops.at(-1)];
      const focused = document.activeElement;
      if (focused !== last && focused !== element && element.contains(focused)) return;
      event.preventDefault();
      first?.focus();
    };
    // Capturing, because text inputs keep their key events to themselves.
    document.addEventListener("keydown", onKey, true);
    return () => {
      document.removeEventListener("keydown", onKey, true);
      if (opener instanceof HTMLElement) requestAnimationFrame(() => opener.focus({ preventScroll: true }));
    };
  }, [dialog, active]);
}
