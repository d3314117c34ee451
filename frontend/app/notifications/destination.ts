import type { AppNotification, NotificationKind } from "@gas-delivery/domain/schemas/notification";
import type { NavigationProp } from "@react-navigation/native";

import { selectAddress, useSelectedAddressStore } from "@/lib/stores/selectedAddress";

import type { Routes } from "../navigation/routes";

const SCREENS = {
  confirmed: "OrderDetail",
  en_route: "OrderDetail",
  delivered: "OrderDetail",
  cancelled: "OrderDetail",
  invoice_issued: "Invoices",
  invoice_failed: "Invoices",
  chat_reply: "Chat",
  address_covered: "Home",
} as const satisfies Record<NotificationKind, string>;

export function openNotification(
  navigation: Pick<NavigationProp<Routes>, "navigate">,
  { kind, orderId, addressId }: AppNotification,
) {
  const screen = SCREENS[kind];
  if (screen === "Home") {
    if (addressId) selectAddress(addressId);
    navigation.navigate("Tabs", { screen }, { pop: true });
  } else if (screen !== "OrderDetail") navigation.navigate(screen);
  else if (orderId) navigation.navigate(screen, { orderId });
}

/** Whether the screen in front already shows what a notification tells. */
export function isShowing(
  route: { name: string; params?: object } | undefined,
  notification: AppNotification,
) {
  const screen = SCREENS[notification.kind];
  if (route?.name !== screen) return false;
  if (screen === "Home") return useSelectedAddressStore.getState().addressId === notification.addressId;
  if (screen !== "OrderDetail") return true;
  return !!route.params && "orderId" in route.params && route.params.orderId === notification.orderId;
}
