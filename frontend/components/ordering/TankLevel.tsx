import { gaugeRise, litersToSafeLevel, mostLitersFor } from "@gas-delivery/domain/liters";
import { groupThousands } from "@gas-delivery/domain/money";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/spacing";
import type { Amount } from "@/lib/ordering/amount";

import { TankPicture } from "./TankPicture";

interface TankLevelProps {
  capacity: number;
  amount: Amount;
  onUseLimit: (liters: number) => void;
}

/** What the order does to the tank, and the way back under its limit. */
export function TankLevel({ capacity, amount: { mode, liters, level }, onUseLimit }: TankLevelProps) {
  const { t } = useTranslation("ordering");
  const limit = mostLitersFor(capacity);
  const rise = gaugeRise(liters ?? 0, capacity);
  const isOver = liters !== null && liters > limit;
  // Only a warning: a gauge is inexact, and the customer pays for what goes in.
  const room = level === null ? null : litersToSafeLevel(capacity, level);
  const mayNotFit = liters !== null && room !== null && liters > room;

  function headline() {
    if (liters === null) return t("tank.size", { capacity: groupThousands(capacity) });
    if (mayNotFit) return t("tank.fits", { level, liters: groupThousands(room) });
    if (level === null) return t("tank.rise", { percent: rise });
    return t("tank.fromTo", { from: level, to: level + rise });
  }
  return (
    <View style={styles.row}>
      <TankPicture level={level ?? 0} rise={rise} isOver={isOver || mayNotFit} />
      {isOver ? (
        <Button
          variant="secondary"
          label={t("amount.useLimit", { liters: groupThousands(limit) })}
          onPress={() => onUseLimit(limit)}
          style={styles.beside}
        />
      ) : (
        <View accessible style={styles.beside}>
          <Text variant="strong" tone={mayNotFit ? "warning" : undefined}>
            {headline()}
          </Text>
          <Text variant="detail">
            {mode === "gauge" && liters !== null
              ? t("tank.accuracy")
              : t("tank.limit", { liters: groupThousands(limit) })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.md, padding: space.xs },
  beside: { flexGrow: 1, flexShrink: 1, flexBasis: "50%", minWidth: 120 },
});
