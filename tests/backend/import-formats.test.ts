import { describe, expect, test } from "vitest";
import { coordinateReader, readPrice } from "../../backend/app/cli/import/cells";
import { readDate } from "../../backend/app/cli/import/dates";
import { readPrices, readStations } from "../../backend/app/cli/import/formats";
import { readZones } from "../../backend/app/cli/import/zone-file";
import { box, collection, feature, polygon } from "../support/shapes";

const zones = [
  { id: "qro", name: "Querétaro" },
  { id: "leon", name: "León" },
  { id: "centro-1", name: "Centro" },
  { id: "centro-2", name: "Centro" },
];
const prices = (text) => readPrices(text, zones).map(({ item }) => item);
const stations = (text) => readStations(text, zones).map(({ item }) => item);

describe("a cell", () => {
  test.each([
    "10.61",
    "$10.61",
    "10,61",
    "$ 10,61",
    "10.61 MXN",
    "$10.61/L",
    "10.6100",
    "10,6100",
    "10.609999999999999",
    "1.061E+01",
  ])("%s is 10.61", (text) => {
    expect(readPrice(text)).toBe("10.61");
  });

  test.each(["10.615", "1,061", "1,060", "1.061,00", "-10.61", "0", "1061", "N/A", "10-11", "10,6,1"])(
    "%s is no price",
    (text) => {
      expect(() => readPrice(text)).toThrow(/decimals|between/);
    },
  );

  test.each([
    "02/01/2027",
    "2/1/27",
    "02-01-2027",
    "02.01.2027",
    "2027-01-02",
    "2027/01/02",
    "20270102",
    "02-ene-27",
    "2 Jan 2027",
    "January 2, 2027",
    "sábado, 2 de enero de 2027",
    "02/01/2027 12:00:00 a. m.",
    "2027-01-02T00:00:00",
  ])("%s is the second of January", (text) => {
    expect(readDate(text)).toBe("2027-01-02");
  });

  test.each(["01/17/2027", "31/02/2027", "17/01", "17/01/207", "17/01/2207", "46404", "10 al 16 de enero"])(
    "%s is no date",
    (text) => {
      expect(() => readDate(text)).toThrow(/day first|Format the column/);
    },
  );

  test.each([
    "-100.3875",
    "-100,3875",
    "−100.3875",
    "100.3875° O",
    `100°23'15"W`,
    "100º 23′ 15.0″ W",
    "-1.003875E+02",
  ])("%s is a longitude", (text) => {
    expect(coordinateReader("lng")(text)).toBe(-100.3875);
  });
});

