import type { PlainDate } from "@gas-delivery/domain/schedule";
import { dateInput } from "@gas-delivery/domain/schemas/common";
import { Info } from "luxon";
import { BadValue, slugOf } from "./cells";

const LOCALES = ["es", "en"];
const monthNames = LOCALES.map((locale) => Info.months("long", { locale }).map(slugOf));
const weekdayNames = LOCALES.flatMap((locale) => Info.weekdays("long", { locale })).map(slugOf);

/** A spreadsheet adds a time to a date whose cell is so formatted. */
const TIME = /[T\s,]+\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?\s*([ap]\.?\s*m\.?|Z|[+-]\d{2}:?\d{2})?$/i;

const abbreviates = (word: string) => (name: string) => word.length >= 3 && name.startsWith(word);

const monthNamed = (word = ""): number =>
  Math.max(...monthNames.map((names) => names.findIndex(abbreviates(word)))) + 1;

function partsOf(text: string): (string | undefined)[] {
  const words = slugOf(text.replace(TIME, "").replace(/^(20\d\d)(\d\d)(\d\d)$/, "$1-$2-$3"))
    .split("-")
    .filter((word) => word !== "de" && word !== "del");
  if (words.length === 4 && weekdayNames.some(abbreviates(words[0] ?? ""))) words.shift();
  if (words.length !== 3) return [];
  const [first, second, third] = words;
  if (/^\d{4}$/.test(first ?? "")) return [first, second, third];
  return monthNamed(first) ? [third, first, second] : [third, second, first];
}

/** Reads 17/01/2027 (day first, as in Mexico), 2027-01-17, 17-ene-27 or "domingo, 17 de enero de 2027". */
export function readDate(text: string): PlainDate {
  const [year = "", month = "", day = ""] = partsOf(text);
  const twoDigits = (part: string | number) => String(part).padStart(2, "0");
  const date = `${year.length === 2 ? `20${year}` : year}-${twoDigits(monthNamed(month) || month)}-${twoDigits(day)}`;
  if (date.startsWith("20") && dateInput.safeParse(date).success) return date;
  if (/^\d{5}$/.test(text))
    throw new BadValue(
      "This is a spreadsheet's number for a day. Format the column as dates and save again.",
    );
  throw new BadValue(
    "Write a real date of this century with the day first, such as 17/01/2027, or as 2027-01-17.",
  );
}
