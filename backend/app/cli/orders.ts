import { streetLine } from "@gas-delivery/domain/address-text";
import { formatPesos } from "@gas-delivery/domain/money";
import { ORDER_STATUSES, type OrderStatus } from "@gas-delivery/domain/order-status";
import type { Page } from "@gas-delivery/domain/schemas/common";
import type { DispatchOrder } from "@gas-delivery/domain/schemas/dispatch";
import { CARD_TYPES } from "@gas-delivery/domain/schemas/order";
import { InvalidArgumentError, Option, type Command } from "commander";
import { EXIT, Failure } from "../lib/failure";
import { connectBackoffice, type Backoffice } from "./backoffice-client";
import { printTable } from "./table";

export const NEXT_STEP: Partial<Record<OrderStatus, OrderStatus>> = {
  confirmed: "en_route",
  en_route: "delivered",
};

interface ListOptions {
  status?: OrderStatus;
  zone?: string;
  limit: number;
  json?: boolean;
}

interface AdvanceOptions {
  to?: OrderStatus;
  liters?: number;
  confirmExcess?: boolean;
  cardType?: string;
  reason?: string;
  dryRun?: boolean;
}

function wholeNumber(text: string): number {
  if (!/^([1-9]\d{0,8}|[1-9]\d{0,2}(,\d{3})+)$/.test(text.trim()))
    throw new InvalidArgumentError("Give a whole number above zero.");
  return Number(text.replaceAll(",", ""));
}

async function printOrders({ status, zone, limit, json }: ListOptions, command: Command): Promise<void> {
  const orders = [];
  for await (const order of connectBackoffice(command).each<DispatchOrder>("/backoffice/orders", {
    status,
    zoneId: zone,
  }))
    if (orders.push(order) === limit) break;

  if (json) return console.log(JSON.stringify(orders, null, 2));
  if (orders.length === 0) return console.log("No orders.");
  printTable(
    ["Order", "Status", "Zone", "When", "Liters", "Payment", "To collect", "Customer", "Phone", "Address"],
    orders.map(({ address, customer, ...order }) => [
      order.number,
      order.status,
      order.zoneId,
      order.scheduledDate ? `${order.scheduledDate} ${order.windowStart}-${order.windowEnd}` : "asap",
      order.litersDelivered ?? order.litersRequested,
      order.paymentMethod,
      formatPesos(order.amountToCollect),
      customer.name,
      customer.phone,
      address && `${streetLine(address)}, ${address.neighborhood}`,
    ]),
  );
}

async function findOrder(backoffice: Backoffice, numberOrId: string): Promise<DispatchOrder> {
  const number = /^#?(\d+)$/.exec(numberOrId.trim())?.[1];
  if (!number) return backoffice.get(`/backoffice/orders/${encodeURIComponent(numberOrId)}`);
  const [order] = (await backoffice.get<Page<DispatchOrder>>("/backoffice/orders", { number })).items;
  if (!order) throw new Failure(`There is no order ${number}.`);
  return order;
}

async function advanceOrder(numberOrId: string, options: AdvanceOptions, command: Command): Promise<void> {
  const { to, liters, confirmExcess, cardType, reason, dryRun } = options;
  const backoffice = connectBackoffice(command);
  const before = await findOrder(backoffice, numberOrId);
  const status = to ?? NEXT_STEP[before.status];
  if (!status)
    throw new Failure(`Order ${before.number} is ${before.status}, so dispatch has no next step for it.`);
  if (liters && status !== "delivered")
    throw new Failure("--liters belongs to a delivery: add --to delivered.", EXIT.usage);

  const report = { status, litersDelivered: liters, confirmExcess, cardType, reason };
  const after = await backoffice.post<DispatchOrder>(`/backoffice/orders/${before.id}/status`, report, {
    dryRun,
  });
  const bill =
    after.finalTotal &&
    `${after.litersDelivered} L, ${formatPesos(after.finalTotal)} in all, ${formatPesos(after.amountToCollect)} to collect.`;
  const move = `Order ${after.number}: ${before.status} -> ${after.status}.`;
  console.log([move, bill, dryRun && "Dry run: nothing was stored."].filter(Boolean).join(" "));
}

export function addOrderCommands(program: Command): void {
  const orders = program.command("orders").description("list orders and move them on, as dispatch does");
  orders
    .command("list")
    .description("list orders, newest first")
    .addOption(
      new Option("--status <status>", "only orders in this status").choices(
        ORDER_STATUSES.filter((status) => status !== "pending_payment"),
      ),
    )
    .option("--zone <id>", "only orders of this zone")
    .option("--limit <count>", "how many at most", wholeNumber, 50)
    .option("--json", "print the orders as the API gives them")
    .action(printOrders);
  orders
    .command("advance")
    .description("move an order to its next status: confirmed, en_route, delivered")
    .argument("<order>", "its number or id")
    .addOption(
      new Option("--to <status>", "go straight to this status").choices([
        "en_route",
        "delivered",
        "cancelled",
      ]),
    )
    .option("--liters <liters>", "liters delivered (default: those requested)", wholeNumber)
    .option("--confirm-excess", "accept more than 120% of the liters requested")
    .addOption(new Option("--card-type <type>", "the card used at the terminal").choices(CARD_TYPES))
    .option("--reason <text>", "why it is cancelled, which the customer reads")
    .option("--dry-run", "say what to collect and store nothing")
    .action(advanceOrder);
}
