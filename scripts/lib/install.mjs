import { existsSync } from "node:fs";
import { join } from "node:path";
import { readJson, root, run, step } from "./run.mjs";

/** npm writes this last, as its record of what it installed. */
const RECORD = "node_modules/.package-lock.json";

function matchesLock() {
  const installed = readJson(RECORD).packages;
  return Object.entries(readJson("package-lock.json").packages).every(([path, wanted]) => {
    if (!path.includes("node_modules/")) return true;
    return installed[path] ? installed[path].version === wanted.version : wanted.optional;
  });
}

export async function ensureInstalled() {
  const hasRecord = existsSync(join(root, RECORD));
  if (hasRecord && matchesLock()) return;

  // Every binary that we use comes inside a package, so no install script has to run or download anything.
  const flags = ["--ignore-scripts", "--include=dev", "--include=optional", "--loglevel=error"];
  // An `npm install --global` of this repository would otherwise hand those settings down.
  const here = ["--global=false", "--location=project", "--prefix=."];
  const args = [...(hasRecord ? ["install", "--no-save"] : ["ci"]), ...flags, ...here];
  await step("Installing the libraries (a few minutes the first time)", () =>
    run("npm", args, { shell: process.platform === "win32" }),
  );
}
