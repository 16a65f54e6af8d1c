/** Creates, replaces and deletes draft postings. A single list is a posting of one. */

import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { history, postings, shiftLists, shifts } from "@wardwave/db";
import {
  type DraftPosting,
  type NewList,
  type NewPosting,
  type NewShift,
  SHIFT_FIELD_NAMES,
} from "@wardwave/schemas";
import { eq, sql } from "drizzle-orm";
import { found, Refusal } from "../../refusal";
import { manages, requireHospital } from "../caller";
import { type Act, onList, record, touchList } from "../change/change";
import { differences, type Saved, stale } from "../change/edits";
import { type LockedList, lockedList, lockLists, lockManagedPosting } from "../change/locks";
import { idsOf } from "../rules/sql";
import { inLists, insertShifts, readShifts, requireSkills } from "../shifts/stored-shift";
import { reviseList } from "./list-state";

type Section = NewPosting["lists"][number];
type Draft = Omit<NewPosting, "id">;
type SectionPath = (index: number) => string;

const inPosting: SectionPath = (index) => `lists.${index}.`;

async function requireUsable(change: Act, sections: Section[], pathOf: SectionPath): Promise<void> {
  for (const section of sections) requireHospital(change.actor, section.hospital_id);
  await requireSkills(
    change,
    sections.flatMap((section, index) =>
      section.shifts.map(
        (shift, row) => [`${pathOf(index)}shifts.${row}.skill_id`, shift.skill_id] as const,
      ),
    ),
  );
}

async function insertSections(
  change: Act,
  postingId: string,
  draft: Draft,
  sections: Section[],
  createdAt: string = change.now,
): Promise<void> {
  if (sections.length === 0) return;
  const { title, deadline, instant_booking } = draft;
  const added = sections.map((section) => ({
    ...section,
    id: section.id ?? randomUUID(),
    position: draft.lists.indexOf(section),
  }));
  await change.tx.insert(shiftLists).values(
    added.map(({ id, hospital_id, plan, position }) => ({
      id,
      hospital_id,
      plan,
      position,
      title,
      deadline,
      instant_booking,
      posting_id: postingId,
      created_by: change.actor.id,
      created_at: createdAt,
    })),
  );
  const lists = await lockLists(change, sql`shift_lists.id = any(${idsOf(added)})`);
  await insertShifts(
    change,
    added.map((section) => ({ ...section, list: lockedList(lists, section.id) })),
  );
  for (const list of lists) {
    touchList(change, list.id);
    record(change, onList(list), "created", "Created the list");
  }
}

export async function createPosting(
  change: Act,
  draft: NewPosting,
  pathOf: SectionPath = inPosting,
): Promise<Saved> {
  await requireUsable(change, draft.lists, pathOf);
  const id = draft.id ?? randomUUID();
  const inserted = await change.tx
    .insert(postings)
    .values({ id, created_by: change.actor.id })
    .onConflictDoNothing()
    .returning();
  const isNew = inserted.length > 0;
  if (isNew) await insertSections(change, id, draft, draft.lists);
  return { id, isNew };
}

/** The list and its posting share an id, so that the client's one id makes a repeat safe. */
export function createList(
  change: Act,
  { id = randomUUID(), hospital_id, shifts: added, ...heading }: NewList,
): Promise<Saved> {
  return createPosting(
    change,
    { ...heading, id, lists: [{ id, hospital_id, shifts: added }] },
    () => "",
  );
}

async function lockDraft(
  change: Act,
  postingId: string,
  sections: Section[] = [],
): Promise<LockedList[]> {
  const joining = sections.map(({ hospital_id }) => hospital_id);
  const lists = await lockManagedPosting(change, postingId, joining);
  if (lists.some((list) => list.status !== "draft")) {
    throw new Refusal("not_open", "This list is no longer a draft.");
  }
  return lists;
}

