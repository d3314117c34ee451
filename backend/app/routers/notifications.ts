import { listOf, pageQuery } from "@gas-delivery/domain/schemas/common";
import { notificationSchema } from "@gas-delivery/domain/schemas/notification";
import type { Router } from "../http/router";
import { listNotifications } from "../services/notifications";

export const notificationsRouter: Router = (app, ctx) => {
  app.get(
    "/notifications",
    {
      config: { access: "customer" },
      schema: {
        summary: "The customer's notifications",
        querystring: pageQuery,
        response: { 200: listOf(notificationSchema) },
      },
    },
    ({ caller, query }) => listNotifications(ctx, caller.user.id, query),
  );
};
