import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Composer } from "@/components/chat/Composer";
import { MessageList } from "@/components/chat/MessageList";
import { EmptyState } from "@/components/ui/EmptyState";
import { Footer } from "@/components/ui/Footer";
import { layout } from "@/components/ui/layout";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { Screen } from "@/components/ui/Screen";
import { useConversationDetail } from "@/hooks/useConsole";
import { type LinkedOrder, useThread } from "@/hooks/useThread";
import { useTypingSignal } from "@/hooks/useTyping";
import { isMissing } from "@/lib/errors";

import { columns } from "./columns";
import { type Column, ColumnSwitcher } from "./ColumnSwitcher";
import { CustomerPanel } from "./CustomerPanel";
import { ThreadHeader } from "./ThreadHeader";

interface OpenConversationProps {
  conversationId: string;
  /** With room for only one of the two columns. */
  narrow: boolean;
  onLeave: () => void;
}

/** The console's middle and right columns. Key it by conversation, so that a linked order never carries over. */
export function OpenConversation({ conversationId, narrow, onLeave }: OpenConversationProps) {
  const { t } = useTranslation("console");
  const thread = useThread(conversationId, "agent");
  const detail = useConversationDetail(conversationId);
  const signalTyping = useTypingSignal(conversationId);
  const [order, setOrder] = useState<LinkedOrder>();
  const [shown, show] = useState<Column>("thread");

  function link(chosen: LinkedOrder) {
    setOrder(chosen);
    show("thread");
  }

  if (isMissing(detail.error)) {
    return (
      <View style={columns.middle}>
        <EmptyState
          icon="account-outline"
          title={t("gone")}
          action={{ label: t("back"), onPress: onLeave }}
        />
      </View>
    );
  }
  const showsThread = !narrow || shown === "thread";
  const header = detail.data && (
    <ThreadHeader
      conversation={detail.data}
      level={narrow ? 1 : 2}
      lastSeen={showsThread ? thread.latest?.sequence : undefined}
      onClosed={onLeave}
    />
  );
  return (
    <View style={narrow ? layout.fill : columns.all}>
      {narrow && <ColumnSwitcher shown={shown} onShow={show} onBack={onLeave} />}
      {narrow && header}
      {showsThread && (
        <View testID="thread" style={narrow ? layout.fill : columns.middle}>
          {!narrow && header}
          <MessageList thread={thread} />
          <Footer>
            <Composer
              thread={thread}
              order={order}
              onUnlink={() => setOrder(undefined)}
              onType={signalTyping}
            />
          </Footer>
        </View>
      )}
      {(!narrow || shown === "customer") && (
        <View testID="customer-panel" style={narrow ? layout.fill : columns.side}>
          <Screen>
            <QueryBoundary query={detail}>
              {(conversation) => <CustomerPanel conversation={conversation} onLink={link} />}
            </QueryBoundary>
          </Screen>
        </View>
      )}
    </View>
  );
}
