/** Calls an endpoint without the typed client, so that any bytes can go and any status come back. */

import { type EndpointName, endpoints } from "@wardwave/schemas";

export interface Call {
  name: EndpointName;
  as?: { id: string; token: string };
  query?: Record<string, unknown> | string;
  body?: unknown;
  /** Sent as they are, in place of `body`. */
  bytes?: string | Uint8Array;
  headers?: Record<string, string>;
  /** The ids in the path. */
  [param: string]: unknown;
}

function queryText(query: Call["query"] = {}) {
  if (typeof query === "string") return query;
  const pairs = Object.entries(query).flatMap(([key, values]) =>
    [values ?? []].flat().map((value) => [key, String(value)]),
  );
  return new URLSearchParams(pairs).toString();
}

export async function send(url: string, call: Call) {
  const { method, path } = endpoints[call.name];
  const address = path.replace(/:(\w+)/g, (_, param) => String(call[param]));
  const reply = await fetch(`${url}${address}?${queryText(call.query)}`, {
    method: method.toUpperCase(),
    headers: { ...(call.as && { authorization: `Bearer ${call.as.token}` }), ...call.headers },
    body: call.bytes ?? JSON.stringify(call.body),
  });
  const { ok, status, headers } = reply;
  const text = await reply.text();
  const body = headers.get("content-type")?.includes("json") ? JSON.parse(text) : undefined;
  return { ok, status, headers, text, body, outcome: ok ? "ok" : body?.code };
}
