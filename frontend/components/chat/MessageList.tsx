import { type ReactNode, useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, type ListRenderItem, ScrollView, StyleSheet } from "react-native";

import { LastUpdated } from "@/components/shell/LastUpdated";
import { Button } from "@/components/ui/Button";
import { keyboardScrollable } from "@/components/ui/keyboardAccess";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { space } from "@/constants/spacing";
import type { Thread, ThreadMessage } from "@/hooks/useThread";

import { MessageBubble } from "./MessageBubble";

interface MessageListProps {
  thread: Thread;
  empty?: ReactNode;
  /** Keep it stable, or every bubble renders again with each message. */
  onOpenOrder?: (orderId: string) => void;
}

const keyOf = (message: ThreadMessage) => ("id" in message ? message.id : message.clientId);

/** Inverted, so that it opens on the newest message and older pages arrive without moving it. */
export function MessageList({
  thread: { role, history, messages, retry },
  empty,
  onOpenOrder,
}: MessageListProps) {
  const { t } = useTranslation("chat");
  const list = useRef<FlatList<ThreadMessage>>(null);
  const renderMessage: ListRenderItem<ThreadMessage> = useCallback(
    ({ item }) => (
      <MessageBubble
        message={item}
        own={item.senderRole === role}
        onRetry={retry}
        onOpenOrder={onOpenOrder}
      />
    ),
    [role, retry, onOpenOrder],
  );
  const loadOlder = () => history.fetchNextPage({ cancelRefetch: false });

  const [newest] = messages;
  const justWritten = newest && newest.state !== "sent" ? newest.clientId : null;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  if (!newest) {
    return (
      <ScrollView {...keyboardScrollable} contentContainerStyle={styles.content}>
        <QueryBoundary query={history}>{() => empty}</QueryBoundary>
      </ScrollView>
    );
  }
  return (
    <FlatList
      {...keyboardScrollable}
      ref={list}
      inverted
      role="log"
      aria-label={t("messages")}
      data={messages}
      keyExtractor={keyOf}
      renderItem={renderMessage}
      initialNumToRender={15}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      onEndReached={() => history.hasNextPage && !history.isFetchNextPageError && loadOlder()}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<LastUpdated query={history} />}
      ListFooterComponent={
        history.hasNextPage ? (
          <Button
            variant="quiet"
            label={t("earlier")}
            loading={history.isFetchingNextPage}
            needsConnection
            onPress={loadOlder}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
