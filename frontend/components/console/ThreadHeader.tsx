import type { ConversationDetail } from "@gas-delivery/domain/schemas/chat";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { useCloseConversation } from "@/hooks/useConsole";
import { errorMessage } from "@/lib/errors";
import { raiseToast } from "@/lib/stores/toast";

import { columns } from "./columns";

interface ThreadHeaderProps {
  conversation: ConversationDetail;
  /** Of the heading: 1 where the console's own title is out of sight. */
  level: 1 | 2;
  /** The sequence of the newest message on screen. */
  lastSeen: number | undefined;
  onClosed: () => void;
}

export function ThreadHeader({
  conversation: { id, open, customer },
  level,
  lastSeen,
  onClosed,
}: ThreadHeaderProps) {
  const { t } = useTranslation("console");
  const closing = useCloseConversation(id);

  const close = () =>
    closing.mutate(
      { lastSeen },
      {
        onSuccess: (after) => (after.open ? raiseToast({ message: t("stillOpen") }) : onClosed()),
        onError: (error) => raiseToast({ tone: "danger", message: errorMessage(error) }),
      },
    );

  return (
    <View style={columns.bar}>
      <Text variant="heading" aria-level={level} numberOfLines={1} style={styles.name}>
        {customer.name ?? customer.email}
      </Text>
      {open ? (
        <Button
          variant="secondary"
          icon="check"
          label={t("close")}
          onPress={close}
          loading={closing.isPending}
          disabled={lastSeen === undefined}
          needsConnection
          style={layout.shrink}
        />
      ) : (
        <Pill label={t("closed")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ name: { flex: 1, minWidth: "30%" } });
