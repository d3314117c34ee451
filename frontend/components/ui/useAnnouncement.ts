import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks a message on phones when it appears or changes. Browsers ignore this and need a live role on the text. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
