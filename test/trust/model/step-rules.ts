/** What is true of one call taken alone, once the timers and deliveries have caught up with it. */

import { HOUR } from "@wardwave/core";
import { isActive, isEligible, isLive, isReached } from "./expected";
import { broken, excess, mismatches, personAndShift, told } from "./invariants";
import { byId, has, where } from "./state";

const TERMS = ["starts_at", "ends_at", "ward", "rate_note", "notes"];

function added({ before, after }, table: string) {
  const known = new Set(before[table].map(({ id }) => id));
  return after[table].filter(({ id }) => !known.has(id));
}

/** The rows that are new, or differ in one of these fields. */
function altered({ before, after }, table: string, fields: string[]) {
  return after[table].filter((row) =>
    fields.some((field) => byId(before[table], row.id)?.[field] !== row[field]),
  );
}

/** The history that a step's differences call for. */
function dueHistory(step) {
  const { before, after } = step;
  const isDecided = ({ status }) => status !== "pending";
  const isByHand = ({ cause }) => ["decision", "assigned", "instant", "released"].includes(cause);
  const listFields = ["title", "deadline", "instant_booking", "published_at", "version"];
  return [
    ...altered(step, "lists", listFields).map(({ id }) => ({ list_id: id })),
    ...[
      ...altered(step, "shifts", [...TERMS, "slots", "skill_id"]),
      ...where(altered(step, "shifts", ["status"]), { status: "cancelled" }),
    ].map(({ list_id }) => ({ list_id })),
    ...altered(step, "requests", ["status"])
      .filter(isByHand)
      .map(({ shift_id, user_id }) => ({ shift_id, user_id })),
    ...[
      ...altered(step, "rights", ["status"]),
      ...after.skills.filter((claim) => !has(before.skills, claim)),
    ]
      .filter(isDecided)
      .map(({ user_id, status }) => ({ user_id, action: status })),
  ];
}

const RULES = {
  "every publish, edit, decision and verification records who and when": (step) => {
    const recorded = where(added(step, "history"), { actor_id: step.actor?.id, at: step.now });
    return dueHistory(step).filter((entry) => !has(recorded, entry));
  },

  "a change of terms is told once to each person with an active request": (step) =>
    mismatches(
      told(added(step, "notifications"), "changed"),
      altered(step, "shifts", TERMS).flatMap(({ id }) =>
        where(step.after.requests, { shift_id: id }).filter(isActive).map(personAndShift),
      ),
    ),

  "an invite goes only to someone eligible whom a wave has reached": (step) =>
    added(step, "invites").filter(({ user_id, list_id }) => {
      const { after, now } = step;
      const canWork = (shift) => shift.starts_at > now && isEligible(after, user_id, shift);
      return !(
        isReached(after, user_id, byId(after.lists, list_id)) &&
        where(after.shifts, { list_id, status: "open" }).some(canWork)
      );
    }),

  "one action sends a person one invitation at most": (step) => {
    const sent = step.actor ? where(added(step, "notifications"), { kind: "invite" }) : [];
    return sent.filter(({ user_id }) => where(sent, { user_id }).length > 1);
  },

  "no invite or request disappears": ({ before, after }) =>
    ["invites", "requests"].flatMap((table) => added({ before: after, after: before }, table)),

  "nothing cancelled, declined or withdrawn comes back": ({ before, after }) =>
    ["lists", "shifts", "requests"].flatMap((table) =>
      altered({ before, after }, table, ["status"]).filter(({ id }) =>
        ["cancelled", "declined", "withdrawn"].includes(byId(before[table], id)?.status),
      ),
    ),

  "whoever was confirmed 12 hours ahead is reminded then": ({ after, now }) =>
    excess(
      where(after.requests, { status: "confirmed" })
        .filter(({ confirmed_at, starts_at }) => confirmed_at <= starts_at - 12 * HOUR)
        .filter(({ starts_at }) => starts_at - 12 * HOUR <= now && now < starts_at)
        .map(personAndShift),
      told(after.notifications, "reminder"),
    ),

  "nothing that is due is left undone": ({ after, now }) => {
    const live = after.lists.filter(isLive);
    const isDue = (at) => at !== null && at <= now;
    return [
      ...live.filter(({ deadline }) => isDue(deadline)),
      ...where(live, { status: "preferred" }).filter(({ wider_wave_at }) => isDue(wider_wave_at)),
      ...after.steps.filter(
        (step) => !step.sent_at && isDue(step.due_at) && byId(live, step.list_id),
      ),
      ...where(after.requests, { status: "pending" }).filter(({ starts_at }) => isDue(starts_at)),
      ...after.deliveries,
    ];
  },
};

export function brokenStepRules(step) {
  return broken(RULES, step);
}
