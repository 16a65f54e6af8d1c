/**
 * Only one process can open the embedded database, so a command hands its order to the running
 * server, as lines of JSON on the folder's lock. Only the folder's owner can reach that socket.
 */

import { on } from "node:events";
import type { Socket } from "node:net";
import { createInterface } from "node:readline";
import type { RowBatch } from "@wardwave/db";
import { safeMessage } from "../log";
import type { ServiceContext } from "../services/context";
import { carryOut, type Order, type WriteBatch } from "./operations";

type Reply = { ready: true } | { batch: RowBatch } | { result: object } | { failure: string };

export interface ServerLink {
  ask(order: Order, write: WriteBatch): Promise<object>;
  close(): void;
}

function say(socket: Socket, message: Order | Reply): void {
  socket.write(`${JSON.stringify(message)}\n`);
}

/** Gives a function that waits for the next message, or for null once the other end has gone. */
function listen<Message>(socket: Socket): () => Promise<Message | null> {
  const reader = createInterface({ input: socket });
  socket.once("close", () => reader.close());
  const lines = on(reader, "line", { close: ["close"] });
  return () =>
    lines.next().then(
      ({ done, value }) => (done ? null : JSON.parse(value[0])),
      () => null,
    );
}

export async function obey(context: ServiceContext, visitor: Socket): Promise<void> {
  const hear = listen<Order>(visitor);
  say(visitor, { ready: true });
  try {
    const order = await hear();
    if (!order) return;
    // It never waits for a slow reader, which would hold up every call to the database.
    const result = await carryOut(context, order, (batch) => say(visitor, { batch }));
    context.log.info({ operation: order.name }, "operator's command");
    say(visitor, { result });
  } catch (error) {
    say(visitor, { failure: safeMessage(error) });
  } finally {
    visitor.end();
  }
}

/** Gives null if the folder's holder is another command, or a server that is starting or stopping. */
export async function linkToServer(holder: Socket): Promise<ServerLink | null> {
  if (!holder.readable) return null;
  const hear = listen<Reply>(holder);
  if (!(await hear())) return null;
  return {
    async ask(order, write) {
      say(holder, order);
      for (let reply = await hear(); reply; reply = await hear()) {
        if ("result" in reply) return reply.result;
        if ("failure" in reply) throw new Error(reply.failure);
        if ("batch" in reply) await write(reply.batch);
      }
      throw new Error("The server stopped before it answered. Check whether the change was made.");
    },
    close: () => void holder.destroy(),
  };
}
