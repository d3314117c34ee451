import { addDays } from "../../domain/schedule";
import { ok, OUTSIDE, SAMPLE_ADDRESS, SAMPLE_TAX_PROFILE } from "../support/client";
import { expect, FAILED_REQUEST, openSignedIn, test } from "./support/fixtures";
import { openIdleHome, openSheet, orderSheet, ordersOf, shownOrder } from "./support/order-sheet";

test.beforeEach(({ standin }) => standin.addZone());

const zoneOf = async (customer) => (await ok(customer.get("/home"))).addresses[0].zone;

test("a returning customer repeats the last order in two taps, with no scrolling and no request in between", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer({ address: { tankCapacityL: 300 } });
  const { id: taxProfileId } = await ok(customer.post("/tax-profiles", SAMPLE_TAX_PROFILE));
  await standin.deliver((await customer.order({ liters: 150, paymentMethod: "terminal", taxProfileId })).id);
  await openIdleHome(page, customer);
  const sheet = orderSheet(page);
  // Long enough for Home's data to count as stale.
  await page.clock.setFixedTime(Date.now() + 60_000);
  const requests = [];
  page.on("request", (request) => request.resourceType() === "xhr" && requests.push(request.url()));

  await expect(sheet.orderGas).toBeInViewport({ ratio: 1 });
  await sheet.orderGas.click();
  await expect(sheet.confirm).toBeInViewport({ ratio: 1 });
  await expect
    .poll(() => page.getByTestId("order-form").evaluate((form) => form.scrollHeight - form.clientHeight))
    .toBe(0);
  expect(requests).toEqual([]);
  await sheet.confirm.dblclick();

  expect(await shownOrder(page, customer)).toMatchObject({
    status: "confirmed",
    litersRequested: 150,
    paymentMethod: "terminal",
    taxProfileId,
    total: "1500.00",
  });
  expect(await ordersOf(customer)).toHaveLength(2);
});

test("liters above the safe fill disable Confirm, and one tap takes the limit", async ({ page, standin }) => {
  const sheet = await openSheet(page, await standin.addCustomer({ address: { tankCapacityL: 300 } }));

  await sheet.liters.fill("250");
  await expect(sheet.dialog.getByRole("alert")).toHaveText("Exceeds safe fill");
  await expect(sheet.confirm).toBeDisabled();

  await sheet.button(/240 L/).click();
  await expect(sheet.liters).toHaveValue("240");
  await expect(sheet.confirm).toBeEnabled();
  await expect(sheet.button("Add 10")).toBeDisabled();
});

test("200 points take 20.00 off 100 L, and the switch says what it spends", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  await customer.earn(200);
  const sheet = await openSheet(page, customer);

  await sheet.button("Subtract 50").dblclick();
  await sheet.usePoints.click();
  await expect(sheet.usePoints).toContainText(/200 points save \$20\.00\s+Balance: 200 now, 0 after/);
  await expect(page.getByTestId("subtotal")).toContainText("$1,000.00");
  await expect(page.getByTestId("discount")).toContainText("−$20.00");
  await expect(sheet.total).toContainText("$980.00");
  await expect(sheet.dialog.getByText("Earns 98 points")).toBeVisible();

  await sheet.confirm.click();
  expect(await shownOrder(page, customer)).toMatchObject({ pointsUsed: 200, total: "980.00" });
});

test("the switch says when the cap holds points back", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  await customer.earn(5000);
  const sheet = await openSheet(page, customer);

  await sheet.liters.fill("20");
  await sheet.usePoints.click();
  await expect(sheet.usePoints).toContainText(
    /1,000 points save \$100\.00.*5,000 now, 4,000 after.*up to 50%/s,
  );
  await expect(sheet.total).toContainText("$100.00");
});

test("pesos and the gauge reading become whole liters", async ({ page, standin }) => {
  await standin.setPrice("10.61");
  const customer = await standin.addCustomer({ address: { tankCapacityL: 300 } });
  const sheet = await openSheet(page, customer);

  await sheet.choose("Pesos");
  await sheet.dialog.getByLabel("Amount in pesos").fill("$500");
  await expect(sheet.dialog.getByText("Buys 47 L for $498.67")).toBeVisible();

  await sheet.choose("Gauge");
  await expect(sheet.confirm).toBeDisabled();
  await sheet.dialog.getByLabel("Gauge reading").fill("20");
  await expect(sheet.dialog.getByText("From 20% to about 80%")).toBeVisible();
  await sheet.confirm.click();
  expect(await shownOrder(page, customer)).toMatchObject({ litersRequested: 180, total: "1909.80" });
});

test("liters that the gauge reading leaves no room for are flagged, and can still be ordered", async ({
  page,
  standin,
}) => {
  const sheet = await openSheet(page, await standin.addCustomer({ address: { tankCapacityL: 300 } }));
  await sheet.choose("Gauge");
  await sheet.dialog.getByRole("textbox").fill("70");
  await sheet.choose("Liters");
  await expect(sheet.dialog.getByText("From 70% to about 80%")).toBeVisible();

  await sheet.liters.fill("100");
  await expect(sheet.dialog.getByText("At 70%, about 30 L fit")).toBeVisible();
  await expect(sheet.confirm).toBeEnabled();
});

