import { zoneAt } from "@gas-delivery/domain/coverage";
import fc from "fast-check";
import { expect, test } from "vitest";
import { narrowByLatitude, pointInside } from "../../backend/app/services/coverage/geometry";
import { box } from "../support/shapes";

// On a coarse grid, pins often fall on edges and corners, and rings cross themselves and each other.
const coordinate = fc.integer({ min: 0, max: 16 }).map((step) => step / 8);
const ring = fc
  .array(fc.tuple(coordinate, coordinate), { minLength: 3, maxLength: 30 })
  .map((points) => [...points, points[0]]);
const parts = fc.array(fc.array(ring, { minLength: 1, maxLength: 3 }), { maxLength: 3 });
const shape = parts.map((coordinates) => ({
  type: "MultiPolygon",
  coordinates: [[box(0.5, 0.5, 0.75, 0.75)], ...coordinates],
}));

const holds = (polygon, pin) =>
  polygon !== null && zoneAt(pin, [{ id: "zone", active: true, polygon }]) !== null;

test("the narrowed polygon holds a pin exactly when the whole one does", () => {
  const pins = fc.array(fc.record({ lat: coordinate, lng: coordinate }), { minLength: 30, maxLength: 30 });
  fc.assert(
    fc.property(shape, pins, (polygon, tried) => {
      const around = narrowByLatitude(polygon);
      expect(tried.map((pin) => holds(around(pin), pin))).toEqual(tried.map((pin) => holds(polygon, pin)));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a zone's center is inside it", () => {
  fc.assert(
    fc.property(shape, (polygon) => holds(polygon, pointInside(polygon))),
    { seed: 2, numRuns: 500 },
  );
});
