import Fastify from "fastify";
import { once } from "node:events";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { listen } from "../../backend/app/http/listen";

// The limit on draining passes only when a test says so.
beforeEach(() => void vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] }));
afterEach(() => void vi.useRealTimers());

async function startWithSlowRoute() {
  const app = Fastify();
  const requested = new Promise((resolve) => app.get("/slow", (_request, reply) => resolve({ reply })));
  const drain = await listen(app, { host: "127.0.0.1", port: 0 });
  const { port } = app.server.address();
  async function open() {
    const socket = connect(port, "127.0.0.1");
    await once(app.server, "connection");
    return socket;
  }
  const busy = await open();
  busy.write("GET /slow HTTP/1.1\r\nHost: test\r\nConnection: keep-alive\r\n\r\n");
  return { app, port, drain, open, busy, ...(await requested) };
}

test("a shutdown answers the request under way, and waits for no kept-alive or silent connection", async () => {
  const { drain, open, busy, reply } = await startWithSlowRoute();
  const silent = await open();

  const drained = drain();
  expect(await text(silent)).toBe("");
  reply.send("finished");

  expect(await text(busy)).toMatch(/^HTTP\/1.1 200 .*finished$/s);
  await drained;
});

test("a request that never ends does not hold a shutdown past the limit", async () => {
  const { drain, busy } = await startWithSlowRoute();
  const drained = drain();
  vi.advanceTimersByTime(15_000);
  await drained;
  expect(await text(busy)).toBe("");
});

test("a busy port is named, with what to do", async () => {
  const { port, drain, reply } = await startWithSlowRoute();
  await expect(listen(Fastify(), { host: "127.0.0.1", port })).rejects.toThrow(
    `Port ${port} is already in use. Stop what uses it, or choose another PORT.`,
  );
  reply.send();
  await drain();
});
