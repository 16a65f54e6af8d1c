/** The live connection. It reconnects by itself until it is closed. */

import type { LiveEvents } from "@wardwave/schemas";
import { io, type Socket } from "socket.io-client";

export type LiveConnection = Socket<LiveEvents, Record<string, never>>;

export function connectLive(baseUrl: string, token: string): LiveConnection {
  return io(baseUrl, { transports: ["websocket"], auth: { token }, forceNew: true });
}
