import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { backendForFile } from "../support/backend";
import { ok } from "../support/client";
import { runImport } from "../support/import-command";

/** INEGI's municipal boundaries, which are not part of this repository. */
const pathOf = (file) => join(process.env.OUTSIDE_DATA_DIR, "zones", file);
const read = (file) => JSON.parse(readFileSync(pathOf(file), "utf8"));
const FILES = {
  queretaro: "queretaro.geojson",
  leon: "leon.geojson",
  "monterrey-metro": "monterrey-metro-municipalities.geojson",
};

const backend = await backendForFile();
for (const [id, file] of Object.entries(FILES)) await backend.addZone({ id, name: id, polygon: read(file) });
const customer = await backend.addCustomer({ address: null });
const zoneAt = async ({ lat, lng }) => (await ok(customer.get(`/coverage?lat=${lat}&lng=${lng}`))).zoneId;

test("the real boundaries place all 15 landmarks", async () => {
  const landmarks = read("landmarks.json");
  expect(landmarks).toHaveLength(15);
  for (const landmark of landmarks) expect(await zoneAt(landmark), landmark.name).toBe(landmark.zone);
});

test("each zone holds its center and the points of its border", async () => {
  const { items } = await ok(customer.get("/zones"));
  expect(items).toHaveLength(3);
  for (const { id, center, polygon } of items) {
    expect(await zoneAt(center)).toBe(id);
    const border = polygon.coordinates
      .flat(polygon.type === "Polygon" ? 1 : 2)
      .filter((_, n) => n % 50 === 0);
    for (const [lng, lat] of border) expect(await zoneAt({ lat, lng })).toBe(id);
  }
});

test("the import command reads the same zones from the same files", async () => {
  for (const [id, file] of Object.entries(FILES)) {
    expect(await runImport(backend.url, "zones", pathOf(file), "--id", id)).toContain(
      "0 added, 0 changed, 1 unchanged",
    );
  }
  expect(await runImport(backend.url, "zones", pathOf(FILES.leon), "--dry-run")).toContain("leon  León");
  expect(
    await runImport(backend.url, "zones", pathOf(FILES["monterrey-metro"]), "--split", "--dry-run"),
  ).toContain("9 added");
});
