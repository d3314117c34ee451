import { listOf } from "@gas-delivery/domain/schemas/common";
import { notificationSchema } from "@gas-delivery/domain/schemas/notification";

import { api } from "./client";

const notificationPage = listOf(notificationSchema);

export const fetchNotifications = (cursor?: string) =>
  api.get("/notifications", notificationPage, { params: { cursor } });
