/** Each hospital's place in its waves, for a list that has several. A row opens that ladder. */

import { counted, nextWaveLabel } from "@wardwave/core";
import type { List } from "@wardwave/schemas";
import { Column, Divider, ListRow } from "@wardwave/ui";
import type { ReactNode } from "react";
import { useNow } from "../../lib/use-now";
import { LIST_STATUS_TAGS } from "../lists/list-status";

export function invitedLine(lists: List[]): string {
  return counted(
    lists.reduce((sum, { invited }) => sum + invited.preferred + invited.wider, 0),
    "invite",
  );
}

export interface HospitalWavesProps {
  lists: List[];
  onOpen: (hospitalId: string) => void;
}

export function HospitalWaves({ lists, onOpen }: HospitalWavesProps): ReactNode {
  const now = useNow();
  return lists.map((list) => (
    <Column key={list.id}>
      <ListRow
        title={list.hospital.name}
        detail={[
          LIST_STATUS_TAGS[list.status].label,
          invitedLine([list]),
          nextWaveLabel([list], now),
        ]
          .filter(Boolean)
          .join(" · ")}
        onPress={() => onOpen(list.hospital_id)}
      />
      <Divider />
    </Column>
  ));
}
