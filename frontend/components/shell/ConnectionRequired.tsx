import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

interface ConnectionRequiredProps {
  onRetry: () => void;
  retrying?: boolean;
  children?: ReactNode;
}

export function ConnectionRequired({ onRetry, retrying, children }: ConnectionRequiredProps) {
  const { t } = useTranslation();
  return (
    <Screen frame="bare">
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title={t("offline.title")}
        message={t("offline.body")}
        action={{ label: t("retry"), onPress: onRetry, loading: retrying }}
      >
        {children}
      </EmptyState>
    </Screen>
  );
}
