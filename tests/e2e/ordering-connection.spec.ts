import { expect, FAILED_REQUEST, test } from "./support/fixtures";
import { loseNextReply } from "./support/lost-reply";
import { openSheet, ordersOf, shownOrder } from "./support/order-sheet";

test.beforeAll(({ standin }) => standin.addZone());
test.beforeEach(({ guard }) => guard.allow(FAILED_REQUEST));

const LOOK_UP = /\/orders\?idempotencyKey=/;

/** The app is told that no order has its key, as when the server stores it just after being asked. */
const missLookUps = (page) =>
  page.route(LOOK_UP, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));

test("an order whose reply is lost is found by its key, with no second tap", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  const sheet = await openSheet(page, customer);

  await loseNextReply(page, "/orders");
  await sheet.confirm.click();
  expect(await shownOrder(page, customer)).toMatchObject({ status: "confirmed" });
  expect(await ordersOf(customer)).toHaveLength(1);
});

test("confirming again after a lost reply gives the same order", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  const sheet = await openSheet(page, customer);
  await loseNextReply(page, "/orders");
  await missLookUps(page);

  await sheet.confirm.click();
  await expect(sheet.dialog.getByRole("alert")).toContainText("Confirm to send it again");
  await sheet.confirm.click();
  const { id } = await shownOrder(page, customer);
  expect(await ordersOf(customer)).toMatchObject([{ id }]);
});

test("changing the draft after a lost reply opens the first order and makes no second", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer();
  const sheet = await openSheet(page, customer);
  await loseNextReply(page, "/orders");
  await missLookUps(page);
  await sheet.confirm.click();
  await expect(sheet.dialog.getByRole("alert")).toContainText("Confirm to send it again");

  await sheet.liters.fill("150");
  await page.unroute(LOOK_UP);
  await sheet.confirm.click();
  await expect(page.getByText(/without your later changes/)).toBeVisible();
  expect(await shownOrder(page, customer)).toMatchObject({ litersRequested: 100 });
  expect(await ordersOf(customer)).toHaveLength(1);
});

test("after a restart, Home finds the order whose reply was lost, and the next order is a new one", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer();
  const sheet = await openSheet(page, customer);
  await loseNextReply(page, "/orders");
  await page.route(LOOK_UP, (route) => route.abort());
  await sheet.confirm.click();
  await expect(sheet.dialog.getByText(/checking whether your order went through/)).toBeVisible();

  await page.goto("about:blank");
  await page.unroute(LOOK_UP);
  await page.goto("/app/");
  await expect(page.getByText(/did go through/)).toBeVisible();

  await sheet.orderGas.click();
  await sheet.confirm.click();
  await shownOrder(page, customer);
  expect(await ordersOf(customer)).toHaveLength(2);
});

test("an order that never left is kept, and a reconnect does not send it", async ({
  page,
  context,
  standin,
}) => {
  const customer = await standin.addCustomer();
  const sheet = await openSheet(page, customer);
  await sheet.liters.fill("130");

  await page.route("**/orders", (route) => context.setOffline(true).then(() => route.abort()), { times: 1 });
  await sheet.confirm.click();
  await expect(sheet.button(/Call or write/)).toBeInViewport({ ratio: 1 });
  await expect(sheet.confirm).toBeDisabled();

  await context.setOffline(false);
  await expect(sheet.dialog.getByRole("alert")).toContainText("Confirm to send it again");
  expect(await ordersOf(customer)).toEqual([]);
  await sheet.confirm.click();
  expect(await shownOrder(page, customer)).toMatchObject({ litersRequested: 130 });
});

test("a draft survives a restart and says so, and an old one gives way to the usual order", async ({
  page,
  standin,
}) => {
  const sheet = await openSheet(page, await standin.addCustomer());
  await sheet.liters.fill("135");
  await sheet.choose("Terminal");

  await page.goto("/app/");
  await expect(page.getByText("Unfinished order: 135 L · terminal")).toBeVisible();
  await sheet.orderGas.click();
  await expect(sheet.liters).toHaveValue("135");
  await sheet.button("Start over").click();
  await expect(sheet.liters).toHaveValue("100");

  await sheet.liters.fill("500");
  await page.clock.setFixedTime(Date.now() + 2 * 3_600_000);
  await page.goto("/app/");
  await sheet.orderGas.click();
  await expect(sheet.liters).toHaveValue("100");
});
