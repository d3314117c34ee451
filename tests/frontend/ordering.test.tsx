import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";
import { AccessibilityInfo } from "react-native";

import * as orderingApi from "@/lib/api/ordering";
import { fromPlainDate } from "@/lib/dates";

import { ok } from "../support/client";
import { renderApp, withStandin } from "./support/app";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const standin = withStandin();
beforeAll(() => standin.addZone());

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const ordersOf = async (customer) => (await ok(customer.get("/orders"))).items;

async function openSheet(customer) {
  await renderApp({ session: customer.session });
  await press("button", "Order gas");
  await screen.findByRole("button", { name: "Confirm" });
}

async function confirm(customer) {
  await press("button", "Confirm");
  await screen.findByText("Order placed");
  return (await ordersOf(customer))[0];
}

test("an order is stepped, discounted and placed", async () => {
  const customer = await standin.addCustomer({ address: { tankCapacityL: 300 } });
  await customer.earn(200);
  await openSheet(customer);

  await press("button", "Add 50");
  expect(screen.getByDisplayValue("240")).toBeOnTheScreen();
  fireEvent.changeText(screen.getByDisplayValue("240"), "250");
  expect(screen.getByText("Exceeds safe fill")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();

  fireEvent.changeText(screen.getByDisplayValue("250"), "100 L");
  await press("switch", "Use points");
  expect(screen.getByTestId("total")).toHaveTextContent(/\$980\.00/);
  expect(await confirm(customer)).toMatchObject({ litersRequested: 100, pointsUsed: 200, total: "980.00" });
});

test("the sheet that waits behind Home says nothing until it is opened", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear();
  await renderApp({ session: (await standin.addCustomer()).session });
  await screen.findByTestId("total", { includeHiddenElements: true });
  expect(screen.queryByRole("button", { name: "Confirm" })).toBeNull();
  expect(announce).not.toHaveBeenCalled();

  await press("button", "Order gas");
  await waitFor(() => expect(announce).toHaveBeenCalledWith(expect.stringContaining("$1,000.00")));
});

test("the key is on disk before the order is posted", async () => {
  const customer = await standin.addCustomer();
  await openSheet(customer);
  const write = jest.mocked(AsyncStorage.setItem).getMockImplementation();
  const written = [];
  jest.mocked(AsyncStorage.setItem).mockImplementation(async (name, value) => {
    await new Promise((resolve) => setTimeout(resolve, 50));
    await write(name, value);
    written.push(value);
  });
  const { postOrder } = orderingApi;
  let wasOnDisk = false;
  const posting = jest.spyOn(orderingApi, "postOrder").mockImplementation((body, key) => {
    wasOnDisk = written.some((value) => value.includes(key));
    return postOrder(body, key);
  });

  await confirm(customer);
  posting.mockRestore();
  jest.mocked(AsyncStorage.setItem).mockImplementation(write);
  expect(wasOnDisk).toBe(true);
});

test("the date picker offers the server's dates and schedules the one picked", async () => {
  const customer = await standin.addCustomer();
  const { firstDate, lastDate } = (await ok(customer.get("/home"))).addresses[0].zone;
  await openSheet(customer);

  await press("button", /^Delivery/);
  await press("radio", "Choose a day");
  await press("button", "Another date");
  const picker = screen.getByTestId("date-picker");
  expect(picker.props).toMatchObject({
    minimumDate: fromPlainDate(firstDate),
    maximumDate: fromPlainDate(lastDate),
  });
  fireEvent(picker, "valueChange", {}, new Date(`${lastDate}T23:30`));
  expect(screen.queryByTestId("date-picker")).toBeNull();
  await press("radio", "12–16 h");

  expect(await confirm(customer)).toMatchObject({
    status: "scheduled",
    scheduledDate: lastDate,
    windowStart: "12:00",
  });
});

function browserAnswers(customer, outcome, result) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
    await customer.answerSheet(url, outcome);
    return result;
  });
}

test("an approval stands although the browser says dismiss", async () => {
  const customer = await standin.addCustomer();
  browserAnswers(customer, "approve", { type: "dismiss" });
  await openSheet(customer);

  await press("radio", "Card");
  expect(await confirm(customer)).toMatchObject({ status: "confirmed", paymentStatus: "authorized" });
  expect(screen.queryByText("Payment not completed")).toBeNull();
});

test("a decline stands although the browser says success", async () => {
  const customer = await standin.addCustomer();
  browserAnswers(customer, "decline", { type: "success", url: "gasdelivery://payment-return" });
  await openSheet(customer);

  await press("radio", "Card");
  await press("button", "Confirm");
  await screen.findByText("Payment not completed");
  await waitFor(() => expect(screen.getByRole("button", { name: "Confirm" })).toBeEnabled());
  expect(await ordersOf(customer)).toMatchObject([{ status: "pending_payment", paymentStatus: "failed" }]);
});
