import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { REFUSED_RFC } from "../../backend/app/gateways/stamping/sandbox/stamper";
import { ok, SAMPLE_TAX_PROFILE } from "../support/client";
import { addInvoicedCustomer } from "../support/invoices";
import { button, field, shown } from "./support/addresses";
import { expect, expectAccessible, FAILED_REQUEST, openSignedIn, test } from "./support/fixtures";
import { profilesOf, typeTaxProfile } from "./support/tax-profiles";

test.beforeEach(({ standin }) => standin.addZone());

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
  return { name: file.suggestedFilename(), text: readFileSync(await file.path(), "utf8") };
}

test("an RFC of 11 characters shows an error and saves nothing", async ({ page, standin }) => {
  const customer = await standin.addCustomer();
  await openSignedIn(page, customer.session, "tax-profiles");
  await expect(page.getByText("No tax profiles yet")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Add tax profile").click();

  await field(page, "RFC").fill("xyz010101ab");
  await field(page, "Legal name").fill("Peña & Hijos");
  await field(page, "Postal code").fill("01001");
  await button(page, "Tax regime: Choose").click();
  await page.getByRole("radio", { name: /^601/ }).click();
  await button(page, "Save").click();
  await expect(page.getByText("An RFC has 12 characters for a company and 13 for a person.")).toBeVisible();
  await expectAccessible(page);
  expect(await profilesOf(customer)).toEqual([]);

  await field(page, "RFC").fill("xyz-010101-ab1");
  await button(page, "Save").click();
  await expect(page.getByRole("button", { name: /Peña & Hijos.*XYZ010101AB1/ })).toBeVisible();
  await expectAccessible(page);
  expect(await profilesOf(customer)).toMatchObject([
    { taxRegime: "601", cfdiUse: "G03", postalCode: "01001", email: customer.email },
  ]);
});

test("the form offers only what fits the RFC and the regime, and asks before losing it", async ({
  page,
  standin,
}) => {
  await openSignedIn(page, (await standin.addCustomer()).session, "tax-profile");
  const codes = async () =>
    (await page.getByRole("radio").allInnerTexts()).map((text) => /\w{3}/.exec(text)[0]);

  await field(page, "RFC").fill("XYZ010101AB1");
  await button(page, "Tax regime: Choose").click();
  await expect.poll(codes).toEqual(["601", "603", "610", "620", "622", "623", "624", "626"]);
  await expectAccessible(page);
  await page.getByRole("radio", { name: /^601/ }).click();

  await field(page, "RFC").fill("MUES800101AB1");
  await button(page, "Tax regime: Choose").click();
  await page.getByRole("radio", { name: /^605/ }).click();
  await page.getByRole("button", { name: /^CFDI use: S01/ }).click();
  await expect.poll(codes).toEqual(["S01"]);

  await page.getByLabel(/back/i).click();
  await button(page, "Keep editing").click();
  await expect(field(page, "RFC")).toHaveValue("MUES800101AB1");
});

test("on a small phone, saving without a regime brings its error into view", async ({ page, standin }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openSignedIn(page, (await standin.addCustomer()).session, "tax-profile");
  await typeTaxProfile(page);
  await button(page, "Save").click();
  await expect(page.getByText("This is required.").first()).toBeInViewport({ ratio: 1 });
});

test("an invoice is requested, fails, is corrected, resent and downloaded", async ({ page, standin }) => {
  const customer = await addInvoicedCustomer(standin, { rfc: REFUSED_RFC, legalName: "PEÑA & HIJOS" });
  const order = await customer.deliveredOrder();
  await openSignedIn(page, customer.session, `orders/${order.id}`);

  await button(page, "Request invoice").click();
  await expect(page.getByRole("radio", { name: /PEÑA & HIJOS/ })).toBeChecked();
  await expectAccessible(page);
  await button(page, "Request invoice").click();

  await expect(shown(page, /CFDI40143/)).toBeVisible();
  await button(page, "Edit and resend").click();
  await button(page, "Edit tax profile").click();
  await field(page, "RFC").fill(SAMPLE_TAX_PROFILE.rfc);
  await button(page, "Save").click();
  await button(page, "Resend invoice").click();
  await button(page, "Open invoice").click();

  const { uuid } = await customer.invoiceOf(order);
  await expect(shown(page, uuid)).toBeVisible();
  expect(await download(page, "Download PDF")).toEqual({
    name: `factura-${order.number}.pdf`,
    text: expect.stringMatching(/^%PDF-/),
  });
  const xml = await download(page, "Download XML");
  expect(xml.name).toBe(`factura-${order.number}.xml`);
  expect(xml.text).toContain('Nombre="PEÑA &amp; HIJOS"');
  await expectAccessible(page);
});

test("the list follows an invoice live", async ({ page, standin }) => {
  const customer = await addInvoicedCustomer(standin);
  const order = await customer.deliveredOrder({
    paymentMethod: "terminal",
    taxProfileId: customer.taxProfile.id,
  });
  await openSignedIn(page, customer.session, "invoices");
  const row = page.getByRole("button", { name: new RegExp(`^Order #${order.number}`) });
  await expect(row).toContainText("Requested");
  await expectAccessible(page);

  await standin.deliver(order.id, { cardType: "debit" });
  await expect(row).toContainText("Issued");
});

test("a profile that an open order wants cannot be deleted", async ({ page, standin, guard }) => {
  guard.allow(FAILED_REQUEST);
  const customer = await addInvoicedCustomer(standin);
  const order = await customer.order({ taxProfileId: customer.taxProfile.id });
  await openSignedIn(page, customer.session, "tax-profiles");
  await page.getByRole("button", { name: /NEGOCIO DE MUESTRA/ }).click();
  const tryToDelete = async () => {
    await button(page, "Delete tax profile").click();
    await button(page, "Delete").click();
  };

  await tryToDelete();
  await expect(page.getByText(/so it cannot be deleted yet/)).toBeVisible();
  await ok(customer.post(`/orders/${order.id}/cancel`));
  await tryToDelete();
  await expect(page.getByText("No tax profiles yet")).toBeVisible();
});

test("an invoice that does not exist says so, and leads to the list", async ({ page, standin, guard }) => {
  guard.allow(FAILED_REQUEST);
  await openSignedIn(page, (await standin.addCustomer()).session, `invoices/${randomUUID()}`);
  await expect(page.getByText("We couldn't find this invoice")).toBeVisible();
  await button(page, "See my invoices").click();
  await expect(page.getByText("No invoices yet")).toBeVisible();
});

async function openIssuedInvoice(page, standin) {
  const customer = await addInvoicedCustomer(standin);
  const invoice = await ok(customer.askInvoice(await customer.deliveredOrder()));
  await openSignedIn(page, customer.session, `invoices/${invoice.id}`);
}

const withViewer = (page, value) =>
  page.addInitScript((value) => Object.defineProperty(navigator, "pdfViewerEnabled", { value }), value);

for (const [browser, hasViewer, hasTouch] of [
  ["a browser with no PDF viewer", false, false],
  ["a phone's browser that claims one", true, true],
]) {
  test.describe(browser, () => {
    test.use({ hasTouch });

    test("is offered the download, not a frame", async ({ page, standin }) => {
      await withViewer(page, hasViewer);
      await openIssuedInvoice(page, standin);
      await expect(page.getByText("Your invoice is ready")).toBeVisible();
      await expect(page.locator("iframe")).toHaveCount(0);
      await expectAccessible(page);
      expect((await download(page, "Download PDF")).text).toMatch(/^%PDF-/);
    });
  });
}

test("a desktop browser with a viewer gets the PDF in a frame", async ({ page, standin }) => {
  await withViewer(page, true);
  await openIssuedInvoice(page, standin);
  await expect(page.getByTitle("Invoice as PDF")).toBeInViewport({ ratio: 1 });
});
