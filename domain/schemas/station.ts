import { z } from "zod";
import { latitude, lineInput, longitude, slugInput } from "./common";

export const stationSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  hours: z.string(),
  zoneId: z.string(),
});
export type Station = z.infer<typeof stationSchema>;

export const stationInput = z.object({
  name: lineInput(100),
  lat: latitude,
  lng: longitude,
  hours: lineInput(100),
  zoneId: slugInput,
});
