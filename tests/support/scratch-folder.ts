import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll } from "vitest";

/** An empty folder that is removed after the file's or the group's tests. Call it outside a test. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "gas-delivery-test-"));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
