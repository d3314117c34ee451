import type { ServerEvents } from "@gas-delivery/domain/schemas/live";
import type { Logger } from "pino";
import type { Database } from "./db/database";
import type { MailGateway } from "./gateways/mail/gateway";
import type { PaymentGateway } from "./gateways/payment/gateway";
import type { StampingGateway } from "./gateways/stamping/gateway";
import type { Background } from "./lib/background";
import type { Settings } from "./settings";

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** A gateway that is null is not offered. */
export interface Gateways {
  payment: PaymentGateway | null;
  stamping: StampingGateway | null;
  mail: MailGateway | null;
}

export type Announcement = {
  [Event in keyof ServerEvents]: [Event, ...Parameters<ServerEvents[Event]>];
}[keyof ServerEvents];

/** Reaches the sockets of every instance. Call it after the commit. */
export interface Live {
  toUser(userId: string, ...event: Announcement): void;
  toUsers(userIds: string[], ...event: Announcement): void;
  toCustomers(...event: Announcement): void;
  toAgents(...event: Announcement): void;
  disconnectUser(userId: string, exceptSessionId?: string): void;
  disconnectSession(sessionId: string): void;
}

/** All that a service may use from outside itself. */
export interface Context {
  settings: Settings;
  db: Database;
  clock: Clock;
  gateways: Gateways;
  live: Live;
  background: Background;
  log: Logger;
  /** Aborted when the server starts to shut down. */
  stopping: AbortSignal;
}
