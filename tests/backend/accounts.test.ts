import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { resetCodes, tokens, users } from "../../backend/app/db/schema/accounts";
import { DAY, MINUTE } from "../../backend/app/lib/time";
import { identify } from "../../backend/app/services/accounts/callers";
import { accountCalls, newEmail } from "../support/accounts";
import { backendForFile, refusalOf } from "../support/backend";
import { ok, PASSWORD } from "../support/client";
import { openSocket } from "../support/sockets";

const backend = await backendForFile();
const { anonymous, backoffice, ctx } = backend;
const { newCustomer, logIn, statusWith, wait } = accountCalls(backend);
const refresh = ({ refreshToken }, retryKey?) => anonymous.post("/auth/refresh", { refreshToken, retryKey });

describe("signing up and in", () => {
  test("an e-mail ignores case and outer spaces", async () => {
    const { user } = await ok(
      anonymous.post("/auth/register", { email: " Muestra@Example.COM ", password: PASSWORD }),
    );
    expect(user).toMatchObject({ email: "muestra@example.com", name: null, phone: null, pointsBalance: 0 });
    expect((await ok(logIn("MUESTRA@example.com "))).user.id).toBe(user.id);
    const again = anonymous.post("/auth/register", { email: "muestra@EXAMPLE.com", password: PASSWORD });
    expect(await refusalOf(again)).toMatchObject({ code: "email_taken", field: "email" });
  });

  test("simultaneous sign-ups with one e-mail make one account", async () => {
    const credentials = { email: newEmail(), password: PASSWORD };
    const answers = await Promise.all(
      Array.from({ length: 5 }, () => anonymous.post("/auth/register", credentials)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409]);
  });

  test.each(["a".repeat(8), "a".repeat(128), " ".repeat(8), "🔥".repeat(128)])(
    "password %# is taken",
    async (password) => {
      const email = newEmail();
      await ok(anonymous.post("/auth/register", { email, password }));
      expect((await logIn(email, password)).status).toBe(200);
    },
  );

  test.each([7, 129])("a password of %i characters is refused", async (length) => {
    const call = anonymous.post("/auth/register", { email: newEmail(), password: "a".repeat(length) });
    expect(await refusalOf(call)).toMatchObject({ code: "invalid_input", field: "password" });
  });

  test("both encodings of ñ are the same password", async () => {
    const email = newEmail();
    await ok(anonymous.post("/auth/register", { email, password: "contraseña".normalize("NFD") }));
    expect((await logIn(email, "contraseña".normalize("NFC"))).status).toBe(200);
  });

  test("a wrong password and an unknown e-mail get the same answer", async () => {
    const wrong = await refusalOf(logIn((await newCustomer()).email, "not the password"));
    expect(wrong.status).toBe(401);
    expect(await refusalOf(logIn(newEmail()))).toEqual(wrong);
  });
});

describe("the profile", () => {
  test.each([
    "442 123 4567",
    "(442) 123-4567",
    "+52 442 123 4567",
    "+52 1 442 123 4567",
    "044 442 123 4567",
    "045 442 123 4567",
  ])("%s is stored as ten digits", async (phone) => {
    const customer = await newCustomer();
    await ok(customer.patch("/account", { phone }));
    expect(await ok(customer.get("/account"))).toMatchObject({
      phone: "4421234567",
      name: "Cliente de muestra",
    });
  });

  test("a bad phone is named, and nothing is saved", async () => {
    const customer = await newCustomer();
    const refusal = await refusalOf(customer.patch("/account", { name: "Otro", phone: "442 123 456" }));
    expect(refusal).toMatchObject({ code: "invalid_input", field: "phone" });
    expect((await ok(customer.get("/account"))).name).toBe("Cliente de muestra");
  });

  test("accents, Ñ and emoji survive, and only the name and phone can be set", async () => {
    const customer = await newCustomer();
    await ok(
      customer.patch("/account", {
        name: "Muestra Ñúñez 🔥",
        role: "agent",
        pointsBalance: 9,
        email: newEmail(),
      }),
    );
    expect(await ok(customer.get("/account"))).toEqual({
      ...customer.session.user,
      name: "Muestra Ñúñez 🔥",
    });
  });
});

