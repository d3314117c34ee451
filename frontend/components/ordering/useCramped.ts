import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

const MOST_OF_WINDOW = 0.22;

/**
 * Whether the full summary takes so much of the window, through large text or a small screen, that it would hide the amount.
 * It is measured because browsers do not report their text size.
 */
export function useCramped() {
  const { height } = useWindowDimensions();
  const [fullHeight, setFullHeight] = useState(0);
  const cramped = fullHeight > height * MOST_OF_WINDOW;

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // The slim summary would always fit, and measuring it would bring the full one back.
    setFullHeight((tallest) => Math.max(tallest, layout.height));
  }
  return { cramped, measure };
}
