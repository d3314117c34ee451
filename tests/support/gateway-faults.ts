/**
 * Makes the sandbox gateways misbehave over real HTTP. A fault is one of:
 * - "outage": answers 503 and does nothing
 * - "lost_reply": does the work, then answers 504
 * - an object: answers with it and does nothing
 */
export function createGatewayFaults() {
  const faults = new Map();
  const calls = [];
  const faultOf = (request) => faults.get(request.url.slice(request.url.lastIndexOf("/")));

  return {
    /** `path` is the call's last segment, such as "/captures". */
    set: (path, fault) => void faults.set(path, fault),
    clear: () => faults.clear(),
    calls,
    around: (router) => (app, ctx) => {
      app.addHook("preHandler", async (request, reply) => {
        calls.push({ url: request.url, key: request.headers["idempotency-key"], body: request.body });
        const fault = faultOf(request);
        if (fault === "outage") return reply.code(503).send({});
        if (typeof fault === "object") return reply.send(fault);
      });
      app.addHook("onSend", async (request, reply) => {
        if (faultOf(request) === "lost_reply") reply.code(504);
      });
      return router(app, ctx);
    },
  };
}
