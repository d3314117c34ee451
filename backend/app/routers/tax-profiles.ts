import { idParams, listOf, pageQuery } from "@gas-delivery/domain/schemas/common";
import { taxProfileSchema } from "@gas-delivery/domain/schemas/invoice";
import { taxProfileChanges, taxProfileInput } from "@gas-delivery/domain/schemas/tax-profile";
import { addedOnce, noContent, type Router } from "../http/router";
import {
  addTaxProfile,
  changeTaxProfile,
  deleteTaxProfile,
  listTaxProfiles,
} from "../services/invoices/tax-profiles";

const config = { access: "customer" } as const;

export const taxProfilesRouter: Router = (app, ctx) => {
  app.get(
    "/tax-profiles",
    {
      config,
      schema: {
        summary: "The customer's tax profiles",
        querystring: pageQuery,
        response: { 200: listOf(taxProfileSchema) },
      },
    },
    ({ caller, query }) => listTaxProfiles(ctx, caller.user.id, query),
  );
  app.post(
    "/tax-profiles",
    {
      config,
      schema: {
        summary: "Save a tax profile",
        ...addedOnce,
        body: taxProfileInput,
        response: { 201: taxProfileSchema },
      },
    },
    async ({ caller, headers, body }, reply) =>
      reply.code(201).send(await addTaxProfile(ctx, caller.user.id, body, headers["idempotency-key"])),
  );
  app.patch(
    "/tax-profiles/:id",
    {
      config,
      schema: {
        summary: "Change a tax profile; its invoices keep their copy",
        params: idParams,
        body: taxProfileChanges,
        response: { 200: taxProfileSchema },
      },
    },
    ({ caller, params, body }) => changeTaxProfile(ctx, caller.user.id, params.id, body),
  );
  app.delete(
    "/tax-profiles/:id",
    {
      config,
      schema: {
        summary: "Delete a tax profile that no open order wants",
        params: idParams,
        response: noContent,
      },
    },
    async ({ caller, params }, reply) => {
      await deleteTaxProfile(ctx, caller.user.id, params.id);
      return reply.code(204).send();
    },
  );
};
