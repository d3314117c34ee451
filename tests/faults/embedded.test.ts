import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";
import { ok } from "../support/client";
import { launchDemo } from "../support/demo";
import { scratchFolder } from "../support/scratch-folder";

const CUSTOMERS = 4;
const KILL_AFTER_ORDERS = 8;
const folder = scratchFolder();

async function start(env = {}) {
  const demo = await launchDemo(folder, { env });
  onTestFinished(async () => void (await demo.stop("SIGKILL")));
  return demo;
}

test("SIGKILL amid simultaneous orders loses none that was acknowledged, and a retry doubles none", async () => {
  const first = await start();
  await first.setPrice("10.00", new Date().toLocaleDateString("en-CA", { timeZone: "America/Mexico_City" }));
  const customers = await Promise.all(Array.from({ length: CUSTOMERS }, () => first.addCustomer()));
  const drafts = [];

  async function orderUntilKilled(customer) {
    for (;;) {
      const draft = { customer, key: randomUUID(), id: undefined };
      drafts.push(draft);
      draft.id = (await customer.order({}, draft.key)).id;
      if (drafts.filter(({ id }) => id).length === KILL_AFTER_ORDERS) void first.stop("SIGKILL");
      await first.deliver(draft.id);
    }
  }
  const endings = await Promise.all(customers.map((c) => orderUntilKilled(c).catch((error) => error)));
  for (const error of endings) expect(error.code, error.message).toMatch(/ECONNRESET|ECONNREFUSED|EPIPE/);
  await first.finished;
  expect(first.child.signalCode).toBe("SIGKILL");

  const second = await start({ PORT: new URL(first.url).port });
  for (const { customer, key, id } of drafts) {
    if (id) expect((await customer.getOrder(id)).id).toBe(id);
    expect((await customer.order({}, key)).id).toEqual(id ?? expect.any(String));
  }
  for (const customer of customers) {
    const { items } = await ok(customer.get("/orders"));
    expect(items).toHaveLength(drafts.filter((draft) => draft.customer === customer).length);
  }
  expect((await ok(second.backoffice.get("/backoffice/check"))).ok).toBe(true);
}, 240_000);
