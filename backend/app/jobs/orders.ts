import { MINUTE, SECOND } from "../lib/time";
import { advanceDueOrder, findDueOrders } from "../services/orders/timed-steps";
import { findDueCharges, settleCharge } from "../services/payments/settlement";
import { expirePoints, findLapsedUsers } from "../services/points/expiry";
import { workThrough, type Job } from "./job";

/** Expires unpaid orders, starts the authorization of saved cards, and confirms scheduled orders. */
export const ordersJob: Job = {
  name: "orders",
  everyMs: SECOND,
  run: (ctx) => workThrough(ctx, findDueOrders, advanceDueOrder),
};

export const chargesJob: Job = {
  name: "charges",
  everyMs: SECOND,
  run: (ctx) => workThrough(ctx, findDueCharges, settleCharge),
};

export const pointsExpiryJob: Job = {
  name: "points expiry",
  everyMs: MINUTE,
  run: (ctx) => workThrough(ctx, findLapsedUsers, expirePoints),
};
