import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { afterAll, expect, test } from "vitest";
import { smtpMail } from "../../backend/app/gateways/mail/smtp";
import { backendForFile, refusalOf } from "../support/backend";
import { ok, PASSWORD } from "../support/client";

const received = [];
const smtp = new SMTPServer({
  disabledCommands: ["STARTTLS"],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    username === "sample" && password === "p@ss word"
      ? done(null, { user: username })
      : done(new Error("No")),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith("refused") ? new Error(`No mailbox ${address}`) : null),
  async onData(stream, { envelope }, done) {
    const { mailFrom, rcptTo } = envelope;
    received.push({
      from: mailFrom.address,
      to: rcptTo.map(({ address }) => address),
      raw: await text(stream),
    });
    done();
  },
});
await once(smtp.listen(0, "127.0.0.1"), "listening");
afterAll(() => new Promise((closed) => smtp.close(closed)));

const url = `smtp://sample:${encodeURIComponent("p@ss word")}@127.0.0.1:${smtp.server.address().port}`;
const mail = smtpMail(url, "Gas de Muestra <no-reply@example.com>");
const backend = await backendForFile({ gateways: { mail } });
const { anonymous, ctx } = backend;

test("a code sent through the company's mail server resets the password", async () => {
  const { email } = await backend.addCustomer({ address: null });
  await ok(anonymous.post("/auth/forgot-password", { email }, { "accept-language": "es" }));
  await ctx.background.idle();

  expect(received).toMatchObject([{ from: "no-reply@example.com", to: [email] }]);
  expect(received[0].raw).toContain("charset=utf-8");
  expect(received[0].raw).toContain("c=C3=B3digo");
  const [code] = /^\d{8}$/m.exec(received[0].raw);
  await ok(anonymous.post("/auth/reset-password", { email, code, newPassword: PASSWORD }));
});

test("a refusal by the mail server is an error that does not quote the recipient", async () => {
  await expect(mail.send({ to: "refused@example.com", subject: "Sample", text: "Sample" })).rejects.toThrow(
    /^The mail server did not take the message: EENVELOPE 550$/,
  );
});

test("with no mail server, asking for a code is refused and the back office's code stands", async () => {
  ctx.gateways.mail = null;
  const { email } = await backend.addCustomer({ address: null });
  const { code, expiresAt } = await ok(backend.backoffice.post("/backoffice/reset-codes", { email }));
  expect(new Date(expiresAt) > backend.clock.now()).toBe(true);

  expect((await ok(anonymous.get("/config"))).passwordResetByEmail).toBe(false);
  expect((await refusalOf(anonymous.post("/auth/forgot-password", { email }))).code).toBe("not_offered");
  await ok(anonymous.post("/auth/reset-password", { email, code, newPassword: PASSWORD }));
});
