/** Says who a change would tell by running the real service and rolling it back. */

import { users, uuids } from "@wardwave/db";
import type { Impact, NotificationKind, Rehearsal } from "@wardwave/schemas";
import { sql } from "drizzle-orm";
import type { Caller } from "../caller";
import type { ServiceContext } from "../context";
import { cancelList, cancelPosting } from "../lists/cancel-list";
import { editList, editPosting } from "../lists/edit-list";
import { composeMessages } from "../messages/notice";
import { releaseRequest } from "../requests/release";
import { addShift } from "../shifts/add-shift";
import { cancelShift } from "../shifts/cancel-shifts";
import { editShift } from "../shifts/edit-shift";
import { offerAgain } from "../shifts/offer";
import type { Act } from "./change";
import { openChange } from "./run-change";

const NAMES_SHOWN = 5;

function perform(change: Act, { action, id, body }: Rehearsal): Promise<unknown> {
  switch (action) {
    case "addShift":
      return addShift(change, id, body);
    case "editShift":
      return editShift(change, id, body);
    case "offerShift":
      return offerAgain(change, id);
    case "cancelShift":
      return cancelShift(change, id, null);
    case "editList":
      return editList(change, id, body);
    case "cancelList":
      return cancelList(change, id, body);
    case "editPosting":
      return editPosting(change, id, body);
    case "cancelPosting":
      return cancelPosting(change, id, body);
    case "releaseRequest":
      return releaseRequest(change, id, body);
  }
}

async function whoIsTold({ tx, notices }: Act): Promise<Impact["told"]> {
  const people = new Map<NotificationKind, string[]>();
  for (const { kind, user_ids } of composeMessages(notices)) {
    people.set(kind, (people.get(kind) ?? []).concat(user_ids));
  }
  const told: Impact["told"] = [];
  for (const [kind, ids] of people) {
    const named = await tx
      .select({ name: users.name })
      .from(users)
      .where(sql`id = any(${uuids(ids.slice(0, NAMES_SHOWN))})`)
      .orderBy(users.name);
    told.push({ kind, count: ids.length, names: named.map(({ name }) => name) });
  }
  return told;
}

export function rehearse(
  context: ServiceContext,
  caller: Caller,
  rehearsal: Rehearsal,
): Promise<Impact> {
  return context.db.transaction(async (tx) => {
    const change = openChange(context, tx, caller);
    await tx.execute(sql`savepoint rehearsal`);
    await perform(change, rehearsal);
    await tx.execute(sql`rollback to savepoint rehearsal`);
    return { told: await whoIsTold(change), deadline_moves_to: change.movedDeadline };
  });
}