describe("a table", () => {
  test.each([
    [
      "English headers and ids",
      "zoneId,effectiveFrom,pricePerLiter\nqro,2027-01-17,10.61\nleon,2027-01-17,10.5",
    ],
    [
      "a title, semicolons and blank rows",
      'Precios, semana "3";;\r\n;;\r\nZONA;Vigente desde;Precio por litro ($/L)\r\nQUERETARO;17/01/2027;10,61\r\n\r\n león ;17/01/2027;$10,50\r\n;;\r\n',
    ],
    [
      "tabs and other columns",
      "Notas\tPrecio\tPrecio ($/kg)\tFecha\tZona\nok\t10.61\t19.65\t17/01/27\tQuerétaro\n\t10.50\t19.44\t17/01/27\tLeon",
    ],
    ["quoted decimal commas", 'zona,fecha,precio,\nqro,17/01/2027,"10,61",\nleon, 17/01/2027, "10,50",'],
    [
      "a repeated header and row",
      "zona,fecha,precio\nqro,17/01/2027,10.61\nzona,fecha,precio\nleon,17/01/2027,10.50\nQRO,2027-01-17,10.61",
    ],
  ])("is read with %s", (_, text) => {
    expect(prices(text)).toEqual([
      { zoneId: "qro", effectiveFrom: "2027-01-17", pricePerLiter: "10.61" },
      { zoneId: "leon", effectiveFrom: "2027-01-17", pricePerLiter: "10.50" },
    ]);
  });

  test.each([
    [
      "Título\n\nZona;Fecha;Precio\nqro;17/01/2027;10,61\n\nleon;01/17/2027;10,50\nLima;17/01/2027;10",
      /Row 6, column B \(Fecha\): "01\/17\/2027".*\nRow 7, column A \(Zona\): "Lima"/,
    ],
    ["zona,fecha,precio\nqro,17/01/2027,10,61", /Row 2: it has more cells/],
    ["zona,fecha,precio,notas\nqro,17/01/2027,10,61,", /61, could be its decimals/],
    ["zona,fecha,precio (sin IVA)\nqro,17/01/2027,9.15", /lacks the column "precio"/],
    ["zona,fecha,precio,notas\nqro,17/01/2027,10,61", /Row 2, column C \(precio\): "10".*decimals/],
    ["zona,fecha,precio\nqro,17/01/2027,", /Row 2, column C \(precio\): it is empty/],
    ["zona,fecha,precio\ncentro,17/01/2027,10", /centro-1 or centro-2/],
    [
      "zona,fecha,precio\nqro,17/01/2027,10\nQuerétaro,2027-01-17,11",
      /Row 3, column C \(precio\): row 2 says otherwise/,
    ],
    ['zona,fecha,precio\nqro,17/01/2027,10\n"leon,17/01/2027,10\n', /Row 3: a quotation mark/],
    ["zona,fecha,precio por kg\nqro,17/01/2027,19.65", /lacks the column "precio"/],
    ["zona,fecha,precio,price\nqro,17/01/2027,10,11", /columns C \(precio\) and D \(price\)/],
    ["qro,17/01/2027,10", /No header row/],
    ["zona,fecha,precio\n", /no rows/],
  ])("is refused: %j", (text, message) => {
    expect(() => prices(text)).toThrow(message);
  });

  test("stations get an id from their key, or else from zone and name", () => {
    const row = "Peñuelas 2;20,65;-100,40;Lun–Sáb;querétaro";
    const station = { name: "Peñuelas 2", lat: 20.65, lng: -100.4, hours: "Lun–Sáb", zoneId: "qro" };
    expect(stations(`Nombre;Latitud;Longitud;Horario;Zona\n${row}`)).toEqual([
      { id: "qro-penuelas-2", ...station },
    ]);
    expect(stations(`Clave;name;lat;lng;hours;zone\nLP/123/ES;${row}`)).toEqual([
      { id: "lp-123-es", ...station },
    ]);
  });

  test.each([
    ["20.65,100.40", "C \\(lng"],
    ["-100.40,20.65", "B \\(lat"],
  ])("a station at %s is not in Mexico", (pin, column) => {
    expect(() => stations(`name,lat,lng,hours,zone\nNorte,${pin},24 h,qro`)).toThrow(
      new RegExp(`Row 2, column ${column}.*outside Mexico`),
    );
  });
});

describe("a zone file", () => {
  const [west, east] = [box(-101, 20, -100, 21), box(-100, 20, -99, 21)];
  const file = (first, second) =>
    JSON.stringify(collection(feature(polygon(west), first), feature(polygon(east), second)));
  const named = file({ id: 1, NOMGEO: "San Nicolás" }, { id: 2, NOMGEO: "QUERÉTARO" });
  const both = { type: "MultiPolygon", coordinates: [[west], [east]] };

  test("makes a zone of each id, joining the features that share one", () => {
    const tijuana = { ID: "tj", Nombre: "Tijuana", timeZone: "America/Tijuana", active: false };
    expect(readZones(file(tijuana, { id: "QRO" }), {}, zones)).toEqual([
      { id: "tj", name: "Tijuana", timeZone: "America/Tijuana", active: false, polygon: polygon(west) },
      { id: "qro", name: "Querétaro", polygon: polygon(east) },
    ]);
    expect(readZones(file({ id: "a", name: "A" }, { id: "a" }), {}, zones)).toEqual([
      { id: "a", name: "A", polygon: both },
    ]);
  });

  test("asks whether areas without ids are one zone or several", () => {
    expect(() => readZones(named, {}, zones)).toThrow(/--id and --name.*--split/);
    expect(readZones(named, { split: true }, zones).map(({ id }) => id)).toEqual(["san-nicolas", "qro"]);
    expect(readZones(named, { name: "Área Metro" }, zones)).toEqual([
      { id: "area-metro", name: "Área Metro", polygon: both },
    ]);
    expect(readZones(named, { id: "leon" }, zones)).toEqual([{ id: "leon", name: "León", polygon: both }]);
    expect(() => readZones(named, { id: "metro" }, zones)).toThrow(/Give --name/);
  });

  test.each([
    ["<kml></kml>", {}, /not JSON/],
    [JSON.stringify(polygon(west)), {}, /give --id and --name/],
    [
      JSON.stringify(collection(feature(polygon(west)), feature(polygon(east.slice(1))))),
      { name: "A" },
      /Polygon 2 .* not closed/,
    ],
    [JSON.stringify(polygon(west)), { name: "A", timeZone: "Centro" }, /IANA/],
  ])("is refused with its cause (%#)", (text, options, message) => {
    expect(() => readZones(text, options, zones)).toThrow(message);
  });
});
