/** Every route of the API, by name. A fixed path comes before one with an id in its place. */

import type { z } from "zod";
import { authEndpoints, catalogueEndpoints, inboxEndpoints, profileEndpoints } from "./accounts";
import { decisionEndpoints } from "./decisions";
import { listEndpoints, postingEndpoints, shiftEndpoints } from "./lists";
import { overviewEndpoints, waveEndpoints } from "./overview";
import { calendarEndpoints, feedEndpoints, requestEndpoints } from "./professional";
import { spreadsheetEndpoints } from "./spreadsheets";
import { groupEndpoints, hospitalEndpoints, verificationEndpoints } from "./staffing";

export * from "./accounts";
export * from "./decisions";
export * from "./endpoint";
export * from "./lists";
export * from "./overview";
export * from "./professional";
export * from "./spreadsheets";
export * from "./staffing";

export const endpoints = {
  ...authEndpoints,
  ...profileEndpoints,
  ...catalogueEndpoints,
  ...inboxEndpoints,
  ...feedEndpoints,
  ...calendarEndpoints,
  ...requestEndpoints,
  ...listEndpoints,
  ...postingEndpoints,
  ...shiftEndpoints,
  ...decisionEndpoints,
  ...overviewEndpoints,
  ...waveEndpoints,
  ...spreadsheetEndpoints,
  ...groupEndpoints,
  ...hospitalEndpoints,
  ...verificationEndpoints,
} as const;

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

/** What a call answers: its JSON, a file's text, or nothing. */
export type ReplyOf<Name extends EndpointName> = Endpoints[Name] extends { reply: infer Reply }
  ? z.output<Reply>
  : Endpoints[Name] extends { download: string }
    ? string
    : undefined;
