import { listOf, pageQuery } from "@gas-delivery/domain/schemas/common";
import { slugParams } from "@gas-delivery/domain/schemas/coverage-admin";
import { stationSchema } from "@gas-delivery/domain/schemas/station";
import {
  coverageQuery,
  coverageSchema,
  priceQuoteSchema,
  zoneSchema,
} from "@gas-delivery/domain/schemas/zone";
import type { Router } from "../http/router";
import { currentPrice } from "../services/coverage/prices";
import { listStations } from "../services/coverage/stations";
import { coverageAt } from "../services/coverage/zone-map";
import { listActiveZones } from "../services/coverage/zones";

const config = { access: "customer" } as const;

export const coverageRouter: Router = (app, ctx) => {
  app.get(
    "/zones",
    {
      config,
      schema: { summary: "The active zones", querystring: pageQuery, response: { 200: listOf(zoneSchema) } },
    },
    ({ query }) => listActiveZones(ctx, query),
  );

  app.get(
    "/coverage",
    {
      config,
      schema: {
        summary: "Whether a pin is covered",
        querystring: coverageQuery,
        response: { 200: coverageSchema },
      },
    },
    ({ query }) => coverageAt(ctx, query),
  );

  app.get(
    "/zones/:id/price",
    {
      config,
      schema: {
        summary: "The price in force in a zone",
        params: slugParams,
        response: { 200: priceQuoteSchema },
      },
    },
    ({ params }) => currentPrice(ctx, params.id),
  );

  app.get(
    "/stations",
    {
      config,
      schema: {
        summary: "The vehicle refuelling stations",
        querystring: pageQuery,
        response: { 200: listOf(stationSchema) },
      },
    },
    ({ query }) => listStations(ctx, query),
  );
};
