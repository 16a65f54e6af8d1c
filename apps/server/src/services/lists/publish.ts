/** Publishes drafts, and takes preferred lists further: more groups, or the wider pool. */

import { momentLabel } from "@wardwave/core";
import { preferredGroups, shifts, uuids } from "@wardwave/db";
import type { Plan, PostingPlan } from "@wardwave/schemas";
import { eq, sql } from "drizzle-orm";
import { invalid, notAllowed, Refusal } from "../../refusal";
import { type Act, onList, record, touchList } from "../change/change";
import { requireNotCancelled, requireVersion } from "../change/edits";
import { type LockedList, lockManagedList, lockManagedPosting } from "../change/locks";
import { deadlineReminderAt } from "../rules/reminder-times";
import { advanceLists, openWide } from "../waves/advance";
import { readSteps, type Step, scheduleGroups } from "../waves/steps";
import { reviseList, updateList } from "./list-state";
import { type KnownGroup, type Publication, requirePublishable } from "./publish-problems";

/** The part of a plan that has not happened yet, or null when all of it has. */
function outstanding(list: LockedList, plan: Plan, steps: Step[]): Plan | null {
  requireNotCancelled(list, "list");
  if (list.opened_at) return null;
  if (list.status === "draft" || plan.wide) return plan;

  const fresh = (ids: string[], at?: string): string[] =>
    ids.filter(
      (id) =>
        !steps.some((step) => step.group_ids.includes(id) && (step.sent_at || step.due_at === at)),
    );
  const groups = fresh(plan.groups ?? []);
  const later = (plan.later ?? [])
    .map(({ groups: ids, at }) => ({ groups: fresh(ids, at), at }))
    .filter((step) => step.groups.length > 0);
  return groups.length > 0 || later.length > 0 || movesWiderWave(list, plan)
    ? { ...plan, groups, later }
    : null;
}

function movesWiderWave(list: LockedList, plan: Plan): boolean {
  return plan.wider_wave_at !== undefined && plan.wider_wave_at !== list.wider_wave_at;
}

async function leaveDraft(change: Act, list: LockedList): Promise<void> {
  await updateList(change, list, {
    status: "preferred",
    published_at: change.now,
    remind_at: deadlineReminderAt(change.now, list.deadline),
  });
  await change.tx
    .update(shifts)
    .set({ awaiting_start: sql`status <> 'cancelled'` })
    .where(eq(shifts.list_id, list.id));
  touchList(change, list.id).allShifts = true;
  record(change, onList(list), "published", "Published the list");
}

async function applyPlan(
  change: Act,
  { list, plan }: Publication,
  known: KnownGroup[],
): Promise<void> {
  const wasDraft = list.status === "draft";
  if (wasDraft) await leaveDraft(change, list);
  if (plan.wide) return openWide(change, list);

  const ladder = [{ groups: plan.groups ?? [], at: change.now }, ...(plan.later ?? [])];
  const placed = new Set<string>();
  for (const { groups: ids, at } of ladder.sort((one, other) => one.at.localeCompare(other.at))) {
    const groups = known.filter(({ id }) => ids.includes(id) && !placed.has(id));
    for (const { id } of groups) placed.add(id);
    if (groups.length > 0) await scheduleGroups(change, list, groups, at);
  }
  if (movesWiderWave(list, plan)) {
    const at = plan.wider_wave_at;
    await (wasDraft ? updateList : reviseList)(change, list, { wider_wave_at: at });
    const summary = at
      ? `Scheduled the wider pool for ${momentLabel(at, list.timezone)}`
      : "Called off the wider wave";
    record(change, onList(list), "wave_scheduled", summary);
  }
}

export async function publishLists(change: Act, wanted: Publication[]): Promise<void> {
  const steps = await readSteps(
    change,
    wanted.map(({ list }) => list),
  );
  const publications = wanted.flatMap((publication) => {
    const { list } = publication;
    const plan = outstanding(
      list,
      publication.plan,
      steps.filter((step) => step.list_id === list.id),
    );
    return plan ? [{ ...publication, plan }] : [];
  });
  if (publications.length === 0) return;

  for (const { list, plan } of publications) {
    if (list.status === "closed" || (list.status === "preferred" && list.deadline <= change.now)) {
      throw new Refusal("not_open", `This list is closed at ${list.hospital_name}.`);
    }
    requireVersion(list, plan.version, "list");
  }
  const groupIds = publications.flatMap(({ plan }) =>
    [plan, ...(plan.later ?? [])].flatMap((step) => step.groups ?? []),
  );
  const groups = await change.tx
    .select()
    .from(preferredGroups)
    .where(sql`id = any(${uuids(groupIds)})`)
    .orderBy(preferredGroups.name);
  await requirePublishable(change, publications, groups);

  for (const publication of publications) await applyPlan(change, publication, groups);
  await advanceLists(
    change,
    publications.map(({ list }) => list),
  );
}

export async function publishList(change: Act, listId: string, plan: Plan): Promise<void> {
  await publishLists(change, [{ list: await lockManagedList(change, listId), plan, path: "" }]);
}

export async function publishPosting(
  change: Act,
  postingId: string,
  plans: PostingPlan,
): Promise<void> {
  const lists = await lockManagedPosting(change, postingId);
  const publications = plans.lists.map((plan, index) => {
    const list = lists.find(({ id }) => id === plan.id);
    if (!list) throw notAllowed();
    return { list, plan, path: `lists.${index}.` };
  });
  const forgotten = lists.find(
    (list) => list.status === "draft" && !plans.lists.some(({ id }) => id === list.id),
  );
  if (forgotten) throw invalid("lists", `Give a wave plan for ${forgotten.hospital_name} too`);
  await publishLists(change, publications);
}
