import { randomUUID } from "node:crypto";

import { REFUSED_RFC } from "../../backend/app/gateways/stamping/sandbox/stamper";
import { ok, OUTSIDE } from "../support/client";
import { addInvoicedCustomer } from "../support/invoices";
import { button, shown } from "./support/addresses";
import { expect, expectAccessible, FAILED_REQUEST, openSignedIn, test } from "./support/fixtures";
import { openSheet } from "./support/order-sheet";

test.beforeAll(({ standin }) => standin.addZone());

async function expectAccessibleWith(page, text) {
  await expect(shown(page, text).first()).toBeInViewport();
  await expectAccessible(page);
}

for (const [path, text] of [
  ["addresses", "No addresses yet"],
  ["invoices", "No invoices yet"],
  ["chat", "How can we help?"],
  ["notifications", "No notifications yet"],
  ["stations", "No stations yet"],
]) {
  test(`the empty ${path} screen passes axe`, async ({ page, standin }) => {
    await page.route(
      (url) => url.pathname === "/stations",
      // Other tests on this server add stations.
      (route) => route.fulfill({ json: { items: [], nextCursor: null } }),
    );
    await openSignedIn(page, (await standin.addCustomer({ address: null })).session, path);
    await expectAccessibleWith(page, text);
  });
}

test("a failed invoice and its resend screen pass axe", async ({ page, standin }) => {
  const customer = await addInvoicedCustomer(standin, { rfc: REFUSED_RFC });
  const invoice = await ok(customer.askInvoice(await customer.deliveredOrder()));
  await openSignedIn(page, customer.session, `invoices/${invoice.id}`);
  await expectAccessibleWith(page, "The invoice was refused");

  await button(page, "Edit and resend").click();
  await expectAccessibleWith(page, "Resend invoice");
});

test("a waiting invoice passes axe", async ({ page, standin }) => {
  const customer = await addInvoicedCustomer(standin);
  const order = await customer.deliveredOrder({
    paymentMethod: "terminal",
    taxProfileId: customer.taxProfile.id,
  });
  await openSignedIn(page, customer.session, `invoices/${(await customer.invoiceOf(order)).id}`);
  await expectAccessibleWith(page, "We will let you know when it is ready.");
});

test("the sheet passes axe outside coverage", async ({ page, standin }) => {
  const sheet = await openSheet(page, await standin.addCustomer({ address: OUTSIDE }));
  await expect(sheet.dialog.getByText("Covered areas")).toBeInViewport();
  await expectAccessible(page);
});

test("the payment page and the sheet after a cancelled payment pass axe", async ({ page, standin }) => {
  const sheet = await openSheet(page, await standin.addCustomer());
  await sheet.choose("Card");
  const [popup] = await Promise.all([page.waitForEvent("popup"), sheet.confirm.click()]);
  await expectAccessibleWith(popup, "Approve");

  await button(popup, "Cancel").click();
  await expectAccessibleWith(page, "Payment not completed");
});

test("a loading list and a deleted address pass axe", async ({ page, standin }) => {
  await page.route(
    (url) => url.pathname === "/points",
    () => {},
  );
  await openSignedIn(page, (await standin.addCustomer()).session, "points");
  await expect(page.getByRole("heading", { name: "Points" })).toBeVisible();
  await expectAccessible(page);

  await page.goto(`/app/address/${randomUUID()}`);
  await expectAccessibleWith(page, "This address is no longer saved");
});

test("Welcome and Home pass axe offline", async ({ page, context, standin, guard }) => {
  guard.allow(FAILED_REQUEST);
  await page.goto("/app/");
  await expect(button(page, "Sign in")).toBeVisible();
  await context.setOffline(true);
  await expectAccessibleWith(page, "Connection required");

  await context.setOffline(false);
  await openSignedIn(page, (await standin.addCustomer()).session);
  await expect(button(page, "Order gas")).toBeEnabled();
  await context.setOffline(true);
  await expectAccessibleWith(page, "Last updated");
});
