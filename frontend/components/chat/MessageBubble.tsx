import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { colors } from "@/constants/colors";
import { radius, space, stroke } from "@/constants/spacing";
import type { ThreadMessage } from "@/hooks/useThread";
import { formatRecent } from "@/lib/dates";

import { UnsentStatus } from "./UnsentStatus";

interface MessageBubbleProps {
  message: ThreadMessage;
  own: boolean;
  onRetry: (clientId: string) => void;
  onOpenOrder?: (orderId: string) => void;
}

export const MessageBubble = memo(function MessageBubble(props: MessageBubbleProps) {
  const { message, own, onRetry, onOpenOrder } = props;
  const { t } = useTranslation("chat");
  const { orderId, orderNumber } = message;
  const orderName = orderNumber ? t("order", { number: orderNumber }) : t("yourOrder");

  return (
    <View testID="message" style={[styles.row, own && styles.ownRow]}>
      <View style={[styles.bubble, own && styles.ownBubble]}>
        {message.state === "sent" ? (
          <Text selectable>{message.text}</Text>
        ) : (
          // People tap the message as readily as the line under it, which is the control that has a name.
          <Pressable accessible={false} tabIndex={-1} onPress={() => onRetry(message.clientId)}>
            <Text>{message.text}</Text>
          </Pressable>
        )}
        {orderId &&
          (onOpenOrder ? (
            <Chip icon="link-variant" label={orderName} onPress={() => onOpenOrder(orderId)} />
          ) : (
            <Pill tone="info" icon="link-variant" label={orderName} />
          ))}
      </View>
      {"sentAt" in message ? (
        <Text variant="detail">
          {own ? t("sent") : t(`from.${message.senderRole}`)} · {formatRecent(message.sentAt)}
        </Text>
      ) : (
        <UnsentStatus message={message} onRetry={onRetry} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", gap: space.xxs, paddingVertical: space.xs },
  ownRow: { alignItems: "flex-end" },
  bubble: {
    maxWidth: "85%",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: stroke.thin,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  ownBubble: { borderColor: colors.info.border, backgroundColor: colors.brandTint },
});