describe("sessions", () => {
  test("an access token lasts 15 minutes", async () => {
    const { session } = await newCustomer();
    wait(14 * MINUTE);
    expect(await statusWith(session)).toBe(200);
    wait(MINUTE);
    expect(await statusWith(session)).toBe(401);
    expect(await statusWith(await ok(refresh(session)))).toBe(200);
  });

  test("a refresh token rotates, with a short grace for a lost reply", async () => {
    const { session } = await newCustomer();
    const lost = await ok(refresh(session));
    expect(lost.refreshToken).not.toBe(session.refreshToken);
    wait(MINUTE);
    const received = await ok(refresh(session));
    wait(MINUTE);
    expect((await refresh(session)).status).toBe(401);
    expect(await statusWith(await ok(refresh(received)))).toBe(200);
  });

  test("simultaneous refreshes all get working tokens", async () => {
    const { session } = await newCustomer();
    const renewed = await Promise.all(Array.from({ length: 4 }, () => ok(refresh(session))));
    expect(await Promise.all(renewed.map(statusWith))).toEqual([200, 200, 200, 200]);
  });

  test("neither kind of token serves as the other", async () => {
    const { session } = await newCustomer();
    expect(await statusWith({ accessToken: session.refreshToken })).toBe(401);
    expect((await refresh({ refreshToken: session.accessToken })).status).toBe(401);
  });

  test("tokens that are looked up together each get their own answer, and none is remembered", async () => {
    const [first, second] = [await newCustomer(), await newCustomer()];
    const holders = () =>
      Promise.all(
        [second.session.accessToken, "unknown", first.session.accessToken, second.session.accessToken].map(
          (token) =>
            identify(ctx, token).then(
              ({ user }) => user.id,
              ({ code }) => code,
            ),
        ),
      );
    expect(await holders()).toEqual([second.id, "unauthorized", first.id, second.id]);
    await ok(anonymous.post("/auth/logout", { refreshToken: second.session.refreshToken }));
    expect(await holders()).toEqual(["unauthorized", "unauthorized", first.id, "unauthorized"]);
  });

  test("signing out ends that session and its socket, and no other", async () => {
    const { session, email } = await newCustomer();
    const other = await ok(logIn(email));
    const socket = await openSocket(backend.url, { session });
    const renewed = await ok(refresh(session));
    await ok(anonymous.post("/auth/logout", { refreshToken: renewed.refreshToken }));
    await socket.ended;
    expect(await Promise.all([session, renewed, other].map(statusWith))).toEqual([401, 401, 200]);
    expect((await refresh(session)).status).toBe(401);
  });

  test("no password, token or reset code is stored as it is", async () => {
    const { session, email } = await newCustomer();
    const { code } = await ok(backoffice.post("/backoffice/reset-codes", { email }));
    const stored = JSON.stringify(
      await Promise.all([users, tokens, resetCodes].map((t) => ctx.db.sql.select().from(t))),
    );
    expect(stored).toContain(email);
    for (const secret of [PASSWORD, session.accessToken, session.refreshToken, code])
      expect(stored).not.toContain(secret);
  });

  test("the sweep removes what has expired and leaves the rest", async () => {
    const { session, email, id } = await newCustomer();
    await ok(backoffice.post("/backoffice/reset-codes", { email }));
    wait(DAY);
    await backend.catchUp();
    const left = await ctx.db.sql.select().from(tokens);
    expect(left.filter(({ userId }) => userId === id).map(({ kind }) => kind)).toEqual(["refresh"]);
    expect(await ctx.db.sql.$count(resetCodes)).toBe(0);
    expect((await refresh(session)).status).toBe(200);
  });
});

describe("a refresh sent with a retry key", () => {
  async function afterLostReply() {
    const customer = await newCustomer();
    const key = randomUUID();
    await ok(refresh(customer.session, key));
    wait(90 * DAY);
    await backend.catchUp();
    return { ...customer, key };
  }

  test("can be repeated months later, again and again, until a newer token is used", async () => {
    const { session, key } = await afterLostReply();
    await ok(refresh(session, key));
    wait(DAY);
    const received = await ok(refresh(session, key));
    expect(await statusWith(received)).toBe(200);
    await ok(refresh(received));
    expect((await refresh(session, key)).status).toBe(401);
  });

  test("does nothing for whoever holds only the token, or only the key", async () => {
    const { session, key } = await afterLostReply();
    const tries = [
      refresh(session),
      refresh(session, randomUUID()),
      refresh({ refreshToken: "another" }, key),
      refresh({ refreshToken: JSON.stringify([session.refreshToken, key]) }),
    ];
    expect((await Promise.all(tries)).map(({ status }) => status)).toEqual([401, 401, 401, 401]);
  });

  test("holds for each of two tabs that refreshed together", async () => {
    const { session } = await newCustomer();
    const keys = [randomUUID(), randomUUID()];
    await Promise.all(keys.map((key) => ok(refresh(session, key))));
    wait(DAY);
    for (const key of keys) expect(await statusWith(await ok(refresh(session, key)))).toBe(200);
  });

  test.each([
    [
      "signing out",
      ({ session: { refreshToken }, key }) => anonymous.post("/auth/logout", { refreshToken, retryKey: key }),
    ],
    [
      "a password reset",
      async ({ email }) => {
        const { code } = await ok(backoffice.post("/backoffice/reset-codes", { email }));
        return anonymous.post("/auth/reset-password", { email, code, newPassword: PASSWORD });
      },
    ],
  ])("is ended by %s", async (_, end) => {
    const customer = await afterLostReply();
    await ok(end(customer));
    expect((await refresh(customer.session, customer.key)).status).toBe(401);
  });

  test("is refused if the key is short enough to guess", async () => {
    const { session } = await newCustomer();
    expect(await refusalOf(refresh(session, "1234"))).toMatchObject({
      code: "invalid_input",
      field: "retryKey",
    });
  });
});

describe("agents", () => {
  const listed = async () => (await ok(backoffice.get("/backoffice/agents"))).items.map(({ id }) => id);

  test("removing an agent ends their sessions and sockets and frees the e-mail", async () => {
    const agent = await backend.addAgent();
    const socket = await openSocket(backend.url, agent);
    expect(await listed()).toEqual([agent.id]);

    await ok(backoffice.delete(`/backoffice/agents/${agent.id}`));
    await socket.ended;
    expect([await statusWith(agent.session), (await logIn(agent.email)).status]).toEqual([401, 401]);
    expect(await listed()).toEqual([]);
    expect((await backend.addAgent(agent.email)).id).not.toBe(agent.id);
  });

  test("a customer cannot be removed as an agent", async () => {
    const customer = await newCustomer();
    expect((await backoffice.delete(`/backoffice/agents/${customer.id}`)).status).toBe(404);
    expect(await statusWith(customer.session)).toBe(200);
  });
});
