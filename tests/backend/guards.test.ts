import { describe, expect, onTestFinished, test, vi } from "vitest";
import { throttles } from "../../backend/app/db/schema/accounts";
import { EVENTS_PATH } from "../../backend/app/gateways/payment/contract";
import { REQUESTS_PER_MINUTE } from "../../backend/app/http/request-limit";
import { DAY, MINUTE } from "../../backend/app/lib/time";
import { passwordMatches } from "../../backend/app/services/accounts/passwords";
import { countAttempt, THROTTLES } from "../../backend/app/services/accounts/throttle";
import { accountCalls, newEmail } from "../support/accounts";
import { backendForFile } from "../support/backend";
import { BACKOFFICE_KEY, httpClient, ok, PASSWORD } from "../support/client";
import { postgresUrl } from "../support/databases";
import { startStandin } from "../support/standin";
import { sampleWebDir } from "../support/web-dir";

vi.mock("../../backend/app/services/accounts/passwords", { spy: true });

const settings = { rateLimits: true, trustedProxies: ["127.0.0.1"], webDir: sampleWebDir() };
const backend = await backendForFile({ settings });
const { anonymous, ctx } = backend;
const { newCustomer, wait } = accountCalls(backend);

// Callers' addresses are only ever named in a header, and come from the ranges kept for documentation.
let addressCount = 0;
const newAddress = () => `203.0.113.${++addressCount}`;
const from = (address) => ({ "x-forwarded-for": address });
const logIn = (email, address, password = PASSWORD, client = anonymous) =>
  client.post("/auth/login", { email, password }, from(address));
const guessWrong = (email, address, client?) => logIn(email, address, "a wrong guess", client);

/** How many of `count` simultaneous calls got each status. */
async function tally(count, call) {
  const statuses = {};
  for (const { status } of await Promise.all(Array.from({ length: count }, (_, index) => call(index)))) {
    statuses[status] = (statuses[status] ?? 0) + 1;
  }
  return statuses;
}

/** Uses up attempts without the cost of hashing. */
async function spend(count, attemptAt) {
  for (let index = 0; index < count; index++) await countAttempt(ctx, attemptAt(index));
}

describe("guessing passwords", () => {
  test("of many simultaneous guesses ten are checked, and the rest are refused without hashing", async () => {
    const [{ email }, address] = [await newCustomer(), newAddress()];
    vi.mocked(passwordMatches).mockClear();
    expect(await tally(30, () => guessWrong(email, address))).toEqual({ 401: 10, 429: 20 });
    expect(passwordMatches).toHaveBeenCalledTimes(10);

    const { status, body, headers } = await logIn(email, address);
    expect([status, body.error.code]).toEqual([429, "rate_limited"]);
    expect(Number(headers["retry-after"])).toBeGreaterThan(0);
    wait(Number(headers["retry-after"]) * 1000);
    expect((await logIn(email, address)).status).toBe(200);
  });

  test("an e-mail without an account is throttled alike", async () => {
    const [email, address] = [newEmail(), newAddress()];
    expect(await tally(11, () => guessWrong(email, address))).toEqual({ 401: 10, 429: 1 });
  });

  test("right passwords use nothing up", async () => {
    const [{ email }, address] = [await newCustomer(), newAddress()];
    for (let count = 0; count < 12; count++) expect((await logIn(email, address)).status).toBe(200);
  });

  test("a guesser at one address shuts out neither the owner nor the neighbours", async () => {
    const [owner, neighbour, address] = [await newCustomer(), await newCustomer(), newAddress()];
    for (let round = 0; round < 4; round++) {
      await tally(20, () => guessWrong(owner.email, address));
      wait(14 * MINUTE);
    }
    expect((await logIn(owner.email, newAddress())).status).toBe(200);
    expect((await logIn(neighbour.email, address)).status).toBe(200);
  });

  test("guesses from many addresses meet the account's limit, which spares the owner's usual address and a reset", async () => {
    const [{ email }, home, away] = [await newCustomer(), newAddress(), newAddress()];
    await ok(logIn(email, home));
    await spend(THROTTLES.password.account.max, () => ({
      action: "password",
      email,
      networkAddress: newAddress(),
    }));
    expect((await logIn(email, away)).status).toBe(429);
    expect((await logIn(email, home)).status).toBe(200);

    const { code } = await ok(backend.backoffice.post("/backoffice/reset-codes", { email }));
    await ok(anonymous.post("/auth/reset-password", { email, code, newPassword: PASSWORD }, from(away)));
    expect((await logIn(email, away)).status).toBe(200);
  });

  test("guesses at many accounts meet the address's limit, which spares those who live behind it", async () => {
    const [{ email }, town] = [await newCustomer(), newAddress()];
    await ok(logIn(email, town));
    await spend(THROTTLES.password.address.max, () => ({
      action: "password",
      email: newEmail(),
      networkAddress: town,
    }));
    expect((await guessWrong(newEmail(), town)).status).toBe(429);
    expect((await logIn(email, town)).status).toBe(200);
  });

  test("an IPv6 network counts as one address", async () => {
    const email = newEmail();
    expect(await tally(11, (host) => guessWrong(email, `2001:db8::${host + 1}`))).toEqual({
      401: 10,
      429: 1,
    });
  });

  test("only what the trusted proxy adds to the header is believed", async () => {
    const [email, address] = [newEmail(), newAddress()];
    expect(await tally(11, () => guessWrong(email, `${newAddress()}, ${address}`))).toEqual({
      401: 10,
      429: 1,
    });
  });

  test("with no trusted proxy the header is ignored", async () => {
    const direct = await startStandin({ settings: { rateLimits: true } });
    onTestFinished(direct.stop);
    const email = newEmail();
    expect(await tally(11, () => guessWrong(email, newAddress(), httpClient(direct.url)))).toEqual({
      401: 10,
      429: 1,
    });
  });

  test("a stolen session cannot guess the current password freely", async () => {
    const customer = await newCustomer();
    const change = () =>
      customer.post("/account/password", { currentPassword: "a guess", newPassword: PASSWORD });
    expect(await tally(11, change)).toEqual({ 400: 10, 429: 1 });
  });

  test.runIf(postgresUrl)("instances share the count", async () => {
    const second = await startStandin({ settings, databaseUrl: backend.databaseUrl });
    onTestFinished(second.stop);
    second.clock.set(backend.clock.now());
    const [clients, email, address] = [[anonymous, httpClient(second.url)], newEmail(), newAddress()];
    expect(await tally(30, (index) => guessWrong(email, address, clients[index % 2]))).toEqual({
      401: 10,
      429: 20,
    });
  });
});

