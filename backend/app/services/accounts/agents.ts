import type { AgentInput, User } from "@gas-delivery/domain/schemas/account";
import type { Page } from "@gas-delivery/domain/schemas/common";
import { and, desc, eq } from "drizzle-orm";
import type { Context } from "../../context";
import { isActiveAgent, users } from "../../db/schema/accounts";
import { found } from "../../lib/refusal";
import { eraseIdentity } from "./identity";
import { createUser } from "./sign-in";
import { presentUser } from "./users";

export async function addAgent(ctx: Context, agent: AgentInput): Promise<User> {
  return presentUser(await createUser(ctx, "agent", agent));
}

/** A support team fits on one page. */
export async function listAgents(ctx: Context): Promise<Page<User>> {
  const agents = await ctx.db.sql.select().from(users).where(isActiveAgent).orderBy(desc(users.createdAt));
  return { items: agents.map(presentUser), nextCursor: null };
}

/** The agent's replies stay in the customers' conversations. */
export function removeAgent(ctx: Context, agentId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    found(
      await tx.sql
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.id, agentId), isActiveAgent))
        .for("no key update"),
    );
    await eraseIdentity(ctx, tx, agentId);
  });
}
