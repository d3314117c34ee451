import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import type { ScreenProps } from "./routes";

/** Lets the screen that has just appeared finish drawing first. */
const PAUSE_MS = 300;

/** Draws the order sheet out of sight while this screen shows, so that "Order gas" only has to slide it up. */
export function useOrderSheetReady() {
  const navigation = useNavigation<ScreenProps<"Tabs">["navigation"]>();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => navigation.preload("NewOrder"), PAUSE_MS);
      return () => clearTimeout(timer);
    }, [navigation]),
  );
}
