import { ok, OUTSIDE, SAMPLE_ADDRESS } from "../support/client";
import { button, field, savedAddresses, shown, squareAround, typeAddress } from "./support/addresses";
import { expect, expectAccessible, FAILED_REQUEST, openSignedIn, test } from "./support/fixtures";

const UNCOVERED = "In-app ordering is unavailable at this address";
const link = (page, name) => page.getByRole("link", { name });
const phoneLine = (page) => link(page, "Call 800 000 0000");
const urlOf = async (page, name) => new URL(await link(page, name).getAttribute("href"));

test.beforeEach(({ standin }) => standin.addZone());

test("an address pinned outside every zone is saved, and ordering shows the official channels", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer({ address: null });
  await openSignedIn(page, customer.session, "address");
  await button(page, "Another city").click();
  await field(page, "Your state, or the nearest big city").fill("yucatan");
  await button(page, "Mérida").click();
  await button(page, "My address is here").click();
  await expect(page.getByText("Outside coverage")).toBeVisible();
  await typeAddress(page, { City: "Mérida", "Postal code": "97000" });
  await button(page, "Save address").click();

  await expect(shown(page, UNCOVERED)).toBeVisible();
  await expect(phoneLine(page)).toBeInViewport();
  await expectAccessible(page);
  expect(await savedAddresses(customer)).toMatchObject([
    { inCoverage: false, zoneId: null, pinSource: "outline" },
  ]);

  await button(page, "Done").click();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  await expect(shown(page, UNCOVERED)).toBeVisible();
  await page.goto("/app/new-order");
  await expect(page.getByRole("dialog").getByText(UNCOVERED)).toBeVisible();
  await expect(button(page, "Confirm")).toBeHidden();
});

test("an uncovered customer reaches the phone line in one tap from Home, offline too", async ({
  page,
  standin,
  guard,
}) => {
  guard.allow(FAILED_REQUEST);
  await page.setViewportSize({ width: 360, height: 640 });
  await openSignedIn(page, (await standin.addCustomer({ address: OUTSIDE })).session);
  await expect(phoneLine(page)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await page.waitForFunction(() =>
    Object.values(localStorage).some((saved) => saved.includes('["config"]') && saved.includes('["home"]')),
  );

  await page.route(
    (url) => !url.pathname.startsWith("/app"),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByTestId("offline-banner")).toBeVisible();
  await expect(phoneLine(page)).toBeInViewport({ ratio: 1 });

  // Notes where the tap leads, in place of handing it to a dialler.
  await page.evaluate(() =>
    navigation.addEventListener("navigate", (event) => {
      window.dialled = event.destination.url;
      event.preventDefault();
    }),
  );
  await phoneLine(page).click();
  await expect.poll(() => page.evaluate(() => window.dialled)).toBe("tel:+528000000000");
});

test("every channel's link is right for an address that holds &, # and accents", async ({
  page,
  standin,
}) => {
  const address = {
    street: "Peña & Niños Héroes",
    extNumber: "#12",
    references: "Portón ¿azul? 100%",
    ...OUTSIDE,
  };
  await openSignedIn(page, (await standin.addCustomer({ address })).session);
  const lines = [
    "Hello, I would like to order gas.",
    "Address: Peña & Niños Héroes #12, Centro, C.P. 76000, Querétaro",
    "References: Portón ¿azul? 100%",
  ];

  await expect(phoneLine(page)).toHaveAttribute("href", "tel:+528000000000");
  const whatsapp = await urlOf(page, /WhatsApp/);
  expect(whatsapp.origin + whatsapp.pathname + whatsapp.hash).toBe("https://wa.me/525500000000");
  expect([...whatsapp.searchParams]).toEqual([["text", lines.join("\n")]]);
  const email = await urlOf(page, /Email/);
  expect(email.protocol + email.pathname + email.hash).toBe("mailto:pedidos@example.com");
  expect(Object.fromEntries(email.searchParams)).toEqual({ subject: "Gas order", body: lines.join("\r\n") });
  await expect(link(page, /Website/)).toHaveAttribute("href", "https://example.com/pedidos");
  await expect(link(page, /Website/)).toHaveAttribute("target", "_blank");
});

test("the notice names the nearest area and offers a covered address in one tap", async ({
  page,
  standin,
}) => {
  await standin.addZone({ id: "far", name: "Ensenada", polygon: squareAround({ lat: 31.87, lng: -116.6 }) });
  const customer = await standin.addCustomer({ address: { lat: 20.39, lng: -100, label: "Rancho" } });
  await ok(customer.post("/addresses", SAMPLE_ADDRESS));
  await openSignedIn(page, customer.session);
  await expect(page.getByText("Nearest").locator("xpath=../../..")).toHaveText("QuerétaroNearest");
  await expect(page.getByText("Ensenada")).toBeVisible();

  await page.getByRole("button", { name: /^Casa/ }).click();
  await expect(page.getByText(UNCOVERED)).toBeHidden();
  await expect(button(page, "Order gas")).toBeEnabled();
});

test("Home follows a zone as it opens without a price, gets one, and is switched off", async ({
  page,
  standin,
}) => {
  const pin = { lat: 17.06, lng: -96.73 };
  const zone = { id: "oaxaca", name: "Oaxaca", polygon: squareAround(pin), price: null };
  await openSignedIn(page, (await standin.addCustomer({ address: pin })).session);
  await expect(page.getByText(UNCOVERED)).toBeVisible();

  await standin.addZone(zone);
  await expect(page.getByText("There is no price for Oaxaca right now")).toBeVisible();
  await expect(phoneLine(page)).toBeVisible();

  await standin.setPrice("10.61", undefined, zone.id);
  await expect(page.getByRole("heading", { name: "$10.61" })).toBeVisible();
  await expect(phoneLine(page)).toBeHidden();

  await standin.addZone({ ...zone, active: false });
  await expect(page.getByText(UNCOVERED)).toBeVisible();
  await expect(page.getByTestId("referral-notice").getByText("Oaxaca")).toBeHidden();
});

test("a visitor sees the covered areas and the channels from Welcome", async ({ page }) => {
  await page.goto("/app/");
  await button(page, "Covered areas and contact").click();
  await expect(page.getByText("Querétaro")).toBeVisible();
  await expect(phoneLine(page)).toBeVisible();
  await expect(link(page, /WhatsApp/)).toHaveAttribute("href", "https://wa.me/525500000000");
  await expectAccessible(page);
});

test("a message about an order carries its number and the address it was placed for", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer();
  const order = await customer.order();
  await ok(standin.report(order.id, "cancelled", { reason: "Calle cerrada" }));
  await ok(customer.patch(`/addresses/${customer.address.id}`, { street: "Juárez" }));
  await openSignedIn(page, customer.session, `contact?orderId=${order.id}`);
  await expect(page.getByText(`order #${order.number} and its address`)).toBeVisible();
  expect((await urlOf(page, /WhatsApp/)).searchParams.get("text")).toBe(
    `Hello, I am writing about my order #${order.number}.\nAddress: Hidalgo 12, Centro, C.P. 76000, Querétaro`,
  );
  await expectAccessible(page);
});

test("a zone's name stays text on the map", async ({ page, standin }) => {
  const zone = {
    id: "markup",
    name: "<b>Norte</b> & Sur",
    polygon: squareAround({ lat: 28.64, lng: -106.08 }),
  };
  await standin.addZone(zone);
  await openSignedIn(page, (await standin.addCustomer()).session, "address");
  await expect(page.getByRole("img", { name: "Map of the covered areas" })).toContainText(zone.name);
});
