/** Serves the table of endpoints: check the caller, parse the input, call the handler, reply. */

import { type Endpoint, type EndpointName, endpoints, id } from "@wardwave/schemas";
import { type Request, type Response, Router } from "express";
import type { Gate } from "../middleware/gate";
import { readBody } from "../middleware/read-body";
import { parseInput } from "../parse-input";
import { found } from "../refusal";
import type { ServiceContext } from "../services/context";
import { handlers } from ".";
import { Answer, type Call } from "./handler";

type AnyHandler = (call: Record<keyof Call<EndpointName>, unknown>) => Promise<unknown>;

function readIds(request: Request): Record<string, string> {
  return Object.fromEntries(
    Object.entries(request.params).map(([name, value]) => [
      name,
      found(id.safeParse(value).data, "record"),
    ]),
  );
}

/** A blank filter, as a form sends for an empty field, is no filter. */
function readQuery(request: Request): Request["query"] {
  return Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ""));
}

function reply(response: Response, endpoint: Endpoint, result: unknown): void {
  const { body, options } = result instanceof Answer ? result : new Answer(result, {});
  response.status(options.status ?? endpoint.status ?? 200).set("Cache-Control", "no-store");
  if (endpoint.download) response.attachment(options.fileName).type(endpoint.download).send(body);
  else if (!endpoint.reply) response.end();
  // Text is JSON that the database has already written.
  else if (typeof body === "string") response.type("json").send(body);
  else response.json(body);
}

export function apiRouter(context: ServiceContext, admit: Gate): Router {
  const router = Router();
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const handle = handlers[name as EndpointName] as AnyHandler;
    router[endpoint.method](endpoint.path, async (request, response) => {
      const caller = await admit(request, endpoint.access);
      response.locals.userId = caller?.id;
      const params = readIds(request);
      const query = endpoint.query && parseInput(endpoint.query, readQuery(request));
      const sent = await readBody(request, response, endpoint);
      const body = endpoint.body ? parseInput(endpoint.body, sent) : sent;
      reply(response, endpoint, await handle({ context, caller, params, query, body }));
    });
  }
  return router;
}
