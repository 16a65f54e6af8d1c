/** Creates and publishes a list of one shift in a single step. */

import {
  fittedOutline,
  planFromOutline,
  reusableOutline,
  urgentTitle,
  WIDE_OUTLINE,
} from "@wardwave/core";
import type { UrgentCover } from "@wardwave/schemas";
import { invalid } from "../../refusal";
import type { Act } from "../change/change";
import type { Saved } from "../change/edits";
import { lockManagedList } from "../change/locks";
import { createList } from "./drafts";
import { updateList } from "./list-state";
import { publishLists } from "./publish";
import { lastUrgentPlans } from "./urgent-options";

export async function postUrgentCover(
  change: Act,
  { shift, plan, ...cover }: UrgentCover & { shift: { rest_of_id?: string } },
): Promise<Saved> {
  const { hospital_id, title = urgentTitle(shift.ward), deadline = shift.starts_at } = cover;
  const saved = await createList(change, { ...cover, title, deadline, shifts: [shift] });
  if (!saved.isNew) return saved;

  const list = await lockManagedList(change, saved.id);
  const { tx, now } = change;
  if (shift.starts_at <= now)
    throw invalid("shift.starts_at", "This start time has already passed");
  const outline = plan ?? (await lastUrgentPlans(tx, [hospital_id]))[hospital_id] ?? WIDE_OUTLINE;
  // Nobody chose a repost's plan, so it does not become the hospital's usual one.
  await updateList(change, list, {
    urgent: true,
    plan: shift.rest_of_id ? null : reusableOutline(outline, now),
  });
  await publishLists(change, [
    { list, plan: planFromOutline(fittedOutline(outline, now, deadline), now), path: "" },
  ]);
  return saved;
}
