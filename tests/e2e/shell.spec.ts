import { button } from "./support/addresses";
import { expect, expectAccessible, FAILED_REQUEST, openSignedIn, test } from "./support/fixtures";
import { doubleText } from "./support/large-text";
import { openIdleHome, openSheet, ordersOf } from "./support/order-sheet";

test.beforeAll(({ standin }) => standin.addZone());
test.beforeEach(({ guard }) => guard.allow(FAILED_REQUEST));

const pathIs =
  (...paths) =>
  (url) =>
    paths.includes(url.pathname);
const serverFault = (route) => route.fulfill({ status: 500, json: {} });
const openTab = (page, name) => page.getByRole("tab", { name }).click();

test("orders and points are there offline, though their tabs were never opened", async ({
  page,
  context,
  standin,
}) => {
  const customer = await standin.addCustomer();
  await customer.earn(120);
  await openIdleHome(page, customer);
  await context.setOffline(true);

  await openTab(page, "Orders");
  await expect(page.getByTestId("past-order")).toContainText("120 L");
  await openTab(page, "Points");
  await expect(page.getByTestId("points-balance")).toContainText("120 points");
  await expect(page.getByTestId("points")).toContainText("Last updated");
});

test("a list that never loaded says that there is no connection, then loads by itself", async ({
  page,
  context,
  standin,
}) => {
  const customer = await standin.addCustomer();
  await customer.earn(120);
  await page.route(pathIs("/orders", "/points"), serverFault);
  await openIdleHome(page, customer);
  await context.setOffline(true);
  await page.unrouteAll();

  await openTab(page, "Orders");
  await expect(page.getByTestId("orders")).toContainText("You're offline");
  await openTab(page, "Points");
  await expect(page.getByTestId("points")).toContainText("You're offline");
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(page.getByTestId("points-balance")).toContainText("120 points");
  await openTab(page, "Orders");
  await expect(page.getByTestId("past-order")).toBeVisible();
});

test("a server fault at the start is not blamed on the customer's connection", async ({ page, standin }) => {
  // Held, since its connecting would load Home again before Retry does.
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.route(pathIs("/home"), serverFault);
  await openSignedIn(page, (await standin.addCustomer()).session);
  await expect(page.getByText("Something failed on our side.")).toBeVisible();
  await expect(page.getByText(/connection/i)).toHaveCount(0);

  await page.unrouteAll();
  await button(page, "Retry").click();
  await expect(button(page, "Order gas")).toBeEnabled();
});

test("a page whose code never arrives stops waiting and offers to reload", async ({ page }) => {
  await page.route(/\/index-\w+\.js/, (route) => route.abort());
  await page.goto("/app/");
  const reload = page.getByRole("link", { name: /Reload/ });
  await expect(reload).toBeHidden();
  // Throws for an animation that has no end.
  await page.evaluate(() => document.getAnimations().forEach((animation) => animation.finish()));

  await page.unrouteAll();
  await reload.click();
  await expect(button(page, "Sign in")).toBeVisible();
  await expect(page.locator("#stalled")).toHaveCSS("display", "none");
});

test("a map that did not download offers Retry inside its frame", async ({ page, standin, guard }) => {
  guard.allow(/MapCanvas/);
  await page.route(/MapCanvas/, (route) => route.abort());
  await openSignedIn(page, (await standin.addCustomer()).session, "address");
  await expect(page.getByText("We couldn't load the map.")).toBeVisible();
  await expect(button(page, "Retry")).toBeInViewport({ ratio: 1 });

  await page.unrouteAll();
  await button(page, "Retry").click();
  await expect(button(page, "Zoom in")).toBeVisible();
});

test("Home opens an order that never arrived, until its address is deleted", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  const sheet = await openSheet(page, customer);
  await page.route(pathIs("/orders"), (route) =>
    route.request().method() === "POST" ? serverFault(route) : route.continue(),
  );
  await sheet.liters.fill("70");
  await sheet.confirm.click();
  await expect(sheet.dialog).toContainText("didn't reach us");

  await page.goto("/app/");
  await button(page, "Open order").click();
  await expect(sheet.liters).toHaveValue("70");
  expect(await ordersOf(customer)).toEqual([]);

  await customer.delete(`/addresses/${customer.address.id}`);
  await Promise.all([page.waitForResponse(/idempotencyKey/), page.goto("/app/")]);
  await expect(page.getByText("Add your first address")).toBeVisible();
  await expect(page.getByText("didn't reach us")).toHaveCount(0);
});

test("the payment window's last page speaks the language chosen in the app", async ({ page }) => {
  await page.goto("/app/");
  await button(page, "Español").click();
  await expect(button(page, "Iniciar sesión")).toBeVisible();
  const [popup] = await Promise.all([
    page.waitForEvent("popup"),
    page.evaluate(() => void window.open("/app/payment-return")),
  ]);
  await expect(popup.getByText("Puedes cerrar esta ventana")).toBeVisible();
});

test("on a wide window the header lines up with the page's column", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto("/app/contact");
  const back = await button(page, "Back").boundingBox();
  const column = await page.getByRole("heading", { name: "Official channels" }).boundingBox();
  expect(Math.abs(back.x - column.x)).toBeLessThanOrEqual(16);
});

test.describe("on a small phone, in Spanish, with text at 200%", () => {
  test.use({ locale: "es-MX", viewport: { width: 360, height: 640 } });
  test.beforeEach(({ page }) => page.addInitScript(doubleText));

  async function expectWhole(text) {
    await expect(text).toBeInViewport({ ratio: 1 });
    expect(await text.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);
  }

  test("every tab shows its whole label", async ({ page, standin }) => {
    await openSignedIn(page, (await standin.addCustomer()).session);
    for (const name of ["Inicio", "Pedidos", "Puntos", "Cuenta"])
      await expectWhole(page.getByRole("tab").getByText(name));
  });

  test("the first address's title stays clear of its Skip button", async ({ page, standin }) => {
    await openSignedIn(page, (await standin.addCustomer({ address: null })).session, "address?first=true");
    const title = page.getByRole("heading", { name: "Tu dirección", exact: true });
    await expectWhole(title);
    const { x, width } = await title.boundingBox();
    expect(x + width).toBeLessThanOrEqual((await button(page, "Omitir").boundingBox()).x);
  });
});
