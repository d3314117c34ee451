import type { AppNotification } from "@gas-delivery/domain/schemas/notification";

export type PushHandler = (notification: AppNotification) => void;

/** How notifications reach this phone. A push vendor would be one more implementation. */
export interface PushGateway {
  /** Starts receiving for the signed-in account, and returns the way to stop. */
  register(): () => void;
  /** The handler gets each notification once, oldest first. Returns the way to remove it. */
  onMessage(handler: PushHandler): () => void;
}
