/** Adds a shift to a published list, saying first who will be offered it. */

import type { List } from "@wardwave/schemas";
import { Button, useMenu } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useOfflineReason } from "../../data/connectivity";
import { newId } from "../../lib/new-id";
import { ImpactNotice } from "../decisions/impact-notice";
import { useTask } from "../decisions/use-task";
import { ShiftFormSheet } from "../shift-form/shift-form-sheet";
import type { Scope } from "./scope";

export interface AddShiftProps {
  scope: Scope;
  compact?: boolean;
}

export function AddShift({ scope, compact }: AddShiftProps): ReactNode {
  const [target, setTarget] = useState<List | null>(null);
  const lists = scope.lists.filter(({ status }) => status !== "cancelled");
  const { anchor, open, menu } = useMenu(
    "Which hospital?",
    lists.map((list) => ({ label: `At ${list.hospital.name}`, onPress: () => setTarget(list) })),
  );
  return (
    <View ref={anchor} collapsable={false}>
      <Button
        variant="outlined"
        icon={compact ? undefined : "plus"}
        label="Add shift"
        compact={compact}
        hideReason={compact}
        disabledReason={useOfflineReason()}
        onPress={lists.length > 1 ? open : () => setTarget(scope.lead)}
      />
      {menu}
      {target && <AddShiftSheet list={target} onClose={() => setTarget(null)} />}
    </View>
  );
}

function AddShiftSheet({ list, onClose }: { list: List; onClose: () => void }): ReactNode {
  // Chosen here, so that trying again after a lost reply adds no second shift.
  const [id] = useState(newId);
  const add = useTask("addShift", "Shift added", onClose);
  const { ward, skill_id, rate_note } = list.shifts.at(-1) ?? {};
  return (
    <ShiftFormSheet
      open
      title="Add shift"
      hospital={list.hospital}
      initial={{ ward, skill_id, rate_note }}
      submitLabel="Add and offer"
      disabledReason={add.disabledReason}
      renderNotice={(body) =>
        body && (
          <ImpactNotice
            change={{ action: "addShift", id: list.id, body }}
            zone={list.hospital.timezone}
          />
        )
      }
      onSubmit={(fields) => add.mutateAsync({ id: list.id, body: { ...fields, id } })}
      onClose={onClose}
    />
  );
}
