/** The Socket.IO server, which admits a connection with the same token as a call. */

import type { Server as HttpServer } from "node:http";
import type { LiveEvents } from "@wardwave/schemas";
import { Server } from "socket.io";
import type { Metrics } from "../metrics";
import { type Authenticate, isUnauthenticated } from "../services/accounts/sessions";

type NoEvents = Record<string, never>;

export type LiveServer = Server<
  NoEvents,
  LiveEvents,
  NoEvents,
  { sessionId: number; userId: string }
>;

export function sessionRoom(sessionId: number): string {
  return `session ${sessionId}`;
}

export function acceptSockets(
  http: HttpServer,
  authenticate: Authenticate,
  metrics: Metrics,
): LiveServer {
  // A client sends nothing but its token.
  const io: LiveServer = new Server(http, {
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: 4096,
  });

  io.use(async (socket, next) => {
    try {
      const { sessionId, id } = await authenticate(socket.handshake.auth.token);
      socket.data = { sessionId, userId: id };
      next();
    } catch (error) {
      // A client gives up once it is refused, but tries again if the connection only drops.
      if (isUnauthenticated(error)) next(new Error("unauthenticated"));
      else socket.conn.close();
    }
  });

  io.on("connection", (socket) => {
    void socket.join(sessionRoom(socket.data.sessionId));
    metrics.liveConnections.inc();
    socket.on("disconnect", () => metrics.liveConnections.dec());
  });
  return io;
}

/** Clients reconnect by themselves, and then fetch what is on their screens again. */
export function makeClientsCatchUp(io: LiveServer): void {
  for (const socket of io.sockets.sockets.values()) socket.conn.close();
}
