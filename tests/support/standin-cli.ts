import { parseArgs } from "node:util";
import { startStandin } from "./standin";

const { values } = parseArgs({ options: { port: { type: "string", default: "0" } } });
const standin = await startStandin({
  port: Number(values.port),
  databaseUrl: process.env.STANDIN_DATABASE_URL,
});
console.log(`Stand-in server ready at ${standin.url}`);

for (const signal of ["SIGINT", "SIGTERM"])
  process.once(signal, () => standin.stop().then(() => process.exit(0)));
