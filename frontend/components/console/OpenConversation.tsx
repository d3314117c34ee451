import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Composer } from "@/components/chat/Composer";
import { MessageList } from "@/components/chat/MessageList";
import { EmptyState } from "@/components/ui/EmptyState";
import { Footer } from "@/components/ui/Footer";
import { Screen } from "@/components/ui/Screen";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { useConversationDetail } from "@/hooks/useConsole";
import { type LinkedOrder, useThread } from "@/hooks/useThread";
import { useTypingSignal } from "@/hooks/useTyping";
import { refusalOf } from "@/lib/errors";

import { columns } from "./columns";
import { CustomerPanel } from "./CustomerPanel";
import { ThreadHeader } from "./ThreadHeader";

interface OpenConversationProps {
  conversationId: string;
  onClosed: () => void;
}

/** The console's middle and right columns. Key it by conversation, so that a linked order never carries over. */
export function OpenConversation({ conversationId, onClosed }: OpenConversationProps) {
  const { t } = useTranslation("console");
  const thread = useThread(conversationId, "agent");
  const detail = useConversationDetail(conversationId);
  const signalTyping = useTypingSignal(conversationId);
  const [order, setOrder] = useState<LinkedOrder>();

  if (refusalOf(detail.error)?.code === "not_found") {
    return (
      <View style={columns.middle}>
        <EmptyState icon="account-outline" title={t("gone")} />
      </View>
    );
  }
  return (
    <>
      <View testID="thread" style={columns.middle}>
        {detail.data && (
          <ThreadHeader conversation={detail.data} lastSeen={thread.latest?.sequence} onClosed={onClosed} />
        )}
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
      <View testID="customer-panel" style={columns.side}>
        <Screen>
          <QueryBoundary query={detail}>
            {(conversation) => <CustomerPanel conversation={conversation} onLink={setOrder} />}
          </QueryBoundary>
        </Screen>
      </View>
    </>
  );
}
