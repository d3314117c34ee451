import type { PointsMovement } from "@gas-delivery/domain/schemas/points";
import { useTranslation } from "react-i18next";

import { FirstOrderPrompt } from "@/components/orders/FirstOrderPrompt";
import { BalanceCard } from "@/components/points/BalanceCard";
import { MovementRow } from "@/components/points/MovementRow";
import { PointsRules } from "@/components/points/PointsRules";
import { LastUpdated } from "@/components/shell/LastUpdated";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { SectionCaption } from "@/components/ui/SectionCaption";
import { Text } from "@/components/ui/Text";
import { usePoints } from "@/hooks/usePoints";

const renderMovement = (movement: PointsMovement) => <MovementRow movement={movement} />;

export function PointsScreen() {
  const { t } = useTranslation(["points", "shell"]);
  const points = usePoints();
  const statement = points.data?.pages[0];
  const nothingYet = { icon: "star-outline", title: t("emptyTitle"), message: t("emptyMessage") } as const;

  return (
    <Screen frame="tab" scroll={false}>
      <PagedList
        testID="points"
        query={points}
        renderItem={renderMovement}
        header={
          <>
            <Text variant="title">{t("shell:titles.Points")}</Text>
            {statement && (
              <>
                <LastUpdated query={points} />
                <BalanceCard statement={statement} />
                <PointsRules expiryMonths={statement.expiryMonths} />
                {statement.items.length > 0 && <SectionCaption>{t("movements")}</SectionCaption>}
              </>
            )}
          </>
        }
        empty={statement?.pending ? <EmptyState {...nothingYet} /> : <FirstOrderPrompt {...nothingYet} />}
      />
    </Screen>
  );
}
