import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "postgresql",
  casing: "snake_case",
  schema: "./backend/app/db/schema",
  out: "./backend/app/db/migrations",
});
