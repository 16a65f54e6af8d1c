/** Changes a list's title, deadline, wider wave or instant booking. */

import { momentLabel, waveTimeProblem } from "@wardwave/core";
import type { ListChanges, PostingChanges } from "@wardwave/schemas";
import { invalid } from "../../refusal";
import { type Act, onList, record } from "../change/change";
import { differences, requireNotCancelled, requireVersion } from "../change/edits";
import { type LockedList, lockManagedList, lockManagedPosting } from "../change/locks";
import { changeSentence } from "../messages/shift-notices";
import { advanceLists } from "../waves/advance";
import { readSteps } from "../waves/steps";
import { moveDeadline, reviseList } from "./list-state";
import { deadlineProblem } from "./publish-problems";

type Edits = Omit<ListChanges, "version">;

async function requireTimesInOrder(change: Act, list: LockedList, edits: Edits): Promise<void> {
  const { now } = change;
  const { deadline, wider_wave_at } = { ...list, ...edits };
  const lateDeadline = edits.deadline && deadlineProblem(deadline, now);
  if (lateDeadline) throw invalid("deadline", lateDeadline);
  if (edits.wider_wave_at) {
    const problem = list.opened_at
      ? "The wider pool has already been invited"
      : waveTimeProblem({ at: edits.wider_wave_at }, { now, deadline });
    if (problem) throw invalid("wider_wave_at", problem);
  }
  if (!edits.deadline || list.opened_at) return;
  const waiting = (await readSteps(change, [list])).filter((step) => !step.sent_at);
  if ([wider_wave_at, ...waiting.map((step) => step.due_at)].some((at) => at && at >= deadline)) {
    throw invalid(
      "deadline",
      `A wave at ${list.hospital_name} is due after this. Move the wave first`,
    );
  }
}

function describe(list: LockedList, edits: Edits): string {
  const time = (at: string | null): string => (at ? momentLabel(at, list.timezone) : "never");
  const after = { ...list, ...edits };
  return [
    { label: "Title", was: list.title, now: after.title },
    { label: "Deadline", was: time(list.deadline), now: time(after.deadline) },
    { label: "Wider wave", was: time(list.wider_wave_at), now: time(after.wider_wave_at) },
    { label: "Instant booking", was: list.instant_booking, now: after.instant_booking },
  ]
    .filter(({ was, now }) => was !== now)
    .reduce((summary, edit) => `${summary}. ${changeSentence(edit)}`, "Edited the list");
}

async function editLists(
  change: Act,
  wanted: { list: LockedList; changes: ListChanges }[],
): Promise<void> {
  const edited: LockedList[] = [];
  for (const {
    list,
    changes: { version, ...values },
  } of wanted) {
    const edits = differences(list, values);
    if (!edits) continue;
    requireNotCancelled(list, "list");
    requireVersion(list, version, "list");
    if (list.status !== "draft") await requireTimesInOrder(change, list, edits);

    record(change, onList(list), "list_edited", describe(list, edits));
    if (edits.deadline) {
      await moveDeadline(change, list, edits.deadline, edits);
      edited.push(list);
    } else {
      await reviseList(change, list, edits);
    }
  }
  await advanceLists(change, edited);
}

export async function editList(change: Act, listId: string, changes: ListChanges): Promise<void> {
  await editLists(change, [{ list: await lockManagedList(change, listId), changes }]);
}

/** Passes over hospitals that were cancelled, and the wider wave of those already open. */
export async function editPosting(
  change: Act,
  postingId: string,
  { versions, ...values }: PostingChanges,
): Promise<void> {
  const lists = await lockManagedPosting(change, postingId);
  const standing = lists.filter((list) => list.status !== "cancelled");
  await editLists(
    change,
    (standing.length > 0 ? standing : lists).map((list) => ({
      list,
      changes: {
        ...values,
        version: versions?.[list.id],
        ...(list.opened_at && { wider_wave_at: undefined }),
      },
    })),
  );
}
