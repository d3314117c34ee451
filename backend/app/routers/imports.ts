import { dryRunQuery } from "@gas-delivery/domain/schemas/common";
import {
  importReportSchema,
  MAX_LOAD_BYTES,
  priceImport,
  stationImport,
  zoneImport,
} from "@gas-delivery/domain/schemas/coverage-admin";
import type { Router } from "../http/router";
import { importPrices } from "../services/coverage/price-import";
import { importStations } from "../services/coverage/stations";
import { importZones } from "../services/coverage/zones";

const options = { config: { access: "backoffice" }, bodyLimit: MAX_LOAD_BYTES } as const;
const schema = { querystring: dryRunQuery, response: { 200: importReportSchema } };

export const importsRouter: Router = (app, ctx) => {
  app.post(
    "/backoffice/imports/zones",
    { ...options, schema: { ...schema, summary: "Add or change many zones, all or none", body: zoneImport } },
    ({ body, query }) => importZones(ctx, body.items, query.dryRun),
  );

  app.post(
    "/backoffice/imports/prices",
    { ...options, schema: { ...schema, summary: "Set many prices, all or none", body: priceImport } },
    ({ body, query }) => importPrices(ctx, body, query.dryRun),
  );

  app.post(
    "/backoffice/imports/stations",
    {
      ...options,
      schema: { ...schema, summary: "Add or change many stations, all or none", body: stationImport },
    },
    ({ body, query }) => importStations(ctx, body.items, query.dryRun),
  );
};
