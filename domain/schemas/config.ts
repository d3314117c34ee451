import { z } from "zod";
import { PAYMENT_METHODS } from "./order";
import { coveredAreaSchema } from "./zone";

export const CHANNEL_KINDS = ["phone", "whatsapp", "email", "web"] as const;
export type ChannelKind = (typeof CHANNEL_KINDS)[number];

const officialChannelSchema = z.object({
  kind: z.enum(CHANNEL_KINDS),
  label: z.string(),
  value: z.string().describe("A phone number as +52…, an e-mail address or a web address"),
});
export type OfficialChannel = z.infer<typeof officialChannelSchema>;

/** What this company offers. */
export const offerSchema = z.object({
  officialChannels: z.array(officialChannelSchema),
  paymentMethods: z.array(z.enum(PAYMENT_METHODS)),
  invoicing: z.boolean(),
});
export type Offer = z.infer<typeof offerSchema>;

export const configSchema = offerSchema.extend({
  companyName: z.string(),
  coveredAreas: z.array(coveredAreaSchema),
  privacyNoticeUrl: z.string().nullable(),
  passwordResetByEmail: z.boolean(),
  demo: z
    .object({ email: z.string(), password: z.string() })
    .nullable()
    .describe("The sample sign-in, in the demo"),
});
export type AppConfig = z.infer<typeof configSchema>;
