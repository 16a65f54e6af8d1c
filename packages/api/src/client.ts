/** The typed client: one method for each endpoint, such as `api.confirmRequest({ id })`. */

import {
  type Endpoint,
  type EndpointName,
  type Endpoints,
  endpoints,
  errorReply,
  type PathParam,
  type ReplyOf,
} from "@wardwave/schemas";
import axios, { isAxiosError } from "axios";
import type { z } from "zod";
import { ApiError } from "./api-error";

const TIMEOUT_MS = 30_000;

/** A part of a call, which can be left out when all of its fields can. */
type Part<Key extends string, Value> =
  Record<never, never> extends Value ? { [K in Key]?: Value } : { [K in Key]: Value };

export type CallOf<Name extends EndpointName> = Record<PathParam<Endpoints[Name]["path"]>, string> &
  (Endpoints[Name] extends { query: infer Query } ? Part<"query", z.input<Query>> : unknown) &
  (Endpoints[Name] extends { body: infer Body } ? Part<"body", z.input<Body>> : unknown) &
  (Endpoints[Name] extends { upload: true }
    ? { body: ArrayBuffer | Uint8Array | string }
    : unknown) & {
    signal?: AbortSignal;
  };

export type Api = {
  [Name in EndpointName]: Record<never, never> extends CallOf<Name>
    ? (call?: CallOf<Name>) => Promise<ReplyOf<Name>>
    : (call: CallOf<Name>) => Promise<ReplyOf<Name>>;
};

export interface ApiOptions {
  baseUrl: string;
  token: () => string | null;
  /** Hears how each call ended, with the token that it carried. */
  onSettled?: (error: ApiError | null, token: string | null) => void;
}

type AnyCall = Record<string, unknown> & { signal?: AbortSignal };

export function createApi({ baseUrl, token, onSettled }: ApiOptions): Api {
  const http = axios.create({ baseURL: baseUrl, timeout: TIMEOUT_MS });

  async function send(endpoint: Endpoint, call: AnyCall = {}): Promise<unknown> {
    const bearer = token();
    try {
      const reply = await http.request({
        method: endpoint.method,
        url: endpoint.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(call[name]))),
        params: call.query,
        data: call.body,
        signal: call.signal,
        headers: {
          Authorization: bearer ? `Bearer ${bearer}` : undefined,
          "Content-Type": endpoint.upload ? "application/octet-stream" : "application/json",
        },
      });
      onSettled?.(null, bearer);
      return endpoint.reply || endpoint.download ? reply.data : undefined;
    } catch (cause) {
      if (call.signal?.aborted || !isAxiosError(cause)) throw cause;
      const { response } = cause;
      const error = new ApiError(
        response?.status ?? null,
        errorReply.safeParse(response?.data).data,
        cause.message,
      );
      onSettled?.(error, bearer);
      throw error;
    }
  }

  return Object.fromEntries(
    Object.entries(endpoints).map(([name, endpoint]) => [
      name,
      (call?: AnyCall) => send(endpoint, call),
    ]),
  ) as unknown as Api;
}
