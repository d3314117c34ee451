import { invoiceAmounts } from "@gas-delivery/domain/invoice-amounts";
import { registeredName } from "@gas-delivery/domain/legal-name";
import { billDelivery } from "@gas-delivery/domain/quote";
import { taxProfileInput } from "@gas-delivery/domain/schemas/tax-profile";
import { REGIMES } from "@gas-delivery/domain/tax-catalog";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { SAMPLE_TAX_PROFILE } from "../support/client";

const PERSON = { rfc: "MUES800101AB1", taxRegime: "612" };
const parse = (fields) => taxProfileInput.safeParse({ ...SAMPLE_TAX_PROFILE, ...fields });
const problemOf = (fields) => parse(fields).error?.issues.map(({ path, message }) => `${path} ${message}`)[0];

describe("an RFC", () => {
  it.each([
    [" xyz-010101-ab1 ", "XYZ010101AB1"],
    ["XYZ\u00a0010101\u2013AB1", "XYZ010101AB1"],
    ["ñ&a 010101 ab1", "Ñ&A010101AB1"],
    ["n\u0303&a010101ab1", "Ñ&A010101AB1"],
    ["XYZ000229AB1", "XYZ000229AB1"],
  ])("typed as %j is %s", (rfc, clean) => expect(parse({ rfc }).data.rfc).toBe(clean));

  it("passes with any check digit", () => {
    for (const digit of "0123456789A")
      expect(problemOf({ ...PERSON, rfc: `MUES800101AB${digit}` })).toBeUndefined();
  });

  it.each([
    ["XYZ010101AB", "rfc_length"],
    ["MUEST800101AB1", "rfc_length"],
    ["X1Z010101AB1", "rfc_shape"],
    ["MUES800101A1", "rfc_shape"],
    ["XYZ010101ABZ", "rfc_shape"],
    ["XYZ011301AB1", "rfc_date"],
    ["XYZ010229AB1", "rfc_date"],
    ["XYZ010431AB1", "rfc_date"],
    ["XYZ010100AB1", "rfc_date"],
  ])("%s is refused as %s", (rfc, problem) => expect(problemOf({ rfc })).toBe(`rfc ${problem}`));
});

describe("a tax profile", () => {
  it.each([
    [{ taxRegime: "612" }, "taxRegime regime_misfit"],
    [{ ...PERSON, taxRegime: "601" }, "taxRegime regime_misfit"],
    [{ taxRegime: "999" }, "taxRegime unknown_regime"],
    [{ ...PERSON, taxRegime: "605", cfdiUse: "G03" }, "cfdiUse use_misfit"],
    [{ cfdiUse: "D01" }, "cfdiUse use_misfit"],
    [{ rfc: "XAXX010101000", taxRegime: "612" }, "taxRegime regime_misfit"],
    [{ legalName: "Público en general" }, "legalName own_name_needed"],
    [{ legalName: "UNO | DOS" }, "legalName no_pipe"],
    [{ legalName: "UNO\u0000" }, "legalName unprintable"],
    [{ postalCode: "7600" }, "postalCode bad_postal_code"],
  ])("with %j is refused: %s", (fields, problem) => expect(problemOf(fields)).toBe(problem));

  it("may use S01 under every regime", () => {
    for (const { code, holders } of REGIMES) {
      const rfc = holders === "company" ? SAMPLE_TAX_PROFILE.rfc : PERSON.rfc;
      expect(problemOf({ rfc, taxRegime: code, cfdiUse: "s01" }), code).toBeUndefined();
    }
  });
});

describe("the registered name", () => {
  it.each([
    ["Peña & Hijos, S.A. de C.V.", "PEÑA & HIJOS"],
    ["MUESTRA SA DE CV", "MUESTRA"],
    ["Muestra S. de R.L. de C.V.", "MUESTRA"],
    ["Muestra S.A.P.I. de C.V.", "MUESTRA"],
    ["Muestra SPR de RL", "MUESTRA"],
    ["Muestra, A.C.", "MUESTRA"],
    ["GRUPO AC", "GRUPO AC"],
    ["MUESTRAS DE CV", "MUESTRAS DE CV"],
    ["CASA DE CV", "CASA DE CV"],
  ])("of the company %s is %s", (legalName, name) =>
    expect(registeredName({ rfc: "XYZ010101AB1", legalName })).toBe(name),
  );

  it("of a person only takes capitals", () => {
    expect(registeredName({ ...PERSON, legalName: "José de Muestra S.A." })).toBe("JOSÉ DE MUESTRA S.A.");
  });
});

describe("an invoice's amounts", () => {
  it("are 862.07 − 17.24 + 135.17 for 100 L at 10.00 with 200 points", () => {
    expect(invoiceAmounts(100, 1000, 98_000)).toEqual({
      unitPrice: "8.620700",
      subtotal: 86_207,
      discount: 1724,
      taxBase: 84_483,
      tax: 13_517,
      total: 98_000,
    });
  });

  it("add up to what was paid, within the SAT's bounds", () => {
    const delivery = [
      fc.integer({ min: 1, max: 5000 }),
      fc.integer({ min: 1, max: 9999 }),
      fc.oneof(fc.constant(0), fc.nat(3000), fc.nat(300_000)),
    ];
    const property = fc.property(...delivery, (liters, price, points) => {
      const paid = billDelivery(liters, price, points).finalTotal;
      fc.pre(paid > 0);
      const { unitPrice, subtotal, discount, taxBase, tax, total } = invoiceAmounts(liters, price, paid);

      expect([subtotal - discount + tax, taxBase + tax, total]).toEqual([paid, paid, paid]);
      expect(taxBase).toBeGreaterThan(0);
      expect(Math.min(discount, tax)).toBeGreaterThanOrEqual(0);
      if (points === 0) expect(discount).toBe(0);
      // The SAT allows the base half a centavo either way, then rounds the tax outwards.
      expect(tax).toBeGreaterThanOrEqual(Math.floor((taxBase * 16 - 8) / 100));
      expect(tax).toBeLessThanOrEqual(Math.ceil((taxBase * 16 + 8) / 100));
      expect(Math.round((Number(unitPrice.replace(".", "")) * liters) / 10_000)).toBe(subtotal);
    });
    fc.assert(property, { seed: 40, numRuns: 5000 });
  });
});
