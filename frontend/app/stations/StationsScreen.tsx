import { nearestFirst, type Pin } from "@gas-delivery/domain/geo";
import type { Station } from "@gas-delivery/domain/schemas/station";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { ZoneMap } from "@/components/map/ZoneMap";
import { OriginNotice } from "@/components/stations/OriginNotice";
import { StationRow } from "@/components/stations/StationRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { Screen } from "@/components/ui/Screen";
import { space } from "@/constants/spacing";
import { useDeviceLocation } from "@/hooks/useDeviceLocation";
import { useSelectedAddress } from "@/hooks/useSelectedAddress";
import { useStations } from "@/hooks/useStations";
import { useZones } from "@/hooks/useZones";
import { framing } from "@/lib/map/geometry";

const STATIONS_FRAMED = 3;
const LEAST_SPAN_KM = 3;

function ordered(stations: readonly Station[], origin: Pin | undefined): (Station & { km?: number })[] {
  if (origin) return nearestFirst(stations, origin, (station) => station);
  return [...stations].sort((a, b) => a.name.localeCompare(b.name, "es"));
}

export function StationsScreen() {
  const { t } = useTranslation("stations");
  const query = useStations();
  const zones = useZones().data;
  const address = useSelectedAddress();
  const { location, locate } = useDeviceLocation();
  useEffect(() => void locate(), [locate]);

  // The address stands in for the phone from the start, so the list never waits for a prompt or a GPS.
  const origin = location.status === "found" ? location.pin : address;
  const stations = useMemo(() => ordered(query.data ?? [], origin), [query.data, origin]);
  const camera = useMemo(
    () => framing(origin ? [origin, ...stations.slice(0, STATIONS_FRAMED)] : stations, LEAST_SPAN_KM),
    [origin, stations],
  );

  const header = (
    <View style={styles.header}>
      <ZoneMap label={t("map")} zones={zones} camera={camera} pin={origin} stations={stations} />
      <OriginNotice status={location.status} addressLabel={address?.label} onLocate={locate} />
    </View>
  );
  return (
    <Screen scroll={false}>
      <FlatList
        data={stations}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <StationRow station={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={stations.length > 0 ? header : null}
        ListEmptyComponent={
          <QueryBoundary query={query}>
            {() => (
              <EmptyState icon="gas-station-outline" title={t("emptyTitle")} message={t("emptyMessage")} />
            )}
          </QueryBoundary>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.sm, padding: space.lg },
  header: { gap: space.md, marginBottom: space.xs },
});
