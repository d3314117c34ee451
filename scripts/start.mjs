import { ensureBuilt } from "./lib/build.mjs";

await ensureBuilt();
// In this same process, so that signals reach the server.
process.argv.splice(2, 0, "demo");
await import("../dist/server/main.js");
