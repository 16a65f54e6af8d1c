/** The marks on a shift: new or changed, a countdown, or that it is under way, over or cancelled. */

import { gapOf, recentMark, stageOf } from "@wardwave/core";
import type { ManagedShift } from "@wardwave/schemas";
import { Tag } from "@wardwave/ui";
import type { ReactNode } from "react";
import { CountdownTag } from "../../components/countdown-tag";
import { useNow } from "../../lib/use-now";

export interface ShiftTagsProps {
  shift: ManagedShift;
  publishedAt: string | null;
}

export function ShiftTags({ shift, publishedAt }: ShiftTagsProps): ReactNode {
  const now = useNow();
  const stage = stageOf(shift, now);
  if (stage === "cancelled") return <Tag label="Cancelled" />;
  if (stage === "ended") return <Tag label="Ended" />;
  if (stage === "started")
    return <Tag label="Under way" tone={gapOf(shift) > 0 ? "urgent" : "good"} />;
  const mark = recentMark(shift, publishedAt, now);
  return (
    <>
      {mark && <Tag label={mark} tone="changed" />}
      <CountdownTag startsAt={shift.starts_at} />
    </>
  );
}
