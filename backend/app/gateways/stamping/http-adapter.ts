import { callGateway, type Endpoint } from "../http";
import { stampAnswer, STAMPS_PATH } from "./contract";
import type { StampingGateway } from "./gateway";

export function httpStampingGateway(endpoint: Endpoint): StampingGateway {
  return {
    stamp: (xml, idempotencyKey) =>
      callGateway(endpoint, { path: STAMPS_PATH, body: { xml }, idempotencyKey, answer: stampAnswer }),
  };
}
