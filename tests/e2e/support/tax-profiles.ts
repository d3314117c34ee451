import { ok, SAMPLE_TAX_PROFILE } from "../../support/client";
import { field } from "./addresses";

export const profilesOf = async (customer) => (await ok(customer.get("/tax-profiles"))).items;

/** Fills the editor's text fields, and leaves the regime to choose. */
export async function typeTaxProfile(page) {
  await field(page, "RFC").fill(SAMPLE_TAX_PROFILE.rfc);
  await field(page, "Legal name").fill(SAMPLE_TAX_PROFILE.legalName);
  await field(page, "Postal code").fill(SAMPLE_TAX_PROFILE.postalCode);
}
