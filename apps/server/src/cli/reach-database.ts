/** Opens the database that the settings name, or finds the server that has it open. */

import { randomInt } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { MINUTE } from "@wardwave/core";
import {
  type DatabaseHandle,
  type FolderHandle,
  FolderInUse,
  openEmbedded,
  openPostgres,
} from "@wardwave/db";
import { safeMessage } from "../log";
import type { Settings } from "../settings";
import { linkToServer, type ServerLink } from "./control";

const PATIENCE_MS = 2 * MINUTE;

async function reachFolder(folder: string): Promise<FolderHandle | ServerLink> {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await openEmbedded(folder);
    } catch (error) {
      if (!(error instanceof FolderInUse)) throw error;
      const server = await linkToServer(error.holder);
      if (server) return server;
      if (Date.now() > deadline) throw error;
      // Two that arrive together both give way, so each waits a different time.
      await setTimeout(randomInt(50, 250));
    }
  }
}

export async function reachDatabase({
  DATABASE_URL,
  DATABASE_POOL_SIZE,
  DATA_DIR,
}: Settings): Promise<DatabaseHandle | FolderHandle | ServerLink> {
  try {
    if (DATABASE_URL) return await openPostgres(DATABASE_URL, DATABASE_POOL_SIZE);
    return await reachFolder(DATA_DIR);
  } catch (error) {
    const setting = DATABASE_URL ? "DATABASE_URL" : "DATA_DIR";
    throw new Error(`Could not open the database at ${setting}: ${safeMessage(error)}`);
  }
}
