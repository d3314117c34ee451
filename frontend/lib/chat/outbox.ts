import type { ChatMessage, MessageAck } from "@gas-delivery/domain/schemas/chat";
import { create } from "zustand";

import { probeServer } from "@/lib/api/health";
import { connectedSocket, type LiveSocket } from "@/lib/live";
import { randomKey } from "@/lib/randomKey";
import { isOnline } from "@/lib/stores/connection";
import { createAccountStore } from "@/lib/stores/createAccountStore";

const ACKNOWLEDGEMENT_MS = 8_000;
const CONNECTION_MS = 3_000;
const LOOK_EVERY_MS = 50;

type WrittenMessage = Pick<ChatMessage, "conversationId" | "senderRole" | "text" | "orderId" | "orderNumber">;

/**
 * A message starts `queued`. An acknowledgement makes it `sent`, and it leaves the outbox for the history;
 * a refusal or a silence makes it `failed`. Nothing but a tap starts another attempt.
 */
export interface UnsentMessage extends WrittenMessage {
  clientId: string;
  state: "queued" | "failed";
  /** The server's words, if it refused the message. */
  refusal: string | null;
}

type OnSent = (message: ChatMessage) => void;

export const useOutbox = createAccountStore<{ unsent: UnsentMessage[] }>("outbox", { unsent: [] });

/** The client ids with an attempt under way. Never saved: after a restart there is none. */
export const useAttempts = create<{ clientIds: string[] }>(() => ({ clientIds: [] }));

const changeOutbox = (change: (unsent: UnsentMessage[]) => UnsentMessage[]) =>
  useOutbox.setState(({ unsent }) => ({ unsent: change(unsent) }));

const findUnsent = (clientId: string) =>
  useOutbox.getState().unsent.find((each) => each.clientId === clientId);

function mark(clientId: string, state: UnsentMessage["state"], refusal: string | null = null) {
  changeOutbox((unsent) =>
    unsent.map((each) => (each.clientId === clientId ? { ...each, state, refusal } : each)),
  );
}

export const discardMessage = (clientId: string) =>
  changeOutbox((unsent) => unsent.filter((each) => each.clientId !== clientId));

export const isStoredAs = (unsent: UnsentMessage, stored: ChatMessage) =>
  unsent.clientId === stored.clientId &&
  unsent.senderRole === stored.senderRole &&
  unsent.conversationId === stored.conversationId;

/** Lets go of messages that the server turns out to have, although their acknowledgement was lost. */
export function settleOutbox(stored: ChatMessage[]) {
  for (const unsent of useOutbox.getState().unsent) {
    if (stored.some((message) => isStoredAs(unsent, message))) discardMessage(unsent.clientId);
  }
}

/** A socket can still call itself connected after the network has gone. */
const usableSocket = () => (isOnline() ? connectedSocket() : null);

/** A tap often comes just after the app opens or the network returns, a moment before the socket is up. */
async function socketOnceConnected(): Promise<LiveSocket | null> {
  for (let waited = 0; waited < CONNECTION_MS && isOnline() && !connectedSocket(); waited += LOOK_EVERY_MS) {
    await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
  }
  return usableSocket();
}

async function transmit(socket: LiveSocket | null, clientId: string, onSent: OnSent) {
  // It may have been settled, or its account may have left, while the socket was awaited.
  const message = findUnsent(clientId);
  if (!socket || !message) return;

  const { conversationId, text, orderId } = message;
  const answer: MessageAck | null = await socket
    .timeout(ACKNOWLEDGEMENT_MS)
    .emitWithAck("message:send", { conversationId, text, orderId, clientId })
    .catch(() => null);
  if (!answer || "error" in answer) return mark(clientId, "failed", answer?.error.message);
  onSent(answer);
  discardMessage(clientId);
}

async function attempt(clientId: string, work: () => Promise<void>) {
  if (useAttempts.getState().clientIds.includes(clientId)) return;
  useAttempts.setState(({ clientIds }) => ({ clientIds: [...clientIds, clientId] }));
  await work();
  useAttempts.setState(({ clientIds }) => ({ clientIds: clientIds.filter((each) => each !== clientId) }));
}

/** Saves the message, and sends it unless the phone is offline. */
export function sendMessage(written: WrittenMessage, onSent: OnSent): Promise<void> {
  const clientId = randomKey();
  changeOutbox((unsent) => [...unsent, { ...written, clientId, state: "queued", refusal: null }]);
  return attempt(clientId, async () => transmit(await socketOnceConnected(), clientId, onSent));
}

/** Sends it again under the same client id, so the server stores it once however many attempts arrive. */
export function retryMessage(clientId: string, onSent: OnSent): Promise<void> {
  return attempt(clientId, async () => {
    mark(clientId, "queued");
    if (!isOnline()) await probeServer();
    await transmit(await socketOnceConnected(), clientId, onSent);
  });
}
