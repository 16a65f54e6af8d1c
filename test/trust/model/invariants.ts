/** What is true of the stored rows at every instant. Each rule gives the rows that break it. */

import { CHANNELS } from "@wardwave/schemas";
import { isActive, isBusy, isEligible, isLive, isReached, wasTurnedDown } from "./expected";
import { byId, has, where } from "./state";

/** The keys that occur more often in `found` than in `allowed`. */
export function excess(found: unknown[][], allowed: unknown[][]) {
  const left = new Map<string, number>();
  for (const key of allowed.map(String)) left.set(key, (left.get(key) ?? 0) + 1);
  return found.map(String).filter((key) => left.set(key, (left.get(key) ?? 0) - 1).get(key) < 0);
}

function repeats(keys: unknown[][]) {
  return excess(
    keys,
    [...new Set(keys.map(String))].map((key) => [key]),
  );
}

export function mismatches(found: unknown[][], expected: unknown[][]) {
  return [
    ...excess(found, expected).map((key) => `extra: ${key}`),
    ...excess(expected, found).map((key) => `missing: ${key}`),
  ];
}

/** A person and a shift for each time that one was told of the other. */
export function told(notifications, kind: string) {
  return where(notifications, { kind }).flatMap(({ user_id, shift_ids }) =>
    shift_ids.map((shift_id) => [user_id, shift_id]),
  );
}

export const personAndShift = ({ user_id, shift_id }) => [user_id, shift_id];

const BOOKINGS = {
  "filled is between 0 and slots": ({ shifts }) =>
    shifts.filter(({ filled, slots }) => filled < 0 || filled > slots),

  "nobody holds two confirmed shifts that overlap": (state) =>
    where(state.requests, { status: "confirmed" }).filter(({ user_id, shift_id }) =>
      isBusy(state, user_id, byId(state.shifts, shift_id)),
    ),

  "a person has one active request per shift": ({ requests }) =>
    repeats(requests.filter(isActive).map(personAndShift)),

  "filled equals the confirmed requests": ({ shifts, requests }) =>
    shifts.filter(
      ({ id, filled }) => filled !== where(requests, { shift_id: id, status: "confirmed" }).length,
    ),

  "a filled or cancelled shift has no pending request": ({ shifts, requests }) =>
    where(requests, { status: "pending" }).filter(
      ({ shift_id }) => byId(shifts, shift_id).status !== "open",
    ),

  "a shift's status follows its counts": ({ shifts }) =>
    shifts.filter(({ status, filled, slots }) =>
      status === "cancelled" ? filled > 0 : (status === "filled") !== (filled === slots),
    ),

  "only an eligible person has a pending request": (state, now) =>
    where(state.requests, { status: "pending" }).filter(
      ({ user_id, shift_id, starts_at }) =>
        starts_at > now && !isEligible(state, user_id, byId(state.shifts, shift_id)),
    ),
};

const WAVES = {
  "a person has one invite per list": ({ invites }) =>
    repeats(invites.map(({ user_id, list_id }) => [user_id, list_id])),

  "a list's status follows its shifts": ({ lists, shifts }, now) =>
    lists.filter((list) => {
      const own = where(shifts, { list_id: list.id });
      if (list.status === "cancelled") return own.some(({ status }) => status !== "cancelled");
      const hasRoom = has(own, { status: "open" });
      return list.status === "closed" ? hasRoom && list.deadline > now : isLive(list) && !hasRoom;
    }),

  "everyone eligible whom a wave has reached holds an invite": (state, now) =>
    where(state.shifts, { status: "open" }).flatMap((shift) => {
      const list = byId(state.lists, shift.list_id);
      if (!isLive(list) || list.deadline <= now || shift.starts_at <= now) return [];
      return state.users
        .filter(({ id }) => isEligible(state, id, shift) && isReached(state, id, list))
        .map(({ id }) => ({ user_id: id, list_id: list.id }))
        .filter((invite) => !has(state.invites, invite));
    }),

  "a list is published once and opened once": ({ lists, history }) =>
    mismatches(
      history
        .filter(({ action }) => action === "published" || action === "opened")
        .map(({ list_id, action }) => [list_id, action]),
      lists.flatMap((list) =>
        ["published", "opened"].filter((is) => list[`${is}_at`]).map((action) => [list.id, action]),
      ),
    ),
};

