import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { LinearGradient } from "expo-linear-gradient";
import { openAuthSessionAsync } from "expo-web-browser";
import { AccessibilityInfo, StatusBar } from "react-native";

import { useLiveStore } from "@/lib/live";

import { renderApp, withStandin } from "./support/app";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), notificationAsync: jest.fn() }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const standin = withStandin();
beforeAll(() => standin.addZone());

const orderGas = () => screen.findByRole("button", { name: "Order gas" });

test("airplane mode raises the banner, and only the company's server is asked about the connection", async () => {
  await renderApp(await standin.addCustomer());
  await orderGas();
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  act(() => report({ isConnected: false, isInternetReachable: false }));
  expect(screen.getByTestId("offline-banner")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Order gas" })).toBeDisabled();

  act(() => report({ isConnected: true, isInternetReachable: null }));
  await waitFor(() => expect(screen.queryByTestId("offline-banner")).toBeNull());
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: "http://127.0.0.1/health" }),
  );
});

test("a list shimmers until it has loaded, under a dark status bar", async () => {
  await renderApp(await standin.addCustomer());
  fireEvent.press(await screen.findByRole("tab", { name: "Account" }));
  fireEvent.press(await screen.findByRole("button", { name: /^Invoices/ }));
  expect(screen.UNSAFE_queryAllByType(LinearGradient)).not.toHaveLength(0);

  await screen.findByText("No invoices yet");
  expect(screen.UNSAFE_queryAllByType(LinearGradient)).toHaveLength(0);
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe("dark-content");
});

test("a card approved while the app was in the background is felt, and never announced as a failure", async () => {
  const customer = await standin.addCustomer();
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
    useLiveStore.getState().socket.disconnect();
    await customer.answerSheet(url, "approve");
    return { type: "dismiss" };
  });
  await renderApp(customer);
  fireEvent.press(await orderGas());
  fireEvent.press(await screen.findByRole("radio", { name: "Card" }));
  fireEvent.press(screen.getByRole("button", { name: "Confirm" }));

  await screen.findByText("Order placed");
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
    expect.stringContaining("Payment not completed"),
  );
  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(expect.any(String), "gasdelivery://payment-return", {
    preferEphemeralSession: true,
  });
});
