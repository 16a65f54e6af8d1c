/** A list's ladder of preferred groups. */

import { listed, momentLabel, waveTimeProblem } from "@wardwave/core";
import { waveSteps } from "@wardwave/db";
import { eq, sql } from "drizzle-orm";
import { found, invalid, Refusal } from "../../refusal";
import { type Act, type Change, onList, record, touchRequests } from "../change/change";
import { requireVersion } from "../change/edits";
import { type LockedList, lockManagedList } from "../change/locks";
import { reviseList } from "../lists/list-state";
import { idsOf } from "../rules/sql";

export type Step = typeof waveSteps.$inferSelect;

/** Soonest first. */
export function readSteps({ tx }: Change, lists: readonly LockedList[]): Promise<Step[]> {
  return tx
    .select()
    .from(waveSteps)
    .where(sql`list_id = any(${idsOf(lists)})`)
    .orderBy(waveSteps.due_at);
}

/** A group has one place on the ladder, so this takes it out of any step that is still waiting. */
export async function scheduleGroups(
  change: Change,
  list: LockedList,
  groups: { id: string; name: string }[],
  at: string,
): Promise<void> {
  const { tx } = change;
  const group_ids = groups.map(({ id }) => id);
  const group_names = groups.map(({ name }) => name);
  for (const step of await readSteps(change, [list])) {
    const stays = step.group_ids.map((id) => !group_ids.includes(id));
    if (step.sent_at || stays.every(Boolean)) continue;
    const staying = (values: string[]): string[] => values.filter((_, index) => stays[index]);
    const thisStep = eq(waveSteps.id, step.id);
    await (stays.some(Boolean)
      ? tx
          .update(waveSteps)
          .set({ group_ids: staying(step.group_ids), group_names: staying(step.group_names) })
          .where(thisStep)
      : tx.delete(waveSteps).where(thisStep));
  }
  await tx.insert(waveSteps).values({ list_id: list.id, group_ids, group_names, due_at: at });
  touchRequests(change, list.id);
  if (at > change.now) {
    record(
      change,
      onList(list),
      "wave_scheduled",
      `Scheduled ${listed(group_names)} for ${momentLabel(at, list.timezone)}`,
    );
  }
}

/** Marks a step as gone. `inviteReached` then invites its members. */
export async function sendStep(change: Change, list: LockedList, step: Step): Promise<void> {
  await change.tx.update(waveSteps).set({ sent_at: change.now }).where(eq(waveSteps.id, step.id));
  touchRequests(change, list.id);
  record(change, onList(list), "wave_sent", `Sent the wave for ${listed(step.group_names)}`);
}

export async function dropWaitingSteps({ tx }: Change, list: LockedList): Promise<void> {
  await tx.delete(waveSteps).where(sql`list_id = ${list.id} and sent_at is null`);
}

function requireWaiting(step: Step): void {
  if (step.sent_at) throw new Refusal("not_open", "This wave has already gone out.");
}

export async function moveWave(
  change: Act,
  listId: string,
  stepId: string,
  { at, version }: { at: string; version?: number },
): Promise<void> {
  const list = await lockManagedList(change, listId);
  const step = found(
    (await readSteps(change, [list])).find(({ id }) => id === stepId),
    "wave",
  );
  if (step.due_at === at) return;
  requireWaiting(step);
  requireVersion(list, version, "list");
  const problem = waveTimeProblem({ at }, { now: change.now, deadline: list.deadline });
  if (problem) throw invalid("at", problem);

  await change.tx
    .update(waveSteps)
    .set({ due_at: at, held: false })
    .where(eq(waveSteps.id, step.id));
  await reviseList(change, list);
  record(
    change,
    onList(list),
    "wave_scheduled",
    `Moved ${listed(step.group_names)} to ${momentLabel(at, list.timezone)}`,
  );
}

export async function dropWave(change: Act, listId: string, stepId: string): Promise<void> {
  const list = await lockManagedList(change, listId);
  const step = (await readSteps(change, [list])).find(({ id }) => id === stepId);
  if (!step) return;
  requireWaiting(step);
  await change.tx.delete(waveSteps).where(eq(waveSteps.id, step.id));
  await reviseList(change, list);
  record(
    change,
    onList(list),
    "wave_dropped",
    `Called off the wave for ${listed(step.group_names)}`,
  );
}