const NOTIFICATIONS = {
  "each confirmation is told once": ({ notifications, requests }) =>
    mismatches(
      told(notifications, "confirmed"),
      requests.filter(({ confirmed_at }) => confirmed_at).map(personAndShift),
    ),

  "each decline and cancellation is told once": ({ notifications, requests }) =>
    ["declined", "cancelled"].flatMap((status) =>
      mismatches(told(notifications, status), where(requests, { status }).map(personAndShift)),
    ),

  "each request is told once to each administrator": ({ notifications, history, links }) =>
    mismatches(
      told(notifications, "request_received"),
      history
        .filter(({ action }) => action === "requested" || action === "confirmed")
        .filter(({ actor_id, user_id }) => actor_id === user_id)
        .flatMap(({ hospital_id, shift_id }) =>
          where(links, { hospital_id }).map(({ admin_id }) => [admin_id, shift_id]),
        ),
    ),

  "each verification is told once": ({ notifications, history, users }) =>
    mismatches(
      where(notifications, { kind: "verification" })
        .filter(({ user_id }) => byId(users, user_id).role === "professional")
        .map(({ user_id }) => [user_id]),
      history
        .filter(({ action }) => action === "verified" || action === "rejected")
        .map(({ user_id }) => [user_id]),
    ),

  // Someone who has called in sick is invited in silence, not asked to cover their own shift.
  "each invite comes with a notification": (state) => {
    const sent = where(state.notifications, { kind: "invite" });
    return state.invites.filter(
      ({ user_id, list_id, sent_at }) =>
        !has(sent, { user_id, created_at: sent_at }) && !wasTurnedDown(state, user_id, list_id),
    );
  },

  "each invitation comes of one invite or one offer": (state) =>
    excess(
      where(state.notifications, { kind: "invite" }).map((sent) => [
        sent.user_id,
        sent.list_id,
        sent.created_at,
      ]),
      [
        ...state.invites.map(({ user_id, list_id, sent_at }) => [user_id, list_id, sent_at]),
        ...where(state.history, { action: "offered" }).flatMap(({ list_id, at }) =>
          where(state.invites, { list_id }).map(({ user_id }) => [user_id, list_id, at]),
        ),
      ],
    ),

  "no reminder goes twice": ({ notifications }) =>
    repeats(
      where(notifications, { kind: "reminder" }).flatMap(
        ({ user_id, list_id, shift_ids, title }) =>
          shift_ids.length > 0
            ? shift_ids.map((shift_id) => [user_id, shift_id])
            : [[user_id, list_id, /everyone has passed/i.test(title)]],
      ),
    ),

  "a channel is queued exactly until it settles": ({ notifications, deliveries }) =>
    mismatches(
      deliveries.map(({ notification_id, channel }) => [notification_id, channel]),
      notifications.flatMap((sent) =>
        CHANNELS.filter((name) => !sent[`${name}_state`]).map((name) => [sent.id, name]),
      ),
    ),
};

/** The rules that are broken, each with the first rows that break it. */
export function broken(rules, ...given) {
  return Object.fromEntries(
    Object.keys(rules)
      .map((rule) => [rule, rules[rule](...given).slice(0, 3)])
      .filter(([, rows]) => rows.length > 0),
  );
}

/** `now` may be any time from when the state was read. */
export function brokenInvariants(state, now = Date.now()) {
  return broken({ ...BOOKINGS, ...WAVES, ...NOTIFICATIONS }, state, now);
}
