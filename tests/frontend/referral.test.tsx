import { act, fireEvent, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { setOnline } from "@/lib/stores/connection";

import { ok, OUTSIDE, SAMPLE_ADDRESS } from "../support/client";
import { renderApp, withStandin } from "./support/app";

const standin = withStandin();
beforeAll(() => standin.addZone());

async function follow(name) {
  fireEvent.press(await screen.findByRole("link", { name }));
  return jest.mocked(openURL).mock.lastCall[0];
}

test("a visitor sees the covered areas and calls", async () => {
  await renderApp({ path: "contact" });
  expect(await follow("Call 800 000 0000")).toBe("tel:+528000000000");
  expect(screen.getByText("Querétaro")).toBeOnTheScreen();
});

test("Contact writes the chosen address into a message", async () => {
  const customer = await standin.addCustomer();
  const shop = await ok(
    customer.post("/addresses", { ...SAMPLE_ADDRESS, street: "Peña & Hijos", extNumber: "#3" }),
  );
  await renderApp({ session: customer.session, path: `contact?addressId=${shop.id}` });
  expect(await follow(/WhatsApp/)).toContain("Address%3A%20Pe%C3%B1a%20%26%20Hijos%20%233%2C%20Centro");
});

test("Home refers an uncovered address to the channels, offline too, until another is chosen", async () => {
  const customer = await standin.addCustomer({ address: { ...OUTSIDE, label: "Rancho" } });
  await ok(customer.post("/addresses", SAMPLE_ADDRESS));
  await renderApp({ session: customer.session });
  await screen.findByRole("link", { name: /Email/ });
  act(() => setOnline(false));
  expect(await follow(/Email/)).toMatch(/^mailto:pedidos@example\.com\?subject=Gas%20order&body=Hello/);

  fireEvent.press(screen.getByRole("button", { name: /^Change address: Rancho.*Outside coverage/ }));
  fireEvent.press(await screen.findByRole("radio", { name: /^Casa/ }));
  expect(await screen.findByRole("button", { name: /^Change address: Casa/ })).toBeOnTheScreen();
  expect(screen.queryByTestId("referral-notice")).toBeNull();
});
