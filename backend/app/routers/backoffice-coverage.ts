import { listOf, pageQuery } from "@gas-delivery/domain/schemas/common";
import {
  MAX_LOAD_BYTES,
  priceInput,
  priceParams,
  slugParams,
  zoneInput,
  zoneOverviewSchema,
} from "@gas-delivery/domain/schemas/coverage-admin";
import { stationInput, stationSchema } from "@gas-delivery/domain/schemas/station";
import { priceQuoteSchema, zoneSchema } from "@gas-delivery/domain/schemas/zone";
import { noContent, type Router } from "../http/router";
import { listZoneOverviews } from "../services/coverage/overview";
import { deletePrice, setPrice } from "../services/coverage/prices";
import { deleteStation, saveStation } from "../services/coverage/stations";
import { saveZone } from "../services/coverage/zones";

const config = { access: "backoffice" } as const;

export const backofficeCoverageRouter: Router = (app, ctx) => {
  app.get(
    "/backoffice/zones",
    {
      config,
      schema: {
        summary: "Every zone, with its price in force and those loaded ahead",
        querystring: pageQuery,
        response: { 200: listOf(zoneOverviewSchema) },
      },
    },
    ({ query }) => listZoneOverviews(ctx, query),
  );

  app.put(
    "/backoffice/zones/:id",
    {
      config,
      bodyLimit: MAX_LOAD_BYTES,
      schema: {
        summary: "Add or change a zone, and check saved addresses again",
        params: slugParams,
        body: zoneInput,
        response: { 200: zoneSchema },
      },
    },
    ({ params, body }) => saveZone(ctx, { id: params.id, ...body }),
  );

  app.put(
    "/backoffice/zones/:id/prices/:effectiveFrom",
    {
      config,
      schema: {
        summary: "Set a zone's price from a date on",
        params: priceParams,
        body: priceInput,
        response: { 200: priceQuoteSchema },
      },
    },
    ({ params, body }) => setPrice(ctx, { zoneId: params.id, effectiveFrom: params.effectiveFrom, ...body }),
  );

  app.delete(
    "/backoffice/zones/:id/prices/:effectiveFrom",
    { config, schema: { summary: "Delete a future price", params: priceParams, response: noContent } },
    async ({ params }, reply) => {
      await deletePrice(ctx, params.id, params.effectiveFrom);
      return reply.code(204).send();
    },
  );

  app.put(
    "/backoffice/stations/:id",
    {
      config,
      schema: {
        summary: "Add or change a station",
        params: slugParams,
        body: stationInput,
        response: { 200: stationSchema },
      },
    },
    ({ params, body }) => saveStation(ctx, { id: params.id, ...body }),
  );

  app.delete(
    "/backoffice/stations/:id",
    { config, schema: { summary: "Delete a station", params: slugParams, response: noContent } },
    async ({ params }, reply) => {
      await deleteStation(ctx, params.id);
      return reply.code(204).send();
    },
  );
};
