import { listOf } from "@gas-delivery/domain/schemas/common";
import { approvalSchema, type OrderInput, orderSchema } from "@gas-delivery/domain/schemas/order";

import { paymentReturnUrl } from "@/lib/host";

import { api } from "./client";

export const postOrder = (body: OrderInput, idempotencyKey: string) =>
  api.post("/orders", orderSchema, { body, headers: { "Idempotency-Key": idempotencyKey } });

export async function findOrderByKey(idempotencyKey: string) {
  const { items } = await api.get("/orders", listOf(orderSchema), { params: { idempotencyKey } });
  return items[0] ?? null;
}

export async function requestApprovalUrl(orderId: string) {
  const { approvalUrl } = await api.post(`/orders/${encodeURIComponent(orderId)}/payment`, approvalSchema, {
    body: { returnUrl: paymentReturnUrl },
  });
  return approvalUrl;
}
