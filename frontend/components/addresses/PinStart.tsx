import type { CoveredArea, Zone } from "@gas-delivery/domain/schemas/zone";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { space } from "@/constants/spacing";
import { useConfig } from "@/hooks/useConfig";
import type { LocationState } from "@/hooks/useDeviceLocation";

import { PlaceChips } from "./PlaceChips";
import { TownSearch } from "./TownSearch";

interface PinStartProps {
  zones: readonly Zone[] | undefined;
  status: LocationState["status"];
  onLocate: () => void;
  onChoose: (place: CoveredArea) => void;
}

/** The ways to take the map to the right place: the phone's location, a covered area, or another city. */
export function PinStart({ zones, status, onLocate, onChoose }: PinStartProps) {
  const { t } = useTranslation("addresses");
  const areas = useConfig().data?.coveredAreas ?? [];
  const [searching, setSearching] = useState(false);
  const failed = status === "denied" || status === "unavailable";
  const news = failed || status === "locating" ? t(`pin.${status}`) : undefined;
  useAnnouncement(news);

  if (searching) return <TownSearch zones={zones} onChoose={onChoose} onCancel={() => setSearching(false)} />;
  return (
    <>
      <View style={styles.locate}>
        <Button
          icon="crosshairs-gps"
          label={t("pin.locate")}
          loading={status === "locating"}
          onPress={onLocate}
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
      <Text variant="caption">{t("pin.jump")}</Text>
      <PlaceChips places={areas} onChoose={onChoose}>
        <Chip icon="map-outline" label={t("pin.elsewhere")} onPress={() => setSearching(true)} />
      </PlaceChips>
    </>
  );
}

const styles = StyleSheet.create({
  locate: { gap: space.xs },
});
