/** Whole records for unit tests, which name only the fields that matter to them. */

import type { Commitment, OfferedShift, ShiftRequest } from "@wardwave/schemas";

type ShiftOverrides = Partial<Omit<OfferedShift, "hospital" | "list">> & {
  hospital?: Partial<OfferedShift["hospital"]>;
  list?: Partial<OfferedShift["list"]>;
};

/** A week before the shift. */
export const NOW = "2032-07-11T09:00:00.000Z";

export function aShift({ hospital, list, ...fields }: ShiftOverrides = {}): OfferedShift {
  return {
    id: "shift",
    list_id: "list",
    skill_id: "anaesthetics",
    starts_at: "2032-07-18T06:30:00.000Z",
    ends_at: "2032-07-18T14:30:00.000Z",
    ward: "Theatre 4",
    rate_note: "£110/h",
    notes: null,
    slots: 2,
    filled: 0,
    status: "open",
    version: 1,
    created_at: NOW,
    changed_at: null,
    skill: { id: "anaesthetics", name: "Anaesthetics" },
    invite: { wave: "wider", seen_at: NOW, passed_at: null },
    my_request: null,
    blocked_by: null,
    clash_shift_id: null,
    instant: false,
    is_new: false,
    was: null,
    ...fields,
    hospital: {
      id: "northgate",
      name: "Northgate",
      timezone: "Europe/London",
      phone: null,
      address: null,
      report_to: null,
      ...hospital,
    },
    list: {
      id: fields.list_id ?? "list",
      posting_id: "posting",
      hospital_id: "northgate",
      title: "Theatres",
      deadline: "2032-07-17T16:00:00.000Z",
      status: "open",
      wider_wave_at: null,
      instant_booking: "off",
      created_by: "administrator",
      published_at: NOW,
      version: 1,
      seq: 1,
      ...list,
    },
  };
}

export function aRequest(fields: Partial<ShiftRequest> = {}): ShiftRequest {
  return {
    id: "request",
    shift_id: "shift",
    user_id: "professional",
    status: "pending",
    created_at: NOW,
    confirmed_at: null,
    decided_at: null,
    note: null,
    cause: null,
    reason: null,
    unacknowledged: false,
    blocked_by: null,
    ...fields,
  };
}

export function aCommitment(
  starts_at: string,
  ends_at: string,
  status: Commitment["status"] = "confirmed",
): Commitment {
  return {
    shift_id: starts_at,
    status,
    starts_at,
    ends_at,
    ward: "ICU",
    hospital_name: "Riverside",
    timezone: "Europe/London",
  };
}
