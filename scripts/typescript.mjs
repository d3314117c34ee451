import { ensureInstalled } from "./lib/install.mjs";
import { run } from "./lib/run.mjs";

// Runs a TypeScript file of the checkout, also on a fresh clone.
await ensureInstalled();
await run(process.execPath, ["--import", "tsx", ...process.argv.slice(2)]);