async function deleteLists(change: Act, lists: LockedList[]): Promise<void> {
  await change.tx.delete(shiftLists).where(sql`id = any(${idsOf(lists)})`);
  for (const list of lists) {
    record(change, onList(list), "draft_deleted", `Deleted the draft ${list.title}`);
    change.refresh.push({ topic: "lists", hospital_id: list.hospital_id });
  }
}

/** Ignores order, and ignores a stored id that `submitted` does not contain. */
function areShiftsEqual(stored: NewShift[], submitted: NewShift[]): boolean {
  const submittedIds = new Set(submitted.map((shift) => shift.id));
  function serializeShift(shift: NewShift): string {
    const id = submittedIds.has(shift.id) ? shift.id : null;
    return JSON.stringify([id, ...SHIFT_FIELD_NAMES.map((name) => shift[name])]);
  }
  return isDeepStrictEqual(stored.map(serializeShift).sort(), submitted.map(serializeShift).sort());
}

export async function saveDraft(
  change: Act,
  postingId: string,
  draft: DraftPosting,
): Promise<void> {
  const { tx, actor } = change;
  const { title, deadline, instant_booking, versions } = draft;
  const lists = await lockDraft(change, postingId, draft.lists);
  await requireUsable(change, draft.lists, inPosting);
  const stored = await readShifts(change, lists, sql`shifts.status <> 'cancelled'`);

  const removed = lists.filter(
    (list) => !draft.lists.some((kept) => kept.hospital_id === list.hospital_id),
  );
  const added = draft.lists.filter(
    (section) => !lists.some((list) => list.hospital_id === section.hospital_id),
  );
  const reordered = lists
    .toSorted((one, other) => one.position - other.position)
    .some((list, index) => list.hospital_id !== draft.lists[index]?.hospital_id);
  const edited = draft.lists.flatMap((section, position) => {
    const list = lists.find((each) => each.hospital_id === section.hospital_id);
    if (!list) return [];
    const edits = differences(list, {
      title,
      deadline,
      instant_booking,
      plan: section.plan,
      position: reordered ? position : undefined,
    });
    const own = stored.filter((listed) => listed.list === list).map(({ shift }) => shift);
    return edits || !areShiftsEqual(own, section.shifts)
      ? [{ ...section, list, edits: edits ?? {} }]
      : [];
  });
  if (removed.length + added.length + edited.length === 0) return;
  const current = Object.fromEntries(lists.map((list) => [list.id, list.version]));
  if (versions && !isDeepStrictEqual({ ...versions }, current)) throw stale("draft");

  const editedLists = edited.map(({ list }) => list);
  await deleteLists(change, removed);
  await tx.delete(shifts).where(inLists(editedLists));
  // The editor saves as people type, so only each person's latest save is kept.
  await tx.delete(history).where(sql`list_id = any(${idsOf(editedLists)})
    and action = 'draft_saved' and actor_id = ${actor.id}`);
  for (const { list, edits } of edited) {
    await reviseList(change, list, edits);
    record(change, onList(list), "draft_saved", "Edited the draft");
  }
  await insertShifts(change, edited);
  // The lists of a posting share its time of creation, which is what postings are paged by.
  await insertSections(change, postingId, draft, added, lists[0]?.created_at);
}

export async function deleteDraft(change: Act, postingId: string): Promise<void> {
  const { tx, actor } = change;
  const thisPosting = eq(postings.id, postingId);
  // The posting itself stays, so that a repeated delete, or a late create, changes nothing.
  const [posting] = await tx.select().from(postings).where(thisPosting).for("no key update");
  const { deleted_by } = found(posting, "list");
  const left = await tx.select().from(shiftLists).where(eq(shiftLists.posting_id, postingId));
  const isRepeat =
    deleted_by.includes(actor.id) && !left.some((list) => manages(actor, list.hospital_id));
  if (left.length === 0 || isRepeat) return;
  await deleteLists(change, await lockDraft(change, postingId));
  await tx
    .update(postings)
    .set({ deleted_by: [...deleted_by, actor.id] })
    .where(thisPosting);
}
