import { createAccountStore } from "@/lib/stores/createAccountStore";

/** What has been typed and not yet sent, by conversation. */
export const useChatDrafts = createAccountStore<{ drafts: Record<string, string> }>("chat-drafts", {
  drafts: {},
});

export function keepChatDraft(conversationId: string, text: string) {
  const { [conversationId]: _replaced, ...others } = useChatDrafts.getState().drafts;
  useChatDrafts.setState({ drafts: text ? { ...others, [conversationId]: text } : others });
}