test("an order is scheduled on the server's dates, whatever the phone's clock says", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer();
  const { firstDate, lastDate } = await zoneOf(customer);
  await page.clock.setFixedTime("2019-05-05T12:00:00Z");
  const sheet = await openSheet(page, customer);

  await sheet.schedule();
  const date = sheet.dialog.getByLabel("Another date");
  await expect(date).toHaveValue(firstDate);
  await expect(sheet.dialog.getByText("price at delivery date may change")).toBeVisible();
  await date.fill(addDays(lastDate, 1));
  await expect(sheet.dialog.getByRole("alert")).toContainText("up to 30 days ahead");
  await expect(sheet.confirm).toBeDisabled();

  await date.fill(lastDate);
  await sheet.choose(/16.*19/);
  await sheet.confirm.click();
  expect(await shownOrder(page, customer)).toMatchObject({
    status: "scheduled",
    scheduledDate: lastDate,
    windowStart: "16:00",
  });
});

test("a fourth scheduled order is blocked with the limit, and can still go as soon as possible", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer();
  const schedule = { date: (await zoneOf(customer)).lastDate, window: "08-12" };
  for (let placed = 0; placed < 3; placed++) await customer.order({ schedule });
  const sheet = await openSheet(page, customer);

  await sheet.schedule();
  await expect(sheet.dialog.getByRole("alert")).toContainText("up to 3 scheduled orders");
  await expect(sheet.confirm).toBeDisabled();
  await sheet.choose("As soon as possible");
  await expect(sheet.confirm).toBeEnabled();
});

test("a price that changes under the open sheet is explained and asked again", async ({
  page,
  standin,
  guard,
}) => {
  guard.allow(FAILED_REQUEST);
  const customer = await standin.addCustomer();
  const sheet = await openSheet(page, customer);

  await page.route("**/orders", (route) => standin.setPrice("10.20").then(() => route.continue()), {
    times: 1,
  });
  await sheet.confirm.click();
  await expect(sheet.dialog.getByRole("alert")).toContainText("The price changed from $10.00 to $10.20");
  await expect(sheet.total).toContainText("$1,020.00");
  expect(await ordersOf(customer)).toEqual([]);

  await sheet.confirm.click();
  expect(await shownOrder(page, customer)).toMatchObject({ total: "1020.00" });
});

test("points that another phone spends are explained, as is the order that it placed", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer();
  await customer.earn(200);
  const sheet = await openSheet(page, customer);
  await sheet.usePoints.click();

  await customer.order({ usePoints: true, expectedTotal: "980.00" });
  await expect(sheet.dialog.getByRole("alert")).toContainText("Your points changed from 200 to 0");
  await expect(sheet.total).toContainText("$2,000.00");
  await expect(sheet.dialog.getByText(/already have 100 L coming/)).toBeVisible();
});

test("a reorder for an address outside coverage keeps its liters at the address chosen instead", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer();
  const past = await customer.earn(70);
  const shop = await ok(customer.post("/addresses", { ...SAMPLE_ADDRESS, label: "Local" }));
  await ok(customer.patch(`/addresses/${customer.address.id}`, OUTSIDE));
  await openSignedIn(page, customer.session, `orders/${past.id}`);
  const sheet = orderSheet(page);

  await page.getByRole("button", { name: "Order again" }).click();
  await sheet.dialog.getByTestId("referral-notice").getByRole("button", { name: /Local/ }).click();
  await expect(sheet.liters).toHaveValue("70");
  await sheet.confirm.click();
  await expect
    .poll(async () => (await ordersOf(customer))[0])
    .toMatchObject({ addressId: shop.id, litersRequested: 70 });
});

test("a reorder whose address was deleted says where it goes instead", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  const past = await customer.earn(70);
  await ok(customer.post("/addresses", { ...SAMPLE_ADDRESS, label: "Local" }));
  await ok(customer.delete(`/addresses/${customer.address.id}`, {}));
  await openSignedIn(page, customer.session, `new-order?reorderId=${past.id}`);
  const sheet = orderSheet(page);

  await expect(sheet.dialog.getByText(/was deleted. This one goes to Local/)).toBeVisible();
  await expect(sheet.liters).toHaveValue("70");
});

test("switching address in the sheet keeps what was typed and holds it to the other tank", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer();
  await ok(customer.post("/addresses", { ...SAMPLE_ADDRESS, label: "Local", tankCapacityL: 120 }));
  const sheet = await openSheet(page, customer);

  await sheet.liters.fill("150");
  await sheet.button(/^Change address/).click();
  await sheet.choose(/Local/);
  await expect(sheet.liters).toHaveValue("150");
  await expect(sheet.dialog.getByRole("alert")).toHaveText("Exceeds safe fill");
});

test("asking for an invoice with no tax profile leads to the editor, and the draft waits", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer();
  const sheet = await openSheet(page, customer);
  const invoice = sheet.dialog.getByRole("switch", { name: "Invoice this order" });
  await sheet.liters.fill("130");

  await invoice.click();
  await expect(page.getByLabel("RFC", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(sheet.liters).toHaveValue("130");
  await expect(sheet.confirm).toBeInViewport({ ratio: 1 });
  await expect(invoice).not.toBeChecked();

  const profile = await ok(customer.post("/tax-profiles", SAMPLE_TAX_PROFILE));
  await page.reload();
  await expect(invoice).toBeChecked();
  await sheet.confirm.click();
  expect(await shownOrder(page, customer)).toMatchObject({ litersRequested: 130, taxProfileId: profile.id });
});
