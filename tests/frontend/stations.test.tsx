import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { INSIDE, ok } from "../support/client";
import { renderApp, withStandin } from "./support/app";
import { breakLocation, denyLocation, locateAt, slowLocation } from "./support/location";

jest.mock("expo-location", () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const standin = withStandin();
const NORTH = { lat: 20.69, lng: -100.39 };

function addStation(id, name, pin) {
  const station = { name, ...pin, hours: "07:00–21:00", zoneId: "queretaro" };
  return ok(standin.backoffice.put(`/backoffice/stations/${id}`, station));
}

beforeAll(async () => {
  await standin.addZone();
  await addStation("centro", "Centro", { lat: 20.6, lng: -100.39 });
  await addStation("norte", "Norte", NORTH);
  await addStation("aeropuerto", "Aeropuerto", { lat: 20.55, lng: -100.39 });
});

const open = async (customer = {}) =>
  renderApp({ session: (await standin.addCustomer(customer)).session, path: "stations" });
const names = () =>
  screen.getAllByTestId("station").map(({ props }) => props.accessibilityLabel.split(",")[0]);
const expectOrder = (...expected) => waitFor(() => expect(names().slice(0, 3)).toEqual(expected));

test("stations are sorted from the phone, and a tap opens directions in the device's map app", async () => {
  locateAt(NORTH);
  await open();
  await expectOrder("Norte", "Centro", "Aeropuerto");
  fireEvent.press(screen.getByRole("link", { name: /^Centro, 10 km, 07:00–21:00/ }));
  expect(openURL).toHaveBeenLastCalledWith(
    Platform.OS === "ios"
      ? "https://maps.apple.com/?daddr=20.6,-100.39&dirflg=d"
      : "https://www.google.com/maps/dir/?api=1&destination=20.6%2C-100.39&travelmode=driving",
  );
});

test("with location denied they are sorted from the address", async () => {
  denyLocation();
  await open();
  await expectOrder("Centro", "Aeropuerto", "Norte");
  expect(screen.getByText("Using your address location")).toBeOnTheScreen();
});

test("the list does not wait for a slow location, and follows it when it comes", async () => {
  const answer = slowLocation();
  await open();
  await expectOrder("Centro", "Aeropuerto", "Norte");
  await act(async () => answer(NORTH));
  await expectOrder("Norte", "Centro", "Aeropuerto");
  expect(screen.queryByText("Using your address location")).toBeNull();
});

test("with neither location nor address they are listed by name, until the location works", async () => {
  breakLocation();
  await open({ address: null });
  await expectOrder("Aeropuerto", "Centro", "Norte");
  expect(screen.queryByText(/ km/)).toBeNull();
  locateAt(INSIDE);
  fireEvent.press(screen.getByRole("button", { name: "Use my location" }));
  await expectOrder("Centro", "Aeropuerto", "Norte");
});

test("the nearest station is found on the list's last page", async () => {
  for (let n = 0; n < 100; n++) await addStation(`far-${n}`, `Lejana ${n}`, { lat: 25, lng: -100 });
  denyLocation();
  await open();
  await expectOrder("Centro", "Aeropuerto", "Norte");
});
