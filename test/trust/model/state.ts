/** Everything stored about some hospitals and people, read in one statement and so at one instant. */

import { type Database, rowsOf, uuids } from "@wardwave/db";
import { sql } from "drizzle-orm";

export async function readState(db: Database, { hospitals, people }) {
  const among = (column: string, records) =>
    sql`${sql.raw(column)} = any(${uuids(records.map(({ id }) => id))})`;
  const here = among("hospital_id", hospitals);
  const theirs = among("user_id", people);
  // Ids are random, so rows are ordered by something that a replay of the same seed repeats.
  const place = (column: string, records) =>
    sql`array_position(${uuids(records.map(({ id }) => id))}, ${sql.raw(column)})`;
  const tables = {
    users: sql`users where ${among("id", people)} order by id`,
    links: sql`admin_hospitals where ${here} order by admin_id, hospital_id`,
    rights: sql`admitting_rights where ${here}
      order by ${place("user_id", people)}, ${place("hospital_id", hospitals)}`,
    skills: sql`user_skills where ${theirs} order by user_id, skill_id`,
    groups: sql`preferred_groups where ${here} order by name`,
    members: sql`group_members where ${theirs} order by group_id, user_id`,
    lists: sql`shift_lists where ${here} order by created_at, position`,
    steps: sql`wave_steps where list_id in (select id from shift_lists where ${here}) order by seq`,
    shifts: sql`shifts where ${here} order by created_at, ward, id`,
    invites: sql`invites where ${theirs} order by sent_at, ${place("user_id", people)},
      (select (created_at, position) from shift_lists where id = list_id)`,
    requests: sql`shift_requests where ${here} order by seq`,
    notifications: sql`notifications where ${theirs} order by seq`,
    deliveries: sql`deliveries
      where notification_id in (select id from notifications where ${theirs}) order by id`,
    history: sql`history where ${here} order by id`,
  };
  const fields = Object.entries(tables).map(
    ([name, rows]) =>
      sql`${name}::text, array(select to_json(each) from (select * from ${rows}) each)`,
  );
  const [{ state }] = await rowsOf<{ state: string }>(
    db,
    sql`select json_build_object(${sql.join(fields, sql`, `)})::text as state`,
  );
  return JSON.parse(state, (key, value) =>
    value && /(^|_)at$|^deadline$/.test(key) ? Date.parse(value) : value,
  );
}

export function byId(rows, id) {
  return rows.find((row) => row.id === id);
}

/** The rows that have all of these values. */
export function where(rows, values) {
  const wanted = Object.entries(values);
  return rows.filter((row) => wanted.every(([field, value]) => row[field] === value));
}

export function has(rows, values) {
  return where(rows, values).length > 0;
}
