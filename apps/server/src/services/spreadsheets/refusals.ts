/** Why a whole file cannot be read. */

import { counted } from "@wardwave/core";
import { LIMITS } from "@wardwave/schemas";
import { invalid, type Refusal } from "../../refusal";

/** Over all of a file's sheets, with blanks. Far more than the largest import needs. */
export const FILE_LIMITS = { rows: 100_000, cells: 250_000, sheets: 100 } as const;

export function unreadable(message: string): Refusal {
  return invalid("file", message);
}

export function oversized(): Refusal {
  return unreadable(
    `This file has too many rows, columns or sheets. An import holds at most ${counted(LIMITS.shiftsPerPosting, "shift")}: copy them to a new file.`,
  );
}
