import { describe, expect, test } from "vitest";
import { MINUTE } from "../../backend/app/lib/time";
import { accountCalls, newEmail } from "../support/accounts";
import { backendForFile, refusalOf } from "../support/backend";
import { ok, PASSWORD } from "../support/client";
import { openSocket } from "../support/sockets";

const backend = await backendForFile();
const { anonymous, backoffice, ctx } = backend;
const { newCustomer, logIn, statusWith, wait } = accountCalls(backend);

const NEW_PASSWORD = "another sample password";

describe("changing the password", () => {
  const change = (customer, currentPassword) =>
    customer.post("/account/password", { currentPassword, newPassword: NEW_PASSWORD });

  test("a wrong current password is a problem with that field", async () => {
    const customer = await newCustomer();
    expect(await refusalOf(change(customer, "not it"))).toMatchObject({
      status: 400,
      field: "currentPassword",
    });
    expect((await logIn(customer.email)).status).toBe(200);
  });

  test("it keeps this session, and ends the others and any reset code", async () => {
    const customer = await newCustomer();
    const { email } = customer;
    const other = await ok(logIn(email));
    const [own, others] = await Promise.all(
      [customer.session, other].map((session) => openSocket(backend.url, { session })),
    );
    const { code } = await ok(backoffice.post("/backoffice/reset-codes", { email }));

    await ok(change(customer, PASSWORD));
    await others.ended;
    expect(own.socket.connected).toBe(true);
    expect([await statusWith(customer.session), await statusWith(other)]).toEqual([200, 401]);
    expect([(await logIn(email)).status, (await logIn(email, NEW_PASSWORD)).status]).toEqual([401, 200]);
    expect(
      (await anonymous.post("/auth/reset-password", { email, code, newPassword: PASSWORD })).status,
    ).toBe(400);
  });
});

describe("resetting the password", () => {
  const reset = (email, code) =>
    anonymous.post("/auth/reset-password", { email, code, newPassword: NEW_PASSWORD });
  const issue = async (email) => (await ok(backoffice.post("/backoffice/reset-codes", { email }))).code;
  const otherThan = (code) => (code === "00000000" ? "00000001" : "00000000");

  async function forgot(email, language = "en") {
    const { status, body } = await anonymous.post(
      "/auth/forgot-password",
      { email },
      { "accept-language": language },
    );
    await ctx.background.idle();
    return { status, body, mail: backend.mails.findLast(({ to }) => to === email) };
  }

  test("a mailed code sets the password, ends every session and signs in", async () => {
    const { email, session, id } = await newCustomer();
    const socket = await openSocket(backend.url, { session });
    const [code] = /\d{8}/.exec((await forgot(email)).mail.text);
    const signedIn = await ok(reset(email, ` ${code.slice(0, 4)} ${code.slice(4)} `));
    await socket.ended;
    expect(signedIn.user.id).toBe(id);
    expect([await statusWith(signedIn), await statusWith(session)]).toEqual([200, 401]);
    expect([(await logIn(email)).status, (await logIn(email, NEW_PASSWORD)).status]).toEqual([401, 200]);
  });

  test("the mail is in the language of the request", async () => {
    const { email } = await newCustomer();
    expect((await forgot(email, "es-MX")).mail.subject).toBe(
      "Gas de Muestra: tu código para restablecer la contraseña",
    );
    expect((await forgot(email, "en-US")).mail.subject).toBe("Gas de Muestra: your password reset code");
  });

  test("no answer tells whether an e-mail has an account", async () => {
    const { email } = await newCustomer();
    const unknown = newEmail();
    expect(await forgot(unknown)).toEqual({ ...(await forgot(email)), mail: undefined });
    const wrong = otherThan(await issue(email));
    expect(await refusalOf(reset(unknown, wrong))).toEqual(await refusalOf(reset(email, wrong)));
  });

  test("a code works once, also when it is sent several times at once", async () => {
    const { email } = await newCustomer();
    const code = await issue(email);
    const answers = await Promise.all([1, 2, 3].map(() => reset(email, code)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])("after %i simultaneous wrong guesses the right code gets %i", async (guesses, status) => {
    const { email } = await newCustomer();
    const code = await issue(email);
    await Promise.all(Array.from({ length: guesses }, () => refusalOf(reset(email, otherThan(code)))));
    expect((await reset(email, code)).status).toBe(status);
  });

  test("a code serves one account, until a newer one or for 30 minutes", async () => {
    const [one, other] = [await newCustomer(), await newCustomer()];
    const replaced = await issue(one.email);
    const [code, othersCode] = [await issue(one.email), await issue(other.email)];
    expect(await refusalOf(reset(one.email, replaced))).toMatchObject({ field: "code" });
    expect(await refusalOf(reset(other.email, code))).toMatchObject({ field: "code" });
    wait(29 * MINUTE);
    await ok(reset(other.email, othersCode));
    wait(MINUTE);
    expect(await refusalOf(reset(one.email, code))).toMatchObject({ field: "code" });
  });

  test("the back office is told of an unknown e-mail", async () => {
    const refusal = await refusalOf(backoffice.post("/backoffice/reset-codes", { email: newEmail() }));
    expect(refusal).toMatchObject({ status: 404, field: "email" });
  });
});
