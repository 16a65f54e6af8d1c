/** The shape of a route's handler. The router has already checked the role and parsed the input. */

import type { EndpointName, Endpoints, PathParam, ReplyOf } from "@wardwave/schemas";
import type { z } from "zod";
import type { SignedIn } from "../services/accounts/sessions";
import type { ServiceContext } from "../services/context";
import type { JsonText } from "../services/views/query/json";

/** A reply that needs more than the endpoint's usual status and headers. */
export class Answer<Body> {
  constructor(
    readonly body: Body,
    readonly options: { status?: number; fileName?: string },
  ) {}
}

/** 201 for a new record, and 200 when the call was a repeat. */
export function created<Body>(body: Body, isNew: boolean): Answer<Body> {
  return new Answer(body, { status: isNew ? 201 : 200 });
}

export interface Call<Name extends EndpointName, Route = Endpoints[Name]> {
  context: ServiceContext;
  caller: Route extends { access: "public" } ? null : SignedIn;
  params: Record<PathParam<Endpoints[Name]["path"]>, string>;
  query: Route extends { query: infer Query } ? z.output<Query> : undefined;
  body: Route extends { body: infer Body }
    ? z.output<Body>
    : Route extends { upload: true }
      ? Buffer
      : undefined;
}

export type Handler<Name extends EndpointName> = (
  call: Call<Name>,
) => Promise<
  ReplyOf<Name> extends undefined
    ? unknown
    : ReplyOf<Name> | JsonText<ReplyOf<Name>> | Answer<ReplyOf<Name>>
>;

/** A handler for every endpoint of a table. */
export type Handlers<Table> = { [Name in keyof Table & EndpointName]: Handler<Name> };
