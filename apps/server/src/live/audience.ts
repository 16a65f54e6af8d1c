/**
 * Works out which of this process's sessions may hear some news. It asks the database each time,
 * so a token, role, invite or skill that has been withdrawn stops working at once.
 */

import { iso } from "@wardwave/core";
import { rowsOf, uuids } from "@wardwave/db";
import { type SQL, sql } from "drizzle-orm";
import { isLiveSession } from "../services/accounts/sessions";
import type { ServiceContext } from "../services/context";

export interface Subjects {
  /** The sessions of people who have news of their own. */
  addressed: number[];
  hospitalIds: string[];
  listIds: string[];
  /** The skills of the shifts that changed on those lists. */
  skillIds: string[];
}

/** Sessions that hear the same thing: a person's, a hospital's administrators', or invitees'. */
export interface Listeners {
  /** The id of the user, hospital or list. */
  subject: string;
  /** For invitees, which of the skills asked about they have verified. */
  skill_ids: string[];
  session_ids: number[];
}

function among(sessionIds: number[]): SQL {
  return sql`sessions.id = any(${sql.param(sessionIds)}::bigint[])`;
}

export function findListeners(
  { db, clock }: ServiceContext,
  connected: number[],
  { addressed, hospitalIds, listIds, skillIds }: Subjects,
): Promise<Listeners[]> {
  const live = isLiveSession(iso(clock.now()));
  return rowsOf(
    db,
    sql`
      select subject, to_json(skill_ids) as skill_ids, json_agg(id) as session_ids from (
        select sessions.id, sessions.user_id as subject, '{}'::uuid[] as skill_ids
        from sessions where ${among(addressed)} and ${live}
        union all
        select sessions.id, link.hospital_id, '{}'
        from admin_hospitals link join sessions on sessions.user_id = link.admin_id
        where link.hospital_id = any(${uuids(hospitalIds)}) and ${live}
        union all
        select sessions.id, invites.list_id, array(
          select skill_id from user_skills
          where user_id = sessions.user_id and status = 'verified'
            and array_position(${uuids(skillIds)}, skill_id) is not null
          order by skill_id)
        from sessions join invites on invites.user_id = sessions.user_id
        where invites.list_id = any(${uuids(listIds)})
          and ${among(listIds.length > 0 ? connected : [])} and ${live}
      ) hearing
      group by subject, hearing.skill_ids`,
  );
}
