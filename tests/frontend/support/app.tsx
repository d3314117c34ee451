import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanup, render } from "@testing-library/react-native";
import { Linking } from "react-native";

import { App } from "@/app/App";
// Compiled now: with a cold cache, loading these on demand would use up a test's wait.
import "@/app/navigation/OrderSheetRoute";
import "@/app/navigation/signedInParts";
import "@/components/map/MapCanvas";
import { setOnline } from "@/lib/stores/connection";
import { beginSession, endSession } from "@/lib/stores/session";

import { connect } from "../../support/client";
import { spawnStandin } from "../../support/standin-process";

/** Makes the app's requests and socket go to this address. */
export function pointAppAt(url) {
  jest.requireMock("@/lib/host").serverUrl = url;
}

/** Gives a test file its own stand-in server. The object has the helpers of `connect` once tests start. */
export function withStandin() {
  const standin = { url: "", stop: async () => {} };
  beforeAll(async () => {
    const server = await spawnStandin();
    Object.assign(standin, server, connect(server.url));
    pointAppAt(standin.url);
  });
  afterAll(() => standin.stop());
  return standin;
}

/** Renders the whole app. `session` is the answer of a sign-in, and `path` a deep link such as `orders/<id>`. */
export async function renderApp({ session = undefined, path = undefined } = {}) {
  if (session) {
    const { user, accessToken, refreshToken } = session;
    await beginSession({ accountId: user.id, accessToken, refreshToken });
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `gasdelivery://app/${path}` : null);
  return render(<App />);
}

afterEach(async () => {
  cleanup();
  await endSession();
  await AsyncStorage.clear();
  setOnline(true);
});
