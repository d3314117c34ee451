import { eq, sql } from "drizzle-orm";
import { afterEach, describe, expect, onTestFinished, test } from "vitest";
import { zones } from "../../backend/app/db/schema/coverage";
import { backendForFile, refusalOf } from "../support/backend";
import { httpClient, ok, SAMPLE_ADDRESS } from "../support/client";
import { postgresUrl } from "../support/databases";
import { box, collection, feature, polygon } from "../support/shapes";
import { closeSockets, openSocket } from "../support/sockets";
import { startStandin } from "../support/standin";

const backend = await backendForFile();
const visitor = await backend.addCustomer({ address: null });
afterEach(closeSockets);

const putZone = (id, shape, fields = {}) =>
  backend.backoffice.put(`/backoffice/zones/${id}`, { name: id, polygon: shape, ...fields });
const zoneAt = async (lng, lat, caller = visitor) =>
  (await ok(caller.get(`/coverage?lat=${lat}&lng=${lng}`))).zoneId;
const itemsOf = async (caller, path) => (await ok(caller.get(`${path}?limit=100`))).items;
const zoneOf = async (customer) => (await itemsOf(customer, "/addresses"))[0].zoneId;

// Each test draws on a degree of the map of its own.
let nextWest = -170;
function freshPlot() {
  const west = (nextWest += 3);
  return {
    id: `plot${west}`,
    west,
    shape: polygon(box(west, 20, west + 1, 21)),
    pin: { lat: 20.5, lng: west + 0.5 },
  };
}

describe("what a zone covers", () => {
  test("its border and the border of a hole, but not the hole", async () => {
    const { id, west } = freshPlot();
    const zone = await ok(
      putZone(id, polygon(box(west, 20, west + 1, 21), box(west + 0.25, 20.25, west + 0.75, 20.75))),
    );
    for (const [lng, lat] of [
      [west, 20],
      [west + 1, 21],
      [west + 0.5, 21],
      [west, 20.5],
      [west + 0.25, 20.5],
      [west + 0.1, 20.1],
    ]) {
      expect(await zoneAt(lng, lat)).toBe(id);
    }
    expect(await zoneAt(west + 0.5, 20.5)).toBeNull();
    expect(await ok(visitor.get(`/coverage?lat=21.0000001&lng=${west}`))).toEqual({
      inCoverage: false,
      zoneId: null,
    });
    expect(await zoneAt(zone.center.lng, zone.center.lat)).toBe(id);
  });

  test("every polygon in the GeoJSON, where they touch and where they overlap", async () => {
    const { id, west } = freshPlot();
    const withAltitude = polygon(box(west + 0.5, 20, west + 1, 21).map((point) => [...point, 1820]));
    const overlapping = { type: "MultiPolygon", coordinates: [[box(west + 0.75, 20, west + 2, 21)]] };
    const nested = {
      type: "GeometryCollection",
      geometries: [{ type: "Point", coordinates: [0, 0] }, overlapping],
    };
    const zone = await ok(
      putZone(
        id,
        collection(
          feature(polygon(box(west, 20, west + 0.5, 21))),
          feature(withAltitude),
          feature(null),
          feature(nested),
        ),
      ),
    );
    expect(zone.polygon).toEqual({
      type: "MultiPolygon",
      coordinates: [
        [box(west, 20, west + 0.5, 21)],
        [box(west + 0.5, 20, west + 1, 21)],
        [box(west + 0.75, 20, west + 2, 21)],
      ],
    });
    for (const east of [0.1, 0.5, 0.8, 1.9]) expect(await zoneAt(west + east, 20.5)).toBe(id);
  });

  test.each([
    ["lat=91&lng=0", "lat"],
    ["lat=-100.38&lng=20.59", "lat"],
    ["lat=&lng=0", "lat"],
    ["lat=20", "lng"],
    ["lat=20&lng=181", "lng"],
    ["lat=20,5&lng=1", "lat"],
  ])("?%s is an error, not a place outside coverage", async (query, field) => {
    expect(await refusalOf(visitor.get(`/coverage?${query}`))).toMatchObject({
      code: "invalid_input",
      field,
    });
  });
});

