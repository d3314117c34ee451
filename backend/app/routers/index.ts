import type { Router } from "../http/router";
import { accountRouter } from "./account";
import { agentsRouter } from "./agents";
import { authRouter } from "./auth";
import { companyRouter } from "./company";
import { invoicesRouter } from "./invoices";
import { taxProfilesRouter } from "./tax-profiles";
import { notificationsRouter } from "./notifications";
import { addressesRouter } from "./addresses";
import { coverageRouter } from "./coverage";
import { backofficeCoverageRouter } from "./backoffice-coverage";
import { importsRouter } from "./imports";

export const routers: Router[] = [
  companyRouter,
  authRouter,
  accountRouter,
  notificationsRouter,
  agentsRouter,
  addressesRouter,
  coverageRouter,
  backofficeCoverageRouter,
  importsRouter,
  taxProfilesRouter,
  invoicesRouter,
];
