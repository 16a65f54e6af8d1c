/** The top of a hospital's section: its name and clock, its waves and whom they reach. */

import { counted, type DraftSection, foreignZoneLabel, isFlagged } from "@wardwave/core";
import type { Reach } from "@wardwave/schemas";
import { Column, IconButton, Menu, Row, SPACE, Text, useColors } from "@wardwave/ui";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PlanCard } from "../../waves/plan-card";
import type { OpenTask } from "../editor-task";
import { CARD_INSET, CardSlice } from "./card-slice";

export interface SectionHeadProps {
  section: DraftSection;
  reach: Reach | undefined;
  problem: string | undefined;
  /** The only section is neither folded nor removed. */
  alone: boolean;
  folded: boolean;
  onFold: (hospitalId: string, folded: boolean) => void;
  onRemove: (section: DraftSection) => void;
  onOpen: OpenTask;
}

/** Named if the clock differs from the device's now or on any of the shifts' dates. */
function zoneNote({ hospital, shifts }: DraftSection): string | null | undefined {
  const starts = shifts.flatMap(({ times }) => (isFlagged(times) ? [] : times.starts_at));
  return [Date.now(), ...starts].map((at) => foreignZoneLabel(at, hospital.timezone)).find(Boolean);
}

export const SectionHead = memo(function SectionHead({
  section,
  reach,
  problem,
  alone,
  folded,
  onFold,
  onRemove,
  onOpen,
}: SectionHeadProps): ReactNode {
  const { raised } = useColors();
  const { hospital, plan, shifts } = section;
  const count = shifts.length > 0 ? counted(shifts.length, "shift") : "No shifts yet";
  const addShift = (): void => onOpen({ kind: "shift", hospital });

  return (
    <CardSlice first last={folded} style={{ backgroundColor: raised }}>
      <Row gap="none" style={styles.name}>
        <Column grow gap="none">
          <Text variant="heading" role="heading" aria-level={2}>
            {hospital.name}
          </Text>
          <Text variant="small" color="muted">
            {[count, zoneNote(section)].filter(Boolean).join(" · ")}
          </Text>
        </Column>
        {alone ? (
          shifts.length > 5 && <IconButton icon="plus" label="New shift" onPress={addShift} />
        ) : (
          <>
            {shifts.length > 0 && (
              <IconButton
                icon={folded ? "chevron-down" : "chevron-up"}
                label={`${folded ? "Show" : "Hide"} the shifts at ${hospital.name}`}
                onPress={() => onFold(hospital.id, !folded)}
              />
            )}
            <Menu
              label={`Actions for ${hospital.name}`}
              items={[
                { label: "New shift", icon: "plus", onPress: addShift },
                {
                  label: "Remove hospital",
                  icon: "trash-can-outline",
                  danger: true,
                  onPress: () => onRemove(section),
                },
              ]}
            />
          </>
        )}
      </Row>
      <PlanCard
        bare
        hospital={hospital}
        plan={plan}
        reach={reach}
        problem={problem}
        onPress={() => onOpen({ kind: "plan", hospital })}
      />
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  name: { paddingLeft: CARD_INSET, paddingRight: 2, paddingTop: SPACE.sm, minHeight: 52 },
});
