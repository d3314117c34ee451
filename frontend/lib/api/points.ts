import { pointsPageSchema } from "@gas-delivery/domain/schemas/points";

import { api } from "./client";

export const fetchPoints = (cursor: string) => api.get("/points", pointsPageSchema, { params: { cursor } });
