import { groupThousands } from "@gas-delivery/domain/money";
import type { Order } from "@gas-delivery/domain/schemas/order";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { colors } from "@/constants/colors";
import { radius, space } from "@/constants/spacing";

import { Remark } from "./Remark";

interface DraftRemarksProps {
  /** Given when the sheet opened on an unfinished order. */
  onStartOver?: () => void;
  /** The address that stands in for a reordered one that was deleted. */
  movedTo?: string;
  onItsWay?: Order;
}

/** Whatever makes this order different from the one the customer expects to be placing. */
export function DraftRemarks({ onStartOver, movedTo, onItsWay }: DraftRemarksProps) {
  const { t } = useTranslation("ordering");
  return (
    <>
      {onStartOver && (
        <View style={[layout.spread, styles.resumed]}>
          <Text variant="label" tone="info" style={layout.shrink}>
            {t("resumed")}
          </Text>
          <Button variant="quiet" label={t("startOver")} onPress={onStartOver} style={styles.action} />
        </View>
      )}
      {movedTo ? (
        <Remark icon="map-marker-off-outline" tone="warning" text={t("addressGone", { address: movedTo })} />
      ) : null}
      {onItsWay && (
        <Remark
          icon="truck-delivery-outline"
          tone="warning"
          text={t("alreadyOnItsWay", { liters: groupThousands(onItsWay.litersRequested) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  resumed: {
    columnGap: 0,
    paddingLeft: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.info.fill,
  },
  action: { paddingHorizontal: space.md },
});
