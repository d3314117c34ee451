import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** A document that belongs to the signed-in account. */
export interface PrivateFile {
  name: string;
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** What `handOver` does here, for a button's words. */
export const handOverKind: "share" | "download" = "share";

const folder = () => new Directory(Paths.cache, "private");

/** An address at which a viewer can read the file, until `erasePrivateFiles`. */
export function keepPrivately({ name, bytes }: PrivateFile): string {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  // A name always stands for the same content, and a viewer may have the file open.
  if (file.exists && file.size === bytes.length) return file.uri;
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

/** The file stays afterwards, since the other app may read it once the sheet has closed. */
export const handOver = (file: PrivateFile): Promise<void> =>
  shareAsync(keepPrivately(file), { mimeType: file.type, dialogTitle: file.name });

export async function erasePrivateFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}
