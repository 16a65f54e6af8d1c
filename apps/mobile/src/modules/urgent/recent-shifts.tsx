/** The shifts that urgent cover can be like, and the way to describe another. */

import { hoursLabel } from "@wardwave/core";
import type { Hospital } from "@wardwave/schemas";
import { Button, Card, Chip, ChipRow, Text, useMenu } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useMe } from "../../data/me";
import { type RecentShift, type UrgentDraft, urgentDraftLike } from "./urgent-draft";

const MOST_SHOWN = 6;

export interface RecentShiftsProps {
  recent: RecentShift[];
  hospitalId: string | undefined;
  onChoose: (draft: UrgentDraft) => void;
  onDescribe: (hospital: Hospital) => void;
}

export function RecentShifts({
  recent,
  hospitalId,
  onChoose,
  onDescribe,
}: RecentShiftsProps): ReactNode {
  const { hospitals } = useMe();
  const several = hospitals.length > 1;
  const [onlyId, setOnlyId] = useState(hospitalId);
  const only = several ? hospitals.find(({ id }) => id === onlyId) : hospitals[0];
  const shown = recent
    .flatMap((shift) => {
      const hospital = (only ? [only] : hospitals).find(({ id }) => id === shift.hospital_id);
      return hospital ? { shift, hospital } : [];
    })
    .slice(0, MOST_SHOWN);
  const where = useMenu(
    "At which hospital?",
    hospitals.map((hospital) => ({ label: hospital.name, onPress: () => onDescribe(hospital) })),
  );

  return (
    <>
      {several && (
        <ChipRow>
          <Chip label="All" selected={!only} onPress={() => setOnlyId(undefined)} />
          {hospitals.map(({ id, name }) => (
            <Chip key={id} label={name} selected={id === onlyId} onPress={() => setOnlyId(id)} />
          ))}
        </ChipRow>
      )}
      {shown.length > 0 ? (
        <Text variant="overline">Like a recent shift</Text>
      ) : (
        <Text color="muted">Describe the shift once. Next time it will be here, one tap away.</Text>
      )}
      {shown.map(({ shift, hospital }) => (
        <Card key={shift.id} gap="none" onPress={() => onChoose(urgentDraftLike(hospital, shift))}>
          <Text variant="strong">
            {[shift.skill.name, shift.ward, several && hospital.name].filter(Boolean).join(" · ")}
          </Text>
          <Text variant="mono">
            {[hoursLabel(shift, hospital.timezone), shift.rate_note].filter(Boolean).join(" · ")}
          </Text>
        </Card>
      ))}
      <View ref={where.anchor} collapsable={false}>
        <Button
          variant="outlined"
          icon="plus"
          label={shown.length > 0 ? "A different shift" : "Describe the shift"}
          onPress={only ? () => onDescribe(only) : where.open}
        />
      </View>
      {where.menu}
    </>
  );
}
