import { rfcKind } from "./rfc";

/** "SA DE CV", "S. DE R.L." and their kin. Two letters alone count only with dots: "GRUPO AC" may be a name. */
const COMPANY_FORM =
  /[ ,]+(S[. ]*(A[. ]*(P[. ]*I|B|S)?|C|P[. ]*R)?[. ]*( DE (R[. ]*L|C[. ]*V)\.?){1,2}|(S\. ?A|S\. ?C|A\. ?C)\.?)$/;

/** The name as the SAT's register holds it: in capitals and, for a company, without its legal form. */
export function registeredName({ rfc, legalName }: { rfc: string; legalName: string }): string {
  const name = legalName.toUpperCase();
  return (rfcKind(rfc) === "company" && name.replace(COMPANY_FORM, "")) || name;
}
