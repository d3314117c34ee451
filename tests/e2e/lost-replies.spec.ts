import { PASSWORD } from "../support/client";
import { addInvoicedCustomer } from "../support/invoices";
import { button, field, shown } from "./support/addresses";
import { expect, FAILED_REQUEST, openSignedIn, test } from "./support/fixtures";
import { loseNextReply } from "./support/lost-reply";
import { profilesOf, typeTaxProfile } from "./support/tax-profiles";

test.beforeAll(({ standin }) => standin.addZone());
test.beforeEach(({ guard }) => guard.allow(FAILED_REQUEST));

/** Acts, and waits until the request to this path has lost its reply. */
async function loseReply(page, path, act) {
  await loseNextReply(page, path);
  await Promise.all([page.waitForEvent("requestfailed", (request) => request.url().endsWith(path)), act()]);
}

async function saveProfileUnheard(page, standin) {
  const customer = await standin.addCustomer();
  await openSignedIn(page, customer.session, "tax-profiles");
  await button(page, "Add tax profile").click();
  await typeTaxProfile(page);
  await button(page, "Tax regime: Choose").click();
  await page.getByRole("radio", { name: /^601/ }).click();
  await loseReply(page, "/tax-profiles", () => button(page, "Save").click());
  return customer;
}

test("a tax profile saved again is stored once, as last typed", async ({ page, standin }) => {
  const customer = await saveProfileUnheard(page, standin);
  await field(page, "RFC").fill("ABC010101AB1");
  await button(page, "Save").click();

  await expect(page.getByRole("button", { name: /NEGOCIO DE MUESTRA/ })).toHaveText([/ABC010101AB1/]);
  expect(await profilesOf(customer)).toMatchObject([{ rfc: "ABC010101AB1" }]);
});

test("a tax profile that seemed to fail is found in the list", async ({ page, standin }) => {
  await saveProfileUnheard(page, standin);
  await page.getByLabel(/back/i).filter({ visible: true }).click();
  await button(page, "Discard").click();
  await expect(page.getByRole("button", { name: /NEGOCIO DE MUESTRA/ })).toBeVisible();
});

test("a tax profile deleted again is simply gone", async ({ page, standin }) => {
  const { session, taxProfile } = await addInvoicedCustomer(standin);
  await openSignedIn(page, session, "tax-profiles");
  await page.getByRole("button", { name: /NEGOCIO DE MUESTRA/ }).click();
  const remove = async () => {
    await button(page, "Delete tax profile").click();
    await button(page, "Delete").click();
  };

  await loseReply(page, `/tax-profiles/${taxProfile.id}`, remove);
  await remove();
  await expect(shown(page, "No tax profiles yet")).toBeVisible();
});

test("an invoice that was requested shows in place of the form", async ({ page, standin }) => {
  const customer = await addInvoicedCustomer(standin);
  const path = `orders/${(await customer.deliveredOrder()).id}/invoice`;
  await openSignedIn(page, customer.session, path);

  await loseReply(page, `/${path}`, () => button(page, "Request invoice").click());
  await expect(button(page, "Open invoice")).toBeVisible();
  await expect(button(page, "Request invoice")).toBeHidden();
});

test("an account created again is signed in to, with its own password only", async ({ page }) => {
  await page.goto("/app/");
  await button(page, "Create an account").click();
  await field(page, "Email").fill("unheard@example.com");
  await field(page, "Password").fill(PASSWORD);
  await loseReply(page, "/auth/register", () => button(page, "Create account").click());

  await field(page, "Password").fill("another sample password");
  await button(page, "Create account").click();
  await expect(page.getByText("There is already an account with this email.")).toBeVisible();
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Create account").click();
  await expect(field(page, "Mobile number")).toBeVisible();
});

test("a password changed again is not refused for the old one", async ({ page, standin }) => {
  const { session, email } = await standin.addCustomer();
  await openSignedIn(page, session, "account/password");
  await field(page, "Current password").fill(PASSWORD);
  await field(page, "New password").fill("second sample password");
  await loseReply(page, "/account/password", () => button(page, "Save").click());

  await field(page, "New password").fill("third sample password");
  await button(page, "Save").click();
  await expect(page.getByText("Password changed")).toBeVisible();
  const login = await standin.anonymous.post("/auth/login", { email, password: "third sample password" });
  expect(login.status).toBe(200);
});
