/** What the server should answer, worked out from stored rows with none of the server's code. */

import { byId, has, where } from "./state";

export const isActive = ({ status }) => status === "pending" || status === "confirmed";
export const isLive = ({ status }) => status === "preferred" || status === "open";
export const overlap = (one, other) =>
  one.starts_at < other.ends_at && other.starts_at < one.ends_at;

export function isEligible(state, user_id, { list_id, skill_id }) {
  const { hospital_id } = byId(state.lists, list_id);
  return (
    has(state.skills, { user_id, skill_id, status: "verified" }) &&
    has(state.rights, { user_id, hospital_id, status: "verified" })
  );
}

export function openShifts(state, user_id, now) {
  return state.shifts.filter(
    (shift) =>
      isEligible(state, user_id, shift) &&
      has(state.invites, { user_id, list_id: shift.list_id }) &&
      isLive(byId(state.lists, shift.list_id)) &&
      shift.status === "open" &&
      shift.starts_at > now,
  );
}

/** A wave that has gone out includes them. */
export function isReached(state, user_id, list) {
  const groups = where(state.steps, { list_id: list.id }).flatMap((step) =>
    step.sent_at ? step.group_ids : [],
  );
  return (
    list.status === "open" || groups.some((group_id) => has(state.members, { group_id, user_id }))
  );
}

export function isBusy(state, user_id, shift) {
  return where(state.requests, { user_id, status: "confirmed" }).some(
    ({ shift_id }) => shift_id !== shift.id && overlap(shift, byId(state.shifts, shift_id)),
  );
}

/** They were declined or released on one of the list's shifts, or on a shift that it continues. */
export function wasTurnedDown(state, user_id, list_id) {
  const shiftIds = where(state.shifts, { list_id }).flatMap((shift) => [
    shift.id,
    shift.rest_of_id,
  ]);
  return where(state.requests, { user_id }).some(
    ({ shift_id, status, cause }) =>
      shiftIds.includes(shift_id) &&
      (cause === "released" || (status === "declined" && cause === "decision")),
  );
}

/** "ok" or the refusal, for the two calls that book people. */
export const expectedOutcome = {
  requestShift(state, { as, body }, now) {
    const shift = byId(state.shifts, body.shift_id);
    if (where(state.requests, { user_id: as.id, shift_id: shift.id }).some(isActive)) return "ok";
    if (!isEligible(state, as.id, shift)) return "not_eligible";
    if (shift.status === "filled") return "full";
    if (!openShifts(state, as.id, now).includes(shift)) return "not_open";
    if (byId(state.lists, shift.list_id).deadline <= now) return "not_open";
    if (isBusy(state, as.id, shift)) return "overlap";
    return body.version === shift.version ? "ok" : "stale";
  },
  confirmRequest(state, { id, body }, _now) {
    const { status, user_id, shift_id, agreed_terms } = byId(state.requests, id);
    const shift = byId(state.shifts, shift_id);
    if (status === "confirmed") return "ok";
    if (shift.filled === shift.slots) return "full";
    if (status !== "pending") return "not_pending";
    if (!isEligible(state, user_id, shift)) return "not_eligible";
    if (isBusy(state, user_id, shift)) return "overlap";
    const seen = ["starts_at", "ends_at", "rate_note"].every(
      (is) => agreed_terms[is] === shift[is],
    );
    return seen || body.agreed ? "ok" : "unacknowledged";
  },
};
