/** Copies the web app's export into the root's dist/, with a Brotli and a gzip twin of each file. */

import { existsSync } from "node:fs";
import { mkdir, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join, relative } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

const EXPORT = join(import.meta.dirname, "../../mobile/dist");
const TARGET = join(import.meta.dirname, "../../../dist/web");
const COMPRESSIBLE = /\.(js|css|html|json|webmanifest|svg|ttf|ico)$/;

async function filesIn(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)));
}

/** Brotli takes seconds, so a file that has not changed is left alone. */
async function copy(file: string): Promise<void> {
  const target = join(TARGET, file);
  const contents = await readFile(join(EXPORT, file));
  if (existsSync(target) && contents.equals(await readFile(target))) return;
  await mkdir(dirname(target), { recursive: true });
  if (COMPRESSIBLE.test(file)) {
    await writeFile(`${target}.br`, await promisify(brotliCompress)(contents));
    await writeFile(`${target}.gz`, await promisify(gzip)(contents, { level: 9 }));
  }
  await writeFile(target, contents);
}

const exported = await filesIn(EXPORT);
await Promise.all(exported.map(copy));
for (const file of await filesIn(TARGET)) {
  if (!exported.includes(file.replace(/\.(br|gz)$/, ""))) await rm(join(TARGET, file));
}
