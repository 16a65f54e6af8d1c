/** What the tests of the built program share. */

import { openPostgres } from "@wardwave/db";
import { systemClock } from "@wardwave/server";
import { expect, onTestFinished } from "vitest";
import { createBuilders } from "../support/builders";
import { createInstallation, type Installation } from "../support/program";

export async function installationForTest(...given: Parameters<typeof createInstallation>) {
  const installation = await createInstallation(...given);
  onTestFinished(installation.remove);
  return installation;
}

/** The usual builders, for an installation on PostgreSQL. */
export async function buildersFor({ settings }: Installation, url: string) {
  const { db, close } = await openPostgres(String(settings.DATABASE_URL));
  onTestFinished(close);
  return createBuilders(url, { db, clock: systemClock, announce() {} });
}

/** A run that printed one line, holding these words, and only on standard error. */
export function failsWith(words: string) {
  return { status: 1, stdout: "", stderr: expect.stringMatching(`^wardwave: .*${words}.*\n$`) };
}
