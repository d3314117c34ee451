import { INSIDE, ok } from "../support/client";
import { expect, expectAccessible, openSignedIn, test } from "./support/fixtures";

const STATIONS = [
  { id: "centro", name: "Centro", lat: INSIDE.lat + 0.01 },
  { id: "norte", name: "Norte", lat: INSIDE.lat + 0.1 },
  { id: "aeropuerto", name: "Aeropuerto", lat: INSIDE.lat - 0.05 },
];
const rows = (page) => page.getByTestId("station");

test.beforeEach(async ({ standin }) => {
  await standin.addZone();
  for (const { id, ...station } of STATIONS) {
    const fields = { ...station, lng: INSIDE.lng, hours: "07:00–21:00", zoneId: "queretaro" };
    await ok(standin.backoffice.put(`/backoffice/stations/${id}`, fields));
  }
});

test("with location denied, stations are sorted from the address and a notice says so", async ({
  page,
  context,
  standin,
}) => {
  await context.grantPermissions([]);
  await openSignedIn(page, (await standin.addCustomer()).session, "stations");
  await expect(page.getByText(/Allow location in your settings/)).toBeVisible();
  await expect(page.getByText("Using your address location")).toBeVisible();
  await expect(rows(page)).toHaveText([/Centro1\.1 km07:00–21:00/, /Aeropuerto5\.6 km/, /Norte11\.1 km/]);
  await expect(rows(page).first()).toHaveAttribute(
    "href",
    /\/maps\/dir\/\?api=1&destination=20\.6031\d*%2C-100\.3897&/,
  );
  await expect(page.getByRole("button", { name: "Zoom in" })).toBeVisible();
  await expectAccessible(page);
});

test("with location allowed, stations are sorted from the phone", async ({ page, context, standin }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: INSIDE.lat + 0.09, longitude: INSIDE.lng });
  await openSignedIn(page, (await standin.addCustomer()).session, "stations");
  await expect(rows(page)).toHaveText([/Norte1\.1 km/, /Centro/, /Aeropuerto/]);
  await expect(page.getByText("Using your address location")).toBeHidden();
});
