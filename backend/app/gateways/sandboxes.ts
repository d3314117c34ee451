import { join } from "node:path";
import type { Gateways } from "../context";
import type { Router } from "../http/router";
import { ownUrl } from "../lib/own-url";
import { newSecret } from "../lib/secrets";
import { EVENTS_PATH } from "./payment/contract";
import { httpPaymentGateway } from "./payment/http-adapter";
import { createBank, type Bank } from "./payment/sandbox/bank";
import { PAYMENT_SANDBOX_PATH, servePaymentSandbox } from "./payment/sandbox/routes";
import { httpStampingGateway } from "./stamping/http-adapter";
import { serveStampingSandbox, STAMPING_SANDBOX_PATH } from "./stamping/sandbox/routes";
import { createStamper, type Stamper } from "./stamping/sandbox/stamper";

interface Sandboxes {
  /** Serves the sandboxes from the server that uses them. */
  router: Router;
  /** The real adapters, pointed at those routes. */
  gateways: Omit<Gateways, "mail">;
  bank: Bank;
  stamper: Stamper;
  eventSecret: string;
}

/** The test gateways of the demo and of the stand-in server. Their records go in `folder`, or stay in memory. */
export function createSandboxes(folder?: string): Sandboxes {
  const [key, eventSecret] = [newSecret(), newSecret()];
  const bank = createBank(folder && join(folder, "payment-sandbox.json"));
  const stamper = createStamper(folder && join(folder, "stamping-sandbox.json"));
  let serverUrl = () => "";
  const endpointAt = (path: string) => ({ url: () => serverUrl() + path, key });

  return {
    async router(app, { clock }) {
      serverUrl = () => ownUrl(app.server);
      serveStampingSandbox(app, { stamper, key, clock });
      await servePaymentSandbox(app, { bank, key, eventSecret, eventsUrl: () => serverUrl() + EVENTS_PATH });
    },
    gateways: {
      payment: httpPaymentGateway(endpointAt(PAYMENT_SANDBOX_PATH), eventSecret),
      stamping: httpStampingGateway(endpointAt(STAMPING_SANDBOX_PATH)),
    },
    bank,
    stamper,
    eventSecret,
  };
}
