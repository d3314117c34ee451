import AsyncStorage from "@react-native-async-storage/async-storage";
import { persistQueryClientRestore, persistQueryClientSave } from "@tanstack/react-query-persist-client";
import * as SecureStore from "expo-secure-store";

import { openAccountStorage } from "@/lib/accountStorage";
import { useChatDrafts } from "@/lib/chat/drafts";
import { useOutbox } from "@/lib/chat/outbox";
import { currentLanguage, loadLanguage } from "@/lib/i18n";
import { beginAttempt, useDraftStore } from "@/lib/ordering/draftStore";
import { reviewDraft } from "@/lib/ordering/review";
import { useNotificationPreference } from "@/lib/push/preference";
import { createQueryCache } from "@/lib/queryClient";
import { createAccountStore } from "@/lib/stores/createAccountStore";
import { useSelectedAddressStore } from "@/lib/stores/selectedAddress";
import { currentSession, endSession, loadSession } from "@/lib/stores/session";

// What release 1.0.0 left on a phone. Never edit it: a change of shape needs an upgrade step.
const KEYCHAIN = `{"accountId":"u1","accessToken":"access","refreshToken":"refresh"}`;
const STORAGE = {
  language: "es",
  "app/account/u1/order-draft": `{"version":1,"state":{
    "draft":{"id":"d1","addressId":"a1","reorderId":null,"mode":"pesos",
      "typed":{"liters":"100","pesos":"1,000","gauge":""},"schedule":{"date":"2027-01-16","window":"12-16"},
      "paymentMethod":"card","usePoints":true,"wantsInvoice":true,"taxProfileId":"t1"},
    "keepUntil":1800086400000,"unpaidOrderId":"o1",
    "attempt":{"key":"k1","draftId":"d1","at":1800000000000,"inDoubt":true}}}`,
  "app/account/u1/outbox": `{"version":1,"state":{"unsent":[{"conversationId":"u1","senderRole":"customer",
    "text":"¿Ya salió? 🚚","orderId":"o1","orderNumber":12,"clientId":"c1","state":"failed","refusal":null}]}}`,
  "app/account/u1/chat-drafts": `{"version":1,"state":{"drafts":{"u1":"El portón es azul"}}}`,
  "app/account/u1/selected-address": `{"version":1,"state":{"addressId":"a1"}}`,
  "app/account/u1/notification-preference": `{"version":1,"state":{"shown":false}}`,
};

async function startWith(storage) {
  await SecureStore.setItemAsync("app.session", KEYCHAIN);
  await AsyncStorage.multiSet(Object.entries(storage));
  await Promise.all([loadSession(), loadLanguage()]);
}

afterEach(async () => {
  await endSession();
  await AsyncStorage.clear();
});

describe("what release 1.0.0 stored", () => {
  beforeEach(() => startWith(STORAGE));

  test("keeps the customer signed in, with their preferences", () => {
    expect(currentSession()).toEqual({ accountId: "u1", accessToken: "access", refreshToken: "refresh" });
    expect(currentLanguage()).toBe("es");
    expect(useSelectedAddressStore.getState().addressId).toBe("a1");
    expect(useNotificationPreference.getState().shown).toBe(false);
  });

  test("orders the same thing under the same key", () => {
    const { draft, unpaidOrderId } = useDraftStore.getState();
    const zone = { today: "2027-01-15", price: { pricePerLiter: "10.00" } };
    const home = {
      user: { pointsBalance: 200 },
      openOrders: [],
      paymentMethods: ["cash", "card"],
      invoicing: true,
      taxProfiles: [{ id: "t0" }, { id: "t1" }],
    };
    const address = { id: draft.addressId, tankCapacityL: null, zone };
    expect(reviewDraft(draft, address, home, unpaidOrderId).request).toEqual({
      addressId: "a1",
      liters: 100,
      paymentMethod: "card",
      usePoints: true,
      expectedTotal: "980.00",
      schedule: { date: "2027-01-16", window: "12-16" },
      taxProfileId: "t1",
      replacesOrderId: "o1",
    });
    expect(beginAttempt(draft, "another")).toEqual({ key: "k1", wasInDoubt: true });
  });

  test("keeps what was written to support", () => {
    expect(useOutbox.getState().unsent).toMatchObject([
      { conversationId: "u1", text: "¿Ya salió? 🚚", orderId: "o1", clientId: "c1", state: "failed" },
    ]);
    expect(useChatDrafts.getState().drafts).toEqual({ u1: "El portón es azul" });
  });
});

test.each([
  [1, { pesos: "5" }],
  [2, { pesos: 5 }],
  [3, { centavos: 500 }],
])("a store saved at version %i takes only the upgrades that it lacks", async (version, state) => {
  await startWith({ "app/account/u1/tip": JSON.stringify({ version, state }) });
  const upgrades = [
    ({ pesos }) => ({ pesos: JSON.parse(pesos) }),
    ({ pesos }) => ({ centavos: pesos * 100 }),
  ];
  const open = () => createAccountStore("tip", { centavos: 0, note: "new" }, upgrades).getState();
  expect([open(), open()]).toEqual(Array(2).fill({ centavos: 500, note: "new" }));
});

test("a value that cannot be read costs no other", async () => {
  // As on Android, where one row too big for its cursor fails the whole read.
  const read = jest.mocked(AsyncStorage.multiGet).getMockImplementation();
  jest.mocked(AsyncStorage.multiGet).mockImplementation(async (keys, ...rest) => {
    if (keys.includes("app/account/u1/queries")) throw new Error("Row too big to fit into CursorWindow");
    return read(keys, ...rest);
  });
  await startWith({ ...STORAGE, "app/account/u1/queries": "{}" });
  jest.mocked(AsyncStorage.multiGet).mockImplementation(read);

  expect(useDraftStore.getState().attempt).toMatchObject({ key: "k1" });
  expect(useOutbox.getState().unsent).toHaveLength(1);
});

test.each([
  ["are saved with Home", 300_000, true],
  ["too big for a phone's storage give way to Home", 3_000_000, false],
])("zones that %s", async (_, size, isSaved) => {
  const storage = await openAccountStorage("u1");
  const [before, after] = [createQueryCache(storage), createQueryCache(storage)];
  before.client.setQueryData(["home"], { points: 7 });
  before.client.setQueryData(["zones"], "0".repeat(size));
  await persistQueryClientSave({ queryClient: before.client, ...before.persistOptions });
  await persistQueryClientRestore({ queryClient: after.client, ...after.persistOptions });

  expect(after.client.getQueryData(["home"])).toEqual({ points: 7 });
  expect(after.client.getQueryData(["zones"]) !== undefined).toBe(isSaved);
});
