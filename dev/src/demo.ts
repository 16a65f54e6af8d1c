/** The whole product on sample data, with a mailbox in place of email, SMS and push. */

import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { iso } from "@wardwave/core";
import { openEmbedded } from "@wardwave/db";
import { type Settings, startServer } from "@wardwave/server";
import { mailboxApp } from "./mailbox/app";
import { Letters } from "./mailbox/letters";
import { buildRegion } from "./region";

export interface DemoOptions {
  settings: Settings;
  folder: string;
  /** Replaces the data of an earlier run. */
  fresh?: boolean;
  webRoot?: string;
}

export interface Demo {
  url: string;
  mailboxUrl: string;
  /** When the sample region was made. */
  madeAt: string;
  stop(): Promise<void>;
}

export async function startDemo({ settings, folder, fresh, webRoot }: DemoOptions): Promise<Demo> {
  // Taken first, so that a second demo on this port stops before it touches the folder.
  const mailbox = createServer().listen(settings.PORT && settings.PORT + 1, "127.0.0.1");
  await once(mailbox, "listening");

  // Written last, so that a region left half made is made again.
  const stamp = join(folder, "made-at");
  if (fresh || !existsSync(stamp)) await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  const database = await openEmbedded(join(folder, "database"));
  if (!existsSync(stamp)) {
    await buildRegion(database, Date.now());
    await writeFile(stamp, iso(Date.now()));
  }

  const letters = new Letters();
  const server = await startServer({ database, senders: letters.senders, settings, webRoot });
  mailbox.on("request", mailboxApp(letters, server.context.publicUrl));

  return {
    url: server.url,
    mailboxUrl: `http://127.0.0.1:${(mailbox.address() as AddressInfo).port}`,
    madeAt: await readFile(stamp, "utf8"),
    async stop() {
      mailbox.close().closeAllConnections();
      await server.stop();
      await database.close();
    },
  };
}
