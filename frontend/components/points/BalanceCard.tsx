import { formatPesos } from "@gas-delivery/domain/money";
import { pointsWorth } from "@gas-delivery/domain/points";
import type { PointsPage } from "@gas-delivery/domain/schemas/points";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { layout } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { colors } from "@/constants/colors";
import { radius, space } from "@/constants/spacing";
import { formatShortDate } from "@/lib/dates";
import { countedPoints } from "@/lib/ordering/wording";
import { signedCount } from "@/lib/orders/wording";

export function BalanceCard({ statement }: { statement: PointsPage }) {
  const { t } = useTranslation("points");
  const { balance, pending, totalSaved, expiresOn } = statement;
  return (
    <Card>
      <View style={layout.row}>
        <View accessible role="status" testID="points-balance" style={layout.fill}>
          <Text variant="caption">{t("balance")}</Text>
          <Text variant="figure">{t("points", countedPoints(balance))}</Text>
          <Text variant="strong" tone={balance > 0 ? "good" : "secondary"}>
            {t("worth", { amount: formatPesos(pointsWorth(balance)) })}
          </Text>
        </View>
        <View style={styles.badge}>
          <IconBadge name="star" />
        </View>
      </View>
      <View style={styles.figures}>
        <Figure testID="points-pending" label={t("pending")} value={signedCount(pending)} />
        <Figure testID="points-saved" label={t("saved")} value={formatPesos(totalSaved)} />
      </View>
      {expiresOn && (
        <Notice
          icon="clock-outline"
          title={t("expires.title", { date: formatShortDate(expiresOn) })}
          message={t("expires.message")}
        />
      )}
    </Card>
  );
}

function Figure({ label, value, testID }: { label: string; value: string; testID: string }) {
  return (
    <View accessible testID={testID} style={styles.figure}>
      <Text variant="detail">{label}</Text>
      <Text variant="strong">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: "flex-start" },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  figure: {
    flexGrow: 1,
    minWidth: "45%",
    maxWidth: "100%",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
});
