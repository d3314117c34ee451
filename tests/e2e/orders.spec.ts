import { ok, PASSWORD } from "../support/client";
import { expect, expectAccessible, FAILED_REQUEST, openSignedIn, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const tab = (page, name) => page.getByRole("tab", { name });
const detail = (page) => page.getByTestId("order-detail");
const status = (page) => page.getByTestId("order-status").getByRole("heading");
const listed = (page, kind) => page.getByTestId("orders").getByTestId(kind);
const callLink = (page) => detail(page).locator('a[href^="tel:"]').first();
const expectLines = (page, id, lines) =>
  expect
    .poll(async () => (await page.getByTestId(id).innerText()).replace(/\s+/g, " "))
    .toContain(lines.join(" "));

const tomorrow = async (customer) => ({
  date: (await ok(customer.get("/home"))).addresses[0].zone.firstDate,
  window: "08-12",
});

async function withPoints(standin, points) {
  const customer = await standin.addCustomer();
  await customer.earn(points);
  return customer;
}

async function cancelFromDetail(page) {
  await button(page, "Cancel order").click();
  await button(page, "Yes, cancel it").click();
}

test.beforeAll(({ standin }) => standin.addZone());

test("with no orders, the list offers the next step", async ({ page, standin }) => {
  await openSignedIn(page, (await standin.addCustomer()).session, "orders");
  await expect(page.getByText("No orders yet")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Place an order").click();
  await expect(button(page, "Confirm")).toBeVisible();
});

test("cancelling a scheduled order returns its points", async ({ page, standin }) => {
  const customer = await withPoints(standin, 200);
  await customer.order({ schedule: await tomorrow(customer), usePoints: true, expectedTotal: "980.00" });
  await openSignedIn(page, customer.session, "points");
  await expect(page.getByTestId("points-balance")).toContainText("0 points");
  await tab(page, "Orders").click();
  await expect(listed(page, "open-order")).toContainText("08:00–12:00");
  await expectAccessible(page);

  await listed(page, "open-order").click();
  await expect(detail(page).getByText("price at delivery date may change")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Cancel order").click();
  await expect(page.getByText("Your 200 points go back to your balance.")).toBeVisible();
  await button(page, "Keep my order").click();
  expect(await customer.balance()).toBe(0);

  await cancelFromDetail(page);
  await expect(status(page)).toHaveText("Cancelled");
  await expectLines(page, "order-points", ["Used −200", "Returned to you +200"]);
  await button(page, "Back").click();
  await expect(listed(page, "past-order").first()).toContainText("Cancelled");
  await expect(listed(page, "open-order")).toHaveCount(0);
  await tab(page, "Points").click();
  await expect(page.getByTestId("points-balance")).toContainText("200 points");
  await expect(page.getByTestId("movement").first()).toContainText("Balance: 0 → 200");
});

test("an order is followed live until it is delivered, and can be ordered again", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer();
  const { id, number } = await customer.order({ liters: 120 });
  await openSignedIn(page, customer.session, `orders/${id}?justPlaced=true`);
  await expect(status(page)).toHaveText("Order placed");
  await expect(page.getByRole("heading", { name: `Order #${number}` })).toBeVisible();
  await expect(page.getByRole("listitem", { name: "On its way: To come" })).toBeVisible();
  await expectLines(page, "order-points", ["To earn on delivery +120"]);
  await expect(callLink(page)).toBeVisible();
  await expectAccessible(page);

  await ok(standin.report(id, "en_route"));
  await expect(status(page)).toHaveText("On its way");
  await expect(button(page, "Cancel order")).toHaveCount(0);

  await standin.deliver(id);
  await expect(page.getByRole("listitem", { name: /^Delivered: .*\d\d:\d\d$/ })).toBeVisible();
  await expectLines(page, "order-points", ["Earned +120"]);
  await expectLines(page, "order-payment", ["Paid on delivery"]);
  await expectAccessible(page);
  await button(page, "Order again").click();
  await expect(page.getByLabel("Liters", { exact: true }).and(page.locator("input"))).toHaveValue("120");
});

test("a short delivery's bill adds up, and the points that bought nothing return", async ({
  page,
  standin,
}) => {
  const customer = await withPoints(standin, 5000);
  const { id } = await customer.order({ usePoints: true, expectedTotal: "500.00" });
  await standin.deliver(id, { litersDelivered: 30 });
  await openSignedIn(page, customer.session, `orders/${id}`);

  await expectLines(page, "order-bill", ["Liters ordered 100 L", "Liters delivered 30 L"]);
  await expectLines(page, "order-bill", [
    "30 L × $10.00 $300.00",
    "Discount, 3,000 points −$300.00",
    "Total $0.00",
  ]);
  await expectLines(page, "order-points", ["Used −5,000", "Returned to you +2,000"]);
  await button(page, "As you ordered it: $500.00").click();
  await expectLines(page, "order-bill", [
    "100 L × $10.00 $1,000.00",
    "Discount, 5,000 points −$500.00",
    "Total $500.00",
  ]);
  await expectAccessible(page);
});

test("a repriced order shows the old price and the new", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  const schedule = await tomorrow(customer);
  const { id, scheduledFor } = await customer.order({ schedule });
  await standin.setPrice("10.61", schedule.date);
  try {
    await standin.setClock(scheduledFor);
    await openSignedIn(page, customer.session, `orders/${id}`);
    await expect(status(page)).toHaveText("Confirmed");
    await expectLines(page, "order-bill", [
      "Price when you ordered $10.00",
      "Price on delivery day $10.61",
      "100 L × $10.61 $1,061.00",
    ]);
  } finally {
    await page.close();
    await standin.setClock(Date.now());
    await ok(standin.backoffice.delete(`/backoffice/zones/queretaro/prices/${schedule.date}`));
  }
});

test("what the card did not cover is shown as due at the door", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  const { id } = await customer.order({ paymentMethod: "card" });
  await customer.pay(id);
  await openSignedIn(page, customer.session, `orders/${id}`);
  await expectLines(page, "order-payment", ["Authorized"]);

  await standin.deliver(id, { litersDelivered: 103 });
  await expect(page.getByText("$30.00 to pay at the door")).toBeVisible();
  await expectLines(page, "order-bill", ["103 L × $10.00 $1,030.00", "Total $1,030.00"]);
  await expectLines(page, "order-payment", ["Charged", "On your card $1,000.00", "At the door $30.00"]);
  await expectAccessible(page);
});

