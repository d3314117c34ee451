import type { Language } from "@gas-delivery/domain/messages";

const OUR_LANGUAGES = /(?:^|,)\s*(es|en)\b[^,;]*(?:;\s*q=([\d.]+))?/g;

/** The one of our languages that an Accept-Language header prefers, or Spanish. */
export function languageOf({ headers }: { headers: { "accept-language"?: string } }): Language {
  const [preferred] = [...(headers["accept-language"] ?? "").toLowerCase().matchAll(OUR_LANGUAGES)]
    .map(([, language, weight = "1"]) => ({ language, weight: Number(weight) }))
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => b.weight - a.weight);
  return preferred?.language === "en" ? "en" : "es";
}
