import { randomUUID } from "node:crypto";
import pg from "pg";

/** With a PostgreSQL server here, the backend tests run on it and not on the embedded database. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(serverUrl, command) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(command).finally(() => client.end());
}

export async function createScratchDatabase(serverUrl = postgresUrl) {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(serverUrl, `drop database ${name} with (force)`) };
}