describe("loading a zone", () => {
  const ring = box(-100.5, 20.5, -100.3, 20.7);
  const nest = (depth) =>
    depth ? { type: "GeometryCollection", geometries: [nest(depth - 1)] } : polygon(ring);

  test.each([
    ["not closed", polygon(ring.slice(0, -1))],
    [
      "Polygon 2 has a ring that is not closed",
      collection(feature(polygon(ring)), feature(polygon(ring, ring.slice(1)))),
    ],
    ["swapped at [20.5, -100.5]", polygon(ring.map(([lng, lat]) => [lat, lng]))],
    ["swapped at [21, -86.9]", polygon(box(21, -86.9, 21.2, -86.8))],
    ["projected", polygon(box(2_660_000, 955_000, 2_670_000, 965_000))],
    ["too few points", polygon([ring[0], ring[1], ring[0]])],
    ["too few points", polygon()],
    [
      "no area",
      polygon([
        [0, 0],
        [1, 1],
        [2, 2],
        [0, 0],
      ]),
    ],
    ["no polygon", collection(feature({ type: "LineString", coordinates: ring }))],
    ["not two numbers", polygon(ring.map((point) => point.map(String)))],
    ["not nested as its type requires", { type: "Polygon", coordinates: ring }],
    ["levels deep", nest(200)],
    ["not GeoJSON", "POLYGON((0 0, 1 0, 1 1, 0 0))"],
    ["required", undefined],
  ])("a malformed one changes nothing, and is told: %s", async (cause, shape) => {
    const before = await ok(putZone("stable", polygon(box(10, 10, 11, 11))));
    expect(await refusalOf(putZone("stable", shape, { name: "Renamed" }))).toMatchObject({
      code: "invalid_input",
      field: "polygon",
      message: expect.stringContaining(cause),
    });
    expect(await itemsOf(visitor, "/zones")).toContainEqual(before);
  });

  test("takes nearly 5 MB, and no more", async () => {
    const { id, pin } = freshPlot();
    const circle = (points) => {
      const at = (n) => [
        pin.lng + Math.cos((n / points) * 2 * Math.PI) / 2,
        pin.lat + Math.sin((n / points) * 2 * Math.PI) / 2,
      ];
      return polygon(Array.from({ length: points + 1 }, (_, n) => at(n % points)));
    };
    await ok(putZone(id, circle(125_000)));
    expect(await zoneAt(pin.lng + 0.35, pin.lat + 0.35)).toBe(id);
    expect(await zoneAt(pin.lng + 0.36, pin.lat + 0.36)).toBeNull();
    await ok(putZone(id, circle(8)));

    const headers = { authorization: "Bearer standin" };
    const payload = { name: id, polygon: circle(140_000) };
    const answer = await backend.app.inject({
      method: "PUT",
      url: `/backoffice/zones/${id}`,
      headers,
      payload,
    });
    expect(answer.json().error.code).toBe("too_large");
  });

  test("a time zone is checked, and what is left out stays as it was", async () => {
    const { id, shape } = freshPlot();
    // Node still takes the last, which PostgreSQL has dropped.
    for (const timeZone of ["America/Queretaro", "-06:00", "CST", "", "US/Pacific-New"]) {
      expect(await refusalOf(putZone(id, shape, { timeZone }))).toMatchObject({ field: "timeZone" });
    }
    expect(await ok(putZone(id, shape))).toMatchObject({
      active: true,
      timeZone: "America/Mexico_City",
      polygon: shape,
    });
    await ok(putZone(id, shape, { timeZone: "America/Tijuana", active: false }));
    expect(await ok(putZone(id, shape))).toMatchObject({ active: false, timeZone: "America/Tijuana" });
    expect((await itemsOf(visitor, "/zones")).map((zone) => zone.id)).not.toContain(id);
  });
});

