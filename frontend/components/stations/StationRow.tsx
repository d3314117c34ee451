import type { Station } from "@gas-delivery/domain/schemas/station";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { linkProps } from "@/lib/linkProps";
import { directionsLink } from "@/lib/map/directions";
import { formatKm } from "@/lib/map/geometry";

export function StationRow({ station }: { station: Station & { km?: number } }) {
  const { t } = useTranslation("stations");
  const distance = station.km === undefined ? undefined : formatKm(station.km);
  return (
    <ListRow
      testID="station"
      aria-label={[station.name, distance, station.hours, t("directions")].filter(Boolean).join(", ")}
      icon="gas-station-outline"
      title={station.name}
      details={[distance, station.hours]}
      trailingIcon="directions"
      {...linkProps(directionsLink(station))}
    />
  );
}
