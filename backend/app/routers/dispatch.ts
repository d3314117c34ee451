import { dryRunQuery, idParams, listOf, pageQuery } from "@gas-delivery/domain/schemas/common";
import {
  dispatchOrderSchema,
  dispatchOrdersQuery,
  orderChangeSchema,
  statusReportInput,
} from "@gas-delivery/domain/schemas/dispatch";
import type { Router } from "../http/router";
import { readChanges } from "../services/orders/change-feed";
import { getForDispatch, listForDispatch } from "../services/orders/dispatch-view";
import { reportStatus } from "../services/orders/status-reports";

const config = { access: "backoffice" } as const;

export const dispatchRouter: Router = (app, ctx) => {
  app.get(
    "/backoffice/orders",
    {
      config,
      schema: {
        summary: "Orders, except those that await payment",
        querystring: dispatchOrdersQuery,
        response: { 200: listOf(dispatchOrderSchema) },
      },
    },
    ({ query }) => listForDispatch(ctx, query),
  );

  app.get(
    "/backoffice/orders/changes",
    {
      config,
      schema: {
        summary: "Every change to an order, oldest first",
        querystring: pageQuery,
        response: { 200: listOf(orderChangeSchema) },
      },
    },
    ({ query }) => readChanges(ctx, query),
  );

  app.get(
    "/backoffice/orders/:id",
    { config, schema: { summary: "One order", params: idParams, response: { 200: dispatchOrderSchema } } },
    ({ params }) => getForDispatch(ctx, params.id),
  );

  app.post(
    "/backoffice/orders/:id/status",
    {
      config,
      schema: {
        summary: "Report that an order is on its way, delivered or cancelled",
        params: idParams,
        querystring: dryRunQuery,
        body: statusReportInput,
        response: { 200: dispatchOrderSchema },
      },
    },
    ({ params, query, body }) => reportStatus(ctx, params.id, body, query.dryRun),
  );
};
