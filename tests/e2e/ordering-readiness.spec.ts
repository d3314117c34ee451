import { ok, SAMPLE_ADDRESS } from "../support/client";
import { expect, FAILED_REQUEST, openSignedIn, test } from "./support/fixtures";
import { openSheet, orderSheet } from "./support/order-sheet";

test.use({ hasTouch: true });
test.beforeEach(({ standin }) => standin.addZone());

async function waitForSheetAhead(page) {
  await expect(page.getByTestId("total").filter({ visible: false })).toBeAttached();
  return orderSheet(page);
}

test("the sheet that waits behind Home opens on the latest order and price, as no news", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer();
  await Promise.all([page.waitForEvent("websocket"), openSignedIn(page, customer.session)]);
  const sheet = await waitForSheetAhead(page);

  const { id } = await customer.order({ liters: 170, paymentMethod: "terminal" });
  await standin.setPrice("11.00");
  await standin.deliver(id);
  await expect(page.getByText(/Last time: 170 L/)).toBeVisible();
  await expect(page.getByText("$11.00 / L").filter({ visible: true })).toBeVisible();
  await sheet.orderGas.tap();

  await expect(sheet.liters).toHaveValue("170");
  await expect(sheet.total).toContainText("$1,870.00");
  await expect(sheet.dialog.getByRole("radio", { checked: true })).toContainText(["Liters", "Terminal"]);
  await expect(sheet.dialog.getByRole("alert")).toHaveCount(0);
});

test("the waiting sheet follows the address chosen on Home", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  await ok(customer.post("/addresses", { ...SAMPLE_ADDRESS, label: "Taller", tankCapacityL: 100 }));
  await openSignedIn(page, customer.session);
  const sheet = await waitForSheetAhead(page);

  await page.getByRole("button", { name: /Casa/ }).tap();
  await page.getByRole("radio", { name: /Taller/ }).tap();
  await sheet.orderGas.tap();

  await expect(sheet.button(/Taller/)).toBeVisible();
  await expect(sheet.liters).toHaveValue("80");
});

test("a draft that expires while the sheet waits is not shown", async ({ page, standin }) => {
  const sheet = await openSheet(page, await standin.addCustomer());
  await sheet.liters.fill("333");
  await sheet.button("Close").tap();
  await waitForSheetAhead(page);
  await expect(page.getByTestId("total")).toContainText("$3,330.00");

  await page.clock.setFixedTime(Date.now() + 2 * 3_600_000);
  await sheet.orderGas.tap();
  await expect(sheet.liters).toHaveValue("100");
});

test("a sheet left by a jump back through the browser's history opens afresh", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  const older = await customer.order({ liters: 170 });
  await standin.deliver(older.id);
  await standin.deliver((await customer.order({ liters: 60 })).id);
  await openSignedIn(page, customer.session, "orders");
  const sheet = await waitForSheetAhead(page);
  await page.getByTestId("past-order").filter({ hasText: "170 L" }).tap();
  await page.getByRole("button", { name: "Order again" }).tap();
  await expect(sheet.liters).toHaveValue("170");

  await page.evaluate(() => history.go(-2));
  await page.getByRole("tab", { name: "Home" }).tap();
  await sheet.orderGas.tap();
  await expect(sheet.liters).toHaveValue("60");
});

test("the waiting sheet follows the language", async ({ page, standin }) => {
  await openSignedIn(page, (await standin.addCustomer()).session, "account");
  await waitForSheetAhead(page);
  await page.getByRole("radio", { name: "Español" }).tap();
  await page.getByRole("tab", { name: "Inicio" }).tap();
  await page.getByRole("button", { name: "Pedir gas" }).tap();
  const dialog = page.getByRole("dialog");
  await expect(dialog.getByRole("button", { name: "Confirmar" })).toBeEnabled();
  const drawnAhead = await dialog.ariaSnapshot();

  await page.reload();
  await expect.poll(() => dialog.ariaSnapshot()).toBe(drawnAhead);
});

test("a sheet drawn while an order was being sent can confirm once that has failed", async ({
  page,
  standin,
  guard,
}) => {
  guard.allow(FAILED_REQUEST);
  const sheet = await openSheet(page, await standin.addCustomer());
  const posted = new Promise((hold) => page.route("**/orders", hold, { times: 1 }));
  await sheet.confirm.tap();
  const post = await posted;
  await sheet.button("Close").tap();
  await waitForSheetAhead(page);
  await post.fulfill({ status: 500, json: {} });
  await page.getByRole("button", { name: "Open order" }).tap();

  await sheet.confirm.tap();
  await expect(page.getByText("Order placed")).toBeVisible();
});

test("back from a screen that covered it, the sheet is whole at once, and can be dragged shut", async ({
  page,
  standin,
}) => {
  const sheet = await openSheet(page, await standin.addCustomer());
  await sheet.button(/Add your tank size/).tap();
  await expect(sheet.dialog).toBeHidden();
  await page.getByRole("dialog", { includeHidden: true }).evaluate((dialog) => {
    window.heights = new Set();
    new ResizeObserver(() => dialog.offsetHeight && window.heights.add(dialog.offsetHeight)).observe(dialog);
  });

  await page.goBack();
  await sheet.button("Add 10").tap();
  await expect(sheet.liters).toHaveValue("110");
  await expect(sheet.confirm).toBeInViewport({ ratio: 1 });
  expect(await page.evaluate(() => window.heights.size)).toBe(1);

  const { x, y, width } = await sheet.dialog.boundingBox();
  await page.mouse.move(x + width / 2, y - 10);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 600, { steps: 10 });
  await page.mouse.up();
  await expect(page).toHaveURL(/\/app\/?$/);
});

test("a finger steps once for each tap, repeats while held, and not at all when it scrolls", async ({
  page,
  standin,
}) => {
  await page.setViewportSize({ width: 390, height: 600 });
  const sheet = await openSheet(page, await standin.addCustomer());
  const add = sheet.button("Add 10");
  await sheet.liters.focus();

  await add.tap();
  await add.tap();
  await expect(sheet.liters).toHaveValue("120");
  await expect(sheet.liters).toBeFocused();

  const devtools = await page.context().newCDPSession(page);
  const box = await add.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const touch = (type, ...touchPoints) => devtools.send("Input.dispatchTouchEvent", { type, touchPoints });

  await touch("touchStart", { x, y });
  await expect.poll(async () => Number(await sheet.liters.inputValue())).toBeGreaterThan(140);
  await touch("touchEnd");
  await sheet.liters.fill("200");

  await touch("touchStart", { x, y });
  await Promise.all([20, 40, 60].map((distance) => touch("touchMove", { x, y: y - distance })));
  await touch("touchEnd");
  await expect
    .poll(() => page.getByTestId("order-form").evaluate((form) => form.scrollTop))
    .toBeGreaterThan(0);
  await expect(sheet.liters).toHaveValue("200");
});
