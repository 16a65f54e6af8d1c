/** A PostgreSQL server, which any number of processes can share. */

import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import type { Database } from "./database";
import type { DatabaseHandle } from "./handle";
import { MIGRATIONS, refuseNewerSchema } from "./migrations";
import { openRelay } from "./relay";

const SESSION_SETTINGS = [
  "TimeZone=UTC",
  "DateStyle=ISO",
  "statement_timeout=60s",
  // A process that vanished mid-transaction must not keep a list locked.
  "idle_in_transaction_session_timeout=60s",
  // JIT compilation and starting a parallel worker each cost more than they save on one page.
  "jit=off",
  "max_parallel_workers_per_gather=0",
  // The default suits spinning disks, and scans a region's rows where a few look-ups would do.
  "random_page_cost=1.1",
];

// A lost connection also fails the statement that needed it, and is reported there.
function ignore(): void {}

async function migrateUnderLock(connection: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(connection).on("error", ignore);
  await client.connect();
  try {
    await client.query("set statement_timeout = 0");
    await client.query("select pg_advisory_lock(hashtext('wardwave migrations'))");
    const db = drizzle(client);
    await migrate(db, MIGRATIONS);
    await refuseNewerSchema(db);
  } finally {
    await client.end();
  }
}

export async function openPostgres(url: string, poolSize?: number): Promise<DatabaseHandle> {
  const connection: pg.ClientConfig = {
    connectionString: url,
    application_name: "wardwave",
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(" "),
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  await migrateUnderLock(connection);

  // Idle connections are kept, and their prepared statements with them.
  const pool = new pg.Pool({ ...connection, max: poolSize, idleTimeoutMillis: 0 });
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));

  const db = drizzle(pool);
  // A connection is always the same object to `work`, which can then keep statements built for it.
  const connections = new WeakMap<pg.PoolClient, Database>();
  // Drizzle never gives back a connection whose `begin` failed, so outages would empty the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const own = connections.get(client) ?? drizzle(client);
    connections.set(client, own);
    try {
      return await own.transaction(() => work(own as Parameters<typeof work>[0]), config);
    } finally {
      client.release();
    }
  };

  return { db, openRelay: () => openRelay(connection), close: () => pool.end() };
}
