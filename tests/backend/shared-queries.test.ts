import { expect, test } from "vitest";
import { listOwnOrders } from "../../backend/app/services/orders/customer";
import { backendForFile } from "../support/backend";

const backend = await backendForFile();
await backend.addZone();

test("lists that are asked for together each get their own customer's page", async () => {
  const questions = [];
  for (const count of [3, 0, 1, 2]) {
    const customer = await backend.addCustomer();
    const placed = [];
    while (placed.length < count) placed.unshift(await customer.order());
    questions.push(
      { customer, query: { limit: 20 }, expected: placed },
      { customer, query: { limit: 1 }, expected: placed.slice(0, 1) },
      { customer, query: { limit: 20, cursor: String(placed[0]?.number ?? 0) }, expected: placed.slice(1) },
    );
  }
  const pages = await Promise.all(
    questions.map(({ customer, query }) => listOwnOrders(backend.ctx, customer.id, query)),
  );
  expect(pages.map(({ items }) => items)).toEqual(questions.map(({ expected }) => expected));
});
