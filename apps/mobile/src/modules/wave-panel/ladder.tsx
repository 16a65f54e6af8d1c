/** One hospital's waves in order: what each achieved and who answered, or how many it will reach. */

import {
  counted,
  dayLabel,
  localDate,
  localTime,
  responseLine,
  waitLabel,
  waveStepName,
} from "@wardwave/core";
import type { List, WaveStep } from "@wardwave/schemas";
import {
  Column,
  Divider,
  Icon,
  ListRow,
  Menu,
  RADIUS,
  Row,
  SPACE,
  TARGET,
  Tag,
  Text,
  Touchable,
  toast,
  useColors,
} from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { QueryState } from "../../components/query-state";
import { useRead } from "../../data/use-read";
import { useWrite } from "../../data/use-write";
import { useNow } from "../../lib/use-now";
import { COVER_READS } from "../decisions/cover-reads";
import { Invitees } from "./invitees";

export interface LadderProps {
  list: List;
  onMove: (step: WaveStep) => void;
}

export function Ladder(props: LadderProps): ReactNode {
  const waves = useRead("listWaves", { id: props.list.id }, { staleTime: 0 });
  return (
    <QueryState query={waves}>
      {({ items }) =>
        items.map((step, index) => (
          <Column key={step.id} role="group" aria-label={waveStepName(step)}>
            {step.sent_at ? (
              <SentStep list={props.list} step={step} sentAt={step.sent_at} />
            ) : (
              <WaitingStep {...props} step={step} position={index + 1} />
            )}
            <Divider />
          </Column>
        ))
      }
    </QueryState>
  );
}

function SentStep({
  list,
  step,
  sentAt,
}: {
  list: List;
  step: WaveStep;
  sentAt: string;
}): ReactNode {
  const zone = list.hospital.timezone;
  const { primary } = useColors();
  const today = localDate(useNow(), zone) === localDate(sentAt, zone);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={open}
        accessibilityHint="Shows who was invited"
        onPress={() => setOpen(!open)}
        style={styles.step}
      >
        <View style={[styles.mark, { backgroundColor: primary, borderColor: primary }]}>
          <Icon name="check" size={16} color="onPrimary" />
        </View>
        <Column gap="none" grow>
          <Row gap="xs">
            <Text variant="strong" grow>
              {waveStepName(step)}
            </Text>
            <Text variant="mono" color="muted">
              {(today ? localTime : dayLabel)(sentAt, zone)}
            </Text>
            <Icon name={open ? "chevron-up" : "chevron-down"} color="muted" />
          </Row>
          <Text variant="small" color="muted">
            {responseLine([step])}
          </Text>
        </Column>
      </Touchable>
      {open && <Invitees listId={list.id} stepId={step.id} />}
    </>
  );
}

interface WaitingStepProps extends LadderProps {
  step: WaveStep;
  position: number;
}

function WaitingStep({ list, step, position, onMove }: WaitingStepProps): ReactNode {
  const { outline } = useColors();
  const now = useNow();
  const name = waveStepName(step);
  const drop = useWrite("dropWave", {
    refreshes: COVER_READS,
    onSuccess: () => toast.success(`Called off ${name}`),
  });
  const dueAt = list.status === "preferred" ? step.due_at : null;
  const reach = step.reach > 0 ? counted(step.reach, "more professional") : "nobody new";
  return (
    <ListRow
      title={name}
      detail={list.status === "preferred" ? `${dueAt ? "Will" : "Could"} reach ${reach}` : null}
      leading={
        <View style={[styles.mark, { borderColor: outline }]}>
          <Text variant="smallStrong">{position}</Text>
        </View>
      }
      trailing={
        <Row gap="none">
          {dueAt ? <Tag tone="waiting" label={waitLabel(dueAt, now)} /> : <Tag label="Not sent" />}
          {dueAt && step.wave === "preferred" && (
            <Menu
              label={`Actions for ${name}`}
              items={[
                {
                  label: "Send now or move",
                  icon: "clock-edit-outline",
                  onPress: () => onMove(step),
                },
                {
                  label: "Call off",
                  icon: "cancel",
                  danger: true,
                  disabledReason: drop.disabledReason,
                  onPress: () => drop.mutate({ id: list.id, step_id: step.id }),
                },
              ]}
            />
          )}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: TARGET,
    borderRadius: RADIUS.sm,
  },
  mark: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 28,
    aspectRatio: 1,
    borderWidth: 1,
    borderRadius: 28,
  },
});
