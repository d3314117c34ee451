import type { ChatMessage } from "@gas-delivery/domain/schemas/chat";
import type { Page } from "@gas-delivery/domain/schemas/common";
import { type InfiniteData, infiniteQueryOptions, type QueryClient } from "@tanstack/react-query";

import { fetchMessages } from "@/lib/api/chat";
import { surface } from "@/lib/host";
import { queryKeys } from "@/lib/queryKeys";
import { refetchAfresh } from "@/lib/refetchAfresh";

type History = InfiniteData<Page<ChatMessage>, string>;

/** A customer's thread is saved for use offline. An agent's browser keeps nobody's. */
const keyOf = (conversationId: string) =>
  surface === "console" ? queryKeys.console("messages", conversationId) : queryKeys.messages(conversationId);

/** A conversation's stored messages, newest first. */
export const historyQuery = (conversationId: string) =>
  infiniteQueryOptions({
    queryKey: keyOf(conversationId),
    queryFn: ({ pageParam }) => fetchMessages(conversationId, pageParam),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    // Live messages reach only a thread that is on screen, so opening one always asks.
    staleTime: 0,
  });

function withMessage(history: History, message: ChatMessage): History {
  const [newest, ...older] = history.pages;
  if (!newest || history.pages.some(({ items }) => items.some(({ id }) => id === message.id))) return history;
  const items = [message, ...newest.items].sort((a, b) => b.sequence - a.sequence);
  return { ...history, pages: [{ ...newest, items }, ...older] };
}

/** Adds a stored message once, however many ways it arrives: as an acknowledgement, live or fetched. */
export function recordMessage(queries: QueryClient, message: ChatMessage) {
  const queryKey = keyOf(message.conversationId);
  const state = queries.getQueryState<History>(queryKey);
  if (!state) return;
  // A reply on its way may be older than this message, and a failed one may have left a gap before it.
  if (state.fetchStatus === "fetching" || state.status !== "success") refetchAfresh(queries, queryKey);
  queries.setQueryData<History>(queryKey, (history) => history && withMessage(history, message));
}

/** Every page that is kept is fetched again on each visit, so a thread that is left keeps its newest alone. */
export function forgetOlderPages(queries: QueryClient, conversationId: string) {
  queries.setQueryData<History>(keyOf(conversationId), (history) =>
    history && history.pages.length > 1
      ? { pages: history.pages.slice(0, 1), pageParams: history.pageParams.slice(0, 1) }
      : undefined,
  );
}
