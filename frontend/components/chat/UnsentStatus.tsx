import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { space } from "@/constants/spacing";
import { discardMessage, type UnsentMessage, useAttempts } from "@/lib/chat/outbox";
import { askToConfirm } from "@/lib/stores/dialog";

interface UnsentStatusProps {
  message: UnsentMessage;
  onRetry: (clientId: string) => void;
}

export function UnsentStatus({ message: { clientId, refusal }, onRetry }: UnsentStatusProps) {
  const { t } = useTranslation("chat");
  const sending = useAttempts(({ clientIds }) => clientIds.includes(clientId));
  useAnnouncement(sending ? undefined : t("notSent"));

  async function discard() {
    const question = { title: t("discardTitle"), confirmLabel: t("discardConfirm"), destructive: true };
    if (await askToConfirm(question)) discardMessage(clientId);
  }

  if (sending) return <Text variant="detail">{t("sending")}</Text>;
  return (
    <>
      <View style={styles.line}>
        <IconButton icon="delete-outline" tone="secondary" label={t("discard")} onPress={discard} />
        <Touchable onPress={() => onRetry(clientId)} style={[styles.line, layout.shrink]}>
          <Icon name="alert-circle-outline" size="sm" tone="danger" />
          <Text variant="label" tone="danger" style={layout.shrink}>
            {t("notSent")}
          </Text>
        </Touchable>
      </View>
      {refusal && (
        <Text variant="detail" tone="danger" align="right">
          {refusal}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.xs, maxWidth: "100%" },
});
