import { CHANNEL_KINDS, type OfficialChannel } from "./schemas/config";

export interface ChannelMessage {
  subject: string;
  lines: readonly string[];
}

/** The link that opens a channel. WhatsApp and e-mail open with the message already written. */
export function channelLink({ kind, value }: OfficialChannel, message?: ChannelMessage): string {
  switch (kind) {
    case "phone":
      return `tel:${value.replace(/[^\d+]/g, "")}`;
    case "whatsapp": {
      const chat = `https://wa.me/${value.replace(/\D/g, "")}`;
      return message ? `${chat}?text=${encodeURIComponent(message.lines.join("\n"))}` : chat;
    }
    case "email": {
      const mailbox = `mailto:${value.split("@").map(encodeURIComponent).join("@")}`;
      if (!message) return mailbox;
      // Mail apps take "+" literally and want CRLF (RFC 6068), which rules out URLSearchParams.
      const body = encodeURIComponent(message.lines.join("\r\n"));
      return `${mailbox}?subject=${encodeURIComponent(message.subject)}&body=${body}`;
    }
    case "web":
      return value;
  }
}

/** Quickest answer first: the phone lines, then messages, then the web. Each kind keeps the operator's order. */
export const byUrgency = (channels: readonly OfficialChannel[]): OfficialChannel[] =>
  CHANNEL_KINDS.flatMap((kind) => channels.filter((channel) => channel.kind === kind));
