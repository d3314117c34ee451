import { PGlite } from "@electric-sql/pglite";
import { generateDrizzleJson, generateMigration } from "drizzle-kit/api";
import { drizzle as drizzleOnPostgres } from "drizzle-orm/node-postgres";
import { migrate as migratePostgres } from "drizzle-orm/node-postgres/migrator";
import { drizzle as drizzleEmbedded } from "drizzle-orm/pglite";
import { migrate as migrateEmbedded } from "drizzle-orm/pglite/migrator";
import { cpSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { migrationsFolder } from "../../backend/app/db/database";
import { openEmbedded } from "../../backend/app/db/embedded";
import { openPostgres } from "../../backend/app/db/postgres";
import { connect, httpClient, ok, PASSWORD } from "../support/client";
import { createScratchDatabase, postgresUrl } from "../support/databases";
import { scratchFolder } from "../support/scratch-folder";
import { startStandin } from "../support/standin";

const scratch = scratchFolder();
const readMeta = (name) => JSON.parse(readFileSync(join(migrationsFolder, "meta", name), "utf8"));
const journal = readMeta("_journal.json");

test("the schema holds no change that lacks a migration", async () => {
  const folder = "backend/app/db/schema";
  const modules = await Promise.all(readdirSync(folder).map((file) => import(resolve(folder, file))));
  const schema = generateDrizzleJson(Object.assign({}, ...modules), undefined, undefined, "snake_case");
  const lastSnapshot = readMeta(`${journal.entries.at(-1).tag.slice(0, 4)}_snapshot.json`);
  expect(await generateMigration(lastSnapshot, schema)).toEqual([]);
});

test("migrations are in order of time, since one dated before the last applied would be skipped", () => {
  const times = journal.entries.map(({ when }) => when);
  expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
});

/** A database as the first migration alone leaves it, and the way to open it as the server does. */
async function firstDatabase() {
  const first = { migrationsFolder: join(scratch, "migrations") };
  cpSync(migrationsFolder, first.migrationsFolder, { recursive: true });
  const firstJournal = { ...journal, entries: journal.entries.slice(0, 1) };
  writeFileSync(join(first.migrationsFolder, "meta/_journal.json"), JSON.stringify(firstJournal));

  if (postgresUrl) {
    const { url, drop } = await createScratchDatabase();
    onTestFinished(drop);
    const client = new pg.Client(url);
    await client.connect();
    await migratePostgres(drizzleOnPostgres(client), first);
    const query = (text) => client.query(text);
    return { runScript: query, query, close: () => client.end(), upgrade: () => openPostgres(url) };
  }
  const pglite = await PGlite.create(join(scratch, "database"));
  await migrateEmbedded(drizzleEmbedded(pglite), first);
  return {
    runScript: (text) => pglite.exec(text),
    query: (text) => pglite.query(text),
    close: () => pglite.close(),
    upgrade: () => openEmbedded(scratch),
  };
}

async function rowsByTable(query) {
  const tables = await query("select tablename from pg_tables where schemaname = 'public'");
  const contents = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await query(`select to_jsonb(t) as row from "${tablename}" t`);
    contents[tablename] = rows.map(({ row }) => row);
  }
  return contents;
}

test("a database made by the first migration opens whole, and its customer carries on", async () => {
  const old = await firstDatabase();
  await old.runScript(readFileSync("tests/backend/fixtures/first-database.sql", "utf8"));
  const before = await rowsByTable(old.query);
  await old.close();
  expect(Object.keys(before).filter((table) => before[table].length === 0)).toEqual([]);

  const db = await old.upgrade();
  expect(await rowsByTable((text) => db.sql.execute(text))).toMatchObject(before);

  const server = await startStandin({ db });
  onTestFinished(server.stop);
  const { anonymous, backoffice, setClock, deliver } = connect(server.url);
  await setClock("2027-01-12T18:00:00Z");
  const session = await ok(
    anonymous.post("/auth/login", { email: "cliente@example.com", password: PASSWORD }),
  );
  const customer = httpClient(server.url, () => session.accessToken);
  const conversation = await ok(customer.get("/conversation"));
  const lists = [
    "addresses",
    "orders",
    "points",
    "tax-profiles",
    "invoices",
    "stations",
    "zones",
    "notifications",
  ];
  for (const list of [...lists, `conversations/${conversation.id}/messages`])
    expect((await ok(customer.get(`/${list}`))).items, list).toHaveLength(1);

  const body = { addressId: before.addresses[0].id, liters: 100, paymentMethod: "cash", usePoints: true };
  const order = await ok(
    customer.post("/orders", { ...body, expectedTotal: "990.00" }, { "idempotency-key": "new" }),
  );
  expect(await deliver(order.id)).toMatchObject({ number: 1002, pointsEarned: 99 });
  expect((await ok(backoffice.get("/backoffice/check"))).ok).toBe(true);
}, 120_000);
