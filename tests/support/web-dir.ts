import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { scratchFolder } from "./scratch-folder";

/** A folder shaped like the web build, for one test file. */
export function sampleWebDir() {
  const folder = scratchFolder();
  mkdirSync(join(folder, "assets"));
  for (const file of ["index.html", "assets/mark.txt"]) writeFileSync(join(folder, file), "sample");
  return folder;
}
