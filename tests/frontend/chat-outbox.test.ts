import AsyncStorage from "@react-native-async-storage/async-storage";
import { InfiniteQueryObserver, QueryClient } from "@tanstack/react-query";

import { fetchMessages } from "@/lib/api/chat";
import { historyQuery, recordMessage } from "@/lib/chat/history";
import { retryMessage, sendMessage, settleOutbox, useAttempts, useOutbox } from "@/lib/chat/outbox";
import { useLiveStore } from "@/lib/live";
import { setOnline } from "@/lib/stores/connection";
import { beginSession, endSession, loadSession, useSessionStore } from "@/lib/stores/session";

import { createFakeSocket } from "../support/fake-socket";

jest.mock("@/lib/api/chat");
jest.mock("@/lib/api/health");

const WRITTEN = {
  conversationId: "ana",
  senderRole: "customer",
  text: "Hola",
  orderId: null,
  orderNumber: null,
};
const onSent = jest.fn();
let socket;

const signIn = (accountId) => beginSession({ accountId, accessToken: "a", refreshToken: "r" });
const unsent = () => useOutbox.getState().unsent;
const isSending = () => useAttempts.getState().clientIds.length > 0;
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const send = () => (void sendMessage(WRITTEN, onSent), wait(0));
const retry = () => (void retryMessage(unsent()[0].clientId, onSent), wait(0));

beforeEach(async () => {
  await signIn("ana");
  jest.useFakeTimers();
  onSent.mockClear();
  socket = createFakeSocket();
  useLiveStore.setState({ socket });
  setOnline(true);
});

afterEach(async () => {
  await jest.runOnlyPendingTimersAsync();
  jest.useRealTimers();
  await endSession();
  await AsyncStorage.clear();
});

test("an acknowledgement that takes just under 8 s makes the message sent", async () => {
  socket.delayNext(7_999);
  await send();
  expect(unsent()).toMatchObject([{ text: "Hola", state: "queued" }]);
  expect(isSending()).toBe(true);

  await wait(7_999);

  expect(onSent.mock.calls).toMatchObject([[{ text: "Hola", state: "sent" }]]);
  expect(unsent()).toEqual([]);
});

test("a dropped acknowledgement fails at 8 s, and the retry has the same client id", async () => {
  socket.dropNext();
  await send();
  await wait(8_000);
  expect(unsent()).toMatchObject([{ state: "failed", refusal: null }]);
  expect(isSending()).toBe(false);

  await retry();

  expect(socket.emitted).toEqual([socket.emitted[0], socket.emitted[0]]);
  expect(socket.stored).toHaveLength(1);
  expect(unsent()).toEqual([]);
});

test("a refusal keeps the text and the server's words", async () => {
  socket.refuseNext({ code: "rate_limited", message: "Wait a moment." });
  await send();
  expect(unsent()).toMatchObject([{ text: "Hola", state: "failed", refusal: "Wait a moment." }]);
  expect(onSent).not.toHaveBeenCalled();
});

test.each([
  ["the socket is down", (up) => socket.setConnected(up)],
  ["the socket has not noticed that the network is gone", setOnline],
])("when %s, a message is queued and goes only on a tap", async (_, setUp) => {
  setUp(false);
  await send();
  await wait(60_000);
  await retry();
  await wait(60_000);
  setUp(true);
  await wait(60_000);
  expect(unsent()).toMatchObject([{ state: "queued" }]);
  expect(isSending()).toBe(false);
  expect(socket.emitted).toEqual([]);

  await Promise.all([retry(), retry()]);

  expect(socket.emitted).toHaveLength(1);
  expect(unsent()).toEqual([]);
});

test("a tap just before the socket is back is not wasted", async () => {
  socket.setConnected(false);
  await send();
  await wait(60_000);
  await retry();
  socket.setConnected(true);
  await wait(51);
  expect(onSent).toHaveBeenCalledTimes(1);
});

test("a message written online just after the app opens waits for the socket", async () => {
  useLiveStore.setState({ socket: null });
  await send();
  await wait(1_000);
  useLiveStore.setState({ socket });
  await wait(51);
  expect(onSent).toHaveBeenCalledTimes(1);
});

test("a message that shows up in the history leaves the outbox, but not for the other side's client id", async () => {
  socket.dropNext();
  await send();
  await wait(8_000);

  settleOutbox([{ ...socket.stored[0], senderRole: "agent" }]);
  expect(unsent()).toHaveLength(1);
  settleOutbox(socket.stored);
  expect(unsent()).toEqual([]);
});

test("the outbox survives a restart, and never reaches the next account", async () => {
  socket.setConnected(false);
  await send();
  const before = unsent();

  useSessionStore.setState({ session: null, storage: null });
  expect(unsent()).toEqual([]);
  await loadSession();
  expect(unsent()).toEqual(before);

  await retry();
  await endSession();
  await signIn("beto");
  socket.setConnected(true);
  await wait(60_000);
  expect(unsent()).toEqual([]);
  expect(socket.emitted).toEqual([]);
});

test("a live message is in the history once and in order, even if an older reply was on its way", async () => {
  const message = (sequence) => ({ id: `m${sequence}`, sequence, conversationId: "ana" });
  const page = (...sequences) => ({ items: sequences.map(message), nextCursor: null });
  jest
    .mocked(fetchMessages)
    .mockResolvedValueOnce(page(1))
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 500, page(3, 2, 1))))
    .mockResolvedValue(page(4, 3, 2, 1));
  const queries = new QueryClient();
  const thread = new InfiniteQueryObserver(queries, historyQuery("ana"));
  const shown = () => thread.getCurrentResult().data.pages[0].items.map(({ sequence }) => sequence);
  const stop = thread.subscribe(() => {});
  await wait(1);

  for (const sequence of [3, 2, 3]) recordMessage(queries, message(sequence));
  expect(shown()).toEqual([3, 2, 1]);
  void thread.refetch();
  recordMessage(queries, message(4));
  await wait(1_000);

  expect(shown()).toEqual([4, 3, 2, 1]);
  stop();
});
