/** What every service is given, so that tests can swap the database, clock and senders. */

import type { Database } from "@wardwave/db";
import type { Channel } from "@wardwave/schemas";
import type { CountryCode } from "libphonenumber-js";
import type { Logger } from "pino";
import type { News } from "./change/news";

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export interface ServiceContext {
  db: Database;
  clock: Clock;
  log: Logger;
  /** The channels that have a sender. */
  channels: readonly Channel[];
  /** The base of links, with no slash at the end. */
  publicUrl: string;
  defaultCountry?: CountryCode;
  /** Called after a commit, to send live events and wake the deliveries. It never throws. */
  announce(news: News): void;
  /** Starts an email that goes ahead of the queue, whatever the person's preferences. */
  emailNow(address: string, title: string, body: string): void;
}
