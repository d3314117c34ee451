import { render, screen, waitFor } from "@testing-library/react-native";

import { ErrorBoundary } from "@/components/shell/ErrorBoundary";
import { reportError, startCrashReports } from "@/lib/crashReports";
import { RequestError } from "@/lib/errors";
import { settings } from "@/lib/settings";

// The real SDK runs; only its way out is replaced, by one that keeps what would have been sent.
const mockSent = [];
const mockLoaded = jest.fn();
jest.mock("@sentry/react-native", () => {
  mockLoaded();
  const sdk = jest.requireActual("@sentry/react-native");
  const transport = () => ({
    send: async (envelope) => mockSent.push(JSON.parse(JSON.stringify(envelope))) && {},
    flush: async () => true,
  });
  return { ...sdk, init: (options) => sdk.init({ ...options, transport }) };
});

const PERSONAL = [
  "Cliente de muestra",
  "cliente@example.com",
  "4421234567",
  "Hidalgo",
  "20.5931",
  "XYZ010101AB1",
  "sample-token",
];
const everything = PERSONAL.join(" ");

const exceptionsSent = () =>
  mockSent.flatMap(([, items]) => items.flatMap(([, event]) => event.exception.values));

async function reportOf(cause) {
  mockSent.length = 0;
  cause();
  await waitFor(() => expect(mockSent).toHaveLength(1));
  return exceptionsSent().at(-1);
}

function expectNothingPersonal() {
  for (const detail of PERSONAL) expect(JSON.stringify(mockSent)).not.toContain(detail);
}

test("without a DSN Sentry is not even loaded", async () => {
  startCrashReports();
  reportError(new Error("Sample"));
  await new Promise(setImmediate);
  expect(mockLoaded).not.toHaveBeenCalled();
});

describe("with a DSN", () => {
  beforeAll(async () => {
    // A release build: in development the SDK asks the bundler about every stack.
    globalThis.__DEV__ = false;
    ErrorUtils.setGlobalHandler(() => {});
    settings.sentryDsn = "http://sample@127.0.0.1/1";
    startCrashReports();
    await waitFor(() => expect(mockLoaded).toHaveBeenCalled());
  });
  afterAll(() => void (globalThis.__DEV__ = true));

  test("a screen that crashes is reported with its cause and place", async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    const BrokenScreen = ({ order = undefined }) => order.total;
    const report = await reportOf(() =>
      render(
        <ErrorBoundary>
          <BrokenScreen />
        </ErrorBoundary>,
      ),
    );

    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
    expect(report).toMatchObject({
      type: "TypeError",
      value: "Cannot read properties of undefined (reading 'total')",
    });
    expect(report.stacktrace.frames.at(-1)).toMatchObject({
      filename: expect.any(String),
      lineno: expect.any(Number),
    });
  });

  test("an uncaught error is reported", async () => {
    const report = await reportOf(() =>
      ErrorUtils.getGlobalHandler()(new TypeError("order.cancel is not a function"), false),
    );
    expect(report).toMatchObject({ value: "order.cancel is not a function", mechanism: { handled: true } });
  });

  test("nothing that other code hands to the SDK leaves, in the event or in a breadcrumb", async () => {
    const Sentry = jest.requireMock("@sentry/react-native");
    Sentry.setUser({ id: "sample-token", email: "cliente@example.com", username: "Cliente de muestra" });
    Sentry.setTag("phone", "4421234567");
    Sentry.setExtra("form", everything);
    Sentry.setContext("device", { name: "Cliente de muestra", model: "Sample phone" });
    Sentry.addBreadcrumb({ type: "http", data: { url: "/coverage?lat=20.5931" } });
    Sentry.addEventProcessor((event) => ({
      ...event,
      transaction: everything,
      request: { headers: { authorization: "sample-token" } },
    }));

    await reportOf(() => Sentry.captureMessage(everything));
    expect(JSON.stringify(mockSent)).toContain("Sample phone");
    expect(Sentry.getIsolationScope().getScopeData().breadcrumbs).toEqual([]);
    expectNothingPersonal();
  });

  test.each([
    [
      "a link that cannot be opened",
      new Error(`Unable to open URL: https://example.com/?text=${everything}`),
    ],
    [
      "a message with several lines",
      new Error(`Bad reply\ncliente@example.com\n    at Hidalgo (https://example.com/app/?q=4421234567:1:1)`),
    ],
    [
      "an engine's message that quotes a value",
      new TypeError(`Cannot create property 'x' on string '${everything}'`),
    ],
    ["a chained error", new Error("Saving failed", { cause: new Error(everything) })],
    [
      "an error that carries its request",
      Object.assign(new Error("Timeout"), { config: { data: everything } }),
    ],
    ["a refusal", new RequestError({ code: "invalid_input", message: everything })],
    ["a thrown object", { [everything]: everything }],
    ["thrown text", everything],
  ])("%s is reported without what it quotes", async (_, error) => {
    await reportOf(() => reportError(error));
    expectNothingPersonal();
  });
});
