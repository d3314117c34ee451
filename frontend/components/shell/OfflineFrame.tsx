import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider, useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { colors } from "@/constants/colors";
import { space, stroke } from "@/constants/spacing";
import { largeTypeMaxScale } from "@/constants/typography";
import { useConnectionRetry } from "@/hooks/useConnectionRetry";
import { useOnline } from "@/hooks/useOnline";

import { BarButton } from "./BarButton";

interface OfflineFrameProps {
  onContact?: () => void;
  children: ReactNode;
}

/** Shows the offline banner above its children. */
export function OfflineFrame({ onContact, children }: OfflineFrameProps) {
  const online = useOnline();
  return (
    <>
      {!online && <Banner onContact={onContact} />}
      {/* Measured again, because the banner takes over the space under the status bar. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
}

function Banner({ onContact }: Pick<OfflineFrameProps, "onContact">) {
  const { t } = useTranslation();
  const { retry, retrying } = useConnectionRetry();
  const insets = useSafeAreaInsets();
  useAnnouncement(t("offline.banner"));

  return (
    <View testID="offline-banner" style={[styles.banner, { paddingTop: insets.top }]}>
      <View style={[layout.readable, styles.line]}>
        <View role="alert" style={styles.message}>
          <Icon name="wifi-off" size="sm" tone="warning" />
          <Text variant="label" tone="warning" maxFontSizeMultiplier={largeTypeMaxScale}>
            {t("offline.banner")}
          </Text>
        </View>
        <View style={styles.actions}>
          <BarButton label={t("retry")} onPress={retry} disabled={retrying} />
          {onContact && <BarButton label={t("offline.contact")} onPress={onContact} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: colors.warning.fill,
    borderBottomWidth: stroke.thin,
    borderBottomColor: colors.warning.border,
  },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", paddingHorizontal: space.sm },
  message: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingLeft: space.sm,
    paddingVertical: space.xs,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", maxWidth: "100%" },
});
