/** The OpenAPI document, made from the table that the router serves. */

import { OpenApiGeneratorV31, type RouteConfig } from "@asteasolutions/zod-to-openapi";
import { type Endpoint, endpoints, errorReply, id } from "@wardwave/schemas";
import { z } from "zod";
import manifest from "../../package.json" with { type: "json" };

const PATH_PARAM = /:(\w+)/g;
const FILE = { schema: { type: "string", format: "binary" } } as const;
const ERROR = errorReply.meta({ id: "Error" });

function asJson(schema: z.ZodType): { "application/json": { schema: z.ZodType } } {
  return { "application/json": { schema } };
}

function describeRequest({ path, query, body, upload }: Endpoint): RouteConfig["request"] {
  const names = [...path.matchAll(PATH_PARAM)].map(([, name]) => name);
  const params = z.object(Object.fromEntries(names.map((name) => [name, id])));
  if (upload) return { params, query, body: { required: true, content: { "*/*": FILE } } };
  if (!body) return { params, query };
  return { params, query, body: { required: !body.safeParse({}).success, content: asJson(body) } };
}

function describeRoute(name: string, endpoint: Endpoint): RouteConfig {
  const { method, path, summary, access, reply, download, status = 200 } = endpoint;
  const content = download ? { [download]: FILE } : reply && asJson(reply);
  return {
    operationId: name,
    method,
    path: path.replace(PATH_PARAM, "{$1}"),
    summary,
    tags: [access],
    security: access === "public" ? [] : [{ token: [] }],
    request: describeRequest(endpoint),
    responses: {
      ...(status === 201 && { 200: { description: "It already existed", content } }),
      [status]: { description: "Success", content },
      default: { description: "A refusal or a failure", content: asJson(ERROR) },
    },
  };
}

export function describeApi(publicUrl: string): object {
  return new OpenApiGeneratorV31([
    {
      type: "component",
      componentType: "securitySchemes",
      name: "token",
      component: { type: "http", scheme: "bearer" },
    },
    ...Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => ({
      type: "route" as const,
      route: describeRoute(name, endpoint),
    })),
  ]).generateDocument({
    openapi: "3.1.0",
    info: { title: "Wardwave", version: manifest.version },
    servers: [{ url: publicUrl }],
  });
}
