import { pageQuery } from "@gas-delivery/domain/schemas/common";
import { ledgerAuditSchema, pointsPageSchema } from "@gas-delivery/domain/schemas/points";
import type { Router } from "../http/router";
import { auditLedger } from "../services/points/audit";
import { pointsStatement } from "../services/points/statement";

export const pointsRouter: Router = (app, ctx) => {
  app.get(
    "/points",
    {
      config: { access: "customer" },
      schema: {
        summary: "The balance and its movements",
        querystring: pageQuery,
        response: { 200: pointsPageSchema },
      },
    },
    ({ caller, query }) => pointsStatement(ctx, caller.user.id, query),
  );

  app.get(
    "/backoffice/points/audit",
    {
      config: { access: "backoffice" },
      schema: {
        summary: "Check every balance against its ledger, and total the points outstanding",
        response: { 200: ledgerAuditSchema },
      },
    },
    () => auditLedger(ctx),
  );
};
