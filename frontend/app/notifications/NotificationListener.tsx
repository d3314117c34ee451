import { NavigationContainerRefContext, useNavigation } from "@react-navigation/native";
import { use, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useNews } from "@/hooks/useNotifications";
import { useNotificationPreference } from "@/lib/push/preference";
import { dismissToast, raiseToast, useToastStore } from "@/lib/stores/toast";

import { appearanceOf } from "./appearance";
import { isShowing, openNotification } from "./destination";

/** Shows news as a toast. Mounted for as long as a customer is signed in, inside the navigation container. */
export function NotificationListener() {
  const { t } = useTranslation("notifications");
  const navigation = useNavigation();
  const container = use(NavigationContainerRefContext);
  const { shown } = useNotificationPreference();

  useNews((news) => {
    const route = container?.getCurrentRoute();
    if (!shown || route?.name === "Notifications") return;
    const [first, ...more] = news.filter((notification) => !isShowing(route, notification));
    if (!first) return;
    if (more.length > 0)
      return raiseToast({ message: t("several"), onPress: () => navigation.navigate("Notifications") });
    const { message, tone } = appearanceOf(first);
    raiseToast({ message, tone, onPress: () => openNotification(navigation, first) });
  });

  // A toast that opens one of this account's screens must not outlive its session.
  useEffect(() => () => void (useToastStore.getState().toast?.onPress && dismissToast()), []);
  return null;
}
