/** Invites more preferred groups to a list, now or at a set time, showing the reach first. */

import {
  counted,
  waveInstant,
  waveStepName,
  waveTimeProblem,
  zonedMomentLabel,
} from "@wardwave/core";
import type { List, WaveStep, WaveTime } from "@wardwave/schemas";
import { Notice, Segmented } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { useRead } from "../../data/use-read";
import { useNow } from "../../lib/use-now";
import { TaskSheet } from "../decisions/task-sheet";
import { useTask } from "../decisions/use-task";
import { GroupPicker } from "../waves/group-picker";
import { WaveTimePicker } from "../waves/wave-time-picker";
import { useFurtherReach } from "./use-further-reach";

const TIMINGS = [
  { value: false, label: "Now" },
  { value: true, label: "Later" },
];

export interface InviteGroupSheetProps {
  list: List;
  /** A scheduled wave to send now or move. Without one, the groups are chosen here. */
  step?: WaveStep;
  onClose: () => void;
}

export function InviteGroupSheet({ list, step, onClose }: InviteGroupSheetProps): ReactNode {
  const { id, hospital, deadline } = list;
  const now = useNow();
  const [groups, setGroups] = useState(step?.groups.map((group) => group.id) ?? []);
  const [when, setWhen] = useState<WaveTime | null>(null);
  const steps = useRead("listWaves", { id }).data?.items ?? [];
  const reach = useFurtherReach([list], groups)(hospital.id)?.steps[0];
  const publish = useTask("publishList", when ? "Wave scheduled" : "Wave sent", onClose);

  function send(): void {
    const body = when
      ? { groups: [], later: [{ groups, at: waveInstant(when, Date.now()) }] }
      : { groups };
    publish.mutate({ id, body });
  }

  const later = step?.due_at ? { at: step.due_at } : { after_minutes: 15 };
  const forecast = reach ? (
    <Notice icon="bell-outline" message={`Will reach ${counted(reach, "more professional")}.`} />
  ) : (
    <Notice
      tone="caution"
      message="This reaches nobody: its members are already invited, or not eligible."
    />
  );
  return (
    <TaskSheet
      title={step ? waveStepName(step) : "Invite a group"}
      subtitle={hospital.name}
      notice={groups.length > 0 && reach !== undefined && forecast}
      submitLabel={
        when
          ? `Schedule for ${zonedMomentLabel(waveInstant(when, now), hospital.timezone, now)}`
          : "Invite now"
      }
      disabledReason={
        groups.length === 0
          ? "Choose at least one group"
          : when && waveTimeProblem(when, { now, deadline })
      }
      write={publish}
      onSubmit={send}
      onClose={onClose}
    >
      {!step && (
        <GroupPicker
          hospitalId={hospital.id}
          value={groups}
          onChange={setGroups}
          exclude={steps.flatMap((each) => each.groups.map((group) => group.id))}
        />
      )}
      <Segmented
        label="When"
        options={TIMINGS}
        value={when !== null}
        onChange={(wait) => setWhen(wait ? later : null)}
      />
      {when && (
        <WaveTimePicker
          label="Invite them in"
          zone={hospital.timezone}
          value={when}
          onChange={setWhen}
        />
      )}
    </TaskSheet>
  );
}
