import type { CloseInput } from "@gas-delivery/domain/schemas/chat";
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { closeConversation, fetchConversationDetail, fetchOpenConversations } from "@/lib/api/console";
import { queryKeys } from "@/lib/queryKeys";
import { refetchAfresh } from "@/lib/refetchAfresh";

import { useLiveEvent, useLiveSocket } from "./useLive";

/** Orders change without a word to the agents. */
const DETAIL_REFRESH_MS = 15_000;

const listKey = queryKeys.console("open");
const detailKey = (conversationId: string) => queryKeys.console("detail", conversationId);

function useConversationRefresh() {
  const queries = useQueryClient();
  return ({ conversationId }: { conversationId: string }) => {
    refetchAfresh(queries, listKey);
    refetchAfresh(queries, detailKey(conversationId));
  };
}

/** Opens the agent's socket, and keeps the list and the customer's panel in step with the server. */
export function useConsoleUpdates() {
  const queries = useQueryClient();
  const refresh = useConversationRefresh();
  useLiveSocket();
  useLiveEvent("connect", () => refetchAfresh(queries, queryKeys.console()));
  useLiveEvent("message:new", refresh);
  useLiveEvent("conversation:changed", refresh);
}

export const useOpenConversations = () =>
  useInfiniteQuery({
    queryKey: listKey,
    queryFn: ({ pageParam }) => fetchOpenConversations(pageParam),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
  });

export const useConversationDetail = (conversationId: string) =>
  useQuery({
    queryKey: detailKey(conversationId),
    queryFn: () => fetchConversationDetail(conversationId),
    staleTime: 0,
    refetchInterval: DETAIL_REFRESH_MS,
  });

export function useCloseConversation(conversationId: string) {
  const refresh = useConversationRefresh();
  return useMutation({
    mutationFn: (input: CloseInput) => closeConversation(conversationId, input),
    onSuccess: () => refresh({ conversationId }),
  });
}
