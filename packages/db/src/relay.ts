/**
 * Messages between processes, over LISTEN and NOTIFY. Socket.IO's PostgreSQL adapter drops what it
 * cannot send and hides a lost connection, and either would leave screens stale.
 */

import { EventEmitter } from "node:events";
import pg from "pg";
import type { Relay, RelayEvents } from "./handle";

const CHANNEL = "wardwave";
const RECONNECT_MS = 500;
/** A notification holds under 8,000 bytes. */
const PIECES = /.{1,7900}/g;

/**
 * One statement's notifications arrive together and in order. Each starts with how many follow,
 * which also stops PostgreSQL from merging two that are alike.
 */
function toPieces(messages: unknown[]): string[] {
  const pieces = Buffer.from(JSON.stringify(messages)).toString("base64").match(PIECES) ?? [];
  return pieces.map((piece, index) => `${pieces.length - index - 1} ${piece}`);
}

async function listen<Message>(client: pg.Client, hear: (message: Message) => void): Promise<void> {
  const { rows } = await client.query<{ pid: number }>("select pg_backend_pid() as pid");
  let received = "";
  client.on("notification", ({ processId, payload = "" }) => {
    if (processId === rows[0]?.pid) return;
    const [following, piece] = payload.split(" ");
    received += piece;
    if (following !== "0") return;
    const messages: Message[] = JSON.parse(Buffer.from(received, "base64").toString());
    received = "";
    for (const message of messages) hear(message);
  });
  await client.query(`set synchronous_commit = off; listen ${CHANNEL}`);
}

export async function openRelay<Message>(connection: pg.ClientConfig): Promise<Relay<Message>> {
  const events = new EventEmitter<RelayEvents<Message>>();
  const unsent: Message[] = [];
  let client: pg.Client | undefined;
  let work: Promise<void> | undefined;

  async function connect(): Promise<pg.Client> {
    const fresh = new pg.Client({ ...connection, query_timeout: 10_000 });
    client = fresh;
    fresh.on("error", () => client === fresh && disconnect());
    await fresh.connect();
    await listen<Message>(fresh, (message) => events.emit("message", message));
    return fresh;
  }

  async function disconnect(): Promise<void> {
    const old = client;
    client = undefined;
    await old?.end();
  }

  async function reconnect(): Promise<pg.Client> {
    const fresh = await connect();
    events.emit("gap");
    return fresh;
  }

  async function sendAll(): Promise<void> {
    try {
      const connected = await (client ?? reconnect());
      while (unsent.length > 0) {
        const count = unsent.length;
        await connected.query(`select pg_notify('${CHANNEL}', unnest($1::text[]))`, [
          toPieces(unsent),
        ]);
        unsent.splice(0, count);
      }
    } catch {
      // What is unsent goes once the connection is back.
      void disconnect();
    }
    work = undefined;
  }

  function flush(): Promise<void> {
    work ??= sendAll();
    return work;
  }

  await connect();
  const watch = setInterval(flush, RECONNECT_MS);

  return Object.assign(events, {
    send(message: Message) {
      unsent.push(message);
      if (client) void flush();
    },
    async close() {
      clearInterval(watch);
      await work;
      await disconnect();
    },
  });
}
