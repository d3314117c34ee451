import { useState } from "react";
import { shallow } from "zustand/shallow";

/**
 * For a screen that is drawn before it is opened. Until then, `edition` goes up whenever `basis` changes:
 * as a key, it makes a form start from what is true at the tap, and not from what was true when it was drawn.
 */
export function useDrawnAhead(isFocused: boolean, basis: unknown[]) {
  const [drawn, setDrawn] = useState({ basis, edition: 0, isOpened: isFocused });
  if (!drawn.isOpened) {
    const isStale = !shallow(drawn.basis, basis);
    if (isStale || isFocused)
      setDrawn({ basis, edition: drawn.edition + Number(isStale), isOpened: isFocused });
  }
  return drawn;
}
