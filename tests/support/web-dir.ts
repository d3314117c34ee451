import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll } from "vitest";

/** A folder shaped like the web build, for one test file. */
export function sampleWebDir() {
  const folder = mkdtempSync(join(tmpdir(), "web-"));
  mkdirSync(join(folder, "assets"));
  for (const file of ["index.html", "assets/mark.txt"]) writeFileSync(join(folder, file), "sample");
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}
