/** A shift's marks, led by its countdown while it can still be worked. */

import type { Standing } from "@wardwave/core";
import { Row, Tag, type TagProps } from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { CountdownTag } from "../../components/countdown-tag";
import type { ShiftProps } from "./shift-props";

const COUNTS_DOWN: readonly Standing[] = ["open", "requested", "confirmed"];

export interface ShiftTagsProps extends ShiftProps {
  marks: readonly TagProps[];
}

export function ShiftTags({ shift, standing, marks }: ShiftTagsProps): ReactNode {
  return (
    <Row wrap style={styles.tags}>
      {COUNTS_DOWN.includes(standing) && <CountdownTag startsAt={shift.starts_at} />}
      {marks.map((mark) => (
        <Tag key={mark.label} {...mark} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tags: { flexShrink: 1, gap: 6 } });
