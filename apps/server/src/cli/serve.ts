/** `wardwave serve`: runs until it is told to stop, and then finishes the work in flight. */

import { fileURLToPath } from "node:url";
import { loadSenders } from "../senders/load-senders";
import { startServer } from "../server";
import type { Settings } from "../settings";
import { obey } from "./control";
import { reachDatabase } from "./reach-database";

/** Where the build puts the web app, beside the program's own folder. */
const WEB_ROOT = fileURLToPath(new URL("../web", import.meta.url));
const EVERY_ADDRESS = ["0.0.0.0", "::"];

function stopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
}

export async function serve(settings: Settings): Promise<never> {
  const senders = await loadSenders(settings);
  const database = await reachDatabase(settings);
  try {
    if ("ask" in database) {
      throw new Error(
        "Another `wardwave serve` is already using DATA_DIR. To run several, set DATABASE_URL.",
      );
    }
    const stopping = stopSignal();
    const server = await startServer({ database, senders, settings, webRoot: WEB_ROOT });
    const { log, channels } = server.context;
    const folder = "receive" in database ? database : undefined;
    folder?.receive((visitor) => void obey(server.context, visitor));
    log.info(
      { database: folder ? "embedded" : "postgres", channels },
      `listening on ${server.url}`,
    );
    if (!settings.PUBLIC_URL && EVERY_ADDRESS.includes(settings.HOST)) {
      log.warn("links in messages will not open until PUBLIC_URL is set");
    }

    log.info({ signal: await stopping }, "stopping");
    folder?.receive((visitor) => visitor.destroy());
    await server.stop();
  } finally {
    await database.close();
  }
  // A send that timed out, or a SENDERS module's connection, would keep the process alive.
  process.exit(0);
}
