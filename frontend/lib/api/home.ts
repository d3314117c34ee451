import { homeSchema } from "@gas-delivery/domain/schemas/home";

import { api } from "./client";

export const fetchHome = () => api.get("/home", homeSchema);
