import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { space } from "@/constants/spacing";
import type { LocationState } from "@/hooks/useDeviceLocation";

export function LocateButton({ status, onPress }: { status: LocationState["status"]; onPress: () => void }) {
  const { t } = useTranslation("addresses");
  const failed = status === "denied" || status === "unavailable";
  const news = failed || status === "locating" ? t(`pin.${status}`) : undefined;
  useAnnouncement(news);
  return (
    <View style={styles.block}>
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t("pin.locate")}
        loading={status === "locating"}
        onPress={onPress}
      />
      <Text
        role="status"
        variant={failed ? "label" : "detail"}
        tone={failed ? "warning" : undefined}
        align="center"
      >
        {news ?? t("pin.locateHint")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs },
});
