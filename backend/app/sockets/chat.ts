import { LANGUAGES, type Language } from "@gas-delivery/domain/messages";
import {
  MAX_MESSAGES_PER_MINUTE,
  messageInput,
  typingInput,
  type MessageAck,
} from "@gas-delivery/domain/schemas/chat";
import type { Context } from "../context";
import { languageOf } from "../http/language";
import { refusalFor } from "../lib/input-refusal";
import { Refusal } from "../lib/refusal";
import { announceTyping, sendMessage, tooManyMessages } from "../services/chat/send";
import type { LiveSocket } from "./live";

/** A browser cannot set a websocket's headers, so the app names its language beside its token. */
const languageOfSocket = ({ handshake }: LiveSocket): Language =>
  LANGUAGES.find((language) => language === handshake.auth.language) ?? languageOf(handshake);

function refusalFrom(ctx: Context, err: unknown): Refusal {
  if (err instanceof Refusal) return err;
  ctx.log.error({ err }, "chat event failed");
  return new Refusal("unavailable");
}

function acceptMessages(socket: LiveSocket, ctx: Context): void {
  // One at a time: messages keep the order they were written in, and a socket holds one database connection.
  let queue = Promise.resolve();
  let waiting = 0;

  socket.on("message:send", (...received: unknown[]) => {
    const callback = received.at(-1);
    const acknowledge = (answer: MessageAck) => void (typeof callback === "function" && callback(answer));
    const refuse = (refusal: Refusal) => {
      acknowledge({ error: refusal.describe(languageOfSocket(socket)) });
      if (refusal.code === "unauthorized") socket.disconnect(true);
    };

    const input = messageInput.safeParse(received[0]);
    if (!input.success) return refuse(refusalFor(input.error, "message"));
    if (ctx.stopping.aborted) return refuse(new Refusal("unavailable"));
    if (ctx.settings.rateLimits && waiting >= MAX_MESSAGES_PER_MINUTE) return refuse(tooManyMessages());

    waiting++;
    const turn = queue;
    queue = ctx.background.start("chat message", () =>
      turn
        .then(() => sendMessage(ctx, socket.data.caller, input.data))
        .then(acknowledge, (error: unknown) => refuse(refusalFrom(ctx, error)))
        .finally(() => waiting--),
    );
  });
}

function acceptTyping(socket: LiveSocket, ctx: Context): void {
  let busy = false;

  socket.on("agent:typing", (event: unknown) => {
    const input = typingInput.safeParse(event);
    if (!input.success || busy) return;
    busy = true;
    void ctx.background.start("typing notice", () =>
      announceTyping(ctx, socket.data.caller, input.data.conversationId)
        .catch((error: unknown) => refusalFrom(ctx, error).code === "unauthorized" && socket.disconnect(true))
        .finally(() => (busy = false)),
    );
  });
}

/** What a client sends is unchecked, whatever the event types say: any arguments, with a callback or none. */
export function acceptChat(socket: LiveSocket, ctx: Context): void {
  acceptMessages(socket, ctx);
  if (socket.data.caller.user.role === "agent") acceptTyping(socket, ctx);
}
