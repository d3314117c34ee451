import { ensureBuilt } from "./lib/build.mjs";
import { root } from "./lib/run.mjs";

// An install from a git URL runs this hook alone before packing. A plain install in the checkout needs no build.
if (process.env.npm_config_local_prefix !== root) await ensureBuilt();
