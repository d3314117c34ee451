import { formatPesos } from "@gas-delivery/domain/money";
import { MAX_DISCOUNT_PERCENT, POINT_VALUE, SPEND_PER_POINT } from "@gas-delivery/domain/points";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";

/** Worded from the values that price an order, so the text cannot drift from the rules. */
export function PointsRules({ expiryMonths }: { expiryMonths: number | null }) {
  const { t } = useTranslation("points");
  const rules: [IconName, string][] = [
    ["star-outline", t("rules.earn", { spend: formatPesos(SPEND_PER_POINT) })],
    ["tag-outline", t("rules.spend", { value: formatPesos(POINT_VALUE), percent: MAX_DISCOUNT_PERCENT })],
    ["undo", t("rules.back")],
    ["clock-outline", expiryMonths ? t("rules.expire", { count: expiryMonths }) : t("rules.neverExpire")],
  ];
  return (
    <Section caption={t("rules.title")}>
      {rules.map(([icon, rule]) => (
        <View key={icon} style={layout.row}>
          <Icon name={icon} />
          <Text variant="detail" tone="primary" style={layout.fill}>
            {rule}
          </Text>
        </View>
      ))}
    </Section>
  );
}
