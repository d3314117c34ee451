import { beforeAll, describe, expect, test } from "vitest";
import { backendForFile } from "../support/backend";
import { BACKOFFICE_KEY, ok } from "../support/client";
import { forbidding, runCommand } from "../support/command-line";
import { freePort } from "../support/free-port";

const backend = await backendForFile();
const env = { SERVER_URL: backend.url, BACKOFFICE_KEY };
const cli = (line, options = {}) => runCommand(line.split(" "), { env, ...options });
const failing = (code, text) => ({ code, stderr: expect.stringContaining(text) });
const printing = (text) => ({ code: 0, stderr: "", stdout: expect.stringContaining(text) });
const signIn = async (email, password) =>
  (await backend.anonymous.post("/auth/login", { email, password })).status;

beforeAll(() => backend.addZone());

describe("finding the server", () => {
  test("--help lists the commands and exit codes without loading the server", async () => {
    const { code, stdout } = await cli("--help", {
      command: forbidding(/fastify|drizzle|pglite|socket\.io/),
    });
    expect(code).toBe(0);
    expect(stdout).toMatch(/demo.*serve.*orders.*import.*agents.*reset-code.*check.*Exit codes/s);
    expect(stdout).not.toContain(BACKOFFICE_KEY);
  });

  test("options win over the environment", async () => {
    const line = `agents list --server ${backend.url}/ --key ${BACKOFFICE_KEY}`;
    expect(await cli(line, { env: { BACKOFFICE_KEY: "wrong" } })).toMatchObject(printing("No agents."));
  });

  test.each([
    ["orders frobnicate", env, "unknown command"],
    ["orders list", {}, "No demo is running"],
    ["orders list", { SERVER_URL: backend.url }, "BACKOFFICE_KEY"],
    ["orders list", { BACKOFFICE_KEY }, "SERVER_URL"],
    ["orders list", { ...env, BACKOFFICE_KEY: "wrong" }, "did not accept the back-office key"],
  ])("%s with %o is a usage error", async (line, env, message) => {
    expect(await cli(line, { env })).toMatchObject(failing(2, message));
  });

  test("a server that is away has its own exit code", async () => {
    const away = { ...env, SERVER_URL: `http://127.0.0.1:${await freePort()}` };
    expect(await cli("check", { env: away })).toMatchObject(failing(3, "Is the server running?"));
  });
});

describe("orders", () => {
  test("are listed newest first, filtered, and advanced by number or id", async () => {
    const customer = await backend.addCustomer({ address: { intNumber: "3" } });
    const [first, second] = [await customer.order(), await customer.order({ liters: 50 })];

    const [, ...rows] = (await cli("orders list")).stdout.trim().split("\n");
    expect(rows).toEqual([
      expect.stringMatching(`^${second.number} +confirmed .* 50 +cash +\\$500.00 +Cliente de muestra`),
      expect.stringMatching(`^${first.number} +confirmed .*Hidalgo 12, Int. 3, Centro$`),
    ]);

    expect(await cli(`orders advance ${first.number}`)).toMatchObject(printing("confirmed -> en_route"));
    const enRoute = JSON.parse((await cli("orders list --status en_route --json")).stdout);
    expect(enRoute.map(({ id }) => id)).toEqual([first.id]);

    expect(await cli(`orders advance ${first.id} --liters 80`)).toMatchObject(
      printing("80 L, $800.00 in all"),
    );
    expect(await customer.balance()).toBe(80);
    expect(await cli(`orders advance ${first.number}`)).toMatchObject(failing(1, "is delivered"));
  });

  test("a dry run, a refusal or misplaced liters change nothing, and a cancellation keeps its reason", async () => {
    const customer = await backend.addCustomer();
    const { id, number } = await customer.order();
    const advance = (options) => cli(`orders advance ${number} ${options}`);

    expect(await advance("--to delivered --liters 103 --dry-run")).toMatchObject(
      printing("$1,030.00 to collect"),
    );
    expect(await advance("--to delivered --liters 1,000")).toMatchObject({ code: 1 });
    expect(await advance("--to delivered --liters 12.5")).toMatchObject(failing(2, "whole number"));
    expect(await advance("--liters 80")).toMatchObject(failing(2, "--to delivered"));
    expect(await cli("orders advance 999999")).toMatchObject(failing(1, "There is no order 999999"));
    expect((await customer.getOrder(id)).status).toBe("confirmed");

    expect(await advance("--to cancelled --reason Cerrado")).toMatchObject({ code: 0 });
    expect(await customer.getOrder(id)).toMatchObject({ status: "cancelled", cancelReason: "Cerrado" });
  });
});

describe("accounts", () => {
  test("an agent is added with a generated password, listed and removed", async () => {
    const { stdout } = await cli("agents add Uno@Example.com --name Muestra");
    const [, password] = /Password.*: (\S+)/.exec(stdout);
    expect(await signIn("uno@example.com", password)).toBe(200);
    expect(await cli("agents list")).toMatchObject(printing("uno@example.com"));
    expect(await cli("agents add uno@example.com --name Otra")).toMatchObject(failing(1, "email"));

    expect(await cli("agents remove UNO@example.com")).toMatchObject(printing("Removed"));
    expect(await signIn("uno@example.com", password)).toBe(401);
    expect(await cli("agents remove uno@example.com")).toMatchObject(failing(1, "There is no agent"));
  });

  test("a chosen password comes from standard input and is not printed", async () => {
    const line = "agents add dos@example.com --name Muestra --password-stdin";
    const { stdout } = await cli(line, { input: "contraseña de muestra\r\n" });
    expect(stdout).not.toContain("contraseña");
    expect(await signIn("dos@example.com", "contraseña de muestra")).toBe(200);
  });

  test("a reset code sets a new password", async () => {
    const { email } = await backend.addCustomer();
    const [, code] = /Reset code: (\d+)/.exec((await cli(`reset-code ${email}`)).stdout);
    await ok(
      backend.anonymous.post("/auth/reset-password", { email, code, newPassword: "another-password" }),
    );
    expect(await signIn(email, "another-password")).toBe(200);
    expect(await cli("reset-code nobody@example.com")).toMatchObject({ code: 1 });
  });
});

test("check fails on a stale price and passes once it is renewed", async () => {
  const stale = await cli("check");
  expect(stale).toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/FAILED +prices\n +queretaro.*2020-01-01/),
  });

  await backend.setClock("2027-01-13T18:00:00Z");
  await backend.setPrice("10.00", "2027-01-10");
  const fresh = await cli("check --json");
  expect([fresh.code, JSON.parse(fresh.stdout).ok]).toEqual([0, true]);
});
