#!/usr/bin/env node
import { Command, CommanderError, Option } from "commander";
import { EXIT, Failure } from "../lib/failure";
import { addAccountCommands } from "./accounts";
import { addCheckCommand } from "./check";
import { addImportCommands } from "./import/commands";
import { addOrderCommands } from "./orders";

const EXIT_CODES = `
Exit codes:
  0  done
  ${EXIT.failed}  refused, or a check failed
  ${EXIT.usage}  wrong usage, settings or key
  ${EXIT.unreachable}  the server or its database did not answer`;

const program = new Command("gas-delivery")
  .description("Run the LP gas ordering server, and operate it through its back-office API.")
  .addOption(
    new Option("--server <url>", "the server to operate (default: the running demo)").env("SERVER_URL"),
  )
  .addOption(new Option("--key <key>", "its back-office key").env("BACKOFFICE_KEY"))
  .configureHelp({ showGlobalOptions: true })
  .showHelpAfterError("Add --help to see how to use it.")
  .addHelpText("after", EXIT_CODES)
  .exitOverride();

// Each way to run is loaded on demand: production never holds the demo, and the other commands start quickly.
program
  .command("demo")
  .description("run with sample data, test gateways and an embedded database in DATA_DIR")
  .configureHelp({ showGlobalOptions: false })
  .action(async () => (await import("./demo")).demo());
program
  .command("serve")
  .description("run in production, on PostgreSQL, with the settings in the environment")
  .configureHelp({ showGlobalOptions: false })
  .action(async () => (await import("./serve")).serve());
addOrderCommands(program);
addImportCommands(program);
addAccountCommands(program);
addCheckCommand(program);

// A reader such as `head` may leave before the output ends.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") throw error;
});

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof CommanderError) process.exit(error.exitCode === 0 ? 0 : EXIT.usage);
  if (!(error instanceof Failure)) throw error;
  console.error(error.message);
  process.exitCode = error.exitCode;
}
