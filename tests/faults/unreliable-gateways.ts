import Fastify from "fastify";
import { setTimeout as sleep } from "node:timers/promises";
import { systemClock } from "../../backend/app/context";
import { GATEWAY_TIMEOUT_MS } from "../../backend/app/gateways/http";
import { EVENTS_PATH, signEvent } from "../../backend/app/gateways/payment/contract";
import { createBank } from "../../backend/app/gateways/payment/sandbox/bank";
import { PAYMENT_SANDBOX_PATH, servePaymentSandbox } from "../../backend/app/gateways/payment/sandbox/routes";
import {
  serveStampingSandbox,
  STAMPING_SANDBOX_PATH,
} from "../../backend/app/gateways/stamping/sandbox/routes";
import { createStamper } from "../../backend/app/gateways/stamping/sandbox/stamper";
import { checkWithZod } from "../../backend/app/http/errors";
import { ownUrl } from "../../backend/app/lib/own-url";
import { httpClient } from "../support/client";
import { CARD_SETTINGS, INVOICE_SETTINGS } from "../support/production-settings";

const { PAYMENT_GATEWAY_KEY, PAYMENT_EVENT_SECRET } = CARD_SETTINGS;

function faultOfCall(nth) {
  if (nth % 150 === 20) return "timeout";
  if (nth % 9 === 2) return "outage";
  return nth % 11 === 3 ? "lostReply" : null;
}

/** Both sandboxes as a server of their own that stalls, fails, loses replies, and delays and repeats its events. */
export async function startUnreliableGateways(nextInstanceUrl) {
  const [bank, stamper] = [createBank(), createStamper()];
  const faults = { timeout: 0, outage: 0, lostReply: 0, lateEvent: 0, repeatedEvent: 0 };
  /** For each order's hold or invoice, every distinct instruction received. */
  const instructions = new Map();
  const planned = new WeakMap();
  let [calls, events, healed] = [0, 0, false];

  const app = Fastify({ forceCloseConnections: true }).setValidatorCompiler(checkWithZod);
  app.addHook("preHandler", async (request, reply) => {
    const key = request.headers["idempotency-key"];
    if (!key) return;
    const subject = request.body.chargeId ?? /Folio="(\d+)"/.exec(request.body.xml ?? "")?.[1];
    if (subject) instructions.set(subject, new Set(instructions.get(subject)).add(`${request.url} ${key}`));

    const fault = healed ? null : faultOfCall(calls++);
    if (fault) faults[fault]++;
    planned.set(request, fault);
    if (fault === "outage") return reply.code(503).send({});
  });
  app.addHook("onSend", async (request, reply) => {
    if (planned.get(request) === "lostReply") reply.code(504);
    if (planned.get(request) === "timeout") await sleep(GATEWAY_TIMEOUT_MS + 1000);
  });

  // The sandbox posts its events here, and sends again any that is not acknowledged.
  app.post("/relay", async ({ body }, reply) => {
    const nth = events++;
    if (!healed && nth % 7 === 1) {
      faults.lateEvent++;
      return reply.code(503).send();
    }
    const copies = nth % 3 === 0 ? 3 : 1;
    faults.repeatedEvent += copies - 1;
    const headers = { "x-signature": signEvent(JSON.stringify(body), PAYMENT_EVENT_SECRET) };
    const deliver = () =>
      httpClient(nextInstanceUrl())
        .post(EVENTS_PATH, body, headers)
        .catch(() => null);
    const answers = await Promise.all(Array.from({ length: copies }, deliver));
    return reply.code(answers.some((answer) => answer?.status === 204) ? 204 : 502).send();
  });

  serveStampingSandbox(app, { stamper, key: INVOICE_SETTINGS.STAMPING_GATEWAY_KEY, clock: systemClock });
  const eventsUrl = () => `${ownUrl(app.server)}/relay`;
  await servePaymentSandbox(app, {
    bank,
    key: PAYMENT_GATEWAY_KEY,
    eventSecret: PAYMENT_EVENT_SECRET,
    eventsUrl,
  });
  const url = await app.listen({ host: "127.0.0.1", port: 0 });

  return {
    bank,
    stamper,
    faults,
    instructions,
    settings: {
      ...CARD_SETTINGS,
      ...INVOICE_SETTINGS,
      PAYMENT_GATEWAY_URL: url + PAYMENT_SANDBOX_PATH,
      STAMPING_GATEWAY_URL: url + STAMPING_SANDBOX_PATH,
    },
    /** The approval page is here, whatever public address the server resolved it against. */
    answerSheet: (approvalUrl, outcome) => httpClient(url).post(new URL(approvalUrl).pathname, { outcome }),
    heal: () => void (healed = true),
    stop: () => app.close(),
  };
}
