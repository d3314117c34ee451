import { ensureBuilt } from "./lib/build.mjs";
import { ensureChromium } from "./lib/chromium.mjs";
import { ensureInstalled } from "./lib/install.mjs";
import { runTool, step } from "./lib/run.mjs";

const checks = {
  format: () => runTool("prettier", "prettier", ["--check", "."]),
  lint: () => runTool("eslint", "eslint", ["--max-warnings", "0", "."]),
  async types() {
    for (const project of [".", "frontend"]) await runTool("typescript", "tsc", ["-p", project]);
  },
  backend: () => runTool("vitest", "vitest", ["run"]),
  app: () => runTool("jest", "jest", []),
  async browser() {
    await ensureChromium();
    await ensureBuilt();
    await runTool("@playwright/test", "playwright", ["test"]);
  },
};

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(checks, name));
if (unknown) {
  console.error(`There is no check named ${unknown}. Choose from: ${Object.keys(checks).join(", ")}.`);
  process.exit(2);
}

await ensureInstalled();
for (const name of asked.length > 0 ? asked : Object.keys(checks))
  await step(`Checking: ${name}`, checks[name]);
