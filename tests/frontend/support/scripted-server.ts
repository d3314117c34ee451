import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

import { pointAppAt } from "./app";

/**
 * A server for faults that the real one will not produce on demand. A test fills `routes`, such as
 * `"GET /home"`, with functions that return `[status, body]`, or nothing to cut the connection.
 */
export function withScriptedServer() {
  const script = { routes: {}, calls: [] };
  const server = createServer(async (request, response) => {
    const route = `${request.method} ${request.url}`;
    const body = await json(request).catch(() => undefined);
    script.calls.push(route);
    const reply = await script.routes[route]?.({ headers: request.headers, body });
    if (!reply) return void response.destroy();
    response.writeHead(reply[0], { "content-type": "application/json" }).end(JSON.stringify(reply[1]));
  });

  beforeAll(async () => {
    await once(server.listen(0, "127.0.0.1"), "listening");
    pointAppAt(`http://127.0.0.1:${server.address().port}`);
  });
  beforeEach(() => void Object.assign(script, { routes: {}, calls: [] }));
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  return script;
}
