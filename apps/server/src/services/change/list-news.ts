/** Numbers each touched list's live event, and reads its payload inside the transaction. */

import { shiftLists } from "@wardwave/db";
import type { ShiftNews } from "@wardwave/schemas";
import { sql } from "drizzle-orm";
import { someIds, statement } from "../statement";
import type { Change } from "./change";
import type { ListNews } from "./news";

type Row = Omit<ListNews, "adminsOnly" | "shifts"> & {
  shifts: (ShiftNews & { skill_id: string })[];
};

const numberNews = statement<Record<"listIds" | "shiftIds" | "wholeLists", string[]>, Row[]>(
  (tx, { listIds, shiftIds, wholeLists }) =>
    tx
      .update(shiftLists)
      .set({ seq: sql`seq + 1` })
      .where(sql`id = any(${someIds(listIds)})`)
      .returning({
        list_id: shiftLists.id,
        hospital_id: shiftLists.hospital_id,
        seq: shiftLists.seq,
        status: shiftLists.status,
        list_version: shiftLists.version,
        shifts: sql<Row["shifts"]>`(select coalesce(json_agg(news), '[]') from (
          select id, slots, filled, status, version, skill_id from shifts
          where list_id = shift_lists.id
            and (id = any(${someIds(shiftIds)}) or shift_lists.id = any(${someIds(wholeLists)}))
        ) news)`,
      }),
);

export async function saveListNews({ tx, touched }: Change): Promise<ListNews[]> {
  if (touched.size === 0) return [];
  const shiftIds = [...touched.values()].flatMap((touch) => [...touch.formerSkills.keys()]);
  const wholeLists = [...touched].filter(([, touch]) => touch.allShifts).map(([id]) => id);

  const rows = await numberNews(tx, { listIds: [...touched.keys()], shiftIds, wholeLists });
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
