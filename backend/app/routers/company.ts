import { configSchema } from "@gas-delivery/domain/schemas/config";
import { z } from "zod";
import type { Router } from "../http/router";
import { checkHealth, publicConfig } from "../services/company";

const config = { access: "public" } as const;

export const companyRouter: Router = (app, ctx) => {
  app.get(
    "/health",
    {
      config: { ...config, rateLimit: false },
      schema: {
        summary: "Whether the database answers",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    () => checkHealth(ctx),
  );

  app.get(
    "/config",
    {
      config,
      schema: {
        summary: "What the company offers, where, and how to reach it",
        response: { 200: configSchema },
      },
    },
    () => publicConfig(ctx),
  );
};
