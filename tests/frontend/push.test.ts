import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";

import { isShowing, openNotification } from "@/app/notifications/destination";
import { fetchNotifications } from "@/lib/api/notifications";
import { useLiveStore } from "@/lib/live";
import { createLocalPushGateway } from "@/lib/push/localGateway";
import { echoesOwnTap, latestOfEach } from "@/lib/push/news";
import { useSelectedAddressStore } from "@/lib/stores/selectedAddress";
import { beginSession, endSession, loadSession, useSessionStore } from "@/lib/stores/session";

import { createFakeSocket } from "../support/fake-socket";

jest.mock("@/lib/api/notifications");

const about = (kind, fields = {}) => ({ id: kind, kind, orderId: null, addressId: null, ...fields });
const settle = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => beginSession({ accountId: "ana", accessToken: "a", refreshToken: "r" }));
afterEach(async () => {
  await endSession();
  await AsyncStorage.clear();
});

describe("the local gateway", () => {
  let socket, stored, shown, unregister;
  const store = (id) => void stored.unshift(about("chat_reply", { id }));
  const arrive = (id) => (store(id), socket.receive("notification:new", stored[0]));

  async function start() {
    const gateway = createLocalPushGateway();
    gateway.onMessage(({ id }) => shown.push(id));
    unregister = gateway.register();
    useLiveStore.setState({ socket });
    await settle();
  }

  beforeEach(async () => {
    [socket, stored, shown] = [createFakeSocket(), [], []];
    jest
      .mocked(fetchNotifications)
      .mockImplementation(async () => ({ items: stored.slice(0, 20), nextCursor: null }));
    focusManager.setFocused(true);
    store("history");
    await start();
  });
  afterEach(() => unregister());

  test("does not replay history, and hands over live and missed notifications once each", async () => {
    arrive("live");
    store("missed 1");
    store("missed 2");
    socket.setConnected(true);
    socket.setConnected(true);
    await settle();
    expect(shown).toEqual(["live", "missed 1", "missed 2"]);
  });

  test("holds what arrives in the background until the app is back", async () => {
    focusManager.setFocused(false);
    arrive("away");
    expect(shown).toEqual([]);

    focusManager.setFocused(true);
    await settle();
    expect(shown).toEqual(["away"]);
  });

  test("after a restart, hands over only what came while the app was closed", async () => {
    for (let count = 0; count < 150; count++) arrive(`before ${count}`);
    unregister();
    shown = [];
    arrive("closed");
    expect(shown).toEqual([]);

    useSessionStore.setState({ session: null, storage: null });
    await loadSession();
    await start();
    expect(shown).toEqual(["closed"]);
  });
});

test("a pile keeps the last word on each subject", () => {
  const pile = [
    about("chat_reply"),
    about("en_route", { orderId: "a" }),
    about("en_route", { orderId: "b" }),
    about("delivered", { orderId: "a" }),
    about("invoice_issued", { orderId: "a" }),
    about("chat_reply"),
  ];
  expect(latestOfEach(pile)).toEqual([pile[5], pile[3], pile[2], pile[4]]);
});

test.each([
  ["confirmed", { scheduledDate: null }, true],
  ["confirmed", { scheduledDate: "2027-01-16" }, false],
  ["cancelled", { cancelCause: "customer" }, true],
  ["cancelled", { cancelCause: "replaced" }, true],
  ["cancelled", { cancelCause: "dispatch" }, false],
  ["cancelled", { cancelCause: "card_declined" }, false],
  ["cancelled", { cancelCause: "payment_expired" }, false],
  ["en_route", { scheduledDate: null }, false],
])("%s of %j echoes the customer's own tap: %s", (kind, order, expected) => {
  expect(echoesOwnTap(about(kind), order)).toBe(expected);
});

test.each([
  ...["confirmed", "en_route", "delivered", "cancelled"].map((kind) => [
    kind,
    ["OrderDetail", { orderId: "a" }],
  ]),
  ["invoice_issued", ["Invoices"]],
  ["invoice_failed", ["Invoices"]],
  ["chat_reply", ["Chat"]],
])("%s opens %j, and is no news there", (kind, [name, ...params]) => {
  const navigate = jest.fn();
  const notification = about(kind, { orderId: "a" });
  openNotification({ navigate }, notification);

  expect(navigate).toHaveBeenCalledWith(name, ...params);
  expect(isShowing({ name, params: params[0] }, notification)).toBe(true);
  expect(isShowing({ name: "OrderDetail", params: { orderId: "b" } }, notification)).toBe(false);
});

test("address_covered opens Home on that address", () => {
  const navigate = jest.fn();
  const notification = about("address_covered", { addressId: "ranch" });
  expect(isShowing({ name: "Home" }, notification)).toBe(false);

  openNotification({ navigate }, notification);

  expect(navigate).toHaveBeenCalledWith("Tabs", { screen: "Home" }, { pop: true });
  expect(useSelectedAddressStore.getState().addressId).toBe("ranch");
  expect(isShowing({ name: "Home" }, notification)).toBe(true);
});
