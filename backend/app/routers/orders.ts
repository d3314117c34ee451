import { idParams, listOf } from "@gas-delivery/domain/schemas/common";
import { homeSchema } from "@gas-delivery/domain/schemas/home";
import {
  idempotencyKeyInput,
  orderInput,
  orderSchema,
  ordersQuery,
} from "@gas-delivery/domain/schemas/order";
import { z } from "zod";
import type { Router } from "../http/router";
import { homeFor } from "../services/home";
import { cancelOrder, getOrder, listOwnOrders } from "../services/orders/customer";
import { placeOrder } from "../services/orders/place";

const config = { access: "customer" } as const;

export const ordersRouter: Router = (app, ctx) => {
  app.get(
    "/home",
    {
      config,
      schema: { summary: "All that is needed to order, for every address", response: { 200: homeSchema } },
    },
    ({ caller }) => homeFor(ctx, caller.user),
  );

  app.post(
    "/orders",
    {
      config,
      schema: {
        summary: "Place an order",
        description:
          "The same key and body give the same order again. Refusals, in the sequence they are checked: " +
          "idempotency_mismatch, profile_incomplete, out_of_coverage, no_price, liters_out_of_range, exceeds_safe_fill, " +
          "date_out_of_range, schedule_limit, open_order_limit, not_replaceable, quote_changed.",
        headers: z.looseObject({ "idempotency-key": idempotencyKeyInput }),
        body: orderInput,
        response: { 201: orderSchema },
      },
    },
    async ({ caller, headers, body }, reply) =>
      reply.code(201).send(await placeOrder(ctx, caller.user.id, headers["idempotency-key"], body)),
  );

  app.get(
    "/orders",
    {
      config,
      schema: {
        summary: "The customer's orders",
        querystring: ordersQuery,
        response: { 200: listOf(orderSchema) },
      },
    },
    ({ caller, query }) => listOwnOrders(ctx, caller.user.id, query),
  );

  app.get(
    "/orders/:id",
    { config, schema: { summary: "One order", params: idParams, response: { 200: orderSchema } } },
    ({ caller, params }) => getOrder(ctx, caller.user.id, params.id),
  );

  app.post(
    "/orders/:id/cancel",
    {
      config,
      schema: {
        summary: "Cancel an order that has not left yet",
        params: idParams,
        response: { 200: orderSchema },
      },
    },
    ({ caller, params }) => cancelOrder(ctx, caller.user.id, params.id),
  );
};
