import { expect, expectAccessible, FAILED_REQUEST, openSignedIn, test } from "./support/fixtures";

test.beforeAll(({ standin }) => standin.addZone());

test("a delivery of 980 pesos raises the balance by 98 points at once, and is listed", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer();
  await customer.earn(200);
  const { id, number } = await customer.order({ usePoints: true, expectedTotal: "980.00" });
  await openSignedIn(page, customer.session, "points");
  const newest = page.getByTestId("movement").first();
  await expect(newest).toContainText(/Used for a discount−200.*Balance: 200 → 0/);
  await expect(page.getByTestId("points-pending")).toHaveText("Points on their way+98");

  await standin.deliver(id);
  await expect(page.getByTestId("points-balance")).toHaveText(
    "Your balance98 pointsWorth $9.80 off your gas",
  );
  await expect(page.getByTestId("points-pending")).toHaveText("Points on their way0");
  await expect(page.getByTestId("points-saved")).toHaveText("Saved so far$20.00");
  await expect(newest).toContainText(/Earned on delivery\+98.*Balance: 0 → 98/);
  await expectAccessible(page);

  await newest.click();
  await expect(page.getByRole("heading", { name: `Order #${number}` })).toBeVisible();
});

test("a new customer reads the rules and is offered a first order", async ({ page, standin }) => {
  await openSignedIn(page, (await standin.addCustomer()).session, "points");
  await expect(page.getByText("You earn 1 point for every $10.00 you pay, on delivery.")).toBeVisible();
  await expect(page.getByText("Each point takes $0.10 off an order, up to 50% of it.")).toBeVisible();
  await expect(page.getByText("Your points don't expire.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Place an order" })).toBeEnabled();
  await expectAccessible(page);
});

test("where points expire, the rule and the date are shown beforehand", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  await customer.earn(120);
  await page.route(
    (url) => url.pathname === "/points",
    async (route) => {
      const statement = await (await route.fetch()).json();
      await route.fulfill({ json: { ...statement, expiryMonths: 12, expiresOn: "2099-03-01" } });
    },
  );
  await openSignedIn(page, customer.session, "points");
  await expect(page.getByText("Your points expire on 1 Mar 2099")).toBeVisible();
  await expect(page.getByText("Points expire after 12 months without a delivery.")).toBeVisible();
  await expectAccessible(page);
});

test("a failed first load offers Retry", async ({ page, standin, guard }) => {
  guard.allow(FAILED_REQUEST);
  const customer = await standin.addCustomer();
  await customer.earn(120);
  const isPoints = (url) => url.pathname === "/points";
  await page.route(isPoints, (route) =>
    route.fulfill({ status: 429, json: { error: { code: "rate_limited", message: "Wait." } } }),
  );
  await openSignedIn(page, customer.session, "points");
  const retry = page.getByTestId("points").getByRole("button", { name: "Retry" });
  await expect(retry).toBeVisible();
  await expectAccessible(page);

  await page.unroute(isPoints);
  await retry.click();
  await expect(page.getByTestId("points-balance")).toContainText("120 points");
});
