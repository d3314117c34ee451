import { lineInput } from "@gas-delivery/domain/schemas/common";
import { fileURLToPath } from "node:url";
import { z } from "zod";
import type { Settings } from "../settings";
import { channelsIn, channelVariables, webPage } from "./channels";
import { choice, commaSeparated, urlOf, wholeNumber } from "./environment";

/** The build puts the web app in dist/web, beside the server's bundle. */
const BUILT_WEB_APP = fileURLToPath(new URL("../web", import.meta.url));

export const logLevel = choice(["debug", "info", "warn", "error", "silent"]);

const NAMED_RANGES = ["loopback", "linklocal", "uniquelocal"] as const;
const address = z.union([z.enum(NAMED_RANGES), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxy = z
  .string()
  .refine(
    (text) => address.safeParse(text).success && !text.endsWith("/0"),
    `must list IP addresses, ranges such as 10.0.0.0/8 (not /0), or ${NAMED_RANGES.join(", ")}`,
  );

const origin = urlOf("https", "http")
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, "must have no path, as in https://gas.example.com")
  .transform((url) => url.origin);

/** What the demo and production both read. */
export const commonVariables = {
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(0, 65_535).default(3000),
  PUBLIC_URL: origin.optional(),
  TRUSTED_PROXIES: commaSeparated(proxy).default([]),
  WEB_DIR: z.string().default(BUILT_WEB_APP),
  COMPANY_NAME: lineInput(100).optional(),
  PRIVACY_NOTICE_URL: webPage.optional(),
  POINTS_EXPIRY_MONTHS: wholeNumber(1, 120).optional(),
  ...channelVariables,
};

type Company = Pick<Settings, "companyName" | "officialChannels" | "privacyNoticeUrl">;

/** `company` stands in for what the operator left out. */
export function commonSettings(values: z.output<z.ZodObject<typeof commonVariables>>, company: Company) {
  const channels = channelsIn(values);
  return {
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL ?? null,
    trustedProxies: values.TRUSTED_PROXIES,
    webDir: values.WEB_DIR,
    rateLimits: true,
    companyName: values.COMPANY_NAME ?? company.companyName,
    officialChannels: channels.length > 0 ? channels : company.officialChannels,
    privacyNoticeUrl: values.PRIVACY_NOTICE_URL?.href ?? company.privacyNoticeUrl,
    pointsExpiryMonths: values.POINTS_EXPIRY_MONTHS ?? null,
  } satisfies Partial<Settings>;
}
