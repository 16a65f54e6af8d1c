/** The wave panel: what each wave achieved, and the ways to reach more people, at one hospital or all. */

import {
  counted,
  isInviting,
  listed,
  waveInstant,
  waveTimeProblem,
  zonedMomentLabel,
} from "@wardwave/core";
import type { List, Plan, WaveStep, WaveTime } from "@wardwave/schemas";
import { Button, confirm, Notice, Row, Sheet, Text, toast } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { useWrite } from "../../data/use-write";
import { useNow } from "../../lib/use-now";
import { COVER_READS } from "../decisions/cover-reads";
import { type ScopeSheetProps, scopeOf } from "../list-detail/scope";
import { WaveTimePicker } from "../waves/wave-time-picker";
import { HospitalWaves } from "./hospital-waves";
import { InviteGroupSheet } from "./invite-group-sheet";
import { Ladder } from "./ladder";
import { useFurtherReach } from "./use-further-reach";

export function WavePanel({ scope, onClose }: ScopeSheetProps): ReactNode {
  const [hospitalId, setHospitalId] = useState<string>();
  const [inviting, setInviting] = useState<{ step?: WaveStep } | null>(null);
  const shown = (hospitalId && scopeOf(scope.lists, hospitalId)) || scope;
  if (inviting)
    return <InviteGroupSheet list={shown.lead} {...inviting} onClose={() => setInviting(null)} />;
  return (
    <WavesSheet
      key={hospitalId}
      scope={shown}
      onHospital={scope.lists.length > 1 ? setHospitalId : undefined}
      onInvite={(step) => setInviting({ step })}
      onClose={onClose}
    />
  );
}

interface WavesSheetProps extends ScopeSheetProps {
  /** Given when the panel was opened for several hospitals. */
  onHospital?: (hospitalId: string | undefined) => void;
  onInvite: (step?: WaveStep) => void;
}

/** A new time for the wider pool, with the lists as they were when it was chosen. */
interface Rescheduling {
  when: WaveTime | null;
  seen: List[];
}

function WavesSheet({ scope, onHospital, onInvite, onClose }: WavesSheetProps): ReactNode {
  const { lists, lead } = scope;
  const zone = lead.hospital.timezone;
  const now = useNow();
  const write = useWrite("publishPosting", { refreshes: COVER_READS });
  const [moved, setMoved] = useState<Rescheduling | null>(null);

  const inviting = lists.filter(({ status }) => isInviting(status));
  const preferred = lists.filter(({ status }) => status === "preferred");
  const reachAt = useFurtherReach(inviting);
  const reaches = preferred.flatMap(({ hospital_id }) => reachAt(hospital_id)?.wider ?? []);
  const reach = reaches.length > 0 ? reaches.reduce((sum, count) => sum + count) : undefined;
  const [dueAt] = preferred.flatMap(({ wider_wave_at }) => wider_wave_at ?? []).sort();
  const when = moved?.when;
  const [problem] = preferred.flatMap(
    ({ deadline }) => (when && waveTimeProblem(when, { now, deadline })) ?? [],
  );

  function apply(plan: (list: List) => Plan, outcome: string): void {
    write.mutate(
      {
        id: lead.posting_id,
        body: { lists: preferred.map((list) => ({ id: list.id, ...plan(list) })) },
      },
      {
        onSuccess() {
          setMoved(null);
          toast.success(outcome);
        },
        // The ladder now shows the other administrator's time above the one that was chosen here.
        onError: () => setMoved((choice) => choice && { ...choice, seen: [] }),
      },
    );
  }

  function reschedule({ when, seen }: Rescheduling): void {
    const wider_wave_at = when && waveInstant(when, Date.now());
    apply(
      (list) => ({
        groups: [],
        wider_wave_at,
        version: (seen.find(({ id }) => id === list.id) ?? list).version,
      }),
      when ? "Wider pool scheduled" : "Wider pool called off",
    );
  }

  async function openNow(): Promise<void> {
    const sent =
      reach === undefined
        ? "Everyone else who is eligible is invited"
        : `This sends ${counted(reach, "more invite")}`;
    const sure = await confirm({
      title: "Open to the wider pool?",
      message:
        reach === 0
          ? "This reaches nobody today. Anyone who becomes eligible later is invited then."
          : `${sent}, at ${preferred.length > 3 ? `${preferred.length} hospitals` : listed(preferred.map(({ hospital }) => hospital.name))}. Invites cannot be taken back.`,
      confirmLabel: "Open now",
    });
    if (sure) apply(() => ({ wide: true }), "Opened to the wider pool");
  }

  const sending = { loading: write.isPending, disabledReason: write.disabledReason };
  const footer = moved ? (
    <>
      <Button variant="outlined" label="Leave it as it was" onPress={() => setMoved(null)} />
      <Button
        {...sending}
        label={
          when
            ? `Schedule for ${zonedMomentLabel(waveInstant(when, now), zone, now)}`
            : "Call off the wider pool"
        }
        disabledReason={write.disabledReason ?? problem}
        onPress={() => reschedule(moved)}
      />
    </>
  ) : (
    <>
      {lists.length === 1 && (
        <Button variant="outlined" label="Invite another group" onPress={() => onInvite()} />
      )}
      <Button
        {...sending}
        label={
          reach && preferred.length === 1
            ? `Open to ${counted(reach, "professional")} now`
            : "Open to the wider pool now"
        }
        onPress={openNow}
      />
    </>
  );

  return (
    <Sheet
      open
      title="Waves"
      subtitle={scope.name}
      dirty={moved !== null && preferred.length > 0}
      footer={preferred.length > 0 && footer}
      onClose={onClose}
    >
      {onHospital && lists.length === 1 && (
        <Row>
          <Button
            variant="text"
            compact
            icon="arrow-left"
            label="All hospitals"
            onPress={() => onHospital(undefined)}
          />
        </Row>
      )}
      {onHospital && lists.length > 1 ? (
        <HospitalWaves lists={lists} onOpen={onHospital} />
      ) : (
        <Ladder list={lead} onMove={onInvite} />
      )}
      {inviting.map(({ id, hospital, shifts }) => {
        const uncovered = reachAt(hospital.id)?.uncovered_skill_ids ?? [];
        const skills = uncovered.flatMap(
          (skillId) => shifts.find((shift) => shift.skill_id === skillId)?.skill.name ?? [],
        );
        return (
          skills.length > 0 && (
            <Notice
              key={id}
              tone="caution"
              message={`Nobody at ${hospital.name} is verified for ${listed(skills)}`}
            />
          )
        );
      })}
      {preferred.length > 0 && (
        <WaveTimePicker
          allowNever
          label="Open to the wider pool"
          zone={zone}
          value={moved ? moved.when : (dueAt && { at: dueAt }) || null}
          onChange={(time) => setMoved({ when: time, seen: moved?.seen ?? preferred })}
        />
      )}
      {inviting.length === 0 && lead.status === "closed" && (
        <Text variant="small" color="muted">
          This list is closed. It reopens once it has an unfilled slot and a deadline ahead.
        </Text>
      )}
    </Sheet>
  );
}
