import { randomUUID } from "node:crypto";
import pg from "pg";

/** With a PostgreSQL server here, the backend tests run on it and not on the embedded database. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

export async function runSql(serverUrl, command) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  return (await client.query(command).finally(() => client.end())).rows;
}

export async function createScratchDatabase(serverUrl = postgresUrl) {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await runSql(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runSql(serverUrl, `drop database ${name} with (force)`) };
}
