import { ok } from "../support/client";
import { button, typeAddress } from "./support/addresses";
import { expect, expectAccessible, openSignedIn, test } from "./support/fixtures";
import { orderSheet } from "./support/order-sheet";
import { signUp } from "./support/sign-up";

test.beforeAll(({ standin }) => standin.addZone());

test("a newcomer signs up, orders, watches the delivery and spends its points on the next order", async ({
  page,
  standin,
}) => {
  await signUp(page);

  await button(page, "Querétaro").click();
  await button(page, "My address is here").click();
  await typeAddress(page);
  await button(page, "Save address").click();

  const sheet = orderSheet(page);
  await sheet.orderGas.click();
  await expect(sheet.liters).toHaveValue("100");
  await expect(sheet.total).toContainText("$1,000.00");
  await expect(sheet.confirm).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await sheet.confirm.click();

  const status = page.getByTestId("order-status").filter({ visible: true });
  await expect(status).toContainText("Order placed");
  await expectAccessible(page);
  const orderId = new URL(page.url()).pathname.split("/").at(-1);
  await ok(standin.report(orderId, "en_route"));
  await expect(status).toContainText("On its way");
  await standin.deliver(orderId);
  await expect(status).toContainText("Delivered");

  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Points" }).click();
  await expect(page.getByTestId("points-balance")).toContainText("100 points");

  await page.getByRole("tab", { name: "Home" }).click();
  await sheet.orderGas.click();
  await sheet.usePoints.click();
  await expect(sheet.total).toContainText("$990.00");
  await sheet.confirm.click();
  await expect(status).toHaveText("Order placed100 L · $990.00");
});

test("each control on the way to an order is the only one with its name", async ({ page, standin }) => {
  const expectOne = (control) => expect(control.filter({ visible: true })).toHaveCount(1);
  await page.goto("/app/");
  await expectOne(page.getByLabel("Email"));
  await expectOne(page.getByLabel("Password"));
  await expectOne(page.getByRole("button", { name: "Sign in" }));
  await expectAccessible(page);

  const customer = await standin.addCustomer({ address: { tankCapacityL: 300 } });
  await customer.earn(200);
  await customer.order();
  await openSignedIn(page, customer.session);
  await page.getByRole("button", { name: "Order gas" }).click();
  await expectOne(page.getByRole("textbox", { name: "Liters" }));
  await expectOne(page.getByLabel("Liters"));
  await expectOne(page.getByRole("switch", { name: "Use points" }));
  await expectOne(page.getByLabel("Use points"));
  await expectOne(page.getByRole("button", { name: "Confirm" }));
});
