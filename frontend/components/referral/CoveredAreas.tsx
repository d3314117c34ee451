import { nearestFirst, type Pin } from "@gas-delivery/domain/geo";
import type { CoveredArea } from "@gas-delivery/domain/schemas/zone";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Group } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { useConfig } from "@/hooks/useConfig";

/** Where the app takes orders. Given an address, it marks the area that holds it or else the nearest one. */
export function CoveredAreas({ address }: { address?: Pin & { zoneId: string | null } }) {
  const { t } = useTranslation("referral");
  const areas = useConfig().data?.coveredAreas;
  if (!areas) return null;

  const listed: CoveredArea[] = address ? nearestFirst(areas, address, ({ center }) => center) : areas;
  const own = listed.find(({ id }) => id === address?.zoneId);
  const marked = own ?? (address && listed[0]);
  return (
    <Group caption={t("areas.title")}>
      {listed.length === 0 && <Text tone="secondary">{t("areas.none")}</Text>}
      {listed.map((area) => (
        <View key={area.id} accessible style={layout.row}>
          <Icon name="map-marker-radius-outline" />
          <View style={[layout.fill, layout.spread]}>
            <Text style={layout.shrink}>{area.name}</Text>
            {area === marked && <Pill tone="info" label={t(own ? "areas.yours" : "areas.nearest")} />}
          </View>
        </View>
      ))}
    </Group>
  );
}
