import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { join, resolve } from "node:path";

export const root = resolve(import.meta.dirname, "../..");

export const readJson = (file) => JSON.parse(readFileSync(join(root, file), "utf8"));

/** Runs a program in the checkout, passing signals on to it. If it fails, this process ends with its code. */
export async function run(program, args, { env, ...options } = {}) {
  const child = spawn(program, args, {
    cwd: root,
    stdio: "inherit",
    // Each tool picks its own NODE_ENV; a shell's "production" would drop the dev tools and break the tests.
    env: { ...process.env, NODE_ENV: undefined, ...env },
    ...options,
  });
  let interrupted = false;
  const passOn = (signal) => {
    interrupted = true;
    child.kill(signal);
  };
  process.on("SIGINT", passOn).on("SIGTERM", passOn);
  const [code] = await once(child, "exit");
  process.off("SIGINT", passOn).off("SIGTERM", passOn);
  if (code !== 0 || interrupted) process.exit(code ?? 1);
}

/** Runs an installed package's command with this same Node. */
export function runTool(packageName, command, args, options) {
  const folder = join("node_modules", packageName);
  const { bin } = readJson(join(folder, "package.json"));
  return run(process.execPath, [join(root, folder, bin[command] ?? bin), ...args], options);
}

export function runExpo(args, { env, ...options } = {}) {
  return runTool("expo", "expo", args, {
    cwd: join(root, "frontend"),
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
    ...options,
  });
}

export async function step(title, work) {
  const started = Date.now();
  console.log(`\n> ${title}…`);
  await work();
  console.log(`> ${title}: done in ${Math.round((Date.now() - started) / 1000)} s`);
}
