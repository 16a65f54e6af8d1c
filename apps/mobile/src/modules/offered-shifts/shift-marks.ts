/** The tags that say where a professional stands with a shift. */

import { counted, REQUEST_STATUS_LABEL, type Standing } from "@wardwave/core";
import type { OfferedShift } from "@wardwave/schemas";
import type { TagProps } from "@wardwave/ui";

const OVERLAPS: TagProps = { label: "Overlaps a confirmed shift", tone: "caution" };
const EARLY: TagProps = { label: "Early invite", tone: "good" };
const INSTANT: TagProps = { label: "Instant booking", tone: "good", icon: "lightning-bolt" };

const STANDING_MARK: Partial<Record<Standing, TagProps>> = {
  requested: { label: REQUEST_STATUS_LABEL.pending, tone: "waiting" },
  confirmed: { label: REQUEST_STATUS_LABEL.confirmed, tone: "good", icon: "check" },
  worked: { label: "Worked", tone: "good" },
  cancelled: { label: REQUEST_STATUS_LABEL.cancelled, tone: "urgent" },
  full: { label: "Filled" },
  closed: { label: "Requests closed" },
  started: { label: "Started" },
  over: { label: "Over" },
  overlap: OVERLAPS,
};

export function slotsLeft({ slots, filled }: OfferedShift): number {
  return slots - filled;
}

/** The wider pool has not been invited yet. */
function isEarlyInvite({ invite, list }: OfferedShift): boolean {
  return invite?.wave === "preferred" && list.status === "preferred";
}

/** How their request ended, where it did. */
export function endingMark({ my_request }: OfferedShift): TagProps | undefined {
  const status = my_request?.status;
  if (!status || status === "pending" || status === "confirmed") return undefined;
  return {
    label: my_request.cause === "released" ? "Released" : REQUEST_STATUS_LABEL[status],
    tone: status === "cancelled" ? "urgent" : "neutral",
  };
}

function thatApply(marks: [applies: unknown, mark: TagProps | undefined][]): TagProps[] {
  return marks.flatMap(([applies, mark]) => (applies && mark ? [mark] : []));
}

export function detailMarks(shift: OfferedShift, standing: Standing): TagProps[] {
  return thatApply([
    [standing === "open" && isEarlyInvite(shift), EARLY],
    [standing === "open" && shift.instant, INSTANT],
    [standing === "requested" && shift.clash_shift_id, OVERLAPS],
    [true, STANDING_MARK[standing]],
  ]);
}

/** A row also has tags for what Shift detail gives a card. */
export function rowMarks(shift: OfferedShift, standing: Standing, shortRest = ""): TagProps[] {
  const isOpen = standing === "open";
  const isInPlay = isOpen || standing === "requested" || standing === "confirmed";
  return [
    ...detailMarks(shift, standing),
    ...thatApply([
      [isInPlay && shortRest, { label: shortRest, tone: "caution" }],
      [isInPlay && shift.was, { label: "Changed", tone: "changed" }],
      [isOpen && shift.is_new && !shift.was, { label: "New", tone: "changed" }],
      [isOpen && shift.invite?.passed_at, { label: "Passed" }],
      [isOpen, endingMark(shift)],
      [isOpen && shift.slots > 1, { label: `${counted(slotsLeft(shift), "slot")} left` }],
    ]),
  ];
}
