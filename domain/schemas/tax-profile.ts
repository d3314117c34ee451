import { z } from "zod";
import { registeredName } from "../legal-name";
import { problem, type MessageKey } from "../messages";
import { cleanRfc, rfcKind, rfcProblem } from "../rfc";
import { findRegime, regimesFor } from "../tax-catalog";
import { emailInput, lineInput, postalCodeInput } from "./common";

export const MAX_TAX_PROFILES = 10;

export const rfcInput = z
  .string()
  .overwrite(cleanRfc)
  .superRefine((rfc, check) => {
    const message = rfcProblem(rfc);
    if (message) check.addIssue({ code: "custom", message });
  });

/** The SAT's seal joins an invoice's fields with `|`, so none may hold one. */
export const legalNameInput = lineInput(300).refine((name) => !name.includes("|"), problem("no_pipe"));

const codeInput = z.string().trim().toUpperCase().min(1, problem("required"));

const fields = z.object({
  rfc: rfcInput,
  legalName: legalNameInput,
  taxRegime: codeInput.describe("A code of the SAT's c_RegimenFiscal that fits the kind of RFC"),
  cfdiUse: codeInput.describe("A code of the SAT's c_UsoCFDI that fits the regime"),
  postalCode: postalCodeInput,
  email: emailInput,
});

export const taxProfileInput = fields.superRefine((profile, check) => {
  const refuse = (field: keyof typeof profile, message: MessageKey) =>
    check.addIssue({ code: "custom", path: [field], message });
  const [kind, regime] = [rfcKind(profile.rfc), findRegime(profile.taxRegime)];

  // The SAT keeps this name for a seller's summary of its uninvoiced sales.
  if (/^P[UÚ]BLICO EN GENERAL$/.test(registeredName(profile))) refuse("legalName", "own_name_needed");
  if (!regime) refuse("taxRegime", "unknown_regime");
  else if (kind && !regimesFor(kind).includes(regime)) refuse("taxRegime", "regime_misfit");
  else if (!regime.uses.includes(profile.cfdiUse)) refuse("cfdiUse", "use_misfit");
});
export type TaxProfileInput = z.infer<typeof taxProfileInput>;

/** How the fields fit together is checked once they are merged with the stored ones. */
export const taxProfileChanges = fields.partial();
export type TaxProfileChanges = z.infer<typeof taxProfileChanges>;
