import { readFileSync } from "node:fs";
import { join } from "node:path";
import { connect, httpClient, ok } from "./client";
import { launchServer } from "./command-line";

/** Runs `gas-delivery demo` on a folder, with the client's helpers pointed at it. */
export async function launchDemo(folder, { env = {}, ...options } = {}) {
  const demo = await launchServer("demo", { ...options, env: { DATA_DIR: folder, ...env } });
  const { backofficeKey } = JSON.parse(readFileSync(join(folder, "secrets.json"), "utf8"));
  const client = connect(demo.url, backofficeKey);

  /** Signs in with what the demo printed for "Customer" or "Agent". */
  async function signInAs(who) {
    const [, email, password] = await demo.printed(new RegExp(`${who} +(\\S+) +(\\S+)\\n`));
    const { accessToken, user } = await ok(client.anonymous.post("/auth/login", { email, password }));
    return { ...httpClient(demo.url, () => accessToken), user, password };
  }
  return { ...demo, ...client, signInAs };
}
