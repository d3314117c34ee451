import type { AppNotification } from "@gas-delivery/domain/schemas/notification";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { Group } from "@/components/ui/Group";
import { ListRow } from "@/components/ui/ListRow";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useNotifications } from "@/hooks/useNotifications";
import { formatRecent } from "@/lib/dates";
import { showNotifications, useNotificationPreference } from "@/lib/push/preference";

import type { ScreenProps } from "../navigation/routes";
import { appearanceOf } from "./appearance";
import { openNotification } from "./destination";

export function NotificationsScreen({ navigation }: ScreenProps<"Notifications">) {
  const { t } = useTranslation("notifications");
  const notifications = useNotifications();
  const { shown } = useNotificationPreference();

  function renderNotification(notification: AppNotification) {
    const { message, ...look } = appearanceOf(notification);
    return (
      <ListRow
        {...look}
        title={message}
        details={formatRecent(notification.createdAt)}
        onPress={() => openNotification(navigation, notification)}
      />
    );
  }

  return (
    <Screen scroll={false}>
      <PagedList
        query={notifications}
        renderItem={renderNotification}
        header={
          <Group>
            <SwitchRow
              icon={shown ? "bell-outline" : "bell-off-outline"}
              label={t("show")}
              detail={t("showDetail")}
              value={shown}
              onChange={showNotifications}
            />
          </Group>
        }
        empty={<EmptyState icon="bell-outline" title={t("emptyTitle")} message={t("emptyMessage")} />}
      />
    </Screen>
  );
}
