/** The wave plan editor: a ladder of groups at set times that ends in the wider pool. */

import {
  groupNames,
  groupSteps,
  WIDE_OUTLINE,
  waveTimeProblem,
  withLaterWave,
} from "@wardwave/core";
import { type Hospital, LIMITS, type PlanOutline, type WaveTime } from "@wardwave/schemas";
import { Button, CheckRow, Divider, Sheet, Text } from "@wardwave/ui";
import { Fragment, type ReactNode, useState } from "react";
import { useGroups } from "../../data/catalogue";
import { useNow } from "../../lib/use-now";
import { GroupPicker } from "./group-picker";
import { PlanStep } from "./plan-step";
import { useReach } from "./use-reach";
import { WaveTimePicker } from "./wave-time-picker";

type LaterWave = PlanOutline["later"][number];

export interface PlanSheetProps {
  hospital: Hospital;
  skillIds: string[];
  deadline: string | null;
  initial: PlanOutline;
  /** Offers to use the plan at the list's other hospitals too. */
  shareable?: boolean;
  onSave: (plan: PlanOutline, everywhere: boolean) => void;
  onClose: () => void;
}

export function PlanSheet({
  hospital,
  skillIds,
  deadline,
  initial,
  shareable,
  onSave,
  onClose,
}: PlanSheetProps): ReactNode {
  const now = useNow();
  const groups = useGroups().data ?? [];
  // Later waves are remembered while the first has no group, so swapping that group loses nothing.
  const [ladder, setLadder] = useState(initial);
  const [everywhere, setEverywhere] = useState(false);
  const wide = ladder.groups.length === 0;
  const plan = wide ? WIDE_OUTLINE : ladder;

  const steps = groupSteps(plan);
  const taken = [...ladder.groups, ...ladder.later.flatMap((wave) => wave.groups)];
  const spare = groups.find(
    ({ id, hospital_id }) => hospital_id === hospital.id && !taken.includes(id),
  );
  const reach = useReach([{ hospital_id: hospital.id, skill_ids: skillIds, steps }])(hospital.id);

  const times: (WaveTime | null)[] = [...plan.later.map((wave) => wave.when), plan.wider];
  const timeProblems = times.map(
    (when, index) =>
      when && waveTimeProblem(when, { previous: plan.later[index - 1]?.when, deadline, now }),
  );
  const problem = steps.some((ids) => ids.length === 0)
    ? "Choose a group for each wave"
    : timeProblems.find(Boolean);

  function changeLater(wave: LaterWave, next: LaterWave | null): void {
    const later = ladder.later.flatMap((each) => (each === wave ? (next ?? []) : each));
    setLadder({ ...ladder, later });
  }

  function save(): void {
    onSave(plan, everywhere);
    onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title="Waves"
      subtitle={hospital.name}
      dirty={ladder !== initial}
      footer={<Button label="Use these waves" onPress={save} disabledReason={problem} />}
    >
      <PlanStep
        position={1}
        title={wide ? "Wider pool" : groupNames(plan.groups, groups)}
        reach={wide ? reach?.wider : reach?.steps[0]}
      >
        <Text variant="overline">{wide ? "Or invite groups first" : "Groups invited first"}</Text>
        <GroupPicker
          hospitalId={hospital.id}
          value={plan.groups}
          exclude={taken}
          onChange={(ids) => setLadder({ ...ladder, groups: ids })}
        />
      </PlanStep>
      {plan.later
        .map((wave, index) => ({ wave, position: index + 2, error: timeProblems[index] }))
        .map(({ wave, position, error }) => (
          <Fragment key={position}>
            <Divider />
            <PlanStep
              position={position}
              title={groupNames(wave.groups, groups) || "Choose a group"}
              reach={reach?.steps[position - 1]}
              onRemove={() => changeLater(wave, null)}
            >
              <GroupPicker
                hospitalId={hospital.id}
                value={wave.groups}
                exclude={taken}
                onChange={(ids) => changeLater(wave, { ...wave, groups: ids })}
              />
              <WaveTimePicker
                label="Invite after publishing"
                zone={hospital.timezone}
                value={wave.when}
                onChange={(when) => changeLater(wave, when && { ...wave, when })}
                error={error}
              />
            </PlanStep>
          </Fragment>
        ))}
      {!wide && spare && plan.later.length < LIMITS.waveSteps && (
        <Button
          compact
          variant="text"
          icon="plus"
          label="Add a wave"
          onPress={() => setLadder(withLaterWave(ladder, [spare.id], now))}
        />
      )}
      {!wide && (
        <>
          <Divider />
          <PlanStep
            position={steps.length + 1}
            title="Wider pool"
            reach={reach?.wider}
            unscheduled={!plan.wider}
          >
            <WaveTimePicker
              allowNever
              label="Open to the wider pool"
              zone={hospital.timezone}
              value={plan.wider}
              onChange={(wider) => setLadder({ ...ladder, wider })}
              error={timeProblems[plan.later.length]}
            />
          </PlanStep>
        </>
      )}
      {shareable && (
        <>
          <Divider />
          <CheckRow
            label="Use at every hospital in this list"
            detail="With each one's own groups of the same names"
            value={everywhere}
            onChange={setEverywhere}
          />
        </>
      )}
    </Sheet>
  );
}
