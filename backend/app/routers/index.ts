import type { Router } from "../http/router";
import { accountRouter } from "./account";
import { agentsRouter } from "./agents";
import { authRouter } from "./auth";
import { companyRouter } from "./company";
import { notificationsRouter } from "./notifications";

export const routers: Router[] = [
  companyRouter,
  authRouter,
  accountRouter,
  notificationsRouter,
  agentsRouter,
];
