import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import { api } from "@/lib/api/client";
import * as transport from "@/lib/api/transport";
import { RequestError } from "@/lib/errors";
import { beginSession, currentSession, useSessionStore } from "@/lib/stores/session";
import { vault } from "@/lib/vault";

import { ok } from "../support/client";
import { renderApp, withStandin } from "./support/app";

const standin = withStandin();
afterEach(() => jest.restoreAllMocks());

const DAY = 86_400_000;
const moveClock = (days) =>
  ok(standin.anonymous.post("/standin/clock", { now: new Date(Date.now() + days * DAY).toISOString() }));

/** A customer with something saved on the phone, whose app is closed. */
async function customerWithDraft() {
  const { id, session } = await standin.addCustomer();
  await beginSession({ accountId: id, accessToken: session.accessToken, refreshToken: session.refreshToken });
  await AsyncStorage.setItem(`app/account/${id}/note`, "blue gate");
  return { id, savedNote: () => AsyncStorage.getItem(`app/account/${id}/note`) };
}

const closeApp = () => useSessionStore.setState({ session: null, storage: null });

beforeAll(() => standin.addZone());

test("a phone that loses the reply to a refresh is still signed in a month later", async () => {
  const { savedNote } = await customerWithDraft();
  await moveClock(1);
  const { exchange } = transport;
  const losing = jest.spyOn(transport, "exchange").mockImplementation(async (request, token) => {
    const reply = await exchange(request, token);
    if (request.url === "/auth/refresh") throw new RequestError(null);
    return reply;
  });
  await expect(api.send("GET", "/account")).rejects.toBeInstanceOf(RequestError);
  losing.mockRestore();
  closeApp();
  await moveClock(30);

  await renderApp();
  await screen.findByRole("button", { name: /Order gas/ });
  expect(await savedNote()).toBe("blue gate");
  expect(JSON.parse(await vault.read())).not.toHaveProperty("retryKey");
});

describe("a keychain that does not answer at start", () => {
  async function startLocked() {
    const customer = await customerWithDraft();
    closeApp();
    const read = jest.spyOn(vault, "read").mockRejectedValue(new Error("User interaction is not allowed."));
    await renderApp();
    await screen.findByText("We couldn't open your session");
    return { ...customer, unlock: () => read.mockRestore() };
  }

  test("erases nothing, and Retry goes on once it answers", async () => {
    const { id, savedNote, unlock } = await startLocked();
    fireEvent.press(screen.getByRole("button", { name: "Retry" }));
    unlock();
    fireEvent.press(screen.getByRole("button", { name: "Retry" }));
    await screen.findByRole("button", { name: /Order gas/ });
    expect([currentSession().accountId, await savedNote()]).toEqual([id, "blue gate"]);
  });

  test("can be left by signing out, after a question", async () => {
    const { savedNote } = await startLocked();
    fireEvent.press(screen.getByRole("button", { name: "Sign out" }));
    await screen.findByText("Sign out?");
    fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1));
    await screen.findByLabelText("Email");
    expect(await savedNote()).toBeNull();
  });
});
