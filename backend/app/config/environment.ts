import { describeIssue } from "@gas-delivery/domain/messages";
import { z } from "zod";
import { EXIT, Failure } from "../lib/failure";

export type Environment = Record<string, string | undefined>;

/** Names every problem at once, and quotes no value, since some are secrets. */
export class BadSettings extends Failure {
  constructor(problems: string[]) {
    super(["These settings need attention:", ...problems].join("\n  "), EXIT.usage);
  }
}

/** A rule across several variables. It is given the names that are set, and answers with its complaints. */
type Rule = (given: Set<string>) => string[];

export const oneOf =
  (names: string[], why: string): Rule =>
  (given) =>
    names.some((name) => given.has(name)) ? [] : [`${names.join(" or ")}: ${why}`];

/** Once any of `names` is set, all of them are needed, and `alsoNeeded` too. */
export const together =
  (names: string[], alsoNeeded: string[] = []): Rule =>
  (given) => {
    const cause = names.find((name) => given.has(name));
    const missing = cause ? [...names, ...alsoNeeded].filter((name) => !given.has(name)) : [];
    return missing.map((name) => `${name}: is required, because ${cause} is set`);
  };

/** A variable that is blank counts as not set. */
export function readEnvironment<Shape extends z.ZodRawShape>(
  env: Environment,
  shape: Shape,
  rules: Rule[] = [],
) {
  const values = Object.fromEntries(Object.keys(shape).map((name) => [name, env[name]?.trim() || undefined]));
  const given = new Set(Object.keys(values).filter((name) => values[name] !== undefined));
  const result = z.object(shape).safeParse(values);

  const problems = (result.error?.issues ?? []).map((issue) => {
    const name = String(issue.path[0]);
    if (!given.has(name)) return `${name}: is required`;
    return `${name}: ${issue.message.startsWith("must") ? issue.message : describeIssue(issue, "en")}`;
  });
  problems.push(...rules.flatMap((rule) => rule(given)));
  if (!result.success || problems.length > 0) throw new BadSettings([...new Set(problems)]);
  return result.data;
}

export const wholeNumber = (min: number, max: number) =>
  z
    .string()
    .refine(
      (text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
      `must be a whole number from ${min} to ${max}`,
    )
    .transform(Number);

export const choice = <const Choices extends readonly string[]>(choices: Choices) =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(choices, `must be one of ${choices.join(", ")}`));

export const commaSeparated = <Item>(item: z.ZodType<Item, string>) =>
  z
    .string()
    .transform((text) => text.split(/[,;]/).flatMap((part) => part.trim() || []))
    .pipe(z.array(item).min(1, "must hold at least one value"));

export const urlOf = (...protocols: string[]) =>
  z
    .string()
    .refine(
      (text) => URL.canParse(text) && protocols.some((name) => text.toLowerCase().startsWith(`${name}://`)),
      {
        error: `must be an address that starts with ${protocols.map((name) => `${name}://`).join(" or ")}`,
        abort: true,
      },
    );
