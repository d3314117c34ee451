import { useLayoutEffect, useRef, useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

const MOST_OF_WINDOW = 0.22;

/**
 * Whether the full summary takes so much of the window, through large text or a small screen, that it would hide the amount.
 * It is measured because browsers do not report their text size.
 */
export function useCramped() {
  const { height } = useWindowDimensions();
  const room = height * MOST_OF_WINDOW;
  // Only the verdict is state, so that a summary that fits does not render the sheet a second time.
  const fullHeight = useRef(0);
  const [cramped, setCramped] = useState(false);
  useLayoutEffect(() => setCramped(fullHeight.current > room), [room]);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // The slim summary would always fit, and measuring it would bring the full one back.
    fullHeight.current = Math.max(fullHeight.current, layout.height);
    if (fullHeight.current > room) setCramped(true);
  }
  return { cramped, measure };
}
