import type { Language } from "@gas-delivery/domain/messages";
import { randomUUID } from "node:crypto";
import type { Context } from "../../context";
import { invalidField, Refusal } from "../../lib/refusal";
import { ownOrder } from "../orders/store";

const APP_SCHEME = "gasdelivery:";
/** Expo Go's own scheme, for trying the app without building it. */
const DEVELOPMENT_SCHEME = "exp:";

interface Return {
  /** This server, as the customer reaches it. */
  origin: string;
  returnUrl?: string | null;
  language: Language;
}

/** The gateway must not be made to send a customer anywhere but back to this app. */
function checkedReturnUrl(ctx: Context, { origin, returnUrl }: Return): string {
  const url = URL.parse(returnUrl ?? `${origin}/app/payment-return`);
  const isOurs =
    url?.protocol === APP_SCHEME ||
    (url?.protocol === DEVELOPMENT_SCHEME && ctx.settings.mode !== "production") ||
    (/^https?:$/.test(url?.protocol ?? "") && url?.origin === URL.parse(origin)?.origin);
  if (!url || !isOurs) throw invalidField("returnUrl", "bad_return_url");
  return url.href;
}

/** Opens the gateway's page for an unpaid card order. A scheduled one only saves the card there. */
export async function openApproval(
  ctx: Context,
  userId: string,
  orderId: string,
  back: Return,
): Promise<{ approvalUrl: string }> {
  const order = await ownOrder(ctx.db, userId, orderId);
  const returnUrl = checkedReturnUrl(ctx, back);
  const inTime = order.dueAt !== null && order.dueAt > ctx.clock.now();
  if (order.status !== "pending_payment" || !inTime || !ctx.gateways.payment)
    throw new Refusal("not_payable");

  const purpose = order.scheduledDate === null ? "authorize" : "save_card";
  const checkout = {
    orderId,
    orderNumber: order.number,
    purpose,
    amount: order.total,
    returnUrl,
    language: back.language,
  } as const;
  const page = await ctx.gateways.payment.openCheckout(checkout, randomUUID()).catch((err: unknown) => {
    ctx.log.warn({ err, orderId }, "payment gateway failed");
    throw new Refusal("payment_unavailable");
  });
  return { approvalUrl: new URL(page, back.origin).href };
}
