import { ok } from "../support/client";
import { expect, expectAccessible, openSignedIn, test } from "./support/fixtures";

test.beforeAll(({ standin }) => standin.addZone());

const toast = (page, text) => page.getByRole("status").getByRole("button", { name: text });

/** Opens the app and waits until it has taken stock of the notifications so far. */
async function openCaughtUp(page, customer, path = "") {
  await openSignedIn(page, customer.session, path);
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('"caughtUp":true')),
  );
}

/** Records the text of every toast, since one that must not show cannot be waited for. */
async function recordToasts(page) {
  const seen = [];
  await page.exposeFunction("sawToast", (text) => seen.at(-1) === text || seen.push(text));
  await page.addInitScript(() =>
    new MutationObserver(() => {
      const text = document.querySelector(
        '[role="main"] > [role="status"], main > [role="status"]',
      )?.textContent;
      if (text) window.sawToast(text.replace(/[^\x20-\x7e]/gu, ""));
    }).observe(document, { childList: true, subtree: true, characterData: true }),
  );
  return seen;
}

test("news shows once and opens its screen; history and the customer's own taps do not", async ({
  page,
  standin,
}) => {
  const seen = await recordToasts(page);
  const customer = await standin.addCustomer();
  await customer.earn(20);
  await openCaughtUp(page, customer);

  const regretted = await customer.order();
  await ok(customer.post(`/orders/${regretted.id}/cancel`, {}));
  const order = await customer.order();
  await ok(standin.report(order.id, "en_route"));
  await toast(page, `Order #${order.number} is on its way`).click();
  await expect(page).toHaveURL(`/app/orders/${order.id}`);

  await page.reload();
  await standin.deliver(order.id);
  const refused = await customer.order();
  await ok(standin.report(refused.id, "cancelled", { reason: "Sin acceso" }));
  await expect(toast(page, `Order #${refused.number} was cancelled`)).toBeVisible();

  expect(seen).toEqual([`Order #${order.number} is on its way`, `Order #${refused.number} was cancelled`]);
});

test("a pile that was missed is one toast, which opens the list", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  await openCaughtUp(page, customer);
  await page.goto("about:blank");
  const [first, second] = [await customer.earn(20), await customer.earn(30)];

  await page.goto("/app/");
  await toast(page, "You have new notifications").click();

  await expect(page.getByText(`Order #${second.number} was delivered`)).toBeVisible();
  await expectAccessible(page);
  await page.getByText(`Order #${first.number} was delivered`).click();
  await expect(page).toHaveURL(`/app/orders/${first.id}`);
});

test("switched off, notifications are listed but not shown", async ({ page, standin }) => {
  const seen = await recordToasts(page);
  const customer = await standin.addCustomer();
  const toggle = page.getByRole("switch", { name: /Show notifications/ });
  await openCaughtUp(page, customer, "notifications");
  await expect(page.getByText("No notifications yet")).toBeVisible();
  await expectAccessible(page);
  await toggle.click();
  await page.getByRole("button", { name: "Back" }).click();

  const heard = page.waitForResponse(/\/home$/);
  const order = await customer.earn(20);
  await heard;
  // Longer than notifications are gathered for, so a toast would have shown.
  await page.waitForTimeout(1_000);
  await page.goto("/app/notifications");

  await expect(page.getByText(`Order #${order.number} was delivered`)).toBeVisible();
  await expect(toggle).not.toBeChecked();
  expect(seen).toEqual([]);
});
