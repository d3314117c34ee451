import { randomUUID } from "node:crypto";

import { expect, expectAccessible, FAILED_REQUEST, openSignedIn, test } from "./support/fixtures";

const newCredentials = () => ({ email: `${randomUUID()}@example.com`, password: "sample password" });
const button = (page, name) => page.getByRole("button", { name, exact: true });
const field = (page, name) => page.getByLabel(name, { exact: true });
const tab = (page, name) => page.getByRole("tab", { name });

const newSession = async (standin) => (await standin.addCustomer()).session;

test("a new customer creates an account, gives a name and phone, and is asked for an address", async ({
  page,
}) => {
  const { email, password } = newCredentials();
  await page.goto("/app/");
  await button(page, "Create an account").click();
  await expectAccessible(page);
  await field(page, "Email").fill(email);
  await field(page, "Password").fill(password);
  await button(page, "Create account").click();

  await field(page, "Name").fill("Cliente de muestra");
  await field(page, "Mobile number").fill("442 123");
  await button(page, "Continue").click();
  await expect(page.getByText("Type a 10-digit mobile number.")).toBeVisible();
  await expectAccessible(page);
  await field(page, "Mobile number").fill("+52 (442) 123-4567");
  await button(page, "Continue").click();
  await expect(page).toHaveURL(/\/app\/address\/?\?first=true/);
});

test("a wrong password is explained, and what was typed stays", async ({ page, guard }) => {
  guard.allow(FAILED_REQUEST);
  const { email, password } = newCredentials();
  await page.goto("/app/");
  await field(page, "Email").fill(email);
  await field(page, "Password").fill(password);
  await field(page, "Password").press("Enter");
  await expect(page.getByText("The email or the password is wrong.")).toBeVisible();
  await expect(field(page, "Email")).toHaveValue(email);
});

test("the chosen language survives a reload", async ({ page }) => {
  await page.goto("/app/");
  await button(page, "Español").click();
  await page.reload();
  await expect(button(page, "Iniciar sesión")).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "es");
});

test("Back after a deep link leads to Home", async ({ page, standin }) => {
  await openSignedIn(page, await newSession(standin), "invoices");
  await expect(page).toHaveTitle(/^Invoices/);
  await button(page, "Back").click();
  await expect(tab(page, "Home")).toHaveAttribute("aria-selected", "true");
});

test("the app starts from its cache when the server is away, and recovers by itself", async ({
  page,
  standin,
  guard,
}) => {
  guard.allow(FAILED_REQUEST);
  await openSignedIn(page, await newSession(standin));
  await page.waitForFunction(() => Object.values(localStorage).some((saved) => saved.includes('["home"]')));

  const isApi = (url) => !url.pathname.startsWith("/app");
  await page.route(isApi, (route) => route.abort());
  await page.reload();
  await expect(page.getByTestId("offline-banner")).toBeVisible();
  await expect(tab(page, "Home")).toBeVisible();

  await page.unroute(isApi);
  await expect(page.getByTestId("offline-banner")).toBeHidden();
});

test("two tabs with an expired token share one refresh and both stay signed in", async ({
  page,
  context,
  standin,
  guard,
}) => {
  guard.allow(FAILED_REQUEST);
  const refreshes = [];
  context.on("request", (sent) => sent.url().endsWith("/auth/refresh") && refreshes.push(sent));
  const other = await context.newPage();

  await openSignedIn(page, { ...(await newSession(standin)), accessToken: "expired" });
  await other.goto("/app/");
  for (const window of [page, other]) await expect(tab(window, "Home")).toBeVisible();
  expect(refreshes).toHaveLength(1);
});

test("a page without crypto.randomUUID, as over plain HTTP, renews its session and opens an order", async ({
  page,
  standin,
  guard,
}) => {
  guard.allow(FAILED_REQUEST);
  await standin.addZone();
  await page.addInitScript(() => delete Crypto.prototype.randomUUID);
  const refresh = page.waitForRequest("**/auth/refresh");
  await openSignedIn(page, { ...(await newSession(standin)), accessToken: "expired" });
  expect((await refresh).postDataJSON().retryKey).toMatch(/^[\w-]{21}$/);
  await button(page, "Order gas").click();
  await expect(page.getByRole("dialog").getByRole("button", { name: /Confirm/ })).toBeEnabled();
});

test("a stored session that cannot be read at start is kept, and Retry opens it", async ({
  page,
  standin,
}) => {
  await openSignedIn(page, await newSession(standin));
  await expect(tab(page, "Home")).toBeVisible();
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === "app.session" && !document.body.dataset.unlocked) throw new Error("Locked");
      return getItem.call(this, key);
    };
  });
  await page.reload();
  await expect(page.getByText("We couldn't open your session")).toBeVisible();
  await expectAccessible(page);

  await page.evaluate(() => (document.body.dataset.unlocked = "yes"));
  await button(page, "Retry").click();
  await expect(tab(page, "Home")).toBeVisible();
});
