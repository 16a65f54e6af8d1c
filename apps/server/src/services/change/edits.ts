/** What all edits have in common: a repeat changes nothing, and nobody overwrites unseen work. */

import { isDeepStrictEqual } from "node:util";
import { Refusal } from "../../refusal";

export interface Saved {
  id: string;
  /** False when the call was a repeat. */
  isNew: boolean;
}

/** The wanted values that differ from the stored ones, or null when there are none. */
export function differences<Wanted extends object>(
  stored: object,
  wanted: Wanted,
): Partial<Wanted> | null {
  const entries = Object.entries(wanted).filter(
    ([field, value]) =>
      value !== undefined && !isDeepStrictEqual(value, Reflect.get(stored, field)),
  );
  return entries.length > 0 ? (Object.fromEntries(entries) as Partial<Wanted>) : null;
}

export function stale(what: string): Refusal {
  return new Refusal("stale", `This ${what} has changed since you last saw it.`);
}

export function requireVersion(
  stored: { version: number },
  seen: number | undefined,
  what: string,
): void {
  if (seen !== undefined && seen !== stored.version) throw stale(what);
}

export function requireNotCancelled(stored: { status: string }, what: string): void {
  if (stored.status === "cancelled") throw new Refusal("not_open", `This ${what} is cancelled.`);
}
