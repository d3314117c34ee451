import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { confirmSignOut } from "@/hooks/useSession";
import { restoreSession } from "@/hooks/useStartup";

/** Signing out is the way on from a keychain that never answers. */
export function SessionLocked() {
  const { t } = useTranslation();
  return (
    <Screen frame="bare" title={t("appName")}>
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t("errors.lockedTitle")}
        message={t("errors.lockedBody")}
        action={{ label: t("retry"), onPress: restoreSession }}
      >
        <Button variant="quiet" label={t("signOut")} onPress={confirmSignOut} />
      </EmptyState>
    </Screen>
  );
}
