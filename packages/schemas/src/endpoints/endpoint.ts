/** How a route is declared. The router, the typed client and the OpenAPI document all read these. */

import type { z } from "zod";
import type { Role } from "../states";

export interface Endpoint {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** Every `:name` in it is an id. */
  path: string;
  access: "public" | "signed_in" | Role;
  summary: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is a file's bytes, of any content type. */
  upload?: true;
  reply?: z.ZodType;
  /** The reply is a file of this content type. */
  download?: string;
  /** 200 when left out. A create that is repeated answers 200 too. */
  status?: 201 | 202 | 204;
}

export type EndpointTable = Record<string, Endpoint>;

export type PathParam<Path extends string> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | PathParam<Tail>
    : Rest
  : never;
