/** A backup on disk: gzipped lines of JSON, first a heading and then batches of rows. */

import { once } from "node:events";
import { createReadStream, createWriteStream, existsSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import { type RowBatch, schemaVersion } from "@wardwave/db";
import { z } from "zod";
import manifest from "../../package.json" with { type: "json" };
import type { WriteBatch } from "./operations";

const heading = z.object({ wardwave: z.string(), schema: z.number() });
const batch = z.object({ table: z.string(), rows: z.array(z.unknown()) });

/** The file gets its name only once it is whole and on the disk. */
export async function writeBackup<Result>(
  file: string,
  dump: (write: WriteBatch) => Promise<Result>,
): Promise<Result> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const partial = `${file}.${process.pid}.partial`;
  const disk = createWriteStream(partial, { flags: "wx", mode: 0o600, flush: true });
  await once(disk, "open");

  const zip = createGzip();
  async function writeLine(line: RowBatch | z.input<typeof heading>): Promise<void> {
    if (!zip.write(`${JSON.stringify(line)}\n`)) await once(zip, "drain");
  }
  async function fill(): Promise<Result> {
    await writeLine({ wardwave: manifest.version, schema: schemaVersion() });
    return dump(writeLine).finally(() => zip.end());
  }

  try {
    const [result] = await Promise.all([fill(), pipeline(zip, disk)]);
    await rename(partial, file);
    return result;
  } finally {
    await rm(partial, { force: true });
  }
}

function damaged(file: string): Error {
  return new Error(`${file} is damaged, or is not a Wardwave backup. Nothing was restored.`);
}

/** gzip's checksum is what finds a file that was cut short or altered. */
async function* readLines(file: string): AsyncGenerator<unknown> {
  const disk = createReadStream(file);
  await once(disk, "open");
  const input = disk.on("error", (error) => input.destroy(error)).pipe(createGunzip());
  try {
    for await (const line of createInterface({ input })) yield JSON.parse(line);
  } catch {
    throw damaged(file);
  }
}

export async function* readBackup(file: string): AsyncGenerator<RowBatch> {
  const lines = readLines(file);
  const { data: written } = heading.safeParse((await lines.next()).value);
  if (!written) throw damaged(file);
  if (written.schema !== schemaVersion()) {
    throw new Error(
      `${file} was written by Wardwave ${written.wardwave}, whose tables differ. Restore it with that version.`,
    );
  }
  for await (const line of lines) {
    const { data } = batch.safeParse(line);
    if (!data) throw damaged(file);
    yield data;
  }
}
