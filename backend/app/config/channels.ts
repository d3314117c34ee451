import { formatPhone, readPhone } from "@gas-delivery/domain/phone";
import { emailInput } from "@gas-delivery/domain/schemas/common";
import type { OfficialChannel } from "@gas-delivery/domain/schemas/config";
import { z } from "zod";
import { commaSeparated } from "./environment";

const phoneLine = (kind: "phone" | "whatsapp") =>
  z
    .string()
    .transform(readPhone)
    .pipe(z.string("must be a Mexican number of 10 digits, or several with commas between"))
    .transform((digits): OfficialChannel => ({ kind, label: formatPhone(digits), value: `+52${digits}` }));

const mailbox = emailInput.transform((value): OfficialChannel => ({ kind: "email", label: value, value }));

/** A public page. People leave out the `https://`. */
export const webPage = z
  .string()
  .transform((text) => (text.includes("://") ? text : `https://${text}`))
  .pipe(z.httpUrl("must be a web address, such as https://example.com/pedidos"))
  .transform((text) => new URL(text))
  .refine((url) => !url.username && !url.password, "must be a web address with no user or password in it");

export const channelVariables = {
  CONTACT_PHONE: commaSeparated(phoneLine("phone")).default([]),
  CONTACT_WHATSAPP: commaSeparated(phoneLine("whatsapp")).default([]),
  CONTACT_EMAIL: commaSeparated(mailbox).default([]),
  CONTACT_WEB: webPage
    .transform((url): OfficialChannel[] => [
      { kind: "web", label: url.hostname.replace(/^www\./, ""), value: url.href },
    ])
    .default([]),
};

export function channelsIn(
  values: Record<keyof typeof channelVariables, OfficialChannel[]>,
): OfficialChannel[] {
  return [
    ...values.CONTACT_PHONE,
    ...values.CONTACT_WHATSAPP,
    ...values.CONTACT_EMAIL,
    ...values.CONTACT_WEB,
  ];
}