test("an unpaid card order is paid from its detail, and cancelling releases the hold", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer();
  const { id } = await customer.order({ paymentMethod: "card" });
  await openSignedIn(page, customer.session, `orders/${id}`);
  await expect(status(page)).toHaveText("Awaiting payment");
  await expect(page.getByText(/^1\d minutes left$/)).toBeVisible();
  await expectAccessible(page);

  async function answerGateway(answer) {
    const [popup] = await Promise.all([page.waitForEvent("popup"), button(page, "Pay $1,000.00").click()]);
    await button(popup, answer).click();
  }
  await answerGateway("Decline");
  await expect(page.getByRole("alert").getByText("Payment not completed")).toBeVisible();
  await answerGateway("Approve");
  await expect(status(page)).toHaveText("Order placed");
  await expectLines(page, "order-payment", ["Authorized"]);

  await cancelFromDetail(page);
  await expectLines(page, "order-payment", ["Hold released"]);
  expect(await standin.charges(id)).toMatchObject([{ state: "voided" }]);
});

test("a cancellation that comes after the truck has left says so", async ({ page, standin, guard }) => {
  guard.allow(FAILED_REQUEST);
  const customer = await standin.addCustomer();
  const { id } = await customer.order();
  await openSignedIn(page, customer.session, `orders/${id}`);
  await button(page, "Cancel order").click();
  await ok(standin.report(id, "en_route"));
  await button(page, "Yes, cancel it").click();
  await expect(page.getByText("The truck has just left")).toBeVisible();
  await expect(status(page)).toHaveText("On its way");
});

test("dispatch's cancellation shows its reason as text, and the phone line", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  const { id } = await customer.order();
  await openSignedIn(page, customer.session, `orders/${id}`);
  await expect(status(page)).toHaveText("Confirmed");

  const reason = "Válvula <b>dañada</b> & {{reason}} $t(placed)";
  await ok(standin.report(id, "cancelled", { reason }));
  await expect(detail(page).getByText(`Reason: ${reason}`)).toBeVisible();
  await expect(callLink(page)).toBeInViewport();
  await expectAccessible(page);
});

test("an old open order stays on top of many pages of newer ones", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  await customer.order({ liters: 77, schedule: await tomorrow(customer) });
  const oldest = await customer.earn(21);
  for (let more = 0; more < 44; more++) await customer.earn(20);
  await openSignedIn(page, customer.session, "orders");
  await expect(listed(page, "open-order")).toContainText("77 L");

  const lastRow = listed(page, "past-order").filter({ hasText: `Order #${oldest.number} ` });
  await expect(async () => {
    await listed(page, "past-order").last().scrollIntoViewIfNeeded();
    await expect(lastRow).toBeVisible({ timeout: 500 });
  }).toPass();
});

test("offline, the orders stay with their time and the phone line, and cannot be cancelled", async ({
  page,
  context,
  standin,
  guard,
}) => {
  guard.allow(FAILED_REQUEST);
  const customer = await withPoints(standin, 50);
  await customer.order();
  await openSignedIn(page, customer.session, "orders");
  await expect(listed(page, "past-order")).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByTestId("orders").getByText(/^Last updated/)).toBeVisible();
  await listed(page, "past-order").click();
  await expectLines(page, "order-bill", ["Total $500.00"]);
  await expect(detail(page).getByText(/^Last updated/)).toBeVisible();
  await expect(callLink(page)).toBeVisible();
  await button(page, "Back").click();
  await listed(page, "open-order").click();
  await expect(button(page, "Cancel order")).toBeDisabled();
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(button(page, "Cancel order")).toBeEnabled();
});

test("the next account on the phone finds none of the last one's orders", async ({
  page,
  standin,
  guard,
}) => {
  guard.allow(FAILED_REQUEST);
  const first = await standin.addCustomer({ address: { street: "Calle del primero" } });
  const next = await standin.addCustomer();
  const { id } = await first.earn(60);
  const stored = () => page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));

  await openSignedIn(page, first.session, "points");
  await page.getByTestId("movement").click();
  await expect(status(page)).toHaveText("Delivered");
  await button(page, "Back").click();
  await tab(page, "Orders").click();
  await expect(listed(page, "past-order")).toBeVisible();
  await expect.poll(stored).toContain(id);

  await tab(page, "Account").click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await page.getByLabel("Email", { exact: true }).fill(next.email);
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await button(page, "Sign in").click();
  await tab(page, "Orders").click();
  await expect(page.getByText("No orders yet")).toBeVisible();
  await tab(page, "Points").click();
  await expect(page.getByText("No movements yet")).toBeVisible();
  for (const trace of [id, first.id, "Calle del primero"]) expect(await stored()).not.toContain(trace);

  await page.goto(`/app/orders/${id}`);
  await expect(page.getByText("We couldn't find this order")).toBeVisible();
  await expectAccessible(page);
});
