import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { connectedSocket } from "@/lib/live";

import { ok } from "../support/client";
import { closeSockets, openSocket } from "../support/sockets";
import { renderApp, withStandin } from "./support/app";

const standin = withStandin();
beforeAll(() => void (jest.requireMock("@/lib/host").surface = "console"));
afterEach(closeSockets);

test("in a narrow window an agent sees a customer's message and orders, and closes the conversation", async () => {
  await standin.addZone();
  const customer = await standin.addCustomer();
  const order = await customer.order();
  await renderApp({ session: (await standin.addAgent()).session });
  await screen.findByText("No open conversations");
  await waitFor(() => expect(connectedSocket()).not.toBeNull());

  await (await openSocket(standin.url, customer)).say("Hola");
  fireEvent.press(await screen.findByText("Hola"));
  await within(screen.getByTestId("thread")).findByText("Hola");
  fireEvent.press(screen.getByRole("radio", { name: "Customer" }));
  fireEvent.press(await screen.findByText(`Order #${order.number}`));
  await screen.findByText(`About order #${order.number}`);
  fireEvent.press(screen.getByRole("button", { name: "Close conversation" }));

  await screen.findByText("No open conversations");
  expect((await ok(customer.get("/conversation"))).open).toBe(false);
});
