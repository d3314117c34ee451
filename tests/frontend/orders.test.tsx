import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { ok } from "../support/client";
import { renderApp, withStandin } from "./support/app";

const standin = withStandin();
beforeAll(() => standin.addZone());

const press = async (name) => void fireEvent.press(await screen.findByRole("button", { name }));
const shows = (id, text) =>
  waitFor(() => expect(screen.getByTestId(id)).toHaveTextContent(text, { exact: false }));

async function orderWithPoints(fields = {}) {
  const customer = await standin.addCustomer();
  await customer.earn(200);
  const order = await customer.order({ usePoints: true, expectedTotal: "980.00", ...fields });
  return { customer, order };
}

test("with no orders and no address, the list leads to adding one", async () => {
  await renderApp({ session: (await standin.addCustomer({ address: null })).session, path: "orders" });
  expect(await screen.findByText("No orders yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add address" })).toBeEnabled();
});

test("an order is opened from the list and cancelled, and its points return", async () => {
  const { customer } = await orderWithPoints();
  await renderApp({ session: customer.session, path: "orders" });
  await shows("past-order", "Delivered · +200 points");
  fireEvent.press(within(screen.getByTestId("orders")).getByTestId("open-order"));
  await shows("order-bill", "100 L × $10.00$1,000.00Discount, 200 points−$20.00Total$980.00");

  await press("Cancel order");
  await press("Yes, cancel it");
  await shows("order-points", "Used−200Returned to you+200");
  expect(screen.getByText("You cancelled this order.")).toBeOnTheScreen();
  expect(await customer.balance()).toBe(200);
});

test("the detail follows a card order to a short delivery", async () => {
  const { customer, order } = await orderWithPoints({ paymentMethod: "card" });
  await renderApp({ session: customer.session, path: `orders/${order.id}` });
  expect(await screen.findByRole("button", { name: "Pay $980.00" })).toBeEnabled();

  await customer.pay(order.id);
  await shows("order-payment", "Authorized");
  await standin.deliver(order.id, { litersDelivered: 80 });
  await shows("order-bill", "80 L × $10.00$800.00Discount, 200 points−$20.00Total$780.00");
  await shows("order-payment", "ChargedOn your card$780.00The rest of the hold was released.");
  await shows("order-points", "Earned+78");
});

test("a cancellation by dispatch with no words of its own shows no code as its reason", async () => {
  const { customer, order } = await orderWithPoints();
  await ok(standin.report(order.id, "cancelled"));
  await renderApp({ session: customer.session, path: `orders/${order.id}` });
  expect(await screen.findByText(/We had to cancel this order/)).toBeOnTheScreen();
  expect(screen.queryByText(/Reason/)).toBeNull();
});

test("the points follow a delivery, and a movement opens its order", async () => {
  const { customer, order } = await orderWithPoints();
  await renderApp({ session: customer.session, path: "points" });
  await shows("points-pending", "+98");
  await standin.deliver(order.id);
  await shows("points-balance", "98 pointsWorth $9.80");
  await press(/Balance: 0 → 98/);
  await shows("order-status", "Delivered100 L · $980.00");
});
