import { gaugeRise, mostLitersFor } from "@gas-delivery/domain/liters";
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

  function headline() {
    if (liters === null) return t("tank.size", { capacity: groupThousands(capacity) });
    if (level === null || level + rise > 100) return t("tank.rise", { percent: rise });
    return t("tank.fromTo", { from: level, to: level + rise });
  }
  return (
    <View style={styles.row}>
      <TankPicture level={level ?? 0} rise={rise} isOver={isOver} />
      {isOver ? (
        <Button
          variant="secondary"
          label={t("amount.useLimit", { liters: groupThousands(limit) })}
          onPress={() => onUseLimit(limit)}
          style={styles.beside}
        />
      ) : (
        <View accessible style={styles.beside}>
          <Text variant="strong">{headline()}</Text>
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
