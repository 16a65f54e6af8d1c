/** How hard these tests try. `--mode long` runs the long forms, each time from a new seed. */

import { randomInt } from "node:crypto";
import { HOUR, MINUTE } from "@wardwave/core";

export const isLong = import.meta.env.MODE === "long";
export const seed = Number(process.env.TEST_SEED ?? (isLong ? randomInt(2 ** 31) : 2032));
export const timeout = isLong ? HOUR : 5 * MINUTE;
