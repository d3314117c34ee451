import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { layout } from "@/components/ui/layout";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { formatDistance, type Offset } from "@/lib/map/geometry";

const STEPS = [0.02, 0.5, 5].map((km) => ({ value: km, label: formatDistance(km) }));

const MOVES = [
  { name: "west", icon: "arrow-left", north: 0, east: -1 },
  { name: "north", icon: "arrow-up", north: 1, east: 0 },
  { name: "south", icon: "arrow-down", north: -1, east: 0 },
  { name: "east", icon: "arrow-right", north: 0, east: 1 },
] as const;

/** Moves the pin without dragging: by keyboard, by screen reader, or with an unsteady hand. */
export function PinNudger({ onNudge }: { onNudge: (offset: Offset) => void }) {
  const { t } = useTranslation("addresses");
  const [stepKm, setStepKm] = useState(0.5);
  return (
    <>
      <View style={layout.row}>
        {MOVES.map(({ name, icon, north, east }) => (
          <IconButton
            key={name}
            variant="tinted"
            icon={icon}
            label={t(`pin.${name}`)}
            onPress={() => onNudge({ northKm: north * stepKm, eastKm: east * stepKm })}
            style={layout.fill}
          />
        ))}
      </View>
      <SegmentedControl label={t("pin.step")} options={STEPS} value={stepKm} onChange={setStepKm} />
    </>
  );
}
