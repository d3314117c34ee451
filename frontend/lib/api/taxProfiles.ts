import { type TaxData, taxProfileSchema } from "@gas-delivery/domain/schemas/invoice";

import { addOnce } from "./addOnce";
import { api } from "./client";

const profilePath = (id: string) => `/tax-profiles/${encodeURIComponent(id)}`;

export const addTaxProfile = (body: TaxData, key: string) =>
  addOnce("/tax-profiles", taxProfileSchema, body, key);

export const changeTaxProfile = (id: string, body: TaxData) =>
  api.patch(profilePath(id), taxProfileSchema, { body });

export const deleteTaxProfile = (id: string) => api.send("DELETE", profilePath(id));
