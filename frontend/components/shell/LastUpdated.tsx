import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/Text";
import { useOnline } from "@/hooks/useOnline";
import { formatRecent } from "@/lib/dates";

/** Says how old a query's data is while it cannot be refreshed; otherwise shows nothing. */
export function LastUpdated({ query }: { query: { dataUpdatedAt: number; isError: boolean } }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (query.dataUpdatedAt === 0 || (online && !query.isError)) return null;
  return (
    <Text variant="detail" align="center">
      {t("lastUpdated", { when: formatRecent(query.dataUpdatedAt) })}
    </Text>
  );
}
