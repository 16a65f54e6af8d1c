/** Answers the app's calls from a table, and sends it live events. The browser tests use the real one. */

import { endpoints } from "@wardwave/schemas";

const EMPTY_COLLECTION = { items: [], next: null };
const listeners = new Set();

export const server = {
  /** By endpoint: its reply, or a function from the call to its reply. */
  replies: {},
  /** By endpoint: a Jest function that has heard each call. */
  calls: Object.fromEntries(
    Object.keys(endpoints).map((name) => [name, jest.fn((call) => answer(name, call))]),
  ),
  emit(name, event) {
    for (const listener of listeners) listener(name, event);
  },
};

async function answer(name, call) {
  const reply = server.replies[name];
  if (reply !== undefined) return typeof reply === "function" ? reply(call) : reply;
  if (!endpoints[name].reply) return undefined;
  if (endpoints[name].reply.shape?.next) return EMPTY_COLLECTION;
  throw new Error(`The test gives no reply for ${name}`);
}

const socket = {
  on: () => socket,
  off: () => socket,
  close: () => socket,
  onAny: (listener) => listeners.add(listener),
  offAny: (listener) => listeners.delete(listener),
};

export const client = { createApi: () => server.calls, connectLive: () => socket };