describe("other attempts", () => {
  test("sign-ups are limited by address", async () => {
    const town = newAddress();
    const signUp = (address) =>
      anonymous.post("/auth/register", { email: newEmail(), password: PASSWORD }, from(address));
    await spend(THROTTLES.register.address.max - 1, () => ({
      action: "register",
      email: newEmail(),
      networkAddress: town,
    }));
    expect(await tally(3, () => signUp(town))).toEqual({ 201: 1, 429: 2 });
    expect((await signUp(newAddress())).status).toBe(201);
  });

  test("nobody's inbox can be flooded with codes", async () => {
    const [{ email }, address] = [await newCustomer(), newAddress()];
    const forgot = (source) => anonymous.post("/auth/forgot-password", { email }, from(source));
    expect(await tally(5, () => forgot(address))).toEqual({ 204: 3, 429: 2 });
    expect(await tally(10, () => forgot(newAddress()))).toEqual({ 204: 7, 429: 3 });
    await ctx.background.idle();
    expect(backend.mails.filter(({ to }) => to === email)).toHaveLength(10);
  });

  test("guesses at reset codes are limited", async () => {
    const [body, address] = [{ email: newEmail(), code: "00000000", newPassword: PASSWORD }, newAddress()];
    expect(await tally(11, () => anonymous.post("/auth/reset-password", body, from(address)))).toEqual({
      400: 10,
      429: 1,
    });
  });

  test("counters name no e-mail or address, and are swept", async () => {
    await guessWrong(newEmail(), newAddress());
    const counters = await ctx.db.sql.select().from(throttles);
    expect(counters.length).toBeGreaterThan(0);
    expect(JSON.stringify(counters)).not.toMatch(/example\.com|203\.0\.113/);
    wait(91 * DAY);
    await backend.catchUp();
    expect(await ctx.db.sql.$count(throttles)).toBe(0);
  });
});

describe("the request limit", () => {
  /** Holds the limiter's minute still, however slow the machine is. */
  async function burst(count, request) {
    vi.useFakeTimers({ toFake: ["Date"], now: Date.now() });
    onTestFinished(() => void vi.useRealTimers());
    return tally(count, async () => ({ status: (await backend.app.inject(request)).statusCode }));
  }
  const bearer = (token) => ({ authorization: `Bearer ${token}` });

  test("an account is limited apart from others at its address", async () => {
    const [busy, other] = [await backend.addCustomer({ profile: null, address: null }), await newCustomer()];
    const request = { url: "/account", headers: bearer(busy.session.accessToken) };
    expect(await burst(REQUESTS_PER_MINUTE.account + 1, request)).toEqual({
      200: REQUESTS_PER_MINUTE.account,
      429: 1,
    });

    const { body, headers } = await busy.get("/account");
    expect(body.error.code).toBe("rate_limited");
    expect(headers["retry-after"]).toBe("60");
    expect((await other.get("/account")).status).toBe(200);
  });

  test("visitors are limited by address, but gateway events and health checks are not", async () => {
    const headers = from(newAddress());
    const statuses = await burst(REQUESTS_PER_MINUTE.address + 1, { url: "/", headers });
    expect(statuses).toEqual({ 302: REQUESTS_PER_MINUTE.address, 429: 1 });
    expect((await anonymous.get("/config", undefined, from(newAddress()))).status).toBe(200);
    expect((await anonymous.get("/health", undefined, headers)).status).toBe(200);
    expect((await anonymous.post(EVENTS_PATH, {}, headers)).status).toBe(401);
  });

  test("the back office is not limited", async () => {
    const request = { url: "/backoffice/agents", headers: bearer(BACKOFFICE_KEY) };
    expect(await burst(REQUESTS_PER_MINUTE.account + 1, request)).toEqual({
      200: REQUESTS_PER_MINUTE.account + 1,
    });
  });
});

describe("headers", () => {
  test("no answer of the API may be cached, while the web build's files may", async () => {
    const customer = await newCustomer();
    for (const call of [customer.get("/account"), anonymous.get("/account"), anonymous.get("/nowhere")]) {
      expect((await call).headers["cache-control"]).toBe("no-store");
    }
    expect((await anonymous.get("/app/assets/mark.txt")).headers["cache-control"]).toContain("immutable");
  });

  test("pages cannot be framed by other sites, sniffed or made to run foreign scripts", async () => {
    const { headers } = await anonymous.get("/app/");
    expect(headers).toMatchObject({ "x-content-type-options": "nosniff", "referrer-policy": "no-referrer" });
    expect(headers["content-security-policy"].split(";")).toEqual(
      expect.arrayContaining(["script-src 'self'", "frame-ancestors 'self'"]),
    );
  });
});
