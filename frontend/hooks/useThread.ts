import type { Role } from "@gas-delivery/domain/schemas/account";
import type { ChatMessage } from "@gas-delivery/domain/schemas/chat";
import { useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useMemo } from "react";

import { forgetOlderPages, historyQuery, recordMessage } from "@/lib/chat/history";
import { isStoredAs, retryMessage, sendMessage, settleOutbox, useOutbox } from "@/lib/chat/outbox";
import { refetchAfresh } from "@/lib/refetchAfresh";
import { useSessionStore } from "@/lib/stores/session";

import { useLiveEvent } from "./useLive";

export interface LinkedOrder {
  id: string;
  /** Unknown if the order has never been loaded on this phone. */
  number: number | null;
}

/** A conversation has its customer's id, so even a first message can be written offline. */
export const useOwnConversationId = () => useSessionStore((state) => state.session?.accountId ?? "");

/** One conversation as `role` sees it: what is unsent, then what is stored, newest first. */
export function useThread(conversationId: string, role: Role) {
  const queries = useQueryClient();
  const history = useInfiniteQuery(historyQuery(conversationId));
  const outbox = useOutbox((state) => state.unsent);
  const record = useCallback((message: ChatMessage) => recordMessage(queries, message), [queries]);

  const stored = useMemo(() => history.data?.pages.flatMap((page) => page.items) ?? [], [history.data]);
  const messages = useMemo(() => {
    const unsent = outbox.filter(
      (each) =>
        each.conversationId === conversationId && !stored.some((message) => isStoredAs(each, message)),
    );
    return [...unsent.reverse(), ...stored];
  }, [outbox, stored, conversationId]);

  useLiveEvent("message:new", (message) => {
    if (message.conversationId === conversationId) record(message);
  });
  // A connection refetches everything that is loaded; this covers the thread that is still loading.
  useLiveEvent("connect", () => {
    if (!history.data) refetchAfresh(queries, historyQuery(conversationId).queryKey);
  });
  useEffect(() => settleOutbox(stored), [stored]);
  useEffect(() => () => forgetOlderPages(queries, conversationId), [queries, conversationId]);

  function send(text: string, order?: LinkedOrder) {
    const link = { orderId: order?.id ?? null, orderNumber: order?.number ?? null };
    void sendMessage({ conversationId, senderRole: role, text, ...link }, record);
  }
  const retry = useCallback((clientId: string) => void retryMessage(clientId, record), [record]);

  return { conversationId, role, history, messages, latest: stored.at(0), send, retry };
}

export type Thread = ReturnType<typeof useThread>;
export type ThreadMessage = Thread["messages"][number];
