import { createAccountStore } from "@/lib/stores/createAccountStore";

/** Switched off, notifications are still stored and listed, but never shown over a screen. */
export const useNotificationPreference = createAccountStore("notification-preference", { shown: true });

export const showNotifications = (shown: boolean) => useNotificationPreference.setState({ shown });
