import { formatPesos } from "@gas-delivery/domain/money";
import type { PriceQuote } from "@gas-delivery/domain/schemas/zone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/spacing";
import { formatShortDate } from "@/lib/dates";

interface PriceCardProps {
  zoneName: string;
  price: PriceQuote;
  children: ReactNode;
}

export function PriceCard({ zoneName, price, children }: PriceCardProps) {
  const { t } = useTranslation("home");
  return (
    <Card>
      <View accessible>
        <Text variant="caption">{t("priceIn", { zone: zoneName })}</Text>
        <View style={[layout.spread, styles.onOneLine]}>
          <Text variant="figure" role="heading" aria-level={1}>
            {formatPesos(price.pricePerLiter)}{" "}
            <Text variant="strong" tone="secondary">
              {t("perLiter")}
            </Text>
          </Text>
          <Text variant="detail">{t("since", { date: formatShortDate(price.effectiveFrom) })}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  onOneLine: { alignItems: "baseline", marginTop: space.xxs },
});
