/** Empty, migrated databases of either kind, copied from a template so that they start quickly. */

import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { cp, mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import {
  type DatabaseHandle,
  openEmbedded,
  openInMemory,
  openPostgres,
  schemaVersion,
} from "@wardwave/db";
import pg from "pg";

export type DatabaseKind = "embedded" | "postgres";

const CACHE = fileURLToPath(new URL("../node_modules/.cache", import.meta.url));

async function embeddedTemplate(): Promise<Blob> {
  const file = `${CACHE}/embedded-${schemaVersion()}.tar`;
  if (!existsSync(file)) {
    const database = await openInMemory();
    const partial = `${file}.${randomUUID()}`;
    await mkdir(CACHE, { recursive: true });
    await writeFile(partial, Buffer.from(await (await database.snapshot()).arrayBuffer()));
    await rename(partial, file);
    await database.close();
  }
  return new Blob([await readFile(file)]);
}

/** Fills a DATA_DIR with an empty embedded database. */
export async function createEmbeddedFolder(folder: string) {
  const template = `${CACHE}/embedded-${schemaVersion()}`;
  if (!existsSync(template)) {
    const partial = `${template}.${randomUUID()}`;
    await (await openEmbedded(partial)).close();
    // Another test file may have made it meanwhile.
    await rename(partial, template).catch(() => rm(partial, { recursive: true }));
  }
  await cp(template, folder, { recursive: true });
}

async function withClient(url: string, work: (client: pg.Client) => Promise<unknown>) {
  const client = new pg.Client(url);
  await client.connect();
  await work(client).finally(() => client.end());
}

/** A database on the given cluster, or on the one that this test run uses. */
export async function createPostgresDatabase(clusterUrl = process.env.TEST_DATABASE_URL) {
  if (!clusterUrl) throw new Error("There is no PostgreSQL: TEST_DATABASE_URL is not set");
  const urlOf = (name: string) => Object.assign(new URL(clusterUrl), { pathname: name }).href;
  const template = `wardwave_template_${schemaVersion()}`;
  const name = `wardwave_test_${randomUUID().slice(0, 8)}`;

  await withClient(clusterUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtext($1))", [template]);
    const known = await client.query("select from pg_database where datname = $1", [template]);
    if (known.rowCount === 0) {
      await client.query(`create database ${template}`);
      await (await openPostgres(urlOf(template))).close();
    }
    await client.query(`create database ${name} template ${template}`);
  });
  return {
    url: urlOf(name),
    drop: () => withClient(clusterUrl, (client) => client.query(`drop database ${name} (force)`)),
  };
}

/** Closing it throws it away. */
export async function openTestDatabase(
  kind: DatabaseKind,
): Promise<DatabaseHandle & { url?: string }> {
  if (kind === "embedded") return openInMemory(await embeddedTemplate());
  const { url, drop } = await createPostgresDatabase();
  const database = await openPostgres(url);
  return { ...database, url, close: () => database.close().then(drop) };
}
