/** Every rule suite, sharing one server for each database. Choose one with `-t "Waves"`. */

import { createLog } from "@wardwave/server";
import { afterEach, describe, expect } from "vitest";
import { forEachDatabase, hasPostgres, sharedStandIn } from "../support/suites";
import { administratorRoutes } from "./administrator-routes";
import { alwaysTrue } from "./always-true";
import { cancelling } from "./cancelling";
import { decisions } from "./decisions";
import { edits } from "./edits";
import { errorsAndLimits } from "./errors-and-limits";
import { lostEligibility } from "./lost-eligibility";
import { messages } from "./messages";
import { offers } from "./offers";
import { personalRoutes } from "./personal-routes";
import { publishing } from "./publishing";
import { races } from "./races";
import { releases } from "./releases";
import { reminders } from "./reminders";
import { requests } from "./requests";
import { severalHospitals } from "./several-hospitals";
import { times } from "./times";
import { verification } from "./verification";
import { waves } from "./waves";

const ON_BOTH_DATABASES = {
  "Always true": alwaysTrue,
  Races: races,
  "Personal routes": personalRoutes,
  "Administrator routes": administratorRoutes,
};

/** On PostgreSQL where there is one. ALL_RULES=1 runs them on the embedded database too. */
const ON_ONE_DATABASE = {
  Verification: verification,
  "Lost eligibility": lostEligibility,
  Publishing: publishing,
  Waves: waves,
  Requests: requests,
  Decisions: decisions,
  Edits: edits,
  Offers: offers,
  Releases: releases,
  Cancelling: cancelling,
  "Several hospitals": severalHospitals,
  Reminders: reminders,
  Messages: messages,
  Times: times,
  "Errors and limits": errorsAndLimits,
};

// A timer that fails only logs, so the log is the one place where a test can notice it.
const errors: string[] = [];
const log = createLog("error", { write: (line) => errors.push(line) });
afterEach(() => {
  expect(errors.splice(0).filter((line) => !line.includes("provoked_failure"))).toEqual([]);
});

// The suites only move the clock forward, and leave it well short of the dates in 2032 they use.
const now = "2028-01-03T09:00:00Z";

forEachDatabase((database) => {
  const server = sharedStandIn({ database, log, now, settings: { DEFAULT_COUNTRY: "GB" } });
  const runsAll = database === "postgres" || !hasPostgres || process.env.ALL_RULES === "1";
  const suites = { ...ON_BOTH_DATABASES, ...(runsAll && ON_ONE_DATABASE) };
  for (const [name, suite] of Object.entries(suites)) describe(name, () => suite(server));
});
