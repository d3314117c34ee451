import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { connectedSocket, useLiveStore } from "@/lib/live";

import { ok } from "../support/client";
import { closeSockets, openSocket } from "../support/sockets";
import { renderApp, withStandin } from "./support/app";

const standin = withStandin();
let agent;
beforeAll(async () => {
  await standin.addZone();
  agent = await standin.addAgent();
});
afterEach(closeSockets);

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
const storedFor = async (customer) =>
  (await ok(customer.get(`/conversations/${customer.id}/messages`))).items;

async function openAs(customer, path) {
  await renderApp({ session: customer.session, path });
  await waitFor(() => expect(connectedSocket()).not.toBeNull());
  const desk = await openSocket(standin.url, agent);
  const conversationId = customer.id;
  return {
    reply: (text) => act(() => desk.say(text, { conversationId })),
    startTyping: () => desk.socket.emit("agent:typing", { conversationId }),
  };
}

async function write(text) {
  fireEvent.changeText(await screen.findByLabelText("Message"), text);
  press("Send");
}

test("a customer writes about an order, sees the agent type, and reads the reply", async () => {
  const customer = await standin.addCustomer();
  const order = await customer.order();
  const { reply, startTyping } = await openAs(customer, `chat?orderId=${order.id}`);
  await screen.findByText(`About order #${order.number}`);

  await write("¿A qué hora llega?");
  await screen.findByText(/^Sent · /);
  expect(await storedFor(customer)).toMatchObject([{ text: "¿A qué hora llega?", orderId: order.id }]);
  expect(screen.getByRole("button", { name: `Order #${order.number}` })).toBeOnTheScreen();
  expect(screen.queryByText(`About order #${order.number}`)).toBeNull();

  startTyping();
  await screen.findByText("Agent is typing");
  await reply("En 20 minutos");
  await screen.findByText("En 20 minutos");
  expect(screen.queryByText("Agent is typing")).toBeNull();
});

test("without a socket a message waits for a tap, and the reply that was missed shows once", async () => {
  const customer = await standin.addCustomer();
  const { reply } = await openAs(customer, "chat");
  await screen.findByText("How can we help?");
  const { socket } = useLiveStore.getState();

  act(() => void socket.disconnect());
  await write("Hola");
  await screen.findByText("Not sent – tap to retry");
  await reply("¿Sigues ahí?");
  act(() => void socket.connect());

  expect(await screen.findAllByText("¿Sigues ahí?")).toHaveLength(1);
  expect(await storedFor(customer)).toHaveLength(1);
  press(/Not sent/);
  await screen.findByText(/^Sent · /);
  expect(screen.getAllByText("Hola")).toHaveLength(1);
  expect(await storedFor(customer)).toHaveLength(2);
});

test("a message that is too long says so and stays in the box", async () => {
  await openAs(await standin.addCustomer(), "chat");
  await write("a".repeat(2001));

  await screen.findByText("Use at most 2,000 characters.");
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("a".repeat(2001));
});

test("a reply shows as a toast that opens the chat", async () => {
  const { reply } = await openAs(await standin.addCustomer(), "account/profile");
  await screen.findByLabelText("Name");
  await reply("Buen día");

  fireEvent.press(await screen.findByText("Support replied to you"));

  expect(await screen.findByText("Buen día")).toBeOnTheScreen();
});

test("Notifications lists what is stored, and a row opens its screen", async () => {
  const customer = await standin.addCustomer();
  const order = await customer.order();
  const { reply } = await openAs(customer, "notifications");
  await screen.findByText(`Order #${order.number} is confirmed`);
  expect(screen.getByRole("switch", { name: /Show notifications/ })).toBeChecked();

  await reply("Buen día");
  fireEvent.press(await screen.findByText("Support replied to you"));

  expect(await screen.findByText("Buen día")).toBeOnTheScreen();
});
