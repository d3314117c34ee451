import type { CheckReport } from "@gas-delivery/domain/schemas/check";
import type { Command } from "commander";
import { EXIT } from "../lib/failure";
import { connectBackoffice } from "./backoffice-client";

async function check({ json }: { json?: boolean }, command: Command): Promise<void> {
  const report = await connectBackoffice(command).get<CheckReport>("/backoffice/check");
  if (!report.ok) process.exitCode = EXIT.failed;
  if (json) return console.log(JSON.stringify(report, null, 2));
  for (const { name, problems } of report.checks) {
    console.log(`${problems.length === 0 ? "ok    " : "FAILED"}  ${name}`);
    for (const problem of problems) console.log(`          ${problem}`);
  }
}

export function addCheckCommand(program: Command): void {
  program
    .command("check")
    .description("fail on a ledger mismatch, a price older than 7 days, or a stuck card charge or invoice")
    .option("--json", "print the report as the API gives it")
    .action(check);
}
