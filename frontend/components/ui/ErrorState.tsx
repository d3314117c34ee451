import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOnline } from "@/hooks/useOnline";
import { EmptyState } from "./EmptyState";
import { useAnnouncement } from "./useAnnouncement";

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
}

export function ErrorState({ onRetry, title, message }: ErrorStateProps) {
  const { t } = useTranslation("ui");
  const online = useOnline();
  const heading = title ?? t(online ? "errorTitle" : "offlineTitle");
  useAnnouncement(heading);
  return (
    <View role="alert" style={{ flexGrow: 1 }}>
      <EmptyState
        icon={online ? "alert-circle-outline" : "wifi-off"}
        tone="warning"
        title={heading}
        message={message ?? t(online ? "errorMessage" : "offlineMessage")}
        action={{ label: t("retry"), icon: "refresh", onPress: onRetry }}
      />
    </View>
  );
}
