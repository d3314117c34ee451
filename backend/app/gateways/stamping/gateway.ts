export type StampResult =
  { outcome: "stamped"; uuid: string; xml: string } | { outcome: "refused"; reason: string };

export interface StampingGateway {
  /** Seals and stamps a CFDI. Throws when the outcome is unknown; the same key then gives the same result. */
  stamp(xml: string, idempotencyKey: string): Promise<StampResult>;
}
