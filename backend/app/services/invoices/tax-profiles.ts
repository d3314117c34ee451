import type { Page, PageQuery } from "@gas-delivery/domain/schemas/common";
import type { TaxData, TaxProfile } from "@gas-delivery/domain/schemas/invoice";
import {
  MAX_TAX_PROFILES,
  taxProfileInput,
  type TaxProfileChanges,
  type TaxProfileInput,
} from "@gas-delivery/domain/schemas/tax-profile";
import { and, desc, eq, lt } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow, type Reader } from "../../db/database";
import { pageBounds, toPage } from "../../db/paging";
import { taxProfiles, type TaxProfileRow } from "../../db/schema/invoices";
import { orderIsOpen, orders } from "../../db/schema/orders";
import { refusalFor } from "../../lib/input-refusal";
import { found, Refusal } from "../../lib/refusal";
import { lockCaller } from "../accounts/users";

export function taxDataOf({ rfc, legalName, taxRegime, cfdiUse, postalCode, email }: TaxData): TaxData {
  return { rfc, legalName, taxRegime, cfdiUse, postalCode, email };
}

export function presentTaxProfile(row: TaxProfile): TaxProfile {
  return { id: row.id, userId: row.userId, ...taxDataOf(row) };
}

export async function ownTaxProfile(reader: Reader, userId: string, id: string): Promise<TaxProfileRow> {
  return found(
    await reader.sql
      .select()
      .from(taxProfiles)
      .where(and(eq(taxProfiles.id, id), eq(taxProfiles.userId, userId))),
  );
}

export async function listTaxProfiles(
  ctx: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<TaxProfile>> {
  const { before, fetch } = pageBounds(query);
  const rows = await ctx.db.sql
    .select()
    .from(taxProfiles)
    .where(and(eq(taxProfiles.userId, userId), lt(taxProfiles.seq, before)))
    .orderBy(desc(taxProfiles.seq))
    .limit(fetch);
  return toPage(rows, query, (row) => row.seq, presentTaxProfile);
}

/** A key that has already saved a profile answers that one, and changes nothing. */
export function addTaxProfile(
  ctx: Context,
  userId: string,
  input: TaxProfileInput,
  idempotencyKey?: string,
): Promise<TaxProfile> {
  return ctx.db.transaction(async (tx) => {
    await lockCaller(tx, userId);
    const saved = await tx.sql.select().from(taxProfiles).where(eq(taxProfiles.userId, userId));
    const earlier = saved.find((profile) => profile.idempotencyKey === idempotencyKey);
    if (earlier) return presentTaxProfile(earlier);

    if (saved.length >= MAX_TAX_PROFILES) {
      throw new Refusal("tax_profile_limit", { values: { max: MAX_TAX_PROFILES } });
    }
    const fields = { ...input, userId, idempotencyKey };
    return presentTaxProfile(onlyRow(await tx.sql.insert(taxProfiles).values(fields).returning()));
  });
}

export function changeTaxProfile(
  ctx: Context,
  userId: string,
  id: string,
  changes: TaxProfileChanges,
): Promise<TaxProfile> {
  return ctx.db.transaction(async (tx) => {
    await lockCaller(tx, userId);
    const merged = taxProfileInput.safeParse({ ...(await ownTaxProfile(tx, userId, id)), ...changes });
    if (!merged.success) throw refusalFor(merged.error, "body");
    await tx.sql.update(taxProfiles).set(merged.data).where(eq(taxProfiles.id, id));
    return presentTaxProfile({ ...merged.data, id, userId });
  });
}

export function deleteTaxProfile(ctx: Context, userId: string, id: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await lockCaller(tx, userId);
    await ownTaxProfile(tx, userId, id);
    const wantingIt = and(eq(orders.userId, userId), orderIsOpen, eq(orders.taxProfileId, id));
    if ((await tx.sql.$count(orders, wantingIt)) > 0) throw new Refusal("tax_profile_in_use");
    await tx.sql.delete(taxProfiles).where(eq(taxProfiles.id, id));
  });
}
