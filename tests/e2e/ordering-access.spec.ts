import { SAMPLE_ADDRESS } from "../support/client";
import { expect, expectAccessible, openSignedIn, test } from "./support/fixtures";
import { doubleText } from "./support/large-text";
import { openSheet, orderSheet, shownOrder } from "./support/order-sheet";

test.beforeAll(({ standin }) => standin.addZone());

async function tabTo(page, control) {
  for (let presses = 0; presses < 40; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press("Tab");
  }
  throw new Error("The keyboard never reached the control.");
}

test("an order is placed by keyboard alone", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  await customer.earn(200);
  await openSignedIn(page, customer.session);
  const sheet = orderSheet(page);

  await tabTo(page, sheet.orderGas);
  await page.keyboard.press("Enter");
  await expect(sheet.dialog).toBeFocused();
  await tabTo(page, sheet.liters);
  await page.keyboard.type("120");
  await tabTo(page, sheet.dialog.getByRole("radio", { name: "Terminal" }));
  await page.keyboard.press("Space");
  await tabTo(page, sheet.usePoints);
  await page.keyboard.press("Space");
  await tabTo(page, sheet.confirm);
  await page.keyboard.press("Enter");

  expect(await shownOrder(page, customer)).toMatchObject({
    litersRequested: 120,
    paymentMethod: "terminal",
    total: "1180.00",
  });
});

test("the sheet keeps the focus, and Escape closes it and gives the focus back", async ({
  page,
  standin,
}) => {
  const sheet = await openSheet(page, await standin.addCustomer());

  await page.keyboard.press("Shift+Tab");
  await expect(sheet.confirm).toBeFocused();
  await page.keyboard.press("Tab");
  await expect(sheet.button("Close")).toBeFocused();

  await sheet.liters.press("Escape");
  await expect(sheet.dialog).toHaveCount(0);
  await expect(sheet.orderGas).toBeFocused();
});

test("the sheet passes axe when ready, in error, scheduling and choosing an address", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer({ address: { tankCapacityL: 300 } });
  await customer.post("/addresses", { ...SAMPLE_ADDRESS, label: "Local" });
  const sheet = await openSheet(page, customer);
  await expect(sheet.confirm).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await sheet.liters.fill("250");
  await sheet.schedule();
  await sheet.button(/^Change address/).click();
  await expectAccessible(page);
});

for (const [name, viewport, enlarge] of [
  ["on a small phone", { width: 360, height: 640 }],
  ["on a small phone with text at 200%", { width: 360, height: 640 }, doubleText],
  ["with the page zoomed to 200%", { width: 195, height: 422 }],
]) {
  test(`the amount, its error, the total and Confirm stay in view ${name}`, async ({ page, standin }) => {
    await page.setViewportSize(viewport);
    if (enlarge) await page.addInitScript(enlarge);
    const customer = await standin.addCustomer({ address: { tankCapacityL: 300 } });
    const sheet = await openSheet(page, customer);

    await expect(sheet.liters).toBeInViewport({ ratio: 1 });
    await sheet.liters.fill("250");
    for (const part of [sheet.liters, sheet.dialog.getByRole("alert"), sheet.total, sheet.confirm]) {
      await expect(part).toBeInViewport({ ratio: 1 });
    }
    expect(await sheet.liters.evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);

    await sheet.button(/240 L/).click();
    await sheet.confirm.click();
    expect(await shownOrder(page, customer)).toMatchObject({ litersRequested: 240 });
  });
}
