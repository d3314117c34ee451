import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { settings } from "@/lib/settings";

import { INSIDE, ok, OUTSIDE, SAMPLE_ADDRESS } from "../support/client";
import { renderApp, withStandin } from "./support/app";
import { breakLocation, denyLocation, locateAt, slowLocation } from "./support/location";

jest.mock("expo-location", () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const standin = withStandin();
beforeAll(() => standin.addZone());
beforeEach(() => void (settings.hasGoogleMapsKey = true));

// Discards the handler's promise: awaiting it would wait for a slow location to give up.
const press = async (name) => void fireEvent.press(await screen.findByRole("button", { name }));
const at = ({ lat, lng }) => ({ nativeEvent: { coordinate: { latitude: lat, longitude: lng } } });
const map = () => screen.findByTestId("street-map");
const showSpan = async (latitudeDelta) => fireEvent(await map(), "regionChangeComplete", { latitudeDelta });

async function openNewAddress() {
  const customer = await standin.addCustomer({ address: null });
  await renderApp({ session: customer.session, path: "address" });
  await screen.findByLabelText("Street");
  return customer;
}

/** Types the rest of the address, saves it, and answers what the server stored. */
async function finish(customer) {
  const typed = {
    Street: "Hidalgo",
    "Exterior number": "12",
    Neighborhood: "Centro",
    "Postal code": "76000",
    City: "Querétaro",
  };
  for (const [label, text] of Object.entries(typed)) fireEvent.changeText(screen.getByLabelText(label), text);
  await press("Save address");
  await waitFor(() => expect(screen.queryByLabelText("Street")).toBeNull());
  return (await ok(customer.get("/addresses"))).items[0];
}

test("the current location places a GPS pin", async () => {
  locateAt(INSIDE);
  const customer = await openNewAddress();
  await press("Current location");
  expect(await screen.findByText("Inside coverage: Querétaro")).toBeOnTheScreen();
  expect(await finish(customer)).toMatchObject({ ...INSIDE, pinSource: "gps", inCoverage: true });
});

test("a rough location is only a suggestion, and is not saved as GPS", async () => {
  locateAt(INSIDE, 2000);
  const customer = await openNewAddress();
  await press("Current location");
  expect(await screen.findByText(/only a rough location/)).toBeOnTheScreen();
  await press("My address is here");
  expect(await finish(customer)).toMatchObject({ ...INSIDE, pinSource: "outline" });
});

test("with location denied, a pin dragged among the streets is a map pin", async () => {
  denyLocation();
  const customer = await openNewAddress();
  await press("Current location");
  expect(await screen.findByText(/may not use your location/)).toBeOnTheScreen();
  await press("Querétaro");
  await showSpan(0.005);
  fireEvent(screen.getByTestId("map-pin"), "drag", at(OUTSIDE));
  expect(await screen.findByText("Outside coverage")).toBeOnTheScreen();
  fireEvent(screen.getByTestId("map-pin"), "dragEnd", at(INSIDE));
  expect(await finish(customer)).toMatchObject({ ...INSIDE, pinSource: "map" });
});

test("with location switched off, a tap from too far out to see streets proves coverage only", async () => {
  breakLocation();
  const customer = await openNewAddress();
  await press("Current location");
  expect(await screen.findByText(/couldn't find your location/)).toBeOnTheScreen();
  await showSpan(0.3);
  fireEvent(await map(), "press", at(INSIDE));
  expect(await finish(customer)).toMatchObject({ ...INSIDE, pinSource: "outline" });
});

test("a slow location blocks nothing, and does not move a pin placed meanwhile", async () => {
  const answer = slowLocation();
  const customer = await openNewAddress();
  await press("Current location");
  expect(await screen.findByText(/Finding you/)).toBeOnTheScreen();
  await showSpan(0.005);
  fireEvent(await map(), "press", at(INSIDE));
  await act(async () => answer(OUTSIDE));
  expect(await finish(customer)).toMatchObject({ ...INSIDE, pinSource: "map" });
});

test("saving outside coverage shows the notice, and the pin can then be corrected", async () => {
  locateAt(OUTSIDE);
  const customer = await openNewAddress();
  await press("Current location");
  await screen.findByText("Outside coverage");
  expect(await finish(customer)).toMatchObject({ inCoverage: false });
  expect(screen.getByRole("link", { name: "Call 800 000 0000" })).toBeOnTheScreen();

  await press("Move the pin");
  fireEvent(await map(), "press", at(INSIDE));
  await finish(customer);
  expect((await ok(customer.get("/addresses"))).items).toMatchObject([{ ...INSIDE, inCoverage: true }]);
});

test("editing the text keeps the pin, its source and the default", async () => {
  const customer = await standin.addCustomer();
  await ok(customer.post("/addresses", { ...SAMPLE_ADDRESS, label: "Taller" }));
  await renderApp({ session: customer.session, path: "addresses" });
  await press(/^Casa/);
  fireEvent.changeText(await screen.findByLabelText("Tank capacity (liters)"), "20");
  await press("Save address");
  expect(await screen.findByText("The least allowed is 25.")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("radio", { name: "500 L" }));
  await press("Save address");
  expect(await screen.findByText("500 L tank")).toBeOnTheScreen();
  const { items } = await ok(customer.get("/addresses"));
  expect(items[1]).toEqual({ ...customer.address, tankCapacityL: 500 });
});

if (Platform.OS === "android") {
  test("with no Maps key, the zones are drawn without the native map and take a tap and a drag", async () => {
    settings.hasGoogleMapsKey = false;
    const customer = await openNewAddress();
    const outline = await screen.findByTestId("outline-map");
    expect(screen.queryByTestId("street-map")).toBeNull();
    fireEvent(outline, "layout", { nativeEvent: { layout: { width: 360, height: 220 } } });
    // Once as a chip and once on the map, when the outlines have arrived.
    await waitFor(() => expect(screen.getAllByText("Querétaro")).toHaveLength(2));
    await press("Querétaro");
    fireEvent.press(outline, { nativeEvent: { locationX: 10, locationY: 110 } });
    expect(await screen.findByText("Outside coverage")).toBeOnTheScreen();

    const finger = (pageX) => ({ nativeEvent: { pageX, pageY: 300 } });
    const pin = () => screen.getByTestId("map-pin").props;
    act(() => void pin().onResponderGrant(finger(10)));
    act(() => pin().onResponderMove(finger(180)));
    expect(await screen.findByText("Inside coverage: Querétaro")).toBeOnTheScreen();
    act(() => pin().onResponderRelease());
    const saved = await finish(customer);
    expect(saved).toMatchObject({ pinSource: "outline", inCoverage: true });
    expect(saved.lng).toBeCloseTo(-100.4, 3);
  });
} else {
  test("with no Maps key, the phone's own map is used", async () => {
    settings.hasGoogleMapsKey = false;
    await openNewAddress();
    expect((await map()).props.provider).toBeUndefined();
  });
}

test("with a Maps key, Google's map shows the zones", async () => {
  await openNewAddress();
  expect((await map()).props.provider).toBe("google");
  await waitFor(() =>
    expect(screen.UNSAFE_getByType("Polygon").props.coordinates).toContainEqual({
      latitude: 20.5,
      longitude: -100.5,
    }),
  );
});
