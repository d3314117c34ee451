import { configSchema } from "@gas-delivery/domain/schemas/config";

import { api } from "./client";

export const fetchConfig = () => api.get("/config", configSchema, { anonymous: true });
