import type { Language } from "@gas-delivery/domain/messages";

/** The first of our languages that an Accept-Language header names, or Spanish. */
export function languageOf({ headers }: { headers: { "accept-language"?: string } }): Language {
  return /(?:^|,)\s*(es|en)\b/i.exec(headers["accept-language"] ?? "")?.[1]?.toLowerCase() === "en"
    ? "en"
    : "es";
}
