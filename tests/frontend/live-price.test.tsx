import { act, screen, waitFor } from "@testing-library/react-native";

import { connectedSocket } from "@/lib/live";

import { ok } from "../support/client";
import { renderApp, withStandin } from "./support/app";

const standin = withStandin();
afterEach(() => jest.restoreAllMocks());

async function openHome() {
  await standin.addZone();
  await renderApp({ session: (await standin.addCustomer()).session });
  await screen.findByText("$10.00 / L");
  await waitFor(() => expect(connectedSocket()).not.toBeNull());
}

test("an open Home shows a new price", async () => {
  await openHome();
  // A tenth of the longest wait, to keep the test short.
  jest.spyOn(Math, "random").mockReturnValue(0.1);
  await standin.setPrice("10.61");
  expect(await screen.findByText("$10.61 / L")).toBeOnTheScreen();
});

test("an open Home shows a price loaded ahead once its day has come", async () => {
  const intervals = jest.spyOn(globalThis, "setInterval");
  await standin.setClock("2027-01-16T23:55:00-06:00");
  await standin.addZone();
  await standin.setPrice("10.75", "2027-01-17");
  await openHome();

  await ok(standin.anonymous.post("/standin/clock", { now: "2027-01-17T06:00:30Z" }));
  const [check] = intervals.mock.calls.find(([, ms]) => ms === 5 * 60_000);
  act(() => check());
  expect(await screen.findByText("$10.75 / L")).toBeOnTheScreen();
});
