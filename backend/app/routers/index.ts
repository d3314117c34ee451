import type { Router } from "../http/router";
import { accountRouter } from "./account";
import { agentsRouter } from "./agents";
import { authRouter } from "./auth";
import { chatRouter } from "./chat";
import { checkRouter } from "./check";
import { companyRouter } from "./company";
import { consoleRouter } from "./console";
import { invoicesRouter } from "./invoices";
import { taxProfilesRouter } from "./tax-profiles";
import { notificationsRouter } from "./notifications";
import { addressesRouter } from "./addresses";
import { coverageRouter } from "./coverage";
import { backofficeCoverageRouter } from "./backoffice-coverage";
import { importsRouter } from "./imports";
import { dispatchRouter } from "./dispatch";
import { ordersRouter } from "./orders";
import { paymentEventsRouter, paymentsRouter } from "./payments";
import { pointsRouter } from "./points";

export const routers: Router[] = [
  ordersRouter,
  paymentsRouter,
  paymentEventsRouter,
  pointsRouter,
  dispatchRouter,
  companyRouter,
  checkRouter,
  authRouter,
  accountRouter,
  notificationsRouter,
  chatRouter,
  consoleRouter,
  agentsRouter,
  addressesRouter,
  coverageRouter,
  backofficeCoverageRouter,
  importsRouter,
  taxProfilesRouter,
  invoicesRouter,
];
