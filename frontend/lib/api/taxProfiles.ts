import { type TaxData, taxProfileSchema } from "@gas-delivery/domain/schemas/invoice";

import { api } from "./client";

const profilePath = (id: string) => `/tax-profiles/${encodeURIComponent(id)}`;

export const addTaxProfile = (body: TaxData, idempotencyKey: string) =>
  api.post("/tax-profiles", taxProfileSchema, { body, headers: { "Idempotency-Key": idempotencyKey } });

export const changeTaxProfile = (id: string, body: TaxData) =>
  api.patch(profilePath(id), taxProfileSchema, { body });

export const deleteTaxProfile = (id: string) => api.send("DELETE", profilePath(id));
