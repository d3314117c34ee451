import { toDecimal } from "@gas-delivery/domain/money";
import type { z } from "zod";
import { sameSecret } from "../../lib/secrets";
import { callGateway, type Endpoint } from "../http";
import { authorizeAnswer, captureAnswer, checkoutAnswer, signEvent, voidAnswer } from "./contract";
import type { PaymentGateway } from "./gateway";

export function httpPaymentGateway(endpoint: Endpoint, eventSecret: string): PaymentGateway {
  const post = <Answer>(path: string, body: object, idempotencyKey: string, answer: z.ZodType<Answer>) =>
    callGateway(endpoint, { path, body, idempotencyKey, answer });

  return {
    async openCheckout(checkout, key) {
      const body = { ...checkout, amount: toDecimal(checkout.amount) };
      return (await post("/checkouts", body, key, checkoutAnswer)).approvalUrl;
    },
    authorize: (charge, key) =>
      post("/authorizations", { ...charge, amount: toDecimal(charge.amount) }, key, authorizeAnswer),
    async capture(chargeId, amount, key) {
      return (await post("/captures", { chargeId, amount: toDecimal(amount) }, key, captureAnswer)).outcome;
    },
    async void(chargeId, key) {
      await post("/voids", { chargeId }, key, voidAnswer);
    },
    signed: (body, signature) => sameSecret(signature, signEvent(body, eventSecret)),
  };
}
