import { formatPesos } from "@gas-delivery/domain/money";
import type { Quote } from "@gas-delivery/domain/quote";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { space } from "@/constants/spacing";
import { countedPoints } from "@/lib/ordering/wording";

const NO_AMOUNT = "—";

type QuoteProps = { quote: Quote | null };

/** What the total is made of. */
export function Breakdown({ quote }: QuoteProps) {
  const { t } = useTranslation("ordering");
  return (
    <View style={layout.spread}>
      <Text variant="detail" testID="subtotal">
        {t("summary.subtotal")} <Text variant="label">{quote ? formatPesos(quote.subtotal) : NO_AMOUNT}</Text>
      </Text>
      {quote !== null && quote.discount > 0 && (
        <Text variant="detail" testID="discount">
          {t("summary.discount")} <Text variant="label" tone="good">{`−${formatPesos(quote.discount)}`}</Text>
        </Text>
      )}
    </View>
  );
}

export function Total({ quote }: QuoteProps) {
  const { t } = useTranslation("ordering");
  const amount = quote ? formatPesos(quote.total) : NO_AMOUNT;
  useAnnouncement(quote ? t("summary.spoken", { amount }) : undefined);
  return (
    <View accessible role="status" testID="total" style={styles.total}>
      <Text variant="strong">{t("summary.total")}</Text>
      <Text variant="title" role="none">
        {amount}
      </Text>
    </View>
  );
}

export function PointsToEarn({ quote }: QuoteProps) {
  const { t } = useTranslation("ordering");
  if (!quote) return null;
  return (
    <Text variant="label" tone="brand">
      {t("summary.earns", countedPoints(quote.pointsToEarn))}
    </Text>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    alignItems: "baseline",
    columnGap: space.sm,
  },
});
