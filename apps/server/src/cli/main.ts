#!/usr/bin/env node
/** The `wardwave` program. Any failure is one line on standard error. */

import { safeMessage } from "../log";
import { createProgram, failureLine } from "./program";

try {
  await createProgram().parseAsync();
} catch (error) {
  // A SENDERS module may hold a connection that would keep the process alive.
  process.stderr.write(failureLine(safeMessage(error)), () => process.exit(1));
}
