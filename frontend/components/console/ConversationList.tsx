import type { ConversationSummary } from "@gas-delivery/domain/schemas/chat";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { layout } from "@/components/ui/layout";
import { PagedList } from "@/components/ui/PagedList";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { colors } from "@/constants/colors";
import { space } from "@/constants/spacing";
import { useOpenConversations } from "@/hooks/useConsole";
import { formatRecent } from "@/lib/dates";

interface ConversationListProps {
  selectedId: string | null;
  onSelect: (conversationId: string) => void;
}

export function ConversationList({ selectedId, onSelect }: ConversationListProps) {
  const { t } = useTranslation("console");
  const conversations = useOpenConversations();

  const renderConversation = ({ id, customer, lastMessage }: ConversationSummary) => (
    <Touchable
      aria-current={id === selectedId}
      onPress={() => onSelect(id)}
      style={[layout.surface, styles.row, id === selectedId && styles.selected]}
    >
      <View style={layout.row}>
        <Text variant="strong" numberOfLines={1} style={layout.fill}>
          {customer.name ?? customer.email}
        </Text>
        <Text variant="detail">{formatRecent(lastMessage.sentAt)}</Text>
      </View>
      <Text variant="detail" numberOfLines={2}>
        {lastMessage.text}
      </Text>
      {lastMessage.senderRole === "customer" && <Pill tone="warning" label={t("waiting")} />}
    </Touchable>
  );

  return (
    <PagedList
      testID="open-conversations"
      query={conversations}
      renderItem={renderConversation}
      header={<Text variant="heading">{t("open")}</Text>}
      empty={<EmptyState icon="forum-outline" title={t("noneOpenTitle")} message={t("noneOpenMessage")} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, padding: space.md },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
});
