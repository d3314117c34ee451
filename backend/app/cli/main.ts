#!/usr/bin/env node
import { Command, CommanderError, Option } from "commander";
import { EXIT, Failure } from "../lib/failure";

const program = new Command("gas-delivery")
  .description("Run the LP gas ordering server, and operate it through its back-office API.")
  .addOption(
    new Option("--server <url>", "the server to operate (default: the running demo)").env("SERVER_URL"),
  )
  .addOption(new Option("--key <key>", "its back-office key").env("BACKOFFICE_KEY"))
  .configureHelp({ showGlobalOptions: true })
  .showHelpAfterError("Add --help to see how to use it.")
  .exitOverride();

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof CommanderError) process.exit(error.exitCode === 0 ? 0 : EXIT.usage);
  if (!(error instanceof Failure)) throw error;
  console.error(error.message);
  process.exitCode = error.exitCode;
}
