import { cpSync, statSync } from "node:fs";
import { join } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { ok, SAMPLE_TAX_PROFILE } from "../support/client";
import { runCommand } from "../support/command-line";
import { launchDemo } from "../support/demo";
import { scratchFolder } from "../support/scratch-folder";

// One demo lives through these tests, in order, as a process of its own.
const scratch = scratchFolder();
const folder = join(scratch, "data");
const patiently = { timeout: 45_000, interval: 250 };
const undispatched = { env: { DEMO_DISPATCH: "off" } };
let demo;

beforeAll(async () => {
  demo = await launchDemo(folder, { env: { DEMO_DISPATCH_SECONDS: "1", DATABASE_URL: "not an address" } });
});
afterAll(() => demo.stop());

test("the printed sign-ins work, and the customer has a tank, points and a past order", async () => {
  const customer = await demo.signInAs("Customer");
  expect(customer.user).toMatchObject({ name: "Cliente de muestra", pointsBalance: 212 });
  expect((await ok(customer.get("/addresses"))).items).toMatchObject([
    { inCoverage: true, tankCapacityL: 300 },
  ]);
  expect((await ok(customer.get("/orders"))).items).toMatchObject([
    { status: "delivered", finalTotal: "2122.00" },
  ]);
  expect((await ok(customer.get("/stations"))).items).toHaveLength(6);
  expect((await demo.signInAs("Agent")).user.role).toBe("agent");

  const config = await ok(demo.anonymous.get("/config"));
  expect(config.demo).toEqual({ email: customer.user.email, password: customer.password });
  expect(config.coveredAreas.map(({ id }) => id).sort()).toEqual(["leon", "monterrey-metro", "queretaro"]);
  expect(statSync(join(folder, "secrets.json")).mode & 0o077).toBe(0);
});

test("the simulated dispatcher delivers, with the card type that a terminal order's invoice needs", async () => {
  const customer = await demo.addCustomer();
  const { id: taxProfileId } = await ok(customer.post("/tax-profiles", SAMPLE_TAX_PROFILE));
  const order = await customer.order({ paymentMethod: "terminal", expectedTotal: "1061.00", taxProfileId });

  const invoices = async () => (await ok(customer.get("/invoices"))).items;
  await expect.poll(invoices, patiently).toMatchObject([{ status: "issued" }]);
  const { timeline } = await customer.getOrder(order.id);
  expect(timeline.map(({ status }) => status)).toEqual(["confirmed", "en_route", "delivered"]);
  expect(await customer.balance()).toBe(106);
});

test("a reset code is printed, since the demo sends no mail", async () => {
  const { email } = await demo.addCustomer();
  await ok(demo.anonymous.post("/auth/forgot-password", { email }));
  const [, code] = await demo.printed(/^(\d{8})$/m);
  const reset = await demo.anonymous.post("/auth/reset-password", {
    email,
    code,
    newPassword: "another-password",
  });
  expect(reset.status).toBe(200);
});

test("the command line finds the demo through its folder", async () => {
  const { code, stdout } = await runCommand(["check"], { env: { DATA_DIR: folder } });
  expect({ code, stdout }).toEqual({ code: 0, stdout: expect.stringMatching(/^(ok +\w+\n){4}$/) });
});

test("a data folder that cannot be made is named", async () => {
  const { code, stderr } = await runCommand(["demo"], {
    env: { DATA_DIR: join(folder, "secrets.json", "data") },
  });
  expect({ code, stderr }).toEqual({
    code: 2,
    stderr: expect.stringMatching(/^DATA_DIR cannot be used: ENOTDIR/),
  });
});

test("a second process is refused the folder, even while the first is suspended", async () => {
  demo.child.kill("SIGSTOP");
  const { code, stderr } = await runCommand(["demo"], { env: { DATA_DIR: folder } });
  demo.child.kill("SIGCONT");

  expect({ code, stderr }).toEqual({ code: 1, stderr: expect.stringContaining("Another process is using") });
  expect((await demo.anonymous.get("/health")).status).toBe(200);
});

test("after SIGKILL it starts unaided, with the acknowledged order and the operator's changes", async () => {
  const customer = await demo.addCustomer();
  const sample = await demo.signInAs("Customer");
  const agent = await demo.signInAs("Agent");
  await ok(sample.delete("/account"));
  await ok(demo.backoffice.delete("/backoffice/stations/leon-oriente"));
  const order = await customer.order({ expectedTotal: "1061.00" });
  await demo.stop("SIGKILL");

  demo = await launchDemo(folder, undispatched);

  expect(await ok(demo.backoffice.get(`/backoffice/orders/${order.id}`))).toMatchObject({ total: "1061.00" });
  expect((await demo.signInAs("Agent")).password).toBe(agent.password);
  expect((await ok(demo.anonymous.get("/config"))).demo).toBeNull();
  expect((await ok((await demo.addCustomer()).get("/stations"))).items).toHaveLength(5);
}, 120_000);

test("it stops cleanly, and a copy of its folder is a backup", async () => {
  const orders = await ok(demo.backoffice.get("/backoffice/orders"));
  expect(await demo.stop("SIGINT")).toMatchObject({ code: 0, stderr: "" });
  expect((await runCommand(["check"], { env: { DATA_DIR: folder } })).stderr).toContain("No demo is running");

  cpSync(folder, join(scratch, "copy"), { recursive: true });
  demo = await launchDemo(join(scratch, "copy"), undispatched);
  expect(await ok(demo.backoffice.get("/backoffice/orders"))).toEqual(orders);
}, 120_000);
