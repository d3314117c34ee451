import { checkReportSchema } from "@gas-delivery/domain/schemas/check";
import type { Router } from "../http/router";
import { runChecks } from "../services/check";

export const checkRouter: Router = (app, ctx) => {
  app.get(
    "/backoffice/check",
    {
      config: { access: "backoffice" },
      schema: { summary: "What needs an operator's attention", response: { 200: checkReportSchema } },
    },
    () => runChecks(ctx),
  );
};
