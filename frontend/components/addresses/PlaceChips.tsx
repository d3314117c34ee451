import type { CoveredArea } from "@gas-delivery/domain/schemas/zone";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { space } from "@/constants/spacing";

interface PlaceChipsProps {
  places: readonly CoveredArea[];
  onChoose: (place: CoveredArea) => void;
  children?: ReactNode;
}

export function PlaceChips({ places, onChoose, children }: PlaceChipsProps) {
  return (
    <View style={styles.chips}>
      {places.map((place) => (
        <Chip key={place.id} label={place.name} onPress={() => onChoose(place)} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
