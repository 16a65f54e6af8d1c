/** `wardwave backup` and `restore`, which together also move a site from one database to the other. */

import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { hasEmbedded, loadRows } from "@wardwave/db";
import type { Settings } from "../settings";
import { readBackup, writeBackup } from "./backup-file";
import { operate } from "./operate";
import { reachDatabase } from "./reach-database";

interface BackupFlags {
  file: string;
}

export async function backUp(settings: Settings, { file }: BackupFlags): Promise<object> {
  // Opening the wrong folder would create a database, and back up nothing without a word.
  if (!settings.DATABASE_URL && !hasEmbedded(settings.DATA_DIR)) {
    throw new Error(
      `There is no database in ${resolve(settings.DATA_DIR)}. Set DATA_DIR or DATABASE_URL.`,
    );
  }
  const written = await writeBackup(file, (write) => operate(settings, { name: "dump" }, write));
  return { file: resolve(file), ...written };
}

export async function restore(settings: Settings, { file }: BackupFlags): Promise<object> {
  if (!existsSync(file)) throw new Error(`There is no file at ${resolve(file)}.`);
  const reached = await reachDatabase(settings);
  try {
    if ("ask" in reached) throw new Error("Stop the server before you restore into its DATA_DIR.");
    return { file: resolve(file), rows: await loadRows(reached.db, readBackup(file)) };
  } finally {
    await reached.close();
  }
}
