import { afterAll, expect } from "vitest";
import { connect } from "./client";
import { createScratchDatabase, postgresUrl } from "./databases";
import { startStandin } from "./standin";

/** A stand-in server for one test file, with the client's helpers. Call it at the top level. */
export async function backendForFile(options = {}) {
  const database = postgresUrl ? await createScratchDatabase() : null;
  const standin = await startStandin({ databaseUrl: database?.url, ...options });
  afterAll(async () => {
    await standin.stop();
    await database?.drop();
  });
  return { ...standin, ...connect(standin.url), databaseUrl: database?.url };
}

/** The error of a call that must be refused. */
export async function refusalOf(call) {
  const { status, body } = await call;
  expect(status, JSON.stringify(body)).toBeGreaterThanOrEqual(400);
  expect(status, JSON.stringify(body)).toBeLessThan(500);
  return { status, ...body.error };
}
