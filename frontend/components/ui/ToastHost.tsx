import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "@/constants/colors";
import { maxWidth, space } from "@/constants/spacing";
import { dismissToast, useToastStore, type Toast } from "@/lib/stores/toast";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { toneIcons } from "./toneIcons";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

const visibleMs = 6000;

/** Mount once, after the navigator. The region is always there, so that browsers announce what enters it. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const { top } = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, visibleMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.region, { top: top + space.sm }]}>
      {toast && <ToastCard {...toast} />}
    </View>
  );
}

function ToastCard({ message, tone = "info", onPress }: Toast) {
  const press = () => {
    dismissToast();
    onPress?.();
  };
  return (
    <Touchable
      onPress={press}
      style={[
        layout.surface,
        layout.floating,
        layout.row,
        styles.toast,
        { backgroundColor: colors[tone].fill, borderColor: colors[tone].border },
      ]}
    >
      <Icon name={toneIcons[tone]} tone={tone} />
      <Text variant="strong" tone={tone} style={layout.fill}>
        {message}
      </Text>
      <Icon name={onPress ? "chevron-right" : "close"} tone={tone} size="sm" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  region: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: { width: "100%", maxWidth: maxWidth.overlay, padding: space.md },
});
