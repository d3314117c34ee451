import type { Language } from "@gas-delivery/domain/messages";
import type { Centavos } from "@gas-delivery/domain/money";

export interface Checkout {
  orderId: string;
  orderNumber: number;
  purpose: "authorize" | "save_card";
  amount: Centavos;
  returnUrl: string;
  language: Language;
}

interface SavedCardCharge {
  orderId: string;
  cardToken: string;
  amount: Centavos;
}

export type Authorization = { outcome: "authorized"; chargeId: string } | { outcome: "declined" };

/** Each call throws when its outcome is unknown; repeating it with the same key is then safe. */
export interface PaymentGateway {
  /** Answers with the address of the approval page. */
  openCheckout(checkout: Checkout, idempotencyKey: string): Promise<string>;
  authorize(charge: SavedCardCharge, idempotencyKey: string): Promise<Authorization>;
  /** Takes `amount` and releases the rest of the hold. */
  capture(chargeId: string, amount: Centavos, idempotencyKey: string): Promise<"captured" | "refused">;
  void(chargeId: string, idempotencyKey: string): Promise<void>;
  signed(eventBody: string, signature: string): boolean;
}
