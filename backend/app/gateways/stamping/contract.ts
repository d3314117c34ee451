import { z } from "zod";

// The stamping gateway's HTTP contract, as docs/invoicing.md describes it. The adapter and the sandbox share it.

export const STAMPS_PATH = "/stamps";
export const CFDI_NAMESPACE = "http://www.sat.gob.mx/cfd/4";
export const STAMP_NAMESPACE = "http://www.sat.gob.mx/TimbreFiscalDigital";
/** How a CFDI writes a date and time: local, with no offset. */
export const CFDI_TIME_FORMAT = "yyyy-MM-dd'T'HH:mm:ss";

const LONGEST_REASON = 500;

export const stampCall = z.object({ xml: z.string() });
export const stampAnswer = z.discriminatedUnion("outcome", [
  z.object({ outcome: z.literal("stamped"), uuid: z.guid().toUpperCase(), xml: z.string() }),
  z.object({
    outcome: z.literal("refused"),
    reason: z
      .string()
      .min(1)
      .overwrite((text) => text.replace(/[\p{Cc}\s]+/gu, " ").slice(0, LONGEST_REASON)),
  }),
]);
