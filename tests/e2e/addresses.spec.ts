import { INSIDE, ok, OUTSIDE, SAMPLE_ADDRESS } from "../support/client";
import { button, field, savedAddresses, shown, typeAddress } from "./support/addresses";
import { expect, expectAccessible, FAILED_REQUEST, openSignedIn, test } from "./support/fixtures";
import { loseNextReply } from "./support/lost-reply";
import { signUp } from "./support/sign-up";

const save = (page) => button(page, "Save address").click();
const switcher = (page) => page.getByRole("button", { name: /^Change address/ });

test.beforeEach(({ standin }) => standin.addZone());

async function openNewAddress(page, standin) {
  const customer = await standin.addCustomer({ address: null });
  await openSignedIn(page, customer.session, "address");
  await expect(button(page, "Zoom in")).toBeVisible();
  return customer;
}

async function pinInQueretaro(page) {
  await button(page, "Querétaro").click();
  await button(page, "My address is here").click();
}

test("a new account goes through profile and address to Home, with no location", async ({ page }) => {
  await signUp(page);

  await expect(button(page, "Not now")).toBeVisible();
  await pinInQueretaro(page);
  await expect(page.getByText("Inside coverage: Querétaro")).toBeVisible();
  await typeAddress(page);
  await page.getByRole("radio", { name: "300 L" }).click();
  await expect(page.getByText("You can order up to 240 L at a time.")).toBeVisible();
  await expectAccessible(page);
  await save(page);

  await expect(switcher(page)).toContainText("Home · Hidalgo 12");
  await expect(button(page, "Order gas")).toBeEnabled();
});

test("the first address can wait", async ({ page, standin }) => {
  await openSignedIn(page, (await standin.addCustomer({ address: null })).session, "address?first=true");
  await button(page, "Not now").click();
  await expect(shown(page, "Add your first address").first()).toBeVisible();
});

test("a pin that nobody placed is never saved, even after a jump to an area", async ({ page, standin }) => {
  const customer = await openNewAddress(page, standin);
  await typeAddress(page);
  await save(page);
  await expect(page.getByRole("alert")).toContainText("No pin yet");
  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });

  await button(page, "Querétaro").click();
  await save(page);
  await expect(page.getByRole("alert")).toContainText("Mark your address in Querétaro");
  await expectAccessible(page);
  expect(await savedAddresses(customer)).toEqual([]);

  await page.getByRole("img", { name: "Map of the covered areas" }).click({ position: { x: 150, y: 60 } });
  await expect(page.getByText(/km northwest of the middle of Querétaro/)).toBeVisible();
  await save(page);
  await expect(switcher(page)).toBeVisible();
  expect(await savedAddresses(customer)).toMatchObject([{ inCoverage: true, pinSource: "outline" }]);
});

test("dragging the pin says outside before it is dropped", async ({ page, standin }) => {
  await openNewAddress(page, standin);
  await button(page, "Querétaro").click();
  await page.locator(".leaflet-marker-draggable").hover();
  await page.mouse.down();
  const map = await page.getByRole("img", { name: "Map of the covered areas" }).boundingBox();
  await page.mouse.move(map.x + 60, map.y + map.height / 2, { steps: 5 });
  await expect(page.getByText("Outside coverage")).toBeVisible();
  await page.mouse.move(map.x + map.width / 2 - 30, map.y + map.height / 2, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByText("Inside coverage: Querétaro")).toBeVisible();
  await expect(button(page, "My address is here")).toBeHidden();
});

test("the pin is placed and moved across the border by keyboard", async ({ page, standin }) => {
  const customer = await openNewAddress(page, standin);
  await button(page, "Querétaro").press("Enter");
  // The focus carries on from the top of the picker: the two zoom buttons, the confirmation, then the rest.
  for (let step = 0; step < 4; step++) await page.keyboard.press("Tab");
  await expect(button(page, "More ways to move the pin")).toBeFocused();
  await page.keyboard.press("Enter");
  await page.getByRole("radio", { name: "5 km" }).press("Space");
  await button(page, "Move pin north").focus();
  for (let step = 0; step < 3; step++) await page.keyboard.press("Enter");
  await expect(page.getByRole("status").filter({ hasText: "Outside coverage" })).toContainText("15 km north");
  await expectAccessible(page);

  await page.keyboard.press("Tab");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("status").filter({ hasText: "Inside coverage" })).toContainText("10 km north");
  await typeAddress(page);
  await button(page, "Save address").press("Enter");
  await expect(switcher(page)).toBeVisible();
  expect((await savedAddresses(customer))[0].lat).toBeCloseTo(20.69, 2);
});

