import type { Page } from "@playwright/test";

import { ok } from "../../support/client";
import { expect, openSignedIn } from "./fixtures";

/** The order sheet's parts, by the names that a customer sees or hears. */
export function orderSheet(page: Page) {
  const dialog = page.getByRole("dialog", { name: "New order" });
  const button = (name) => dialog.getByRole("button", { name, exact: typeof name === "string" });
  return {
    dialog,
    button,
    orderGas: page.getByRole("button", { name: "Order gas", exact: true }),
    liters: dialog.getByRole("textbox", { name: "Liters", exact: true }),
    usePoints: dialog.getByRole("switch", { name: "Use points" }),
    confirm: button("Confirm"),
    total: dialog.getByTestId("total"),
    choose: (name) => dialog.getByRole("radio", { name, exact: typeof name === "string" }).click(),
    async schedule() {
      await button(/^Delivery/).click();
      await dialog.getByRole("radio", { name: "Choose a day" }).click();
    },
  };
}

/** Signs in and waits until the app has loaded its parts, connected, and made the refresh that follows. */
export async function openIdleHome(page: Page, customer) {
  let lastActivity = Date.now();
  const note = () => (lastActivity = Date.now());
  page.on("request", note).on("requestfinished", note).on("websocket", note);
  await Promise.all([
    page.waitForEvent("websocket"),
    page.waitForEvent("requestfinished", (request) => request.url().includes("OrderSheetRoute")),
    openSignedIn(page, customer.session),
  ]);
  await expect.poll(() => Date.now() - lastActivity).toBeGreaterThan(2000);
}

export async function openSheet(page: Page, customer) {
  await openSignedIn(page, customer.session);

  const sheet = orderSheet(page);
  await sheet.orderGas.click();
  await expect(sheet.dialog).toBeVisible();
  return sheet;
}

export const ordersOf = async (customer) => (await ok(customer.get("/orders"))).items;

/** Waits for an order's own screen, and gives that order as the server has it. */
export async function shownOrder(page: Page, customer) {
  await page.waitForURL(/\/orders\/[\w-]{36}/);
  return customer.getOrder(new URL(page.url()).pathname.split("/").at(-1));
}
