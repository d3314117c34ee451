import { ok, PASSWORD } from "../support/client";
import { expect, expectAccessible, FAILED_REQUEST, openSignedIn, test } from "./support/fixtures";

const NEW_PASSWORD = "another sample password";
const button = (page, name) => page.getByRole("button", { name, exact: true });
const row = (page, name) => page.getByRole("button", { name });
const field = (page, name) => page.getByRole("textbox", { name, exact: true });

/** Makes the server's answer at `path` say that the company offers something else. */
const offering = (page, path, changes) =>
  page.route(`**${path}`, async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), ...changes } }),
  );

test.beforeAll(({ standin }) => standin.addZone());

test("the profile and the language are changed from the Account tab", async ({ page, standin }) => {
  await openSignedIn(page, (await standin.addCustomer()).session, "account");
  await expect(row(page, "Tax profiles")).toBeVisible();
  await expectAccessible(page);

  await row(page, "Cliente de muestra").click();
  await field(page, "Mobile number").fill("442 123");
  await button(page, "Save").click();
  await expect(page.getByText("Type a 10-digit mobile number.")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await field(page, "Mobile number").fill("044 442 123 4567");
  await button(page, "Save").click();
  await expect(row(page, "442 123 4567")).toBeVisible();

  await page.getByRole("radio", { name: "Español" }).click();
  await expect(row(page, "Cambiar contraseña")).toBeVisible();
});

test("a company that does not invoice shows no invoice rows", async ({ page, standin }) => {
  await offering(page, "/home", { invoicing: false });
  await openSignedIn(page, (await standin.addCustomer()).session, "account");
  await expect(row(page, "Addresses")).toBeVisible();
  await expect(row(page, /Tax profiles|Invoices/)).toHaveCount(0);
});

test("changing the password signs the other device out, and this one stays", async ({
  page,
  standin,
  guard,
}) => {
  guard.allow(FAILED_REQUEST);
  const { session, email } = await standin.addCustomer();
  const other = await guard.newWindow();
  await openSignedIn(
    other,
    await ok(standin.anonymous.post("/auth/login", { email, password: PASSWORD })),
    "account",
  );
  await expect(row(other, "Sign out")).toBeVisible();

  await openSignedIn(page, session, "account");
  await row(page, "Change password").click();
  await field(page, "Current password").fill("not the password");
  await field(page, "New password").fill(NEW_PASSWORD);
  await button(page, "Save").click();
  await expect(page.getByText("This is not your current password.")).toBeVisible();
  await expect(field(page, "New password")).toHaveValue(NEW_PASSWORD);
  await expectAccessible(page);
  await field(page, "Current password").fill(PASSWORD);
  await button(page, "Save").click();

  await expect(button(other, "Sign in")).toBeVisible();
  await page.reload();
  await expect(row(page, "Sign out")).toBeVisible();
});

test("a forgotten password is reset with the mailed code", async ({ page, standin, guard }) => {
  guard.allow(FAILED_REQUEST);
  const { email } = await standin.addCustomer();
  const mailed = async () =>
    (await ok(standin.anonymous.get("/standin/mail"))).items.find(({ to }) => to === email);
  await page.goto("/app/");
  await button(page, "Forgot password").click();
  await expect(button(page, "Send code")).toBeVisible();
  await field(page, "Email").fill(email);
  await expectAccessible(page);
  await button(page, "Send code").click();
  await expect.poll(mailed).toBeDefined();
  const [code] = /\d{8}/.exec((await mailed()).text);

  await field(page, "Code").fill(code === "00000000" ? "00000001" : "00000000");
  await field(page, "New password").fill(NEW_PASSWORD);
  await button(page, "Save and sign in").click();
  await expect(page.getByText("The code is wrong or has expired.")).toBeVisible();
  await expectAccessible(page);
  await field(page, "Code").fill(code);
  await button(page, "Save and sign in").click();
  await expect(page.getByRole("tab", { name: "Account" })).toBeVisible();
});

test("with no mail server the official channels are shown, and the back office's code works", async ({
  page,
  standin,
}) => {
  const { email } = await standin.addCustomer();
  await offering(page, "/config", { passwordResetByEmail: false });
  await page.goto("/app/forgot-password");
  await expect(page.getByRole("link", { name: /800 000 0000/ })).toHaveAttribute("href", "tel:+528000000000");
  await expect(button(page, "Send code")).toHaveCount(0);
  await expectAccessible(page);

  await field(page, "Email").fill(email);
  await field(page, "Code").fill(
    (await ok(standin.backoffice.post("/backoffice/reset-codes", { email }))).code,
  );
  await field(page, "New password").fill(NEW_PASSWORD);
  await field(page, "New password").press("Enter");
  await expect(page.getByRole("tab", { name: "Account" })).toBeVisible();
});

test("deleting the account waits for open orders, and leaves nothing of it in the browser", async ({
  page,
  standin,
  guard,
}) => {
  guard.allow(FAILED_REQUEST);
  const customer = await standin.addCustomer();
  const order = await customer.order();
  await openSignedIn(page, customer.session, "account/delete");
  await button(page, "Delete account").click();
  await button(page, "Yes, delete it").click();
  await expect(button(page, "See my orders")).toBeVisible();
  await expectAccessible(page);

  await standin.deliver(order.id);
  await expect(page.getByText("You will lose your 100 points.")).toBeVisible();
  await button(page, "Delete account").click();
  await button(page, "Yes, delete it").click();
  await expect(page.getByText("Your account was deleted")).toBeVisible();
  await expect(button(page, "Sign in")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`${customer.id}|Hidalgo`),
  );
});
