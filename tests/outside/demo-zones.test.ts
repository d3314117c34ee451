import { zoneAt } from "@gas-delivery/domain/coverage";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { DEMO_ZONES } from "../../backend/app/demo/zones";

const landmarks = JSON.parse(
  readFileSync(join(process.env.OUTSIDE_DATA_DIR, "zones/landmarks.json"), "utf8"),
);
const zones = DEMO_ZONES.map((zone) => ({ ...zone, active: true }));

test.each(landmarks)("the demo's outlines put $name in $zone", (landmark) => {
  expect(zoneAt(landmark, zones)?.id ?? null).toBe(landmark.zone);
});
