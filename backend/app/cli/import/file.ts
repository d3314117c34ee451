import { readFile, stat } from "node:fs/promises";
import { EXIT, Failure } from "../../lib/failure";

/** Well above what the server takes, since indentation and unused columns are never sent. */
const MAX_FILE_MB = 50;
const PROBLEMS_SHOWN = 20;

export const ENCODING_HINT =
  "Name its encoding with --encoding, such as windows-1252 (Excel's CSV) or utf-16le.";

export function refuseImport(problems: string[]): Failure {
  const hidden = problems.length - PROBLEMS_SHOWN;
  const more = hidden > 0 ? [`…and ${hidden} more.`] : [];
  return new Failure([...problems.slice(0, PROBLEMS_SHOWN), ...more, "Nothing was imported."].join("\n"));
}

function decoderFor(encoding: string) {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch {
    throw new Failure(
      `--encoding ${encoding} is not known. Try windows-1252, utf-8 or utf-16le.`,
      EXIT.usage,
    );
  }
}

export async function readText(file: string, encoding: string): Promise<string> {
  const decoder = decoderFor(encoding);
  const unreadable = (error: Error) => Promise.reject(new Failure(`Cannot read ${file}: ${error.message}`));
  const { size } = await stat(file).catch(unreadable);
  if (size > MAX_FILE_MB * 2 ** 20) throw refuseImport([`${file} is larger than ${MAX_FILE_MB} MB.`]);
  const bytes = await readFile(file).catch(unreadable);
  if (bytes.length === 0) throw refuseImport([`${file} is empty.`]);
  try {
    // Unless it streams, Node 20 reads windows-1252 as Latin-1, which has no dashes or curly quotes.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw refuseImport([`${file} is not ${encoding} text. ${ENCODING_HINT} Save a workbook as CSV first.`]);
  }
}
