import type { z } from "zod";
import { en } from "./messages/en";
import { es } from "./messages/es";
import { groupThousands } from "./money";

export const LANGUAGES = ["es", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

export type MessageKey = keyof typeof en;
export type MessageValues = Record<string, string | number>;

const catalogs = { en, es };

export function messageFor(key: MessageKey, language: Language, values: MessageValues = {}): string {
  return catalogs[language][key].replace(/\{(\w+)\}/g, (_, name: string) => {
    const value = values[name] ?? "";
    return typeof value === "number" ? groupThousands(value) : value;
  });
}

/** Names a schema check's message by its key, so that one schema serves both languages. */
export const problem = (key: MessageKey): { error: MessageKey } => ({ error: key });

const isMessageKey = (text: string): text is MessageKey => text in en;

/** The message of a failed schema check, as a key and its values. */
export function explainIssue(issue: z.core.$ZodIssue): [MessageKey, MessageValues?] {
  if (isMessageKey(issue.message)) return [issue.message, issue.code === "custom" ? issue.params : undefined];
  switch (issue.code) {
    case "too_small":
      return [issue.origin === "string" ? "too_short" : "too_small", { min: Number(issue.minimum) }];
    case "too_big":
      return [issue.origin === "string" ? "too_long" : "too_big", { max: Number(issue.maximum) }];
    case "invalid_value":
      return ["wrong_choice", { choices: issue.values.join(", ") }];
    case "unrecognized_keys":
      return ["unknown_field"];
    case "invalid_type":
      return [/received (undefined|null)$/.test(issue.message) ? "required" : "wrong_value"];
    default:
      return ["wrong_value"];
  }
}

export function describeIssue(issue: z.core.$ZodIssue, language: Language): string {
  const [key, values] = explainIssue(issue);
  return messageFor(key, language, values);
}
