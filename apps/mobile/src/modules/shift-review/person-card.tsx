/** All that is known of one person on a shift, with the decision or the ways to reach them. */

import {
  CONFIRM_REFUSAL_TEXT,
  canConfirm,
  confirmEffect,
  counted,
  isActiveRequest,
  millis,
  warningsOf,
  zonedMomentLabel,
} from "@wardwave/core";
import type { RequestCause, Wave } from "@wardwave/schemas";
import {
  Button,
  Card,
  Column,
  IconButton,
  Menu,
  Row,
  SPACE,
  Tag,
  Text,
  useColors,
} from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useOfflineReason } from "../../data/connectivity";
import { useNow } from "../../lib/use-now";
import { ConfirmButton, DeclineButton } from "../decisions/decision-buttons";
import { KeepHeight } from "../decisions/keep-height";
import { OutcomeTag, toneOfWarning } from "../decisions/request-tags";
import type { RequestTarget } from "../decisions/shift-task";
import { usePersonActions } from "../decisions/use-person-actions";

const WAVE_NAMES: Record<Wave, string> = { preferred: "Preferred wave", wider: "Wider pool" };
const ARRIVALS: Partial<Record<RequestCause, string>> = { assigned: "Assigned", instant: "Booked" };

function factsOf({ request, hospital }: RequestTarget, now: number): [string, string][] {
  const { user, skills, groups, wave, shifts_worked, cause, created_at, confirmed_at } = request;
  const arrival = cause && ARRIVALS[cause];
  return [
    ["Registration", user.reg_number ?? "Not given"],
    ["Verified for", skills.join(", ") || "No skills"],
    ["Invited", [wave ? WAVE_NAMES[wave] : "Not invited", ...groups].join(" · ")],
    ["Worked here", shifts_worked > 0 ? counted(shifts_worked, "shift") : "Not yet"],
    [
      arrival ?? "Asked",
      zonedMomentLabel((arrival && confirmed_at) ?? created_at, hospital.timezone, now),
    ],
  ];
}

export interface PersonCardProps extends RequestTarget {
  late: boolean;
}

export function PersonCard({ late, ...target }: PersonCardProps): ReactNode {
  const { request, shift } = target;
  const { user, status, blocked_by } = request;
  const { hairline } = useColors();
  const offline = useOfflineReason();
  const { call, email, replace, release } = usePersonActions(target);
  const changedSince =
    shift.changed_at !== null && millis(shift.changed_at) > millis(request.created_at);
  const acknowledged = changedSince && isActiveRequest(request) && !request.unacknowledged;
  const refusal = blocked_by && !canConfirm(request) ? CONFIRM_REFUSAL_TEXT[blocked_by] : null;

  return (
    <KeepHeight>
      <Card label={user.name} gap="sm" style={styles.card}>
        <Row>
          <Text variant="heading" grow>
            {user.name}
          </Text>
          {user.mobile && (
            <IconButton
              outlined
              icon={call.icon}
              label={`Call ${user.name}`}
              onPress={call.onPress}
            />
          )}
          <IconButton
            outlined
            icon={email.icon}
            label={`Email ${user.name}`}
            onPress={email.onPress}
          />
        </Row>
        <Row wrap gap="xs">
          <OutcomeTag request={request} />
          {warningsOf(request).map((warning) => (
            <Tag key={warning.text} label={warning.text} tone={toneOfWarning(warning)} />
          ))}
          {acknowledged && <Tag label="Change acknowledged" icon="check" tone="good" />}
        </Row>
        <Column gap="xs">
          {factsOf(target, useNow()).map(([label, value]) => (
            <Row key={label} align="flex-start">
              <Text variant="small" color="muted" style={styles.label}>
                {label}
              </Text>
              <Text variant="small" selectable grow>
                {value}
              </Text>
            </Row>
          ))}
        </Column>
        {request.note && (
          <Text selectable style={[styles.note, { borderColor: hairline }]}>
            “{request.note}”
          </Text>
        )}
        <Column gap="xs" style={styles.actions}>
          {status === "pending" && (
            <>
              <Row>
                <DeclineButton grow {...target} />
                <ConfirmButton grow {...target} late={late} />
              </Row>
              <Text variant="small" color="muted" style={styles.effect}>
                {offline ?? refusal ?? confirmEffect(shift, request.id)}
              </Text>
            </>
          )}
          {status === "confirmed" && (
            <Row gap="xs" align="flex-start">
              <Button grow compact variant="outlined" {...replace} icon={undefined} />
              <Menu label={`More for ${user.name}`} items={[release, call, email]} />
            </Row>
          )}
          {request.reason && (
            <Text variant="small" color="muted">
              Reason: {request.reason}
            </Text>
          )}
        </Column>
      </Card>
    </KeepHeight>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  label: { width: "30%", maxWidth: 160 },
  note: { paddingLeft: SPACE.sm, borderLeftWidth: 3 },
  actions: { paddingTop: SPACE.xs },
  effect: { textAlign: "center" },
});
