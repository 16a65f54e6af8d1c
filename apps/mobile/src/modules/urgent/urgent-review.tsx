/** Exactly what urgent cover will publish, with a way to change each part. */

import {
  fittedOutline,
  foreignZoneLabel,
  groupSteps,
  relativeMomentLabel,
  spanLabel,
  uncoveredWarning,
  urgentTitle,
} from "@wardwave/core";
import { LIMITS, type PlanOutline, type ShiftFields } from "@wardwave/schemas";
import {
  Button,
  Card,
  Chip,
  ChipRow,
  Column,
  Icon,
  ListRow,
  Row,
  Select,
  Stepper,
  Tag,
  Text,
  TextField,
} from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { CountdownTag } from "../../components/countdown-tag";
import { MomentField } from "../../components/moment-field";
import { optionsOf, useSkills } from "../../data/catalogue";
import { useMe } from "../../data/me";
import { useNow } from "../../lib/use-now";
import { InstantBookingPicker } from "../waves/instant-booking-picker";
import { PlanCard } from "../waves/plan-card";
import { useReach } from "../waves/use-reach";
import { type UrgentDraft, withUrgentHospital } from "./urgent-draft";

export interface UrgentReviewProps {
  draft: UrgentDraft;
  plan: PlanOutline;
  fieldErrors: Record<string, string>;
  /** Null goes back to the recent shifts. */
  onChange: (draft: UrgentDraft | null) => void;
  onEditShift: () => void;
  onEditPlan: () => void;
}

/** The list around the shift. Its defaults are nearly always right, so it starts folded. */
function ListFields({ draft, fieldErrors, onChange }: UrgentReviewProps): ReactNode {
  const { hospitals } = useMe();
  const now = useNow();
  const [unfolded, setUnfolded] = useState(false);
  const { hospital, shift, title = urgentTitle(shift.ward), deadline = shift.starts_at } = draft;

  if (!unfolded && deadline) {
    return (
      <ListRow
        title="More options"
        detail={`${title} · closes ${relativeMomentLabel(deadline, hospital.timezone, now)}`}
        actionIcon="chevron-down"
        onPress={() => setUnfolded(true)}
      />
    );
  }
  return (
    <>
      <TextField
        label="Title"
        value={title}
        onChangeText={(text) => onChange({ ...draft, title: text })}
        error={fieldErrors.title}
      />
      {hospitals.length > 1 && (
        <Select
          label="Hospital"
          options={optionsOf(hospitals)}
          value={hospital.id}
          onChange={(chosenId) => {
            const chosen = hospitals.find(({ id }) => id === chosenId && id !== hospital.id);
            if (chosen) onChange(withUrgentHospital(draft, chosen));
          }}
        />
      )}
      <MomentField
        label="Deadline"
        zone={hospital.timezone}
        value={deadline}
        onChange={(moment) => onChange({ ...draft, deadline: moment })}
        error={fieldErrors.deadline}
      />
      <InstantBookingPicker
        value={draft.instant_booking ?? "off"}
        onChange={(instant_booking) => onChange({ ...draft, instant_booking })}
      />
    </>
  );
}

export function UrgentReview(props: UrgentReviewProps): ReactNode {
  const { draft, plan, onChange, onEditShift, onEditPlan } = props;
  const { hospital, shift, times } = draft;
  const zone = hospital.timezone;
  const now = useNow();
  const skillName = useSkills().data?.find(({ id }) => id === shift.skill_id)?.name;
  const reach = useReach([
    { hospital_id: hospital.id, skill_ids: [shift.skill_id], steps: groupSteps(plan) },
  ])(hospital.id);
  const changeShift = (part: Partial<ShiftFields>): void =>
    onChange({ ...draft, shift: { ...shift, ...part } });

  const work = [skillName, shift.ward, hospital.name].filter(Boolean).join(" · ");
  const terms = [
    spanLabel(shift, zone, " · "),
    foreignZoneLabel(shift.starts_at, zone),
    shift.rate_note,
  ]
    .filter(Boolean)
    .join(" · ");
  const chosen = times.find(
    ({ span }) => span.starts_at === shift.starts_at && span.ends_at === shift.ends_at,
  );

  return (
    <>
      <Row spread>
        <Button
          compact
          variant="text"
          icon="chevron-left"
          label="Other shifts"
          onPress={() => onChange(null)}
        />
        <CountdownTag startsAt={shift.starts_at} />
      </Row>
      <Card tone="good" onPress={onEditShift}>
        <Row>
          <Column grow gap="xs">
            <Text variant="strong">{work}</Text>
            <Text variant="mono">{terms}</Text>
            {shift.notes ? (
              <Text variant="small" numberOfLines={2}>
                {shift.notes}
              </Text>
            ) : null}
          </Column>
          <Icon name="pencil-outline" />
        </Row>
      </Card>
      <ChipRow wrap>
        {times.map((time) => (
          <Chip
            key={time.label}
            label={time.label}
            selected={time === chosen}
            onPress={() => changeShift(time.span)}
          />
        ))}
      </ChipRow>
      <Stepper
        label="Slots"
        min={1}
        max={LIMITS.slots}
        value={shift.slots}
        onChange={(slots) => changeShift({ slots })}
      />
      <PlanCard
        hospital={hospital}
        plan={fittedOutline(plan, now, draft.deadline ?? shift.starts_at)}
        reach={reach}
        onPress={onEditPlan}
      />
      {skillName && reach?.uncovered_skill_ids.includes(shift.skill_id) ? (
        <Tag tone="caution" label={uncoveredWarning(hospital.name, skillName)} />
      ) : null}
      <ListFields {...props} />
    </>
  );
}
