/** Whole records as an administrator sees them, for unit tests. */

import type { ListSummary, ManagedShift, ReviewedRequest } from "@wardwave/schemas";
import { aRequest, aShift } from "./records";

export function aRequester(name: string, fields: Partial<ReviewedRequest> = {}): ReviewedRequest {
  return {
    ...aRequest({ id: name, user_id: name }),
    user: { id: name, name, email: `${name}@example.org`, mobile: null, reg_number: null },
    skills: ["Anaesthetics"],
    groups: [],
    wave: "wider",
    shifts_worked: 0,
    rest_before_minutes: null,
    rest_after_minutes: null,
    eligible: true,
    failed_channels: [],
    ...fields,
  };
}

export function aManagedShift(fields: Partial<ManagedShift> = {}): ManagedShift {
  return { ...aShift(), reposted: 0, requests: [], ...fields };
}

export function aListSummary(fields: Partial<ListSummary> = {}): ListSummary {
  const { list, hospital, starts_at } = aShift();
  return {
    ...list,
    hospital,
    slots: 2,
    filled: 0,
    pending: 0,
    shift_count: 1,
    first_starts_at: starts_at,
    next_gap_at: starts_at,
    next_wave_at: null,
    ...fields,
  };
}
