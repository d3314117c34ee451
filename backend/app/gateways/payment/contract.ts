import { LANGUAGES } from "@gas-delivery/domain/messages";
import { idInput, pesosInput } from "@gas-delivery/domain/schemas/common";
import { CARD_TYPES } from "@gas-delivery/domain/schemas/order";
import { createHmac } from "node:crypto";
import { z } from "zod";

// The payment gateway's HTTP contract, as docs/payments.md describes it. The adapter and the sandbox share it.

export const EVENTS_PATH = "/gateway/payment-events";
export const SIGNATURE_HEADER = "x-signature";

export const signEvent = (body: string, secret: string): string =>
  `sha256=${createHmac("sha256", secret).update(body).digest("hex")}`;

const reference = z.string().regex(/^[\x21-\x7e]{1,200}$/);
const cardType = z.enum(CARD_TYPES).nullable().default(null);

export const checkoutCall = z.object({
  orderId: idInput,
  orderNumber: z.number(),
  purpose: z.enum(["authorize", "save_card"]),
  amount: pesosInput,
  returnUrl: z.string(),
  language: z.enum(LANGUAGES),
});
export const checkoutAnswer = z.object({ approvalUrl: z.string().regex(/^(https?:\/\/|\/)/) });

export const authorizeCall = z.object({ orderId: idInput, cardToken: reference, amount: pesosInput });
export const authorizeAnswer = z.discriminatedUnion("outcome", [
  z.object({ outcome: z.literal("authorized"), chargeId: reference }),
  z.object({ outcome: z.literal("declined") }),
]);

export const captureCall = z.object({ chargeId: reference, amount: pesosInput });
export const captureAnswer = z.object({ outcome: z.enum(["captured", "refused"]) });

export const voidCall = z.object({ chargeId: reference });
export const voidAnswer = z.object({ outcome: z.literal("voided") });

export const eventBody = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("authorized"),
    orderId: idInput,
    chargeId: reference,
    amount: pesosInput,
    cardType,
  }),
  z.object({ type: z.literal("card_saved"), orderId: idInput, cardToken: reference, cardType }),
  z.object({ type: z.enum(["declined", "cancelled"]), orderId: idInput }),
]);
export type EventBody = z.infer<typeof eventBody>;
