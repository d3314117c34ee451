import { listOf } from "@gas-delivery/domain/schemas/common";
import { orderSchema } from "@gas-delivery/domain/schemas/order";

import { api } from "./client";

const ordersPageSchema = listOf(orderSchema);
const orderUrl = (orderId: string) => `/orders/${encodeURIComponent(orderId)}`;

export const fetchOrders = (cursor: string) => api.get("/orders", ordersPageSchema, { params: { cursor } });

export const fetchOrder = (orderId: string) => api.get(orderUrl(orderId), orderSchema);

export const cancelOrder = (orderId: string) => api.post(`${orderUrl(orderId)}/cancel`, orderSchema);
