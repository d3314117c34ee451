import { agentInput, userSchema } from "@gas-delivery/domain/schemas/account";
import { idParams, listOf } from "@gas-delivery/domain/schemas/common";
import { noContent, type Router } from "../http/router";
import { addAgent, listAgents, removeAgent } from "../services/accounts/agents";

const config = { access: "backoffice" } as const;

export const agentsRouter: Router = (app, ctx) => {
  app.get(
    "/backoffice/agents",
    { config, schema: { summary: "The support agents", response: { 200: listOf(userSchema) } } },
    () => listAgents(ctx),
  );

  app.post(
    "/backoffice/agents",
    { config, schema: { summary: "Add a support agent", body: agentInput, response: { 201: userSchema } } },
    async ({ body }, reply) => reply.code(201).send(await addAgent(ctx, body)),
  );

  app.delete(
    "/backoffice/agents/:id",
    {
      config,
      schema: { summary: "Remove an agent and end their sessions", params: idParams, response: noContent },
    },
    async ({ params }, reply) => {
      await removeAgent(ctx, params.id);
      return reply.code(204).send();
    },
  );
};
