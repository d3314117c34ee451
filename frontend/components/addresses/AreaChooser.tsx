import { zoneAt } from "@gas-delivery/domain/coverage";
import type { CoveredArea, Zone } from "@gas-delivery/domain/schemas/zone";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { space } from "@/constants/spacing";
import { useConfig } from "@/hooks/useConfig";
import { findTowns } from "@/lib/map/towns";

interface AreaChooserProps {
  zones: readonly Zone[] | undefined;
  onChoose: (area: CoveredArea) => void;
}

const MOST_TOWNS_SHOWN = 6;

/** Takes the map to a covered area or, for people who live in none, to the city nearest to them. */
export function AreaChooser({ zones, onChoose }: AreaChooserProps) {
  const { t } = useTranslation("addresses");
  const areas = useConfig().data?.coveredAreas ?? [];
  const [typed, setTyped] = useState<string | null>(null);
  // Someone who says they live elsewhere must not end up covered by picking the nearest big city.
  const towns = findTowns(typed ?? "")
    .filter(({ center }) => !zoneAt(center, zones ?? []))
    .slice(0, MOST_TOWNS_SHOWN);

  function choose(area: CoveredArea) {
    Keyboard.dismiss();
    setTyped(null);
    onChoose(area);
  }

  return (
    <View role="group" aria-label={t("pin.jump")} style={styles.block}>
      <Text variant="caption">{t("pin.jump")}</Text>
      <View style={styles.chips}>
        {areas.map((area) => (
          <Chip key={area.id} label={area.name} onPress={() => choose(area)} />
        ))}
        {typed === null && (
          <Chip icon="map-outline" label={t("pin.elsewhere")} onPress={() => setTyped("")} />
        )}
      </View>
      {typed !== null && (
        <>
          {/* Above the field, where the keyboard can't cover them. */}
          {towns.length > 0 && (
            <View style={styles.chips}>
              {towns.map((town) => (
                <Chip
                  key={town.id}
                  icon="map-marker-outline"
                  label={town.name}
                  onPress={() => choose(town)}
                />
              ))}
            </View>
          )}
          <TextField
            label={t("pin.town")}
            hint={t(typed.trim() && towns.length === 0 ? "pin.noTown" : "pin.townHint")}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => towns[0] && choose(towns[0])}
            autoFocus
            autoCorrect={false}
            returnKeyType="search"
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm, marginTop: space.xs },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
