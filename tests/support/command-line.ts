import { spawn } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";

const FROM_SOURCE = [process.execPath, "--import", "tsx", resolve("backend/app/cli/main.ts")];

/** The command from its source, made to crash if it imports a module whose address matches. */
export function forbidding(pattern) {
  const asModule = (code) => `data:text/javascript,${encodeURIComponent(code)}`;
  const hook = asModule(`export function load(url, context, next) {
    if (${pattern}.test(url)) throw new Error("Loaded " + url);
    return next(url, context);
  }`);
  const register = asModule(`import { register } from "node:module"; register(${JSON.stringify(hook)});`);
  return FROM_SOURCE.toSpliced(-1, 0, "--import", register);
}

/**
 * Starts `gas-delivery` as a process of its own. It sees only the settings in `env`, never the shell's,
 * so no test can reach a server or a demo that it did not start.
 */
function launch(args, { env = {}, command = FROM_SOURCE, input = "", cwd = process.cwd() } = {}) {
  const child = spawn(command[0], [...command.slice(1), ...args], {
    cwd,
    env: {
      PATH: process.env.PATH,
      TMPDIR: process.env.TMPDIR,
      PORT: "0",
      DATA_DIR: "/dev/null/none",
      ...env,
    },
  });
  const output = { stdout: "", stderr: "" };
  for (const name of ["stdout", "stderr"])
    child[name].setEncoding("utf8").on("data", (text) => (output[name] += text));
  child.stdin.on("error", () => {}).end(input);
  const kill = () => child.kill("SIGKILL");
  process.on("exit", kill);
  const finished = once(child, "close").then(([code]) => {
    process.off("exit", kill);
    return { code, ...output };
  });

  /** The first match in what it has printed, or goes on to print. */
  const printed = (pattern) =>
    new Promise((found, reject) => {
      const look = () => pattern.test(output.stdout) && found(pattern.exec(output.stdout));
      child.stdout.on("data", look);
      look();
      finished.then(() => reject(new Error(`It ended without printing ${pattern}:\n${output.stderr}`)));
    });

  function stop(signal = "SIGTERM") {
    child.kill(signal);
    return finished;
  }
  return { child, output, finished, printed, stop };
}

/** Runs a command to its end, and answers `{code, stdout, stderr}`. One that hangs is not left behind. */
export function runCommand(args, options?) {
  const command = launch(args, options);
  const limit = setTimeout(() => command.stop("SIGKILL"), 55_000);
  return command.finished.finally(() => clearTimeout(limit));
}

/** Starts `demo` or `serve` on a free port, and answers once it has printed its address. */
export async function launchServer(mode, options?) {
  const server = launch([mode], options);
  const [url] = await server.printed(/http:\/\/127\.0\.0\.1:\d+/);
  return { ...server, url };
}
