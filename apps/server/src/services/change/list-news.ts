/** Numbers each touched list's live event, and reads its payload inside the transaction. */

import { rowsOf, uuids } from "@wardwave/db";
import type { ShiftNews } from "@wardwave/schemas";
import { sql } from "drizzle-orm";
import type { Change } from "./change";
import type { ListNews } from "./news";

type Row = Omit<ListNews, "adminsOnly" | "shifts"> & {
  shifts: (ShiftNews & { skill_id: string })[];
};

export async function saveListNews({ tx, touched }: Change): Promise<ListNews[]> {
  if (touched.size === 0) return [];
  const shiftIds = [...touched.values()].flatMap((touch) => [...touch.formerSkills.keys()]);
  const wholeLists = [...touched].filter(([, touch]) => touch.allShifts).map(([id]) => id);

  const rows = await rowsOf<Row>(
    tx,
    sql`update shift_lists set seq = seq + 1 where id = any(${uuids([...touched.keys()])})
      returning id as list_id, hospital_id, seq, status, version as list_version, (
        select coalesce(json_agg(news), '[]') from (
          select id, slots, filled, status, version, skill_id from shifts
          where list_id = shift_lists.id
            and (id = any(${uuids(shiftIds)}) or list_id = any(${uuids(wholeLists)}))
        ) news
      ) as shifts`,
  );
  return rows.map((row) => {
    const touch = touched.get(row.list_id);
    return {
      ...row,
      adminsOnly: touch?.adminsOnly ?? true,
      shifts: row.shifts.map(({ skill_id, ...shift }) => ({
        ...shift,
        skill_ids: [...new Set([skill_id, touch?.formerSkills.get(shift.id) ?? skill_id])],
      })),
    };
  });
}
