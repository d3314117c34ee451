import { OUTSIDE } from "../support/client";
import { expect, expectAccessible, FAILED_REQUEST, openSignedIn, test } from "./support/fixtures";
import { openIdleHome, orderSheet } from "./support/order-sheet";

test.beforeAll(({ standin }) => standin.addZone());

test("a new account is asked for its first address and cannot order yet", async ({ page, standin }) => {
  const customer = await standin.addCustomer({ address: null });
  await openSignedIn(page, customer.session);

  await expect(page.getByText("Add your first address")).toBeVisible();
  await expect(orderSheet(page).orderGas).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Add address" }).click();
  await expect(page).toHaveURL(/\/app\/address/);
});

test("Home shows the price, the last order, the open order and the points, and follows a delivery", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer();
  await customer.earn(200);
  const order = await customer.order({ liters: 150, paymentMethod: "terminal" });
  await openSignedIn(page, customer.session);

  await expect(page.getByRole("heading", { name: "$10.00 / L" })).toBeVisible();
  await expect(page.getByText("since 1 Jan 2020")).toBeVisible();
  await expect(page.getByText("Last time: 150 L · terminal")).toBeVisible();
  await expect(page.getByRole("button", { name: /Confirmed/ })).toBeVisible();
  await expect(page.getByTestId("points-card")).toContainText(/200 points.*\$20\.00/);
  await expectAccessible(page);

  await standin.deliver(order.id);
  await expect(page.getByTestId("points-card")).toContainText(/350 points.*\$35\.00/);
});

test("outside coverage, Home and Order gas both lead to the company's phone line", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer({ address: OUTSIDE });
  await openSignedIn(page, customer.session);
  const sheet = orderSheet(page);

  await expect(page.getByRole("link", { name: /^Call/ })).toHaveAttribute("href", /^tel:/);
  await sheet.orderGas.click();
  await expect(sheet.dialog.getByRole("link", { name: /^Call/ })).toHaveAttribute("href", /^tel:/);
  await expect(sheet.confirm).toHaveCount(0);
});

test("offline, Home keeps the price with its age, and offers the phone line in place of ordering", async ({
  page,
  context,
  standin,
  guard,
}) => {
  guard.allow(FAILED_REQUEST);
  const customer = await standin.addCustomer();
  await openIdleHome(page, customer);
  const { orderGas } = orderSheet(page);

  await context.setOffline(true);
  await expect(orderGas).toBeDisabled();
  await expect(page.getByRole("heading", { name: "$10.00 / L" })).toBeVisible();
  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await expect(page.getByRole("link", { name: /^Call/ })).toBeInViewport();

  await context.setOffline(false);
  await expect(orderGas).toBeEnabled();
  await expect(page.getByText(/^Last updated/)).toHaveCount(0);
});
