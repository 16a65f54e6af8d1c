/** An open, migrated database of either kind. */

import type { EventEmitter } from "node:events";
import type { Database } from "./database";

export interface RelayEvents<Message> {
  message: [Message];
  /** The relay is back after a break, in which messages may have been missed. */
  gap: [];
}

/** Carries JSON to the other processes on the same database. */
export interface Relay<Message> extends EventEmitter<RelayEvents<Message>> {
  send(message: Message): void;
  close(): Promise<void>;
}

export interface DatabaseHandle {
  db: Database;
  /** Only PostgreSQL can be shared between processes. */
  openRelay?<Message>(): Promise<Relay<Message>>;
  /** Only the embedded database needs this, having no background processes of its own. */
  compact?(): Promise<void>;
  close(): Promise<void>;
}
