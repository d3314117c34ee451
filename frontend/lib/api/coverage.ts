import { stationSchema } from "@gas-delivery/domain/schemas/station";
import { zoneSchema } from "@gas-delivery/domain/schemas/zone";

import { fetchAllPages } from "./allPages";

export const fetchZones = () => fetchAllPages("/zones", zoneSchema);

export const fetchStations = () => fetchAllPages("/stations", stationSchema);
