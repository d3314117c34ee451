import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Composer } from "@/components/chat/Composer";
import { MessageList } from "@/components/chat/MessageList";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { space } from "@/constants/spacing";
import { useOrder } from "@/hooks/useOrder";
import { useOwnConversationId, useThread } from "@/hooks/useThread";
import { useAgentIsTyping } from "@/hooks/useTyping";

import type { ScreenProps } from "../navigation/routes";

export function ChatScreen({ route, navigation }: ScreenProps<"Chat">) {
  const { t } = useTranslation("chat");
  const thread = useThread(useOwnConversationId(), "customer");
  const typing = useAgentIsTyping();
  const orderId = route.params?.orderId;
  const number = useOrder(orderId).data?.number ?? null;
  const order = orderId ? { id: orderId, number } : undefined;
  const openOrder = useCallback(
    (id: string) => navigation.navigate("OrderDetail", { orderId: id }),
    [navigation],
  );
  useAnnouncement(thread.latest?.senderRole === "agent" ? thread.latest.text : undefined);

  return (
    <Screen
      scroll={false}
      footer={
        <Composer
          thread={thread}
          order={order}
          onUnlink={() => navigation.setParams({ orderId: undefined })}
        />
      }
    >
      <MessageList
        thread={thread}
        onOpenOrder={openOrder}
        empty={<EmptyState icon="headset" title={t("emptyTitle")} message={t("emptyMessage")} />}
      />
      <View role="status">
        {typing && (
          <Text variant="detail" style={styles.typing}>
            {t("agentTyping")}
          </Text>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  typing: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
