import { stationInput, type Station } from "@gas-delivery/domain/schemas/station";
import type { PriceQuote } from "@gas-delivery/domain/schemas/zone";
import { coordinateReader, readId, readPrice, valid, zoneReader, type ZoneName } from "./cells";
import { readDate } from "./dates";
import { readTable, type Entry } from "./table";

const ZONE_HEADERS = [
  "zona",
  "zone",
  "zone id",
  "zone name",
  "id zona",
  "id de zona",
  "zona id",
  "clave de zona",
  "nombre de zona",
  "nombre de la zona",
];

const PRICE_COLUMNS = {
  zoneId: { headers: ZONE_HEADERS },
  effectiveFrom: {
    headers: [
      "fecha",
      "date",
      "effective from",
      "effective date",
      "valid from",
      "from",
      "start date",
      "desde",
      "inicio",
      "vigencia",
      "vigente desde",
      "vigencia desde",
      "a partir de",
      "fecha de inicio",
      "fecha inicio",
      "fecha de vigencia",
      "fecha vigencia",
      "inicio de vigencia",
    ],
  },
  pricePerLiter: {
    decimal: true,
    headers: [
      "precio",
      "price",
      "price per liter",
      "price per litre",
      "precio por litro",
      "precio litro",
      "precio con iva",
      "precio del litro",
      "precio x litro",
      "precio/l",
      "precio/lt",
    ],
  },
};

const STATION_COLUMNS = {
  id: {
    headers: ["clave", "id", "código", "code", "station id", "id estación", "id de estación"],
    optional: true,
  },
  name: { headers: ["nombre", "name", "estación", "station", "station name", "nombre de la estación"] },
  lat: { headers: ["latitud", "latitude", "lat"], decimal: true },
  lng: { headers: ["longitud", "longitude", "lng", "lon", "long"], decimal: true },
  hours: { headers: ["horario", "hours", "horarios", "horas", "horario de atención", "opening hours"] },
  zoneId: { headers: ZONE_HEADERS },
};

export function readPrices(text: string, zones: ZoneName[]): Entry<PriceQuote>[] {
  const readZone = zoneReader(zones);
  return readTable(text, {
    columns: PRICE_COLUMNS,
    itemOf: (row): PriceQuote => ({
      zoneId: row.read("zoneId", readZone),
      effectiveFrom: row.read("effectiveFrom", readDate),
      pricePerLiter: row.read("pricePerLiter", readPrice),
    }),
    unique: {
      name: "pricePerLiter",
      keyOf: ({ zoneId, effectiveFrom }) => `${zoneId} ${effectiveFrom}`,
      what: "the same zone and date",
    },
  });
}

export function readStations(text: string, zones: ZoneName[]): Entry<Station>[] {
  const readZone = zoneReader(zones);
  return readTable(text, {
    columns: STATION_COLUMNS,
    itemOf(row): Station {
      const zoneId = row.read("zoneId", readZone);
      return {
        id: row.has("id") ? row.read("id", readId) : row.read("name", (name) => readId(`${zoneId} ${name}`)),
        name: row.read("name", (name) => valid(stationInput.shape.name, name)),
        lat: row.read("lat", coordinateReader("lat")),
        lng: row.read("lng", coordinateReader("lng")),
        hours: row.read("hours", (hours) => valid(stationInput.shape.hours, hours)),
        zoneId,
      };
    },
    unique: { name: "id", keyOf: ({ id }) => id, what: "the same station" },
  });
}
