/** The fields that belong to the whole list, above and below its hospitals' sections. */

import {
  type Draft,
  type DraftProblems,
  deviceZone,
  shiftsOfDraft,
  withHospitals,
  withSectionMoved,
} from "@wardwave/core";
import { Button, Column, Select, SPACE, TextField } from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MomentField } from "../../components/moment-field";
import { optionsOf } from "../../data/catalogue";
import { useMe } from "../../data/me";
import { newId } from "../../lib/new-id";
import { InstantBookingPicker } from "../waves/instant-booking-picker";
import type { OpenTask } from "./editor-task";
import type { DraftSession } from "./saving/draft-session";
import { editShifts } from "./shift-edits";

interface DraftFieldsProps {
  session: DraftSession;
  draft: Draft;
}

export interface DraftHeadingProps extends DraftFieldsProps {
  problems: DraftProblems;
}

export function DraftHeading({ session, draft, problems }: DraftHeadingProps): ReactNode {
  const { hospitals } = useMe();
  const [first, second] = draft.sections;

  function chooseHospital(hospitalId: string): void {
    const hospital = hospitals.find(({ id }) => id === hospitalId);
    if (!hospital) return;
    editShifts(session, (current) =>
      first
        ? withSectionMoved(current, first.id, hospital, newId)
        : withHospitals(current, [hospital], newId),
    );
  }

  return (
    <Column>
      <TextField
        label="Title"
        value={draft.title}
        onChangeText={(title) => session.edit((current) => ({ ...current, title }))}
        error={problems.title}
      />
      {!second && (hospitals.length > 1 || !first) && (
        <Select
          label="Hospital"
          options={optionsOf(hospitals)}
          value={first?.hospital.id ?? null}
          onChange={chooseHospital}
          error={problems.lists}
        />
      )}
      <MomentField
        label="Deadline"
        zone={(first?.hospital ?? hospitals[0])?.timezone ?? deviceZone()}
        value={draft.deadline}
        onChange={(deadline) => session.edit((current) => ({ ...current, deadline }))}
        error={problems.deadline}
      />
    </Column>
  );
}

export interface DraftOptionsProps extends DraftFieldsProps {
  onOpen: OpenTask;
}

export function DraftOptions({ session, draft, onOpen }: DraftOptionsProps): ReactNode {
  const { hospitals } = useMe();
  return (
    <Column>
      {hospitals.length > Math.max(1, draft.sections.length) && (
        <Button
          variant="outlined"
          icon="hospital-building"
          label={draft.sections.length > 0 ? "Add another hospital" : "Add several hospitals"}
          onPress={() => onOpen({ kind: "hospitals" })}
        />
      )}
      {shiftsOfDraft(draft).length === 0 && (
        <Button
          variant="outlined"
          icon="history"
          label="Start from an earlier list"
          onPress={() => onOpen({ kind: "earlier" })}
        />
      )}
      <View style={styles.booking}>
        <InstantBookingPicker
          value={draft.instant_booking}
          onChange={(instant_booking) =>
            session.edit((current) => ({ ...current, instant_booking }))
          }
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ booking: { paddingTop: SPACE.sm } });
