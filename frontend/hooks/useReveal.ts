import { useCallback, useRef } from "react";
import type { ScrollView, View } from "react-native";

/** Scrolls named parts of a long screen to its top. `contentRef` goes on a view that holds all the parts. */
export function useReveal<Name extends string>() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const parts = useRef(new Map<Name, View | null>());

  const partRef = useCallback((name: Name) => (view: View | null) => void parts.current.set(name, view), []);

  /** Shows whichever of the parts is highest on the screen. */
  const reveal = useCallback((...names: string[]) => {
    const content = contentRef.current;
    let top = Infinity;
    for (const [name, part] of parts.current) {
      if (!content || !names.includes(name)) continue;
      part?.measureLayout(content, (_x, y) => {
        top = Math.min(top, y);
        scrollRef.current?.scrollTo({ y: top, animated: false });
      });
    }
  }, []);

  return { scrollRef, contentRef, partRef, reveal };
}
