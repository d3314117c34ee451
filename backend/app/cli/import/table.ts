import { MAX_IMPORT_ROWS } from "@gas-delivery/domain/schemas/coverage-admin";
import { CsvError, parse } from "csv-parse/sync";
import { isDeepStrictEqual } from "node:util";
import { BadValue, located, slugOf } from "./cells";
import { ENCODING_HINT, refuseImport } from "./file";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_WITHIN_ROWS = 50;

export interface Column {
  /** The headers that name it. The first is the one to suggest. */
  headers: string[];
  optional?: boolean;
  decimal?: boolean;
}

export interface Row<Name extends string> {
  /** Whether the file has this optional column. */
  has(name: Name): boolean;
  read<Value>(name: Name, reader: (text: string) => Value): Value;
}

/** An item to import, and where it came from. */
export interface Entry<Item> {
  item: Item;
  rowNumber: number;
  /** Such as `Row 4, column C (Precio)`. */
  place(name: string): string;
}

interface TableFormat<Name extends string, Item> {
  columns: Record<Name, Column>;
  itemOf(row: Row<Name>): Item;
  /** Rows with the same key must agree, and count once. A clash is reported in the column `name`. */
  unique: { name: NoInfer<Name>; keyOf(item: Item): string; what: string };
}

const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : "") + String.fromCharCode(65 + (index % 26));

/** Notes that leave a header's meaning alone, unlike "($/kg)" or "(sin IVA)". */
const HARMLESS_NOTE = /^((mxn|pesos|l|lt|litro|liter|por|per|con|iva|dd|mm|aaaa|yyyy|grados|degrees)(-|$))*$/;

/** "Precio por litro ($/L)", "precio_por_litro" and "PrecioPorLitro" are one header. */
function headerKey(text: string): string {
  const bare = text.replace(/[([].*?[)\]]/g, (note) => (HARMLESS_NOTE.test(slugOf(note)) ? "" : note));
  return slugOf(bare).replaceAll("-", "");
}

function rowsOf(text: string, delimiter: string, to?: number): string[][] {
  const rows = parse(text, {
    delimiter,
    to,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_records_with_error: to !== undefined,
  });
  return rows.map((cells) => cells.map((cell) => cell.trim()));
}

/** The first row that names the most columns, and the delimiter that shows it. */
function findHeader(text: string, columns: [string, Column][]) {
  const keys = columns.map(([name, { headers }]) => ({ name, known: headers.map(headerKey) }));
  const candidates = DELIMITERS.flatMap((delimiter) =>
    rowsOf(text, delimiter, HEADER_WITHIN_ROWS).map((cells, index) => {
      const names = cells.map(headerKey).map((key) => keys.find(({ known }) => known.includes(key))?.name);
      return { delimiter, index, cells, names, score: new Set(names.filter(Boolean)).size };
    }),
  );
  const [best] = candidates.sort((a, b) => b.score - a.score);
  const suggest = ([, { headers }]: [string, Column]) => `"${headers[0]}" (or "${headers[1]}")`;
  const missing = columns
    .filter(([name, { optional }]) => !optional && !best?.names.includes(name))
    .map(suggest)
    .join(", ");
  if (!best?.score) {
    throw refuseImport([
      `No header row was found. It needs the columns ${missing}.`,
      `If the file has one, it may not be UTF-8. ${ENCODING_HINT}`,
    ]);
  }
  if (missing) throw refuseImport([`Row ${best.index + 1}, the header, lacks the column ${missing}.`]);

  for (const [position, name] of best.names.entries()) {
    const first = best.names.indexOf(name);
    if (name && first < position) {
      const both = [first, position].map((at) => `${columnLetter(at)} (${best.cells[at]})`).join(" and ");
      throw refuseImport([`Row ${best.index + 1}: columns ${both} mean the same. Rename or remove one.`]);
    }
  }
  return best;
}

type Header = ReturnType<typeof findHeader>;

const spills = (cells: string[], header: Header): boolean =>
  cells.slice(header.cells.findLastIndex(Boolean) + 1).some(Boolean);

/** An unquoted `10,61` among commas would pass for 10, with 61 in a column that nobody reads. */
const looksSplit = (cells: string[], at: number, header: Header): boolean =>
  header.delimiter === "," &&
  !header.names[at + 1] &&
  /^[-$\s]*\d+,\d+$/.test(`${cells[at]},${cells[at + 1]}`);

function bodyOf(text: string, header: Header) {
  try {
    return rowsOf(text, header.delimiter)
      .map((cells, index) => ({ cells, rowNumber: index + 1 }))
      .slice(header.index + 1)
      .filter(({ cells }) => cells.some(Boolean) && !isDeepStrictEqual(cells, header.cells));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw refuseImport([
      `Row ${Number(error.records) + 1}: a quotation mark opens a cell and none closes it.`,
    ]);
  }
}

/** Reads CSV as offices save it. Rows are numbered as a spreadsheet shows them, and every bad one is reported. */
export function readTable<Name extends string, Item>(
  text: string,
  { columns, itemOf, unique }: TableFormat<Name, Item>,
): Entry<Item>[] {
  const header = findHeader(text, Object.entries<Column>(columns));
  const body = bodyOf(text, header);
  if (body.length === 0) throw refuseImport(["There are no rows under the header."]);
  if (body.length > MAX_IMPORT_ROWS)
    throw refuseImport([`There are more than ${MAX_IMPORT_ROWS} rows. Split the file.`]);

  const entries = new Map<string, Entry<Item>>();
  const problems: string[] = [];
  for (const { cells, rowNumber } of body) {
    const place = (name: string) => {
      const at = header.names.indexOf(name);
      return at < 0
        ? `Row ${rowNumber}`
        : `Row ${rowNumber}, column ${columnLetter(at)} (${header.cells[at]})`;
    };
    const read: Row<Name>["read"] = (name, reader) => {
      const at = header.names.indexOf(name);
      const cell = cells[at];
      if (!cell) throw new BadValue(`${place(name)}: it is empty.`);
      return located(`${place(name)}: ${JSON.stringify(cell.slice(0, 60))}`, () => {
        if (columns[name].decimal && looksSplit(cells, at, header)) {
          throw new BadValue(
            `The next cell, ${cells[at + 1]}, could be its decimals. Write them after a dot, as in 10.00.`,
          );
        }
        return reader(cell);
      });
    };

    try {
      if (spills(cells, header)) {
        throw new BadValue(
          `Row ${rowNumber}: it has more cells than the header. Put quotes around a value that holds ${JSON.stringify(header.delimiter)}.`,
        );
      }
      const item = itemOf({ read, has: (name) => header.names.includes(name) });
      const earlier = entries.get(unique.keyOf(item));
      if (!earlier) entries.set(unique.keyOf(item), { item, rowNumber, place });
      else if (!isDeepStrictEqual(earlier.item, item)) {
        throw new BadValue(
          `${place(unique.name)}: row ${earlier.rowNumber} says otherwise for ${unique.what}.`,
        );
      }
    } catch (error) {
      if (!(error instanceof BadValue)) throw error;
      problems.push(error.message);
    }
  }
  if (problems.length > 0) throw refuseImport(problems);
  return [...entries.values()];
}
