/**
 * When a shift can be requested or confirmed. Writes refuse with these fragments and reads predict
 * with them, so the two cannot disagree. Each names the tables that it needs in scope.
 */

import { type ConfirmRefusal, LIMITS, type RequestRefusal } from "@wardwave/schemas";
import { type SQL, sql } from "drizzle-orm";
import { isEligible, isInvited, isOpenAndAhead } from "./eligibility";
import { isoText, type Operand } from "./sql";

/** Needs `shift_requests`. */
export const isActive = sql<boolean>`shift_requests.status in ('pending', 'confirmed')`;

/** Bounds how early an overlapping shift can start, so that an index skips a person's past. */
export const LONGEST_SHIFT = sql.raw(`interval '${LIMITS.shiftHours} hours'`);

function overlapping(userId: Operand, shiftId: SQL, span: SQL): SQL {
  return sql`select booked.shift_id from shift_requests booked
    where booked.user_id = ${userId} and booked.status = 'confirmed' and booked.shift_id <> ${shiftId}
      and booked.starts_at < ${span}.ends_at and booked.ends_at > ${span}.starts_at
      and booked.starts_at > ${span}.starts_at - ${LONGEST_SHIFT}`;
}

/** The id of another confirmed shift of theirs at the same time, or null. Needs `shifts`. */
export function clashingShift(userId: Operand): SQL<string | null> {
  return sql`(${overlapping(userId, sql`shifts.id`, sql`shifts`)} limit 1)`;
}

/** The requester is confirmed elsewhere at the same time. Needs `shift_requests`. */
export const isBlockedByOverlap = sql<boolean>`exists (${overlapping(
  sql`shift_requests.user_id`,
  sql`shift_requests.shift_id`,
  sql`shift_requests`,
)})`;

/** The requester would be, if the shift had these times. Needs `shift_requests`. */
export function wouldOverlap(startsAt: string, endsAt: string): SQL<boolean> {
  return sql`exists (
    select from (select ${startsAt}::timestamptz starts_at, ${endsAt}::timestamptz ends_at) moved
    where exists (${overlapping(sql`shift_requests.user_id`, sql`shift_requests.shift_id`, sql`moved`)})
  )`;
}

/** Needs `shift_requests`. */
export const isWaitingForDecision = sql<boolean>`(
  shift_requests.status = 'pending' and not ${isBlockedByOverlap}
)`;

/** The deadline counts whether or not its timer has run. Needs `shift_lists`. */
export function isTakingRequests(now: Operand): SQL<boolean> {
  return sql`(shift_lists.status in ('preferred', 'open') and shift_lists.deadline > ${now})`;
}

/** For someone with no active request on the shift. Needs `shifts` and `shift_lists`. */
export function requestRefusal(userId: Operand, now: Operand): SQL<RequestRefusal | null> {
  return sql`case
    when not ${isEligible(userId)} then 'not_eligible'
    when shifts.status = 'filled' then 'full'
    when not (${isOpenAndAhead(now)} and ${isTakingRequests(now)} and ${isInvited(userId)})
      then 'not_open'
    when ${clashingShift(userId)} is not null then 'overlap'
  end`;
}

/** The shift's terms, in the form that requests and views keep them. Needs `shifts`. */
export const currentTerms = sql`jsonb_build_object(
  'starts_at', ${isoText(sql`shifts.starts_at`)}, 'ends_at', ${isoText(sql`shifts.ends_at`)},
  'ward', shifts.ward, 'rate_note', shifts.rate_note, 'notes', shifts.notes
)`;

/** Needs `shift_requests` and `shifts`. */
export const isUnacknowledged = sql<boolean>`(
  ${isActive} and shift_requests.agreed_terms <> ${currentTerms}
)`;

/** A new ward or new notes are told, but only times and rate hold up a confirm. */
const lacksAgreement = sql`(
  shift_requests.agreed_terms - 'ward' - 'notes' <> ${currentTerms} - 'ward' - 'notes'
)`;

/**
 * A request lapses when its shift starts, whether or not that timer has run; an assignment can be
 * made until it ends. Needs `shift_requests` and `shifts`.
 */
export function confirmRefusal(
  now: Operand,
  lapsesAt: "starts_at" | "ends_at" = "starts_at",
): SQL<ConfirmRefusal | null> {
  return sql`case
    when shifts.filled >= shifts.slots then 'full'
    when shift_requests.status <> 'pending' or shifts.${sql.raw(lapsesAt)} <= ${now}
      then 'not_pending'
    when not ${isEligible(sql`shift_requests.user_id`)} then 'not_eligible'
    when ${isBlockedByOverlap} then 'overlap'
    when ${lacksAgreement} then 'unacknowledged'
  end`;
}

/** Everyone declined or released on this shift, or on the one it is the rest of. Needs `shifts`. */
export const turnedDown = sql`select earlier.user_id from shift_requests earlier
  where earlier.shift_id = any(array[shifts.id, shifts.rest_of_id])
    and (earlier.cause = 'released' or (earlier.status = 'declined' and earlier.cause = 'decision'))`;

/** Needs `shifts`. */
export function wasTurnedDown(userId: Operand): SQL<boolean> {
  return sql`exists (${turnedDown} and earlier.user_id = ${userId})`;
}

/** Needs `shifts`, `shift_lists` and the person's row of `invites`, which may be outer-joined. */
export const booksInstantly = sql<boolean>`(case shift_lists.instant_booking
  when 'off' then false
  when 'preferred' then invites.wave is not distinct from 'preferred'
  else invites.id is not null
end and not ${wasTurnedDown(sql`invites.user_id`)})`;
