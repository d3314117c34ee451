import { z } from "zod";
import { problem } from "../messages";

// What the server sends. These only describe shapes, so reading a long list stays cheap.
export const id = z.string();
export const pesos = z.string().meta({ description: "Pesos as decimal text", example: "980.00" });
export const instant = z.string().meta({ format: "date-time" });
export const plainDate = z.string().meta({ format: "date" });

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const errorSchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), field: z.string().optional() }),
});
export type ApiError = z.infer<typeof errorSchema>["error"];

// What people and other systems send.
export const idInput = z.guid().toLowerCase();
export const idParams = z.object({ id: idInput });
/** An id that the operator chooses, such as `monterrey-metro`. */
export const slugInput = z.string().regex(/^[A-Za-z0-9][\w.-]{0,63}$/);
export const pesosInput = z
  .string(problem("bad_amount"))
  .regex(/^\d{1,7}(\.\d{1,2})?$/, problem("bad_amount"));
export const dateInput = z.iso
  .date(problem("bad_date"))
  .refine((date) => date >= "1900", problem("bad_date"));
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** A parameter left blank, as in `?status=&limit=`, was not given. */
export const blankIsAbsent = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value) => (value === "" ? undefined : value), schema);

/** Strict, so that a misspelt dry run is not carried out for real. */
export const dryRunQuery = z.strictObject({ dryRun: z.stringbool().default(false) });

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/)
    .optional(),
  limit: blankIsAbsent(z.coerce.number().int().min(1).max(100).default(20)),
});
export type PageQuery = z.infer<typeof pageQuery>;

/** Control characters and halves of an emoji: PostgreSQL and XML cannot hold them. */
const UNPRINTABLE = /[^\t\n\r\u0020-\u007e\u00a0-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/u;

const printable = (max: number) =>
  z
    .string()
    .trim()
    .normalize("NFC")
    .max(max)
    .refine((text) => !UNPRINTABLE.test(text), problem("unprintable"));

const oneLine = (max: number) => printable(max).overwrite((text) => text.replace(/\s+/g, " "));

export const lineInput = (max: number) => oneLine(max).min(1, problem("required"));
export const paragraphInput = (max: number) => printable(max).min(1, problem("required"));
/** Left blank, it is stored as absent. */
export const optionalLineInput = (max: number) =>
  oneLine(max)
    .transform((text) => text || null)
    .nullable()
    .optional();

export const emailInput = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email(problem("bad_email")));

export const postalCodeInput = z
  .string()
  .overwrite((text) => text.replace(/^\s*c\.?\s*p\.?|\s/gi, ""))
  .regex(/^\d{5}$/, problem("bad_postal_code"));
