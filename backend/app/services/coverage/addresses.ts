import {
  MAX_ADDRESSES,
  type Address,
  type AddressCopy,
  type AddressInput,
  type AddressPatch,
} from "@gas-delivery/domain/schemas/address";
import type { Page, PageQuery } from "@gas-delivery/domain/schemas/common";
import { and, desc, eq, lt } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow, type Tx } from "../../db/database";
import { pageBounds, toPage } from "../../db/paging";
import { addresses, type AddressRow } from "../../db/schema/coverage";
import { orderIsOpen, orders } from "../../db/schema/orders";
import { found, Refusal } from "../../lib/refusal";
import { lockCaller } from "../accounts/users";
import { heldMap } from "./zone-map";

export function addressCopyOf(row: AddressRow): AddressCopy {
  const { label, street, extNumber, intNumber, neighborhood, postalCode, city, references } = row;
  const { lat, lng, pinSource, tankCapacityL } = row;
  return {
    label,
    street,
    extNumber,
    intNumber,
    neighborhood,
    postalCode,
    city,
    references,
    lat,
    lng,
    pinSource,
    tankCapacityL,
  };
}

export function presentAddress(row: AddressRow): Address {
  const { id, userId, zoneId, isDefault } = row;
  return { id, userId, ...addressCopyOf(row), zoneId, inCoverage: zoneId !== null, isDefault };
}

export async function listAddresses(ctx: Context, userId: string, query: PageQuery): Promise<Page<Address>> {
  const { before, fetch } = pageBounds(query);
  const rows = await ctx.db.sql
    .select()
    .from(addresses)
    .where(and(eq(addresses.userId, userId), lt(addresses.seq, before)))
    .orderBy(desc(addresses.seq))
    .limit(fetch);
  return toPage(rows, query, (row) => row.seq, presentAddress);
}

/** Runs `change` under the customer's lock, with their addresses oldest first. */
function changeAddresses<T>(
  ctx: Context,
  userId: string,
  change: (tx: Tx, saved: AddressRow[]) => Promise<T>,
): Promise<T> {
  return ctx.db.transaction(async (tx) => {
    await lockCaller(tx, userId);
    tx.afterCommit(() => ctx.live.toUser(userId, "account:changed"));
    return change(
      tx,
      await tx.sql.select().from(addresses).where(eq(addresses.userId, userId)).orderBy(addresses.seq),
    );
  });
}

async function markDefault(tx: Tx, address: AddressRow | undefined, isDefault: boolean): Promise<void> {
  if (address) await tx.sql.update(addresses).set({ isDefault }).where(eq(addresses.id, address.id));
}

const defaultOf = (saved: AddressRow[]) => saved.find((address) => address.isDefault);
const oldestBut = (id: string, saved: AddressRow[]) => saved.find((address) => address.id !== id);

/** A key that has already saved an address answers that one, and changes nothing. */
export function addAddress(
  ctx: Context,
  userId: string,
  input: AddressInput,
  idempotencyKey?: string,
): Promise<Address> {
  return changeAddresses(ctx, userId, async (tx, saved) => {
    const earlier = saved.find((address) => address.idempotencyKey === idempotencyKey);
    if (earlier) return presentAddress(earlier);

    if (saved.length >= MAX_ADDRESSES) throw new Refusal("address_limit", { values: { max: MAX_ADDRESSES } });
    const isDefault = saved.length === 0 || input.isDefault === true;
    if (isDefault) await markDefault(tx, defaultOf(saved), false);

    const locate = await heldMap(ctx, tx);
    const fields = {
      ...input,
      userId,
      isDefault,
      idempotencyKey,
      pinSource: input.pinSource ?? "outline",
      zoneId: locate(input),
    };
    return presentAddress(onlyRow(await tx.sql.insert(addresses).values(fields).returning()));
  });
}

export function updateAddress(
  ctx: Context,
  userId: string,
  id: string,
  patch: AddressPatch,
): Promise<Address> {
  return changeAddresses(ctx, userId, async (tx, saved) => {
    const old = found(saved.filter((address) => address.id === id));
    const pin = { lat: patch.lat ?? old.lat, lng: patch.lng ?? old.lng };
    const moved = pin.lat !== old.lat || pin.lng !== old.lng;
    const pinSource = patch.pinSource ?? (moved ? "outline" : old.pinSource);
    // An unmoved pin is left to the recheck, which also tells the customer if it became covered.
    const zoneId = moved ? (await heldMap(ctx, tx))(pin) : old.zoneId;

    const heir = oldestBut(id, saved);
    const isDefault = !heir || (patch.isDefault ?? old.isDefault);
    if (isDefault && !old.isDefault) await markDefault(tx, defaultOf(saved), false);
    const rows = await tx.sql
      .update(addresses)
      .set({ ...patch, pinSource, zoneId, isDefault })
      .where(eq(addresses.id, id))
      .returning();
    if (old.isDefault && !isDefault) await markDefault(tx, heir, true);
    return presentAddress(onlyRow(rows));
  });
}

export function deleteAddress(ctx: Context, userId: string, id: string): Promise<void> {
  return changeAddresses(ctx, userId, async (tx, saved) => {
    const { isDefault } = found(saved.filter((address) => address.id === id));
    const openHere = and(eq(orders.userId, userId), orderIsOpen, eq(orders.addressId, id));
    if ((await tx.sql.$count(orders, openHere)) > 0) throw new Refusal("address_in_use");
    await tx.sql.delete(addresses).where(eq(addresses.id, id));
    if (isDefault) await markDefault(tx, oldestBut(id, saved), true);
  });
}
