import { toDecimal } from "@gas-delivery/domain/money";
import { billDelivery, quoteOrder } from "@gas-delivery/domain/quote";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import fc from "fast-check";

import { useOrder } from "@/hooks/useOrder";
import { useOrderList } from "@/hooks/useOrderList";
import { usePoints } from "@/hooks/usePoints";
import { fetchOrder, fetchOrders } from "@/lib/api/orders";
import { fetchPoints } from "@/lib/api/points";
import { recordOrderChange } from "@/lib/orderCache";
import { deliveredBill, orderedBill } from "@/lib/orders/bill";
import { paymentState } from "@/lib/orders/payment";
import { queryKeys } from "@/lib/queryKeys";

// Which reply overtakes which is the subject here, and a real server will not do that on demand.
jest.mock("@/lib/api/orders");
jest.mock("@/lib/api/points");
jest.mock("@/lib/api/home", () => ({ fetchHome: () => new Promise(() => {}) }));

const confirmed = { id: "a", number: 1, status: "confirmed", revision: 1 };
const enRoute = { ...confirmed, status: "en_route", revision: 2 };
const delivered = { ...confirmed, status: "delivered", revision: 3 };

function mount(hook, cached) {
  const queries = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, retry: false } } });
  for (const [key, data] of cached) queries.setQueryData(key, data);
  const wrapper = ({ children }) => <QueryClientProvider client={queries}>{children}</QueryClientProvider>;
  return { queries, ...renderHook(hook, { wrapper }) };
}

describe("an older copy never replaces a newer one", () => {
  test("when a late event or a slow reply carries it", async () => {
    let reply;
    jest.mocked(fetchOrder).mockReturnValue(new Promise((resolve) => (reply = resolve)));
    const { queries, result } = mount(
      () => ({ ...useOrder("a") }),
      [[queryKeys.home, { openOrders: [confirmed] }]],
    );
    expect(result.current.data).toEqual(confirmed);

    await act(async () => {
      recordOrderChange(queries, delivered);
      recordOrderChange(queries, enRoute);
      reply(confirmed);
    });
    await waitFor(() => expect(result.current.isFetching).toBe(false));
    expect(result.current.data).toEqual(delivered);
  });

  test("when the detail was last opened before Home saw the change", async () => {
    jest.mocked(fetchOrder).mockRejectedValue(new Error("offline"));
    const { result } = mount(
      () => ({ ...useOrder("a") }),
      [
        [queryKeys.order("a"), confirmed],
        [queryKeys.home, { openOrders: [enRoute] }],
      ],
    );
    await waitFor(() => expect(result.current.isError).toBe(true));
    expect(result.current.data).toEqual(enRoute);
  });

  test("when Home still holds as open what the list shows delivered, with no page fetched again", async () => {
    jest.mocked(fetchOrders).mockResolvedValue({ items: [confirmed], nextCursor: null });
    const { queries, result } = mount(useOrderList, [[queryKeys.home, { openOrders: [enRoute] }]]);
    await waitFor(() => expect(result.current.past.data).toBeDefined());
    expect(result.current.active).toEqual([enRoute]);

    await act(async () => recordOrderChange(queries, delivered));
    await waitFor(() => expect(result.current.active).toEqual([]));
    expect(result.current.past.data.pages[0].items).toEqual([delivered]);
    expect(fetchOrders).toHaveBeenCalledTimes(1);
  });
});

test("a delivery during the first load of the points is not hidden by its older reply", async () => {
  const balanceOf = (balance) => ({ balance, items: [], nextCursor: null });
  fetchPoints.mockResolvedValueOnce(balanceOf(0)).mockResolvedValue(balanceOf(98));
  const { queries, result } = mount(usePoints, []);
  recordOrderChange(queries, delivered);
  await waitFor(() => expect(result.current.data?.pages[0].balance).toBe(98));
});

test("both bills of any delivery add up, with the points that were really spent", () => {
  const between = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      between(20, 200),
      between(1, 240),
      between(1, 2000),
      between(0, 30_000),
      (liters, served, price, balance) => {
        const quote = quoteOrder(liters, price, balance);
        const final = billDelivery(served, price, quote.pointsUsed);
        const order = {
          litersRequested: liters,
          litersDelivered: served,
          pricePerLiter: toDecimal(price),
          total: toDecimal(quote.total),
          finalTotal: toDecimal(final.finalTotal),
        };
        expect(orderedBill(order)).toEqual({
          liters,
          gas: quote.subtotal,
          points: quote.pointsUsed,
          discount: quote.discount,
          total: quote.total,
        });
        const bill = deliveredBill(order);
        expect(bill).toMatchObject({
          gas: served * price,
          points: final.pointsUsed,
          total: final.finalTotal,
        });
        expect(bill.gas - bill.discount).toBe(bill.total);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ["cash", "none", "en_route", "cash"],
  ["terminal", "none", "delivered", "paid"],
  ["cash", "none", "cancelled", "free"],
  ["card", "none", "pending_payment", "awaited"],
  ["card", "failed", "pending_payment", "notCompleted"],
  ["card", "none", "scheduled", "saved"],
  ["card", "none", "cancelled", "free"],
  ["card", "authorized", "delivered", "charging"],
  ["card", "authorized", "cancelled", "releasing"],
  ["card", "failed", "delivered", "refused"],
])(
  "a %s payment that is %s on an order that is %s reads as %s",
  (paymentMethod, paymentStatus, status, state) => {
    expect(paymentState({ paymentMethod, paymentStatus, status, total: "980.00", finalTotal: null })).toBe(
      state,
    );
  },
);
