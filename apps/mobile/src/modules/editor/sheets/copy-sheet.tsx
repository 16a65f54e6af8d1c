/** Copies a shift to chosen days, or repeats it on weekdays, at any of the hospitals. */

import {
  addDays,
  clockTimesOf,
  copiesOf,
  counted,
  draftTimesLabel,
  isFlagged,
  localDate,
  type PlacedShift,
  repeatDates,
  repeatProblem,
  roomProblem,
  weekdayOf,
} from "@wardwave/core";
import { Button, Notice, SectionLabel, Segmented, Sheet } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { useMe } from "../../../data/me";
import { newId } from "../../../lib/new-id";
import { DateField } from "../../../platform/date-field";
import { addShifts } from "../shift-edits";
import { DayGrid, WeekdayPicker } from "./day-grid";
import { HospitalChecks } from "./hospital-checks";
import type { TaskProps } from "./task-props";

const USUAL_REPEAT_DAYS = 27;
const WAYS = [
  { value: false, label: "Choose days" },
  { value: true, label: "Repeat weekly" },
];

export interface CopySheetProps extends TaskProps {
  source: PlacedShift;
}

export function CopySheet({ session, draft, source, onClose }: CopySheetProps): ReactNode {
  const { hospitals } = useMe();
  const zone = source.hospital.timezone;
  const { date } = clockTimesOf(source.shift, zone);
  const today = localDate(Date.now(), zone);
  const passed = date < today;
  const from = passed ? today : date;

  const [repeats, setRepeats] = useState(false);
  const [days, setDays] = useState(passed ? [] : [date]);
  const [weekdays, setWeekdays] = useState([weekdayOf(date)]);
  const [until, setUntil] = useState(addDays(from, USUAL_REPEAT_DAYS));
  const [hospitalIds, setHospitalIds] = useState([source.hospital.id]);

  const to = {
    dates: repeats ? repeatDates(from, until, weekdays) : days,
    hospitals: hospitals.filter(({ id }) => hospitalIds.includes(id)),
  };
  const copies = copiesOf(draft, source, to, newId);
  const flagged = copies.filter(({ shift }) => isFlagged(shift.times)).length;

  const footer = (
    <>
      {flagged > 0 && (
        <Notice
          tone="caution"
          message={`The clocks change at these times on ${counted(flagged, "copy", "copies")}, which will be marked for you to settle.`}
        />
      )}
      <Button
        label={copies.length > 0 ? `Add ${counted(copies.length, "shift")}` : "Add shifts"}
        disabledReason={
          copies.length > 0
            ? roomProblem(draft, copies.length)
            : `Choose a day ${hospitals.length > 1 ? "or hospital " : ""}that lacks this shift`
        }
        onPress={() => {
          addShifts(session, copies);
          onClose();
        }}
      />
    </>
  );

  return (
    <Sheet
      open
      onClose={onClose}
      title="Copy shift"
      subtitle={`${draftTimesLabel(source.shift, zone)} · ${source.shift.ward}`}
      footer={footer}
    >
      <Segmented label="How to copy" options={WAYS} value={repeats} onChange={setRepeats} />
      {repeats ? (
        <>
          <WeekdayPicker value={weekdays} onChange={setWeekdays} />
          <DateField
            label="Until"
            min={from}
            value={until}
            onChange={setUntil}
            error={repeatProblem(from, until) ?? undefined}
          />
        </>
      ) : (
        <DayGrid from={from} min={today} value={days} onChange={setDays} />
      )}
      {hospitals.length > 1 && (
        <>
          <SectionLabel label="At the same local times in" />
          <HospitalChecks hospitals={hospitals} value={hospitalIds} onChange={setHospitalIds} />
        </>
      )}
    </Sheet>
  );
}
