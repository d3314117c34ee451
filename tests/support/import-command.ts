import { Command } from "commander";
import { vi } from "vitest";
import { addImportCommands } from "../../backend/app/cli/import/commands";
import { BACKOFFICE_KEY } from "./client";

/** Runs `gas-delivery import …` in this process, and answers what it printed. */
export async function runImport(url, ...args) {
  const program = new Command()
    .option("--server <url>", "", url)
    .option("--key <key>", "", BACKOFFICE_KEY)
    .exitOverride();
  addImportCommands(program);
  const log = vi.spyOn(console, "log").mockImplementation(() => {});
  try {
    await program.parseAsync(["import", ...args], { from: "user" });
    return log.mock.calls.join("\n");
  } finally {
    log.mockRestore();
  }
}
