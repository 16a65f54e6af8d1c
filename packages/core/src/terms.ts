/** What changed in a shift's terms, old beside new. */

import type { Terms } from "@wardwave/schemas";
import { millis, type Span } from "./durations";
import { spanLabel } from "./time-labels";

export interface TermChange {
  label: "Times" | "Ward" | "Rate" | "Notes";
  was: string;
  now: string;
}

const TEXT_TERMS = [
  ["Ward", "ward"],
  ["Rate", "rate_note"],
  ["Notes", "notes"],
] as const;

export function sameSpan(one: Span, other: Span): boolean {
  return (
    millis(one.starts_at) === millis(other.starts_at) &&
    millis(one.ends_at) === millis(other.ends_at)
  );
}

export function termsOf({ starts_at, ends_at, ward, rate_note, notes }: Terms): Terms {
  return { starts_at, ends_at, ward, rate_note, notes };
}

export function termChanges(before: Terms, after: Terms, zone: string): TermChange[] {
  const changes: TermChange[] = sameSpan(before, after)
    ? []
    : [{ label: "Times", was: spanLabel(before, zone), now: spanLabel(after, zone) }];
  for (const [label, field] of TEXT_TERMS) {
    if (before[field] !== after[field]) {
      changes.push({ label, was: before[field] ?? "none", now: after[field] ?? "none" });
    }
  }
  return changes;
}
