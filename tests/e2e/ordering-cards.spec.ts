import { expect, FAILED_REQUEST, test } from "./support/fixtures";
import { openSheet, ordersOf, shownOrder } from "./support/order-sheet";

test.beforeAll(({ standin }) => standin.addZone());

async function payThrough(page, button, answer) {
  const [popup] = await Promise.all([page.waitForEvent("popup"), button.click()]);
  await popup.getByRole("button", { name: answer }).click();
}

/** A card order of 100 L with 200 points, whose payment the customer cancelled. */
async function leaveUnpaid(page, standin) {
  const customer = await standin.addCustomer();
  await customer.earn(200);
  const sheet = await openSheet(page, customer);
  await sheet.liters.fill("100");
  await sheet.usePoints.click();
  await sheet.choose("Card");
  await payThrough(page, sheet.confirm, "Cancel");
  await expect(sheet.dialog.getByRole("alert")).toContainText("Payment not completed");
  await expect(sheet.confirm).toBeEnabled();
  const [unpaid] = await ordersOf(customer);
  return { customer, sheet, unpaid };
}

test("an approved card order opens as confirmed and authorized", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  const sheet = await openSheet(page, customer);

  await sheet.choose("Card");
  await payThrough(page, sheet.confirm, "Approve");
  expect(await shownOrder(page, customer)).toMatchObject({
    status: "confirmed",
    paymentStatus: "authorized",
  });
  await expect(page.getByText("Authorized", { exact: true })).toBeVisible();
  await expect.poll(() => page.context().pages()).toHaveLength(1);
});

test("after a cancelled payment, cash replaces the unpaid order and keeps its discount, across a reload", async ({
  page,
  standin,
}) => {
  const { customer, sheet, unpaid } = await leaveUnpaid(page, standin);
  await expect(sheet.total).toContainText("$980.00");

  await page.reload();
  await sheet.choose("Cash");
  await expect(sheet.total).toContainText("$980.00");
  await sheet.confirm.click();

  expect(await shownOrder(page, customer)).toMatchObject({
    status: "confirmed",
    paymentMethod: "cash",
    total: "980.00",
  });
  expect(await customer.getOrder(unpaid.id)).toMatchObject({ status: "cancelled", cancelCause: "replaced" });
  expect(await customer.balance()).toBe(0);
});

test("an approval that comes after the window closed opens the order and ends the draft", async ({
  page,
  standin,
}) => {
  const { customer, sheet, unpaid } = await leaveUnpaid(page, standin);

  await customer.pay(unpaid.id);
  expect(await shownOrder(page, customer)).toMatchObject({ id: unpaid.id, status: "confirmed" });
  await page.getByRole("button", { name: "Back" }).click();
  await sheet.orderGas.click();
  await expect(sheet.usePoints).not.toBeChecked();
  await expect(sheet.dialog.getByRole("alert")).toHaveCount(0);
});

test("confirming again opens the first order if it was paid unheard", async ({ page, standin, guard }) => {
  guard.allow(FAILED_REQUEST);
  await page.routeWebSocket(/socket\.io/, () => {});
  const { customer, sheet, unpaid } = await leaveUnpaid(page, standin);

  await sheet.choose("Cash");
  await page.route("**/orders", (route) => customer.pay(unpaid.id).then(() => route.continue()), {
    times: 1,
  });
  await sheet.confirm.click();
  expect(await shownOrder(page, customer)).toMatchObject({ id: unpaid.id, paymentStatus: "authorized" });
  expect(await ordersOf(customer)).toHaveLength(2);
});

test("a blocked payment window is offered again for the same order", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  const sheet = await openSheet(page, customer);
  await page.evaluate(() => {
    const open = window.open;
    window.open = () => ((window.open = open), null);
  });

  await sheet.choose("Card");
  await sheet.confirm.click();
  await payThrough(page, sheet.button("Continue to payment"), "Approve");
  expect(await shownOrder(page, customer)).toMatchObject({ paymentStatus: "authorized" });
  expect(await ordersOf(customer)).toHaveLength(1);
});

test("an unpaid order is cancelled after 15 minutes, and confirming then simply places a new one", async ({
  page,
  standin,
  guard,
}) => {
  // Moving the clock expires the access token.
  guard.allow(FAILED_REQUEST);
  const { customer, sheet, unpaid } = await leaveUnpaid(page, standin);
  expect(unpaid.status).toBe("pending_payment");

  await standin.setClock(Date.parse(unpaid.createdAt) + 15 * 60_000 + 1000);
  expect(await customer.getOrder(unpaid.id)).toMatchObject({ status: "cancelled" });
  await sheet.choose("Cash");
  await sheet.confirm.click();
  expect(await shownOrder(page, customer)).toMatchObject({ status: "confirmed", total: "980.00" });
});
