/** Seeded choices of records and values: mostly ones that a call will accept, and sometimes not. */

import { randomUUID } from "node:crypto";
import { HOUR, iso } from "@wardwave/core";
import fc from "fast-check";
import { byId, where } from "../model/state";

export class NothingToChoose extends Error {}

/** `hour` can be short, for servers whose clock cannot be moved. */
export function createChooser({ region, state, now, seed, hour = HOUR }) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 97 });
  let rolled = 0;
  const below = (limit: number) => rolls[rolled++ % rolls.length] % limit;
  const chance = (percent: number) => below(100) < percent;

  function one(rows, suits = (_row) => true) {
    const pool = chance(88) ? rows.filter(suits) : rows;
    if (pool.length === 0) throw new NothingToChoose();
    return pool[below(pool.length)];
  }

  /** On the hour, so that shifts often meet end to end and timers fall due together. */
  const inHours = (least: number, most: number) =>
    iso((Math.floor(now / hour) + least + below(most - least + 1)) * hour);
  const text = (word: string) => `${word} ${below(1_000_000)}`;
  const groupAt = (hospital_id) => [one(where(state.groups, { hospital_id })).id];

  function span() {
    const starts_at = inHours(chance(5) ? -2 : 2, 36);
    return { starts_at, ends_at: iso(Date.parse(starts_at) + one([4, 8, 12]) * hour) };
  }

  const shift = () => ({
    id: randomUUID(),
    ward: text("Ward"),
    skill_id: one(region.skills).id,
    slots: one([1, 1, 2, 3]),
    ...span(),
  });
  const shifts = () => Array.from({ length: 1 + below(3) }, shift);
  const instantBooking = () => one(["off", "off", "off", "preferred", "everyone"]);

  function managerOf({ hospital_id }) {
    const local = region.admins[region.hospitals.findIndex(({ id }) => id === hospital_id)];
    return one([region.chief, local]);
  }

  return {
    ...region,
    state,
    now,
    chance,
    one,
    inHours,
    text,
    span,
    shift,
    shifts,
    groupAt,
    instantBooking,
    managerOf,
    someIds: (rows) => rows.filter(() => chance(80)).map(({ id }) => id),
    ownerOf: ({ user_id }) => byId(region.people, user_id),
    /** The start of an administrator's call on a record. */
    manage: (record) => ({ as: managerOf(record), id: record.id }),
    versionOf: ({ version }) => (chance(92) ? version : version - 1),
    heading: () => ({
      title: text("List"),
      deadline: inHours(6, 40),
      instant_booking: instantBooking(),
    }),
    sections: () =>
      one([region.hospitals, region.hospitals, [one(region.hospitals)]]).map(({ id }) => ({
        hospital_id: id,
        shifts: shifts(),
      })),
    plan({ hospital_id }) {
      if (chance(35)) return { wide: true };
      return {
        groups: groupAt(hospital_id),
        later: chance(70) ? [{ groups: groupAt(hospital_id), at: inHours(1, 4) }] : [],
        wider_wave_at: chance(60) ? inHours(4, 8) : null,
      };
    },
  };
}