describe("saved addresses follow the zones", () => {
  test("a customer is told once, live too, when an address becomes covered", async () => {
    const { id, west, shape, pin } = freshPlot();
    const customer = await backend.addCustomer({ address: pin });
    const bystander = await backend.addCustomer({ address: { lat: 25, lng: west } });
    const [phone, otherPhone] = [
      await openSocket(backend.url, customer),
      await openSocket(backend.url, bystander),
    ];

    await ok(putZone(id, shape));
    expect(await zoneOf(customer)).toBe(id);
    await ok(putZone(id, polygon(box(west, 20, west + 2, 22))));
    await ok(putZone(`a-${id}`, shape));
    expect(await zoneOf(customer)).toBe(`a-${id}`);

    const told = await itemsOf(customer, "/notifications");
    expect(told).toMatchObject([{ kind: "address_covered", addressId: customer.address.id, orderId: null }]);
    await expect.poll(() => phone.heard("account:changed")).toHaveLength(2);
    expect(phone.heard("notification:new")).toEqual(told);
    expect(await itemsOf(bystander, "/notifications")).toEqual([]);
    expect([...otherPhone.heard("notification:new"), ...otherPhone.heard("account:changed")]).toEqual([]);
  });

  test("a zone that shrinks or is switched off stops new orders, and open ones stand", async () => {
    const { id, west, shape, pin } = freshPlot();
    await backend.addZone({ id, polygon: shape });
    const customer = await backend.addCustomer({ address: pin });
    const order = await customer.order();

    await ok(putZone(id, polygon(box(west, 20, west + 0.1, 21))));
    expect(await zoneOf(customer)).toBeNull();
    await ok(putZone(id, shape));
    expect(await zoneOf(customer)).toBe(id);
    await ok(putZone(id, shape, { active: false }));
    expect(await zoneOf(customer)).toBeNull();
    expect(await refusalOf(customer.tryOrder())).toMatchObject({ code: "out_of_coverage" });
    expect(await backend.deliver(order.id)).toMatchObject({ status: "delivered", finalTotal: "1000.00" });
  });

  test("addresses saved and moved while a zone changes end up right", async () => {
    const { id, west, shape, pin } = freshPlot();
    const customers = await Promise.all(
      Array.from({ length: 6 }, () => backend.addCustomer({ address: pin })),
    );
    for (const [round, active] of [true, false, true, false, true, false, true].entries()) {
      const saves = customers.flatMap((customer) => [
        customer.post("/addresses", { ...SAMPLE_ADDRESS, ...pin }),
        customer.patch(`/addresses/${customer.address.id}`, { lng: west + (round % 3) - 0.5 }),
      ]);
      await Promise.all([...saves, putZone(id, shape, { active })].map(ok));
      for (const customer of customers) {
        for (const { lng, zoneId } of await itemsOf(customer, "/addresses")) {
          expect(zoneId).toBe(active && lng === pin.lng ? id : null);
        }
      }
    }
  });

  test("timed work finishes, over several batches, a recheck that a crash cut short", async () => {
    const { id, shape, pin } = freshPlot();
    const customer = await backend.addCustomer({ address: pin });
    await ok(putZone(id, shape, { active: false }));
    const db = backend.ctx.db.sql;
    await db.execute(sql`
      insert into addresses (user_id, label, street, ext_number, neighborhood, postal_code, city, lat, lng, pin_source, is_default)
      select user_id, label, street, ext_number, neighborhood, postal_code, city, lat, lng, pin_source, false
      from addresses, generate_series(1, 1200) where id = ${customer.address.id}`);
    await db.update(zones).set({ active: true, revision: 2 }).where(eq(zones.id, id));

    await backend.catchUp();
    const { rows } = await db.execute(sql`
      select (select count(*)::int from addresses where zone_id = ${id}) as placed,
             (select count(*)::int from notifications where user_id = ${customer.id}) as told,
             (select checked_revision from zones where id = ${id}) as checked`);
    expect(rows).toEqual([{ placed: 1201, told: 1201, checked: 2 }]);
  });

  test.runIf(postgresUrl)("another instance sees a change at once, and tells its own sockets", async () => {
    const second = await startStandin({ databaseUrl: backend.databaseUrl });
    onTestFinished(second.stop);
    const { id, west, shape, pin } = freshPlot();
    await ok(putZone(id, polygon(box(west, 20, west + 0.1, 21))));
    const customer = await backend.addCustomer({ address: pin });
    const elsewhere = httpClient(second.url, () => customer.session.accessToken);
    expect(await zoneAt(pin.lng, pin.lat, elsewhere)).toBeNull();

    // An instance starts listening to the others a moment after it starts.
    const phone = await openSocket(second.url, customer);
    const probe = () => {
      backend.ctx.live.toUser(customer.id, "account:changed");
      return phone.heard("account:changed");
    };
    await expect.poll(probe, { timeout: 20_000 }).not.toEqual([]);

    await ok(putZone(id, shape));
    expect(await zoneAt(pin.lng, pin.lat, elsewhere)).toBe(id);
    const told = await itemsOf(customer, "/notifications");
    expect(told).toHaveLength(1);
    await expect.poll(() => phone.heard("notification:new"), { timeout: 20_000 }).toEqual(told);
  });
});
