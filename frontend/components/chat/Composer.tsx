import { describeIssue } from "@gas-delivery/domain/messages";
import { messageInput } from "@gas-delivery/domain/schemas/chat";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { colors } from "@/constants/colors";
import { radius, space, touchTarget } from "@/constants/spacing";
import type { LinkedOrder, Thread } from "@/hooks/useThread";
import { keepChatDraft, useChatDrafts } from "@/lib/chat/drafts";
import { currentLanguage } from "@/lib/i18n";

import { composerKeys, growsWithText } from "./composerKeys";

interface ComposerProps {
  thread: Pick<Thread, "conversationId" | "send">;
  /** Goes with the next message. */
  order?: LinkedOrder;
  onUnlink: () => void;
  onType?: () => void;
}

/** Works offline too: the outbox keeps what cannot be sent. */
export function Composer({ thread: { conversationId, send }, order, onUnlink, onType }: ComposerProps) {
  const { t } = useTranslation("chat");
  const text = useChatDrafts((state) => state.drafts[conversationId] ?? "");
  const [error, setError] = useState<string>();
  const blank = text.trim() === "";

  function type(next: string) {
    keepChatDraft(conversationId, next);
    setError(undefined);
    if (next) onType?.();
  }

  function submit() {
    if (blank) return;
    const checked = messageInput.shape.text.safeParse(text);
    if (!checked.success) {
      return setError(checked.error.issues.map((issue) => describeIssue(issue, currentLanguage())).join(" "));
    }
    send(checked.data, order);
    type("");
    if (order) onUnlink();
  }

  return (
    <>
      {order && (
        <View style={[layout.row, styles.link]}>
          <Icon name="link-variant" size="sm" tone="brand" />
          <Text variant="label" tone="brand" style={layout.fill}>
            {order.number ? t("aboutOrder", { number: order.number }) : t("aboutYourOrder")}
          </Text>
          <IconButton icon="close" label={t("unlink")} onPress={onUnlink} />
        </View>
      )}
      <View style={styles.line}>
        <TextField
          label={t("message")}
          hideLabel
          placeholder={t("placeholder")}
          multiline
          value={text}
          onChangeText={type}
          error={error}
          {...composerKeys(submit)}
          containerStyle={layout.fill}
          style={[styles.input, growsWithText]}
        />
        <IconButton variant="brand" icon="send" label={t("send")} disabled={blank} onPress={submit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  link: { paddingLeft: space.md, borderRadius: radius.control, backgroundColor: colors.brandTint },
  line: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
  input: { minHeight: touchTarget, maxHeight: 3 * touchTarget },
});
