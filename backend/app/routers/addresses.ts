import { addressInput, addressPatch, addressSchema } from "@gas-delivery/domain/schemas/address";
import { idParams, listOf, pageQuery } from "@gas-delivery/domain/schemas/common";
import { addedOnce, noContent, type Router } from "../http/router";
import { addAddress, deleteAddress, listAddresses, updateAddress } from "../services/coverage/addresses";

const config = { access: "customer" } as const;

export const addressesRouter: Router = (app, ctx) => {
  app.get(
    "/addresses",
    {
      config,
      schema: {
        summary: "The customer's addresses",
        querystring: pageQuery,
        response: { 200: listOf(addressSchema) },
      },
    },
    ({ caller, query }) => listAddresses(ctx, caller.user.id, query),
  );

  app.post(
    "/addresses",
    {
      config,
      schema: {
        summary: "Save an address, covered or not",
        ...addedOnce,
        body: addressInput,
        response: { 201: addressSchema },
      },
    },
    async ({ caller, headers, body }, reply) =>
      reply.code(201).send(await addAddress(ctx, caller.user.id, body, headers["idempotency-key"])),
  );

  app.patch(
    "/addresses/:id",
    {
      config,
      schema: {
        summary: "Change an address",
        params: idParams,
        body: addressPatch,
        response: { 200: addressSchema },
      },
    },
    ({ caller, params, body }) => updateAddress(ctx, caller.user.id, params.id, body),
  );

  app.delete(
    "/addresses/:id",
    {
      config,
      schema: { summary: "Delete an address that has no open order", params: idParams, response: noContent },
    },
    async ({ caller, params }, reply) => {
      await deleteAddress(ctx, caller.user.id, params.id);
      return reply.code(204).send();
    },
  );
};
