import { sql } from "drizzle-orm";
import { bigserial, boolean, check, customType, pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../columns";

/** One row: the mode that made this database, which alone may open it. */
export const installation = pgTable(
  "installation",
  { only: boolean().primaryKey().default(true), mode: text().notNull() },
  (t) => [check("installation_one_row", sql`${t.only}`)],
);

/** Socket.IO's adapter parks here the events too large for NOTIFY. */
export const socketIoAttachments = pgTable("socket_io_attachments", {
  id: bigserial({ mode: "number" }).primaryKey(),
  createdAt: instant().default(sql`now()`),
  payload: customType<{ data: Buffer }>({ dataType: () => "bytea" })(),
});
