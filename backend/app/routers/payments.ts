import { idParams } from "@gas-delivery/domain/schemas/common";
import { approvalSchema, paymentInput } from "@gas-delivery/domain/schemas/order";
import { eventBody, EVENTS_PATH, SIGNATURE_HEADER } from "../gateways/payment/contract";
import { languageOf } from "../http/language";
import { originOf } from "../http/origin";
import { noContent, type Router } from "../http/router";
import { Refusal } from "../lib/refusal";
import { openApproval } from "../services/payments/checkout";
import { handlePaymentEvent } from "../services/payments/events";

export const paymentsRouter: Router = (app, ctx) => {
  app.post(
    "/orders/:id/payment",
    {
      config: { access: "customer" },
      schema: {
        summary: "Open the approval page of an unpaid card order",
        params: idParams,
        body: paymentInput,
        response: { 200: approvalSchema },
      },
    },
    (request) =>
      openApproval(ctx, request.caller.user.id, request.params.id, {
        origin: originOf(request, ctx.settings),
        returnUrl: request.body.returnUrl,
        language: languageOf(request),
      }),
  );
};

/** A router of its own, since the signature covers the body's exact bytes and is checked before they are parsed. */
export const paymentEventsRouter: Router = (app, ctx) => {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) => {
    if (ctx.gateways.payment?.signed(body, String(request.headers[SIGNATURE_HEADER])))
      void parseJson(request, body, done);
    else done(new Refusal("unauthorized"));
  });

  app.post(
    EVENTS_PATH,
    {
      config: { access: "public", rateLimit: false },
      schema: { summary: "A signed event from the payment gateway", body: eventBody, response: noContent },
    },
    async ({ body }, reply) => {
      await handlePaymentEvent(ctx, body);
      return reply.code(204).send();
    },
  );
};
