import { execFile, execFileSync, spawnSync } from "node:child_process";
import { appendFileSync, chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { freePort } from "./free-port";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

/** One of PostgreSQL's programs: from POSTGRES_BIN, else Debian's newest (kept off PATH), else from PATH. */
export function postgresProgram(name) {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const folders = [process.env.POSTGRES_BIN, ...versions.map((v) => join(DEBIAN_VERSIONS, v, "bin"))];
  const folder = folders.find((candidate) => candidate && existsSync(join(candidate, "initdb")));
  return join(folder ?? "", name);
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync("id", [flag, "nobody"]));
  return { uid: id("-u"), gid: id("-g") };
}

/**
 * A throwaway PostgreSQL on loopback, removed by `remove()` or when this process exits.
 * `settings` are lines of postgresql.conf, such as `{ fsync: "off" }`.
 */
export async function startLocalPostgres(settings = {}) {
  if (spawnSync(postgresProgram("initdb"), ["--version"]).error)
    throw new Error("PostgreSQL is not installed. Install version 15 or later, or set POSTGRES_BIN.");

  const folder = mkdtempSync(join(tmpdir(), "gas-delivery-postgres-"));
  const user = unprivilegedUser();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { PATH: process.env.PATH, LC_ALL: "C", PGDATA: "data" } };
  const call = (name, ...args) => promisify(execFile)(postgresProgram(name), args, options);

  function remove() {
    process.off("exit", remove);
    spawnSync(postgresProgram("pg_ctl"), ["stop", "--mode=immediate"], options);
    rmSync(folder, { recursive: true, force: true });
  }
  process.on("exit", remove);

  const port = await freePort();
  await call("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync");
  const conf = { port, listen_addresses: "127.0.0.1", unix_socket_directories: "", max_connections: 300 };
  const lines = Object.entries({ ...conf, ...settings }).map(([name, value]) => `${name} = '${value}'\n`);
  appendFileSync(join(folder, "data/postgresql.conf"), lines.join(""));

  const start = () => call("pg_ctl", "start", "--wait", "--log=server.log");
  /** "fast" is an orderly shutdown; "immediate" is a crash, recovered from at the next start. */
  const stop = (mode = "fast") => call("pg_ctl", "stop", "--wait", `--mode=${mode}`);
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    restart: (mode?) => stop(mode).then(start),
    remove,
  };
}
