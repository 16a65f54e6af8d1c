/** One list on Lists: its status, where it is, what happens next, and how full it is. */

import { closingLabel, counted, hospitalsLabel, millis, nextWaveLabel } from "@wardwave/core";
import type { PostingSummary } from "@wardwave/schemas";
import { Card, FillBar, Row, Tag, Text, useColors } from "@wardwave/ui";
import { memo, type ReactNode } from "react";
import { CountdownTag } from "../../components/countdown-tag";
import { useNow } from "../../lib/use-now";
import { LIST_STATUS_TAGS } from "./list-status";

export interface PostingCardProps {
  posting: PostingSummary;
  /** It is open in the pane beside. */
  shown: boolean;
  onOpen: (posting: PostingSummary) => void;
}

export const PostingCard = memo(function PostingCard({
  posting,
  shown,
  onOpen,
}: PostingCardProps): ReactNode {
  const { title, status, lists, slots, filled, pending } = posting;
  const { primary } = useColors();
  const now = useNow();
  const gapAt = status === "draft" ? null : posting.next_gap_at;
  const shifts = lists.reduce((sum, list) => sum + list.shift_count, 0);
  const size = status === "cancelled" ? null : counted(shifts, "shift");
  const next = nextWaveLabel(lists, now) ?? closingLabel(lists, now) ?? size;

  return (
    <Card onPress={() => onOpen(posting)} style={shown && { borderColor: primary }}>
      <Row>
        <Text variant="heading" grow>
          {title}
        </Text>
        <Tag {...LIST_STATUS_TAGS[status]} />
      </Row>
      <Text variant="small" color="muted">
        {[hospitalsLabel(lists), next].filter(Boolean).join(" · ")}
      </Text>
      {status !== "draft" && slots > 0 && (
        <>
          <FillBar slots={slots} filled={filled} pending={pending} />
          <Row wrap spread gap="xs">
            <Text variant="mono">
              {filled}/{slots} filled
            </Text>
            <Row wrap gap="xs">
              {gapAt && millis(gapAt) <= now && <Tag tone="urgent" label="Started unfilled" />}
              {gapAt && <CountdownTag startsAt={gapAt} />}
              {pending > 0 && <Tag tone="changed" label={`${pending} to decide`} />}
            </Row>
          </Row>
        </>
      )}
    </Card>
  );
});
