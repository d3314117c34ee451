import { describe, expect, onTestFinished, test } from "vitest";
import { SAMPLE_CUSTOMER } from "../../backend/app/demo/seed";
import { PAYMENT_SANDBOX_PATH } from "../../backend/app/gateways/payment/sandbox/routes";
import { connect, httpClient, ok } from "../support/client";
import { forbidding, launchServer, runCommand } from "../support/command-line";
import { createScratchDatabase, postgresUrl } from "../support/databases";
import { freePort } from "../support/free-port";
import { CARD_SETTINGS, INVOICE_SETTINGS, REQUIRED_SETTINGS } from "../support/production-settings";
import { startStandin } from "../support/standin";

const nowhere = async () => `postgres://gas:hunter2@127.0.0.1:${await freePort()}/gas`;

test("serve names a missing secret and stops", async () => {
  const env = { ...REQUIRED_SETTINGS, DATABASE_URL: await nowhere(), BACKOFFICE_KEY: "" };
  expect(await runCommand(["serve"], { env })).toEqual({
    code: 2,
    stdout: "",
    stderr: "These settings need attention:\n  BACKOFFICE_KEY: is required\n",
  });
});

test("serve says that its database is away, having loaded nothing of the demo", async () => {
  const env = { ...REQUIRED_SETTINGS, DATABASE_URL: await nowhere() };
  const command = forbidding(/pglite|sandbox|app\/samples|demo\/(seed|zones|dispatcher)/);
  const { code, stderr } = await runCommand(["serve"], { env, command });
  expect({ code, stderr }).toEqual({ code: 3, stderr: expect.stringMatching(/DATABASE_URL.*ECONNREFUSED/) });
  expect(stderr).not.toContain("hunter2");
});

describe.runIf(postgresUrl)("on PostgreSQL", () => {
  async function emptyDatabase() {
    const database = await createScratchDatabase();
    onTestFinished(database.drop);
    return { ...REQUIRED_SETTINGS, DATABASE_URL: database.url };
  }
  async function serve(env) {
    const server = await launchServer("serve", { env });
    onTestFinished(() => server.stop());
    return { ...server, ...connect(server.url, env.BACKOFFICE_KEY) };
  }

  test("no sandbox page, sample account, known key or stand-in route answers", async () => {
    const { anonymous, url } = await serve({
      ...(await emptyDatabase()),
      ...CARD_SETTINGS,
      ...INVOICE_SETTINGS,
    });

    expect(await ok(anonymous.get("/config"))).toMatchObject({
      demo: null,
      coveredAreas: [],
      paymentMethods: ["cash", "terminal", "card"],
      invoicing: true,
    });
    expect((await anonymous.post("/auth/login", SAMPLE_CUSTOMER)).status).toBe(401);
    expect((await httpClient(url, () => "standin").get("/backoffice/orders")).status).toBe(401);
    const posts = ["/standin/clock", `${PAYMENT_SANDBOX_PATH}/checkouts`, "/sandbox/stamping/stamps"];
    for (const path of posts) expect((await anonymous.post(path, {})).status, path).toBe(404);
    for (const path of ["/standin/charges", "/standin/mail"])
      expect((await anonymous.get(path)).status, path).toBe(404);
  });

  test("with no gateway it takes cash orders, offers no card or invoice, and logs nothing personal", async () => {
    const server = await serve(await emptyDatabase());
    await server.addZone();
    const customer = await server.addCustomer();
    await customer.earn(100);
    expect(await customer.balance()).toBe(100);
    const offer = { paymentMethods: ["cash", "terminal"], invoicing: false, passwordResetByEmail: false };
    expect(await ok(server.anonymous.get("/config"))).toMatchObject(offer);

    const { code, stdout, stderr } = await server.stop("SIGTERM");
    expect({ code, stderr }).toEqual({ code: 0, stderr: "" });
    expect(
      stdout
        .trim()
        .split("\n")
        .map((line) => JSON.parse(line))
        .at(-1).msg,
    ).toBe("stopped");
    for (const secret of [
      customer.email,
      customer.session.accessToken,
      REQUIRED_SETTINGS.BACKOFFICE_KEY,
      "Hidalgo",
    ])
      expect(stdout).not.toContain(secret);
  });

  test("instances that start together on an empty database all come up", async () => {
    const env = await emptyDatabase();
    const [first, ...others] = await Promise.all([serve(env), serve(env), serve(env)]);
    await first.addZone();
    for (const other of others)
      expect((await ok(other.anonymous.get("/config"))).coveredAreas).toHaveLength(1);
  });

  test("a second instance on the same port says so and stops", async () => {
    const env = await emptyDatabase();
    const { port } = new URL((await serve(env)).url);
    const { code, stderr } = await runCommand(["serve"], { env: { ...env, PORT: port } });
    expect({ code, stderr }).toEqual({
      code: 1,
      stderr: expect.stringContaining(`Port ${port} is already in use`),
    });
  });

  test("a database of one mode is refused by the other", async () => {
    const [ofProduction, ofStandin] = [await emptyDatabase(), await emptyDatabase()];
    await (await serve(ofProduction)).stop();
    await (await startStandin({ databaseUrl: ofStandin.DATABASE_URL })).stop();

    await expect(startStandin({ databaseUrl: ofProduction.DATABASE_URL })).rejects.toThrow(
      "made in production mode",
    );
    const { code, stderr } = await runCommand(["serve"], { env: ofStandin });
    expect({ code, stderr }).toEqual({ code: 1, stderr: expect.stringContaining("made in standin mode") });
  });
});
