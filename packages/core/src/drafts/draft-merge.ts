/** Combines two people's edits to one draft. Only what both changed, differently, is a clash. */

import { dequal } from "dequal";
import { counted } from "../sentences";
import { momentLabel } from "../time-labels";
import type { Draft, DraftSection } from "./draft";
import { type DraftShift, draftTimesLabel, inStartOrder } from "./draft-shift";

export type DraftSide = "mine" | "theirs";

type Versions<Value> = Record<"base" | DraftSide, Value>;

export interface DraftClash extends Record<DraftSide, string> {
  label: string;
}

/** Words for what a draft holds only by id. */
export interface DraftWording {
  skill: (id: string) => string;
  plan: (section: DraftSection) => string;
}

function pick<From, To>(versions: Versions<From>, part: (from: From) => To): Versions<To> {
  return { base: part(versions.base), mine: part(versions.mine), theirs: part(versions.theirs) };
}

/** The versions of each item, matched by key. A side that lacks the item has undefined. */
function matched<Item>(
  lists: Versions<Item[]>,
  keyOf: (item: Item) => string,
): Versions<Item | undefined>[] {
  const byKey = pick(lists, (items) => new Map(items.map((item) => [keyOf(item), item])));
  const keys = new Set([...byKey.theirs.keys(), ...byKey.mine.keys()]);
  return [...keys].map((key) => pick(byKey, (items) => items.get(key)));
}

/** `base` is the draft that both started from, and `prefer` wins each clash. */
export function mergeDrafts(
  drafts: Versions<Draft>,
  prefer: DraftSide,
  wording: DraftWording,
): { draft: Draft; clashes: DraftClash[] } {
  const clashes: DraftClash[] = [];

  function settle<Value>(
    label: string,
    { base, ...sides }: Versions<Value>,
    describe: (value: NonNullable<Value>) => string,
  ): Value {
    if (dequal(sides.theirs, base) || dequal(sides.theirs, sides.mine)) return sides.mine;
    if (dequal(sides.mine, base)) return sides.theirs;
    const words = (value: Value): string => (value ? describe(value) : "Removed");
    clashes.push({ label, mine: words(sides.mine), theirs: words(sides.theirs) });
    return sides[prefer];
  }

  function mergeSection(versions: Versions<DraftSection | undefined>): DraftSection | undefined {
    const { base, mine, theirs } = versions;
    if (!mine || !theirs) {
      const name = (mine ?? theirs)?.hospital.name ?? "";
      return settle(
        name,
        versions,
        ({ shifts }) => `Kept, with ${counted(shifts.length, "shift")}`,
      );
    }
    const { name, timezone } = theirs.hospital;
    const plans = { base: base?.plan, mine: mine.plan, theirs: theirs.plan };
    const plan = settle(`Waves at ${name}`, plans, (each) => wording.plan({ ...mine, plan: each }));
    const shifts = matched(
      pick(versions, (section) => section?.shifts ?? []),
      (shift) => shift.id,
    ).flatMap(
      (shift) =>
        settle(`A shift at ${name}`, shift, (each) => describeShift(each, timezone, wording)) ?? [],
    );
    return { ...theirs, plan: plan ?? theirs.plan, shifts: inStartOrder(shifts) };
  }

  const zone = drafts.theirs.sections[0]?.hospital.timezone ?? "UTC";
  const field = <Name extends keyof Draft>(name: Name): Versions<Draft[Name]> =>
    pick(drafts, (draft) => draft[name]);
  const draft = {
    id: drafts.mine.id,
    title: settle("Title", field("title"), String),
    deadline: settle("Deadline", field("deadline"), (deadline) => momentLabel(deadline, zone)),
    instant_booking: settle("Instant booking", field("instant_booking"), String),
    sections: matched(field("sections"), ({ hospital }) => hospital.id).flatMap(
      (versions) => mergeSection(versions) ?? [],
    ),
  };
  return { draft, clashes };
}

function describeShift(shift: DraftShift, zone: string, wording: DraftWording): string {
  const { skill_id, ward, slots, rate_note, notes } = shift;
  const work = [wording.skill(skill_id), ward, counted(slots, "slot"), rate_note, notes];
  return [draftTimesLabel(shift, zone), ...work].filter(Boolean).join(" · ");
}
