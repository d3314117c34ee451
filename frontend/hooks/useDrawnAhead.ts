import { useNavigationState, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { shallow } from "zustand/shallow";

/**
 * For a screen that is drawn before it is opened. While it waits, `edition` goes up whenever `basis` changes:
 * as a key, it makes a form start from what is true at the tap, and not from what was true when it was drawn.
 */
export function useDrawnAhead(basis: unknown[]) {
  const { key } = useRoute();
  const isOpened = useNavigationState(({ routes }) => routes.some((route) => route.key === key));
  const [drawn, setDrawn] = useState({ basis, edition: 0, isOpened });

  // A jump through a browser's history can put an opened screen back to wait.
  const isStale = drawn.isOpened ? !isOpened : !shallow(drawn.basis, basis);
  if (isStale || isOpened !== drawn.isOpened)
    setDrawn({ basis, edition: drawn.edition + Number(isStale), isOpened });
  return drawn;
}
