import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { join } from "node:path";
import { ensureBuilt } from "./lib/build.mjs";
import { root, runExpo } from "./lib/run.mjs";

const EXPO_COMMANDS = {
  start: ["start"],
  android: ["run:android", "--device"],
  ios: ["run:ios", "--device"],
};

function refuse(message) {
  console.error(message);
  process.exit(2);
}

const addressOnNetwork = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;

const [target = "start", ...expoOptions] = process.argv.slice(2);
if (!Object.hasOwn(EXPO_COMMANDS, target))
  refuse("Usage: npm run phone [-- start|android|ios [Expo's options]]");

const host = process.env.HOST || addressOnNetwork();
if (!host || host === "0.0.0.0" || host === "::")
  refuse("Set HOST to this computer's address on the network that the phone uses.");
const port = process.env.PORT || "3000";

await ensureBuilt();
const demo = spawn(process.execPath, [join(root, "dist/server/main.js"), "demo"], {
  stdio: ["ignore", "inherit", "inherit"],
  env: { ...process.env, HOST: host, PORT: port },
});
process.on("exit", () => demo.kill());

const expoStopper = new AbortController();
demo.on("exit", (code) => {
  expoStopper.abort();
  process.exit(code ?? 1);
});
await runExpo([...EXPO_COMMANDS[target], ...expoOptions], {
  signal: expoStopper.signal,
  env: { EXPO_PUBLIC_API_URL: `http://${host}:${port}`, REACT_NATIVE_PACKAGER_HOSTNAME: host },
});
demo.kill();
