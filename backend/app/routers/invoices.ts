import { idParams, listOf } from "@gas-delivery/domain/schemas/common";
import {
  INVOICE_FILE_TYPES,
  invoiceInput,
  invoiceSchema,
  invoicesQuery,
} from "@gas-delivery/domain/schemas/invoice";
import { z } from "zod";
import { originOf } from "../http/origin";
import type { Router } from "../http/router";
import { getInvoice, invoiceFile, listInvoices } from "../services/invoices/reading";
import { requestInvoice } from "../services/invoices/requests";

const config = { access: "customer" } as const;

export const invoicesRouter: Router = (app, ctx) => {
  app.post(
    "/orders/:id/invoice",
    {
      config,
      schema: {
        summary: "Request a delivered order's invoice, or resend its failed one",
        params: idParams,
        body: invoiceInput,
        response: { 200: invoiceSchema },
      },
    },
    async (request) => {
      const userId = request.caller.user.id;
      const invoiceId = await requestInvoice(ctx, userId, request.params.id, request.body.taxProfileId);
      return getInvoice(ctx, userId, invoiceId, originOf(request, ctx.settings));
    },
  );
  app.get(
    "/invoices",
    {
      config,
      schema: {
        summary: "The customer's invoices",
        querystring: invoicesQuery,
        response: { 200: listOf(invoiceSchema) },
      },
    },
    (request) => listInvoices(ctx, request.caller.user.id, request.query, originOf(request, ctx.settings)),
  );
  app.get(
    "/invoices/:id",
    { config, schema: { summary: "One invoice", params: idParams, response: { 200: invoiceSchema } } },
    (request) => getInvoice(ctx, request.caller.user.id, request.params.id, originOf(request, ctx.settings)),
  );

  for (const format of ["pdf", "xml"] as const) {
    const type = INVOICE_FILE_TYPES[format];
    const file = { description: "The file", content: { [type]: { schema: z.unknown() } } };
    app.get(
      `/invoices/:id/${format}`,
      {
        config,
        schema: {
          summary: `An issued invoice as ${format.toUpperCase()}`,
          params: idParams,
          response: { 200: file },
        },
      },
      async ({ caller, params }, reply) => {
        const { name, content } = await invoiceFile(ctx, caller.user.id, params.id, format);
        return reply
          .type(type)
          .headers({ "content-disposition": `attachment; filename="${name}"` })
          .send(content);
      },
    );
  }
};
