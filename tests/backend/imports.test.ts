import { randomUUID } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, describe, expect, test } from "vitest";
import { backendForFile, refusalOf } from "../support/backend";
import { ok, ZONE_POLYGON } from "../support/client";
import { runImport } from "../support/import-command";

const backend = await backendForFile();
await backend.setClock("2027-01-12T18:00:00Z");
const customer = await backend.addCustomer();
const folder = await mkdtemp(join(tmpdir(), "imports-"));
afterAll(() => rm(folder, { recursive: true }));

const run = (...args) => runImport(backend.url, ...args);
async function runOn(kind, content, ...options) {
  const file = join(folder, randomUUID());
  await writeFile(file, content);
  return run(kind, file, ...options);
}
const overview = async () => (await ok(backend.backoffice.get("/backoffice/zones"))).items;
const stations = async () => (await ok(customer.get("/stations"))).items;
const loadedAhead = async (id) =>
  (await overview())
    .find((zone) => zone.id === id)
    .upcomingPrices.map((p) => `${p.effectiveFrom} ${p.pricePerLiter}`);

test("the sample files load: tried first, then stored, then found unchanged", async () => {
  for (const [kind, file, count] of [
    ["zones", "zones.geojson", 2],
    ["prices", "prices.csv", 4],
    ["stations", "stations.csv", 3],
  ]) {
    const path = `docs/samples/${file}`;
    const before = [await overview(), await stations()];
    expect(await run(kind, path, "--dry-run")).toContain(
      `nothing was stored: ${count} added, 0 changed, 0 unchanged`,
    );
    expect([await overview(), await stations()]).toEqual(before);
    expect(await run(kind, path)).toContain(`Imported: ${count} added`);
    expect(await run(kind, path)).toContain(`Imported: 0 added, 0 changed, ${count} unchanged`);
  }
  expect((await ok(customer.get("/addresses"))).items[0].zoneId).toBe("queretaro");
  expect((await ok(customer.get("/zones/leon/price"))).pricePerLiter).toBe("10.52");
  expect(await stations()).toContainEqual({
    id: "qro-centro",
    name: "Estación de muestra Centro",
    lat: 20.5888,
    lng: -100.3899,
    hours: "Lun a sáb, 07:00–21:00",
    zoneId: "queretaro",
  });
});

describe("with the samples loaded", () => {
  test("a file from Excel is read, byte-order mark and all", async () => {
    await runOn("prices", "\ufeffZona;Fecha;Precio\r\nLEON;07/02/2027;$10,55\r\n");
    expect(await loadedAhead("leon")).toEqual(["2027-01-17 10.48", "2027-02-07 10.55"]);
  });

  test("text that is not UTF-8 needs --encoding", async () => {
    const bytes = Buffer.from(
      "id,name,lat,lng,hours,zone\nleon-sur,Peñón,21.1,-101.6,7\x9621,León",
      "latin1",
    );
    await expect(runOn("stations", bytes)).rejects.toThrow("--encoding");
    await expect(runOn("stations", bytes, "--encoding", "ansi")).rejects.toMatchObject({ exitCode: 2 });
    expect(await runOn("stations", bytes, "--encoding", "windows-1252")).toContain("1 changed");
    expect((await stations()).find(({ id }) => id === "leon-sur")).toMatchObject({
      name: "Peñón",
      hours: "7–21",
    });

    const unicodeText = Buffer.from("\ufeffzona\tfecha\tprecio\nLeón\t17/01/2027\t10.48", "utf16le");
    await expect(runOn("prices", unicodeText)).rejects.toThrow("--encoding");
    expect(await runOn("prices", unicodeText, "--encoding", "utf-16le")).toContain("1 unchanged");
  });

  test("a price far from the last stops the whole file until it is confirmed", async () => {
    const file = "zona,fecha,precio\nqueretaro,24/01/2027,10.61\nqueretaro,31/01/2027,106.10";
    const message = "Row 3, column C (precio): 106.10 is far from the last price of queretaro, 10.61";
    await expect(runOn("prices", file, "--dry-run")).rejects.toThrow(message);
    await expect(runOn("prices", file)).rejects.toThrow(message);
    expect(await loadedAhead("queretaro")).toEqual(["2027-01-17 10.70"]);

    await runOn("prices", file, "--confirm-jumps");
    expect(await loadedAhead("queretaro")).toEqual([
      "2027-01-17 10.70",
      "2027-01-24 10.61",
      "2027-01-31 106.10",
    ]);
    expect(await runOn("prices", file)).toContain("2 unchanged");
    expect(await runOn("prices", file.replace("106.10", "10.61"))).toContain("1 changed");
  });

  test("a zone is switched off and on from its file", async () => {
    const activeAfter = async (...options) => {
      await run("zones", "docs/samples/zones.geojson", ...options);
      return (await ok(customer.get("/addresses"))).items[0].inCoverage;
    };
    expect([await activeAfter("--no-active"), await activeAfter(), await activeAfter("--active")]).toEqual([
      false,
      false,
      true,
    ]);
  });

  test("a file that is missing or empty is named", async () => {
    await expect(run("prices", join(folder, "missing.csv"))).rejects.toThrow(/Cannot read .*missing.csv/);
    await expect(runOn("prices", "")).rejects.toThrow("is empty");
  });

  const price = { zoneId: "leon", effectiveFrom: "2027-06-06", pricePerLiter: "10.50" };
  const station = { id: "new", name: "Nueva", lat: 21, lng: -101, hours: "24 h", zoneId: "leon" };
  const zone = { id: "new", name: "Nueva", polygon: ZONE_POLYGON };
  const cancelledByItsHole = { type: "Polygon", coordinates: Array(2).fill(ZONE_POLYGON.coordinates[0]) };

  test.each([
    ["prices", "zoneId", [price, { ...price, zoneId: "nowhere" }]],
    ["prices", "effectiveFrom", [price, price]],
    ["prices", "pricePerLiter", [price, { ...price, effectiveFrom: "2027-06-13", pricePerLiter: "1.05" }]],
    ["stations", "zoneId", [station, { ...station, id: "other", zoneId: "nowhere" }]],
    ["stations", "id", [station, station]],
    ["zones", "id", [zone, zone]],
    ["zones", "polygon", [zone, { ...zone, id: "other", polygon: cancelledByItsHole }]],
  ])("the route for %s stores nothing when a later item's %s is wrong", async (kind, field, items) => {
    const before = [await overview(), await stations()];
    const refusal = await refusalOf(backend.backoffice.post(`/backoffice/imports/${kind}`, { items }));
    expect(refusal.field).toBe(`items.1.${field}`);
    expect([await overview(), await stations()]).toEqual(before);
  });
});
