import { execFile } from "node:child_process";
import { readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { afterAll, beforeAll, expect, test } from "vitest";
import { ok, SAMPLE_TAX_PROFILE } from "../support/client";
import { runCommand } from "../support/command-line";
import { launchDemo } from "../support/demo";
import { scratchFolder } from "../support/scratch-folder";

const outside = scratchFolder();
const installed = { command: [join(outside, "node_modules/.bin/gas-delivery")], cwd: outside };
const dataFolder = join(outside, "data");
const patiently = { timeout: 45_000, interval: 250 };
let demo;

const npm = (cwd, ...args) => promisify(execFile)("npm", args, { cwd, maxBuffer: 1e8 });

beforeAll(async () => {
  await npm(".", "pack", "--pack-destination", outside);
  const tarball = readdirSync(outside).find((name) => name.endsWith(".tgz"));
  writeFileSync(join(outside, "package.json"), "{}");
  await npm(outside, "install", "--prefix", outside, "--no-audit", "--no-fund", `./${tarball}`);
  demo = await launchDemo(dataFolder, { ...installed, env: { DEMO_DISPATCH_SECONDS: "1" } });
}, 30 * 60_000);
afterAll(() => demo?.stop());

test("a new customer orders 100 liters, and gets the gas, the points and the invoice", async () => {
  const customer = await demo.addCustomer();
  const taxProfile = await ok(customer.post("/tax-profiles", SAMPLE_TAX_PROFILE));
  const order = await customer.order({ expectedTotal: "1061.00", taxProfileId: taxProfile.id });

  await expect.poll(async () => (await customer.getOrder(order.id)).status, patiently).toBe("delivered");
  expect(await customer.balance()).toBe(106);

  const invoice = async () => (await ok(customer.get("/invoices"))).items[0];
  await expect.poll(invoice, patiently).toMatchObject({ status: "issued" });
  expect(await ok(customer.get((await invoice()).pdfUrl))).toMatch(/^%PDF/);
});

test("the web app is served, already compressed", async () => {
  const page = await (await fetch(demo.url)).text();
  const [, script] = /<script src="([^"]+)"/.exec(page);
  for (const encoding of ["br", "gzip"]) {
    const response = await fetch(demo.url + script, { headers: { "accept-encoding": encoding } });
    expect([response.status, response.headers.get("content-encoding")]).toEqual([200, encoding]);
    expect((await response.text()).length).toBeGreaterThan(1000);
  }
});

test("the installed command finds the demo and checks it", async () => {
  const { code, stdout } = await runCommand(["check"], { ...installed, env: { DATA_DIR: dataFolder } });
  expect({ code, stdout }).toMatchObject({ code: 0, stdout: expect.stringMatching(/ok +ledger/) });
});

test("the package holds no stand-in server and none of the app's build tools", async () => {
  expect((await demo.anonymous.get("/standin/charges")).status).toBe(404);
  expect(readdirSync(join(outside, "node_modules/gas-delivery"))).not.toContain("tests");
  expect(readdirSync(join(outside, "node_modules"))).not.toContain("expo");
});
