import { createTransport } from "nodemailer";
import { SECOND } from "../../lib/time";
import type { MailGateway } from "./gateway";

/** A shutdown waits for mail under way, so a silent server must not hold it for minutes. */
const PATIENCE = 15 * SECOND;

/** The company's own mail server, as `smtp://user:password@host:587` or `smtps://…`. */
export function smtpMail(url: string, from: string): MailGateway {
  const transport = createTransport({
    url,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: PATIENCE,
  });
  return {
    async send(mail) {
      try {
        await transport.sendMail({ ...mail, from });
      } catch (error) {
        // A mail server's reply quotes the recipient, and this error is logged.
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        throw new Error(["The mail server did not take the message:", code, responseCode].join(" ").trim());
      }
    },
  };
}
