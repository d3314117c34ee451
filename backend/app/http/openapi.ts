import swagger from "@fastify/swagger";
import { errorSchema } from "@gas-delivery/domain/schemas/common";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import type { App } from "./router";

interface Operation {
  requestBody?: {
    required: boolean;
    content: Record<string, { schema: { type?: string; required?: string[] } }>;
  };
}

/** The plugin calls every body required, but one with no required field may be left out. */
function markOptionalBodies<Document extends { paths?: object }>(document: Document): Document {
  const paths: Record<string, Operation>[] = Object.values(document.paths ?? {});
  for (const { requestBody } of paths.flatMap((methods) => Object.values(methods))) {
    const schema = requestBody?.content["application/json"]?.schema;
    if (requestBody && schema?.type === "object") requestBody.required = Boolean(schema.required?.length);
  }
  return document;
}

/** Serves the reference that the routes' schemas generate. Routes without a summary are left out. */
export async function publishOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Gas Delivery", version: "1" },
      components: {
        securitySchemes: {
          accessToken: { type: "http", scheme: "bearer" },
          backofficeKey: { type: "http", scheme: "bearer" },
        },
      },
    },
    transform: (route) => {
      const { schema } = route;
      if (!schema?.summary) return { url: route.url, schema: { hide: true } };
      const access = route.route.config?.access ?? "public";
      const security =
        access === "public" ? [] : [{ [access === "backoffice" ? "backofficeKey" : "accessToken"]: [] }];
      const response = { ...(schema.response as object), "4xx": errorSchema.describe("A refusal") };
      return jsonSchemaTransform({ ...route, schema: { ...schema, tags: [access], security, response } });
    },
    transformObject: (document) =>
      "openapiObject" in document ? markOptionalBodies(document.openapiObject) : {},
  });
  app.get("/openapi.json", { config: { access: "public" } }, () => app.swagger());
}
