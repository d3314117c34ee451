import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider, useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { colors } from "@/constants/colors";
import { space, stroke } from "@/constants/spacing";
import { useConnectionRetry } from "@/hooks/useConnectionRetry";
import { useOnline } from "@/hooks/useOnline";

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
      <View role="alert" style={styles.message}>
        <Icon name="wifi-off" size="sm" tone="warning" />
        <Text variant="label" tone="warning">
          {t("offline.banner")}
        </Text>
      </View>
      <Button variant="quiet" label={t("retry")} onPress={retry} disabled={retrying} style={styles.action} />
      {onContact && (
        <Button variant="quiet" label={t("offline.contact")} onPress={onContact} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingLeft: space.lg,
    paddingRight: space.sm,
    backgroundColor: colors.warning.fill,
    borderBottomWidth: stroke.thin,
    borderBottomColor: colors.warning.border,
  },
  message: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: space.xs },
  action: { paddingHorizontal: space.sm },
});
