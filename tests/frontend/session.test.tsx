import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { api } from "@/lib/api/client";
import { isUnreachable, refusalOf } from "@/lib/errors";
import { isOnline } from "@/lib/stores/connection";
import { createAccountStore } from "@/lib/stores/createAccountStore";
import { beginSession, currentSession, endSession } from "@/lib/stores/session";
import { vault } from "@/lib/vault";

import { renderApp } from "./support/app";
import { withScriptedServer } from "./support/scripted-server";

const server = withScriptedServer();
const unauthorized = [401, { error: { code: "unauthorized", message: "Sign in again." } }];
const oldSession = { accountId: "first", accessToken: "old", refreshToken: "old-refresh" };
const newTokens = { accessToken: "new", refreshToken: "new-refresh" };
const readPoints = () => api.send("GET", "/points");
const failureOf = (request) => request.then(() => null).catch((error) => error);
const refreshes = () => server.calls.filter((route) => route === "POST /auth/refresh");

describe("with an expired access token", () => {
  beforeEach(async () => {
    server.routes["GET /points"] = ({ headers }) =>
      headers.authorization === "Bearer new" ? [200, { balance: 7 }] : unauthorized;
    await beginSession(oldSession);
  });

  test("four requests that get a 401 together share one refresh", async () => {
    server.routes["POST /auth/refresh"] = () => [200, newTokens];
    expect(await Promise.all([1, 2, 3, 4].map(readPoints))).toEqual(Array(4).fill({ balance: 7 }));
    expect(refreshes()).toHaveLength(1);
    expect(JSON.parse(await vault.read())).toMatchObject(newTokens);
  });

  test("a rejected refresh signs out", async () => {
    server.routes["POST /auth/refresh"] = () => unauthorized;
    await failureOf(readPoints());
    expect(currentSession()).toBeNull();
    expect(await vault.read()).toBeNull();
  });

  test.each([
    ["gets no answer", undefined],
    ["times out", new Promise(() => {})],
    ["gets a 500", [500, {}]],
    ["is stopped by a Wi-Fi sign-in page", [401, "Log in to this network"]],
  ])("a refresh that %s is offline and keeps the session", async (_, reply) => {
    server.routes["POST /auth/refresh"] = () => reply;
    expect(isUnreachable(await failureOf(readPoints()))).toBe(true);
    expect(isOnline()).toBe(false);
    expect(currentSession()).toMatchObject(oldSession);
  });

  test("a keychain that cannot be read for a moment signs nobody out", async () => {
    server.routes["POST /auth/refresh"] = () => [200, newTokens];
    jest.spyOn(vault, "read").mockRejectedValueOnce(new Error("User interaction is not allowed."));
    expect(await readPoints()).toEqual({ balance: 7 });
  });

  test("tokens that another tab has rotated are taken up without a refresh", async () => {
    await vault.write(JSON.stringify({ ...oldSession, ...newTokens }));
    expect(await readPoints()).toEqual({ balance: 7 });
    expect(refreshes()).toHaveLength(0);
  });

  test("a refresh that is answered after signing out signs nobody back in", async () => {
    server.routes["POST /auth/refresh"] = () => endSession().then(() => [200, newTokens]);
    expect(isUnreachable(await failureOf(readPoints()))).toBe(true);
    expect(await vault.read()).toBeNull();
  });
});

test("a refusal keeps its code, message and field", async () => {
  const error = { code: "invalid_input", message: "Enter 10 digits.", field: "phone" };
  server.routes["PATCH /account"] = () => [400, { error }];
  await beginSession(oldSession);
  expect(refusalOf(await failureOf(api.send("PATCH", "/account", { body: {} })))).toEqual(error);
  expect(isOnline()).toBe(true);
});

test("a reply in flight is dropped when another account signs in", async () => {
  await beginSession(oldSession);
  server.routes["GET /points"] = () =>
    beginSession({ accountId: "second", ...newTokens }).then(() => [200, { balance: 7 }]);
  expect(isUnreachable(await failureOf(readPoints()))).toBe(true);
  expect(isOnline()).toBe(true);
});

test("a draft is saved for its account, and nothing of it outlives a sign-out", async () => {
  await beginSession(oldSession);
  const draft = createAccountStore("draft", { note: "" });
  draft.setState({ note: "blue gate" });
  expect(createAccountStore("draft", { note: "" }).getState()).toEqual({ note: "blue gate" });
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(["app/account/first/draft"]));

  await endSession();
  draft.setState({ note: "written late" });
  await beginSession({ accountId: "second", ...newTokens });
  expect(draft.getState()).toEqual({ note: "" });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("Welcome asks for a connection, and keeps what was typed", async () => {
  server.routes["GET /config"] = () => [500, {}];
  await renderApp();
  fireEvent.changeText(await screen.findByLabelText("Email"), "cliente@example.com");
  fireEvent.changeText(screen.getByLabelText("Password"), "a long password");
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
  await screen.findByText("Connection required");

  server.routes["GET /health"] = () => [200, {}];
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  expect(await screen.findByLabelText("Email")).toHaveDisplayValue("cliente@example.com");
});
