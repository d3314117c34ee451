import type { ResetCode, User } from "@gas-delivery/domain/schemas/account";
import type { Page } from "@gas-delivery/domain/schemas/common";
import type { Command } from "commander";
import { text } from "node:stream/consumers";
import { Failure } from "../lib/failure";
import { newPassword } from "../lib/secrets";
import { connectBackoffice, type Backoffice } from "./backoffice-client";
import { printTable } from "./table";

const fetchAgents = async (backoffice: Backoffice) =>
  (await backoffice.get<Page<User>>("/backoffice/agents")).items;

async function listAgents(_options: object, command: Command): Promise<void> {
  const agents = await fetchAgents(connectBackoffice(command));
  if (agents.length === 0) return console.log("No agents.");
  printTable(
    ["E-mail", "Name", "Id"],
    agents.map(({ email, name, id }) => [email, name, id]),
  );
}

async function addAgent(email: string, options: { name: string; passwordStdin?: boolean }, command: Command) {
  const backoffice = connectBackoffice(command);
  const password = options.passwordStdin ? (await text(process.stdin)).replace(/\r?\n$/, "") : newPassword();
  const agent = await backoffice.post<User>("/backoffice/agents", { email, name: options.name, password });
  console.log(`Added ${agent.email}, who signs in at /app/console.`);
  if (!options.passwordStdin) console.log(`Password (shown only now): ${password}`);
}

async function removeAgent(emailOrId: string, _options: object, command: Command): Promise<void> {
  const backoffice = connectBackoffice(command);
  const wanted = emailOrId.trim().toLowerCase();
  const agent = (await fetchAgents(backoffice)).find(({ email, id }) => email === wanted || id === wanted);
  if (!agent) throw new Failure(`There is no agent ${wanted}.`);
  await backoffice.delete(`/backoffice/agents/${agent.id}`);
  console.log(`Removed ${agent.email} and ended their sessions.`);
}

async function issueResetCode(email: string, _options: object, command: Command): Promise<void> {
  const { code, expiresAt } = await connectBackoffice(command).post<ResetCode>("/backoffice/reset-codes", {
    email,
  });
  console.log(`Reset code: ${code}\nIt works once, until ${expiresAt}.`);
}

export function addAccountCommands(program: Command): void {
  const agents = program.command("agents").description("list, add and remove support agents");
  agents.command("list").description("list the agents").action(listAgents);
  agents
    .command("add")
    .description("add an agent, with a new random password that is printed once")
    .argument("<email>")
    .requiredOption("--name <name>", "the agent's name")
    .option("--password-stdin", "read the password from standard input instead")
    .action(addAgent);
  agents
    .command("remove")
    .description("remove an agent and end their sessions")
    .argument("<agent>", "their e-mail or id")
    .action(removeAgent);

  program
    .command("reset-code")
    .description("issue a one-time code with which a person sets a new password")
    .argument("<email>")
    .action(issueResetCode);
}
