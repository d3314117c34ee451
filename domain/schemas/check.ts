import { z } from "zod";

export const checkReportSchema = z.object({
  ok: z.boolean().describe("Whether no check found a problem"),
  checks: z.array(
    z.object({ name: z.enum(["ledger", "prices", "charges", "invoices"]), problems: z.array(z.string()) }),
  ),
});
export type CheckReport = z.infer<typeof checkReportSchema>;