test("the current location is saved as a GPS pin, and typed values are read", async ({
  page,
  context,
  standin,
}) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: INSIDE.lat, longitude: INSIDE.lng, accuracy: 10 });
  const customer = await openNewAddress(page, standin);
  await expect(page.getByText("Use it only if you are at this address now.")).toBeVisible();
  await button(page, "Current location").click();
  await expect(page.getByText("Inside coverage: Querétaro")).toBeVisible();
  await typeAddress(page, {
    "Postal code": "C.P. 01001",
    "Exterior number": " S/N ",
    "Tank capacity (liters)": "1,000 L",
  });
  await save(page);
  await expect(switcher(page)).toBeVisible();
  expect(await savedAddresses(customer)).toMatchObject([
    {
      ...INSIDE,
      pinSource: "gps",
      postalCode: "01001",
      extNumber: "S/N",
      tankCapacityL: 1000,
      intNumber: null,
    },
  ]);
});

test("each error is beside its field and in view, and typed text stays", async ({ page, standin }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openNewAddress(page, standin);
  await pinInQueretaro(page);
  await typeAddress(page, { "Postal code": "7600", "Tank capacity (liters)": "300.5" });
  await button(page, "Zoom in").scrollIntoViewIfNeeded();
  await save(page);
  await expect(page.getByText("A postal code has 5 digits.")).toBeInViewport({ ratio: 1 });
  await expect(field(page, "Postal code")).toBeFocused();

  await field(page, "Postal code").fill("76000");
  await save(page);
  await expect(page.getByText("Whole liters only.")).toBeInViewport({ ratio: 1 });

  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(field(page, "Street")).toHaveValue("Hidalgo");
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(field(page, "Street")).toBeHidden();
});

test("saving again after a lost reply does not add the address twice", async ({ page, standin, guard }) => {
  guard.allow(FAILED_REQUEST);
  const customer = await openNewAddress(page, standin);
  await pinInQueretaro(page);
  await typeAddress(page);
  await loseNextReply(page, "/addresses");
  await save(page);
  await expect.poll(() => savedAddresses(customer)).toHaveLength(1);

  await field(page, "Street").fill("Juárez");
  await save(page);
  await expect(switcher(page)).toContainText("Juárez 12");
  expect(await savedAddresses(customer)).toHaveLength(1);
});

test("the switcher marks uncovered addresses, and a new address becomes the selected one", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer();
  await ok(customer.post("/addresses", { ...SAMPLE_ADDRESS, ...OUTSIDE, label: "Rancho" }));
  await openSignedIn(page, customer.session);
  await switcher(page).click();
  await expectAccessible(page);
  await page.getByRole("radio", { name: /Rancho.*Outside coverage/ }).click();
  await expect(switcher(page)).toContainText("Rancho");

  await switcher(page).click();
  await button(page, "Add address").click();
  await pinInQueretaro(page);
  await typeAddress(page, { Label: "Taller" });
  await page.getByRole("switch", { name: "Default address" }).click();
  await save(page);
  await expect(switcher(page)).toContainText("Taller");

  await switcher(page).click();
  await button(page, "Manage addresses").click();
  await expect(page.getByRole("button", { name: /Default/ })).toContainText("Taller");
  await expectAccessible(page);
});

test("deletion is blocked while an order is open, and then asks first", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  const order = await customer.order();
  await openSignedIn(page, customer.session, "addresses");
  await page.getByRole("button", { name: /Casa/ }).click();
  await expect(page.getByText(/An open order keeps this address as it was/)).toBeVisible();
  await expect(button(page, "Delete address")).toBeDisabled();
  await expect(page.getByText(/has an open or scheduled order, so it cannot be deleted/)).toBeVisible();
  await expectAccessible(page);

  await standin.deliver(order.id);
  await button(page, "Delete address").click();
  await button(page, "Cancel").click();
  expect(await savedAddresses(customer)).toHaveLength(1);
  await button(page, "Delete address").click();
  await button(page, "Delete").click();
  await expect(page.getByText("No addresses yet")).toBeVisible();
  expect(await savedAddresses(customer)).toEqual([]);
});
