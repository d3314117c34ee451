import { ensureBuilt } from "./lib/build.mjs";

await ensureBuilt();
console.log("The server and the web app in dist/ are up to date.");
