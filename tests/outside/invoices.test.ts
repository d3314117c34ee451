import { REGIMES, USE_NAMES } from "@gas-delivery/domain/tax-catalog";
import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, it } from "vitest";
import { backendForFile } from "../support/backend";
import { addInvoicedCustomer, cfdiAttributes } from "../support/invoices";

const sat = join(process.env.OUTSIDE_DATA_DIR, "sat");
const backend = await backendForFile();
await backend.addZone();

function validate(xml) {
  const schema = join(sat, "xsd/cfdi40-with-tfd.xsd");
  const { error, stderr } = spawnSync("xmllint", ["--nonet", "--noout", "--schema", schema, "-"], {
    input: xml,
  });
  if (error) throw error;
  return stderr.toString().trim();
}

it("has the SAT's regimes and uses", () => {
  const catalog = JSON.parse(readFileSync(join(sat, "regimes-and-uses.json"), "utf8"));
  const ours = REGIMES.map(({ code, name, holders, uses }) => ({
    code,
    name,
    individual: holders !== "company",
    company: holders !== "individual",
    uses: uses.toSorted(),
  }));
  expect(ours).toEqual(catalog.regimes.map((regime) => ({ ...regime, uses: regime.uses.toSorted() })));
  expect(USE_NAMES).toEqual(Object.fromEntries(catalog.uses.map(({ code, name }) => [code, name])));
});

it.each([
  ["PEÑA & HIJOS", { rfc: "P&Ñ010101AB1" }, { usePoints: true, expectedTotal: "980.00" }, {}],
  [
    `<"ÁVILA"> &AMP; 'GÜERO'`,
    { rfc: "MUES800101AB1", taxRegime: "605", cfdiUse: "S01" },
    {},
    { litersDelivered: 1 },
  ],
  ["Ñ".repeat(300), {}, { paymentMethod: "terminal", liters: 5000 }, { cardType: "debit" }],
  ["CLIENTE DE MUESTRA", { rfc: "XAXX010101000", taxRegime: "616", cfdiUse: "S01" }, {}, {}],
])("issues a CFDI that fits the SAT's schema (%#)", async (legalName, profile, terms, delivery) => {
  const customer = await addInvoicedCustomer(backend, { legalName, ...profile });
  await customer.earn(200);
  const order = await customer.deliveredOrder({ ...terms, taxProfileId: customer.taxProfile.id }, delivery);
  await backend.catchUp();
  const xml = await (await customer.file((await customer.invoiceOf(order)).xmlUrl)).text();

  expect(validate(xml)).toBe("- validates");
  expect(cfdiAttributes(xml).Receptor.Nombre).toBe(legalName);
  expect(validate(xml.replace('ClaveUnidad="LTR"', ""))).toContain("fails to validate");
});
