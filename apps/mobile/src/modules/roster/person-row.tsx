/** One person on a shift's card. Its height follows from `room`, and never from what it says. */

import { useNavigation } from "@react-navigation/native";
import { canConfirm, ROOM, standingLine, warningsOf } from "@wardwave/core";
import {
  Column,
  Divider,
  Icon,
  RADIUS,
  Row,
  SPACE,
  TARGET,
  Tag,
  Text,
  Touchable,
  useMenu,
} from "@wardwave/ui";
import { memo, type ReactNode, use } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ConfirmButton, DeclineButton } from "../decisions/decision-buttons";
import { OutcomeTag, toneOfWarning } from "../decisions/request-tags";
import type { RequestTarget } from "../decisions/shift-task";
import { usePersonActions } from "../decisions/use-person-actions";
import { Choices } from "./choices";

export const TAG_HEIGHT = 22;

/** Under this many points of ordinary text, the buttons take a line of their own. */
const NARROW = 350;

export interface PersonRowProps extends RequestTarget {
  room: number;
  late: boolean;
  /** What became of the request is still being read. */
  unknown: boolean;
}

export const PersonRow = memo(function PersonRow({
  room,
  late,
  unknown,
  ...target
}: PersonRowProps): ReactNode {
  const { request } = target;
  const { width, fontScale } = useWindowDimensions();
  const choosing = use(Choices) !== null;
  const stacked = room >= ROOM.buttons && !choosing && width / fontScale < NARROW;
  const [warning, ...otherWarnings] = warningsOf(request);

  const words = (
    <Column gap="none" grow>
      <Text variant="strong" numberOfLines={1}>
        {request.user.name}
      </Text>
      {warning && room < ROOM.remarks ? (
        <Text variant="smallStrong" color={toneOfWarning(warning)} numberOfLines={1}>
          {warning.text}
        </Text>
      ) : (
        <Text variant="small" color="muted" numberOfLines={1}>
          {standingLine(request)}
        </Text>
      )}
    </Column>
  );
  const buttons = request.status === "pending" && !unknown && (
    <>
      <DeclineButton {...target} grow={stacked} />
      {!choosing && <ConfirmButton {...target} grow={stacked} late={late} />}
    </>
  );
  const Person = request.status === "confirmed" ? ConfirmedPerson : Requester;

  return (
    <View role="group" aria-label={request.user.name} style={styles.row}>
      <Divider />
      <Row style={styles.main}>
        <Person {...target}>{words}</Person>
        {!stacked && buttons}
      </Row>
      {room === ROOM.remarks && (
        <Row gap="xs" style={[styles.below, { minHeight: TAG_HEIGHT * fontScale }]}>
          {warning && <Tag label={warning.text} tone={toneOfWarning(warning)} />}
          {otherWarnings.length > 0 && <Tag label={`+${otherWarnings.length}`} tone="caution" />}
          {request.note && (
            <Text variant="small" color="muted" numberOfLines={1} grow>
              “{request.note}”
            </Text>
          )}
        </Row>
      )}
      {stacked && <Row style={[styles.below, styles.buttons]}>{buttons}</Row>}
    </View>
  );
});

interface PersonProps extends RequestTarget {
  children: ReactNode;
}

function ConfirmedPerson({ children, ...target }: PersonProps): ReactNode {
  const { anchor, open, menu } = useMenu(
    target.request.user.name,
    Object.values(usePersonActions(target)),
  );
  return (
    <>
      <Touchable accessibilityHint="Release, call or email" onPress={open} style={styles.person}>
        {children}
        <OutcomeTag request={target.request} />
        <View ref={anchor} collapsable={false}>
          <Icon name="chevron-down" color="muted" />
        </View>
      </Touchable>
      {menu}
    </>
  );
}

function Requester({ children, request, shift }: PersonProps): ReactNode {
  const navigation = useNavigation();
  const choices = use(Choices);
  // Changed terms need a word with the person, so they are confirmed from the shift's own screen.
  if (choices && canConfirm(request) && !request.blocked_by) {
    const chosen = choices.chosenIds.includes(request.id);
    return (
      <Touchable
        role="checkbox"
        aria-checked={chosen}
        onPress={() => choices.toggle(shift, request.id)}
        style={styles.person}
      >
        <Icon
          name={chosen ? "checkbox-marked" : "checkbox-blank-outline"}
          size={24}
          color={chosen ? "primary" : "muted"}
        />
        {children}
      </Touchable>
    );
  }
  return (
    <Touchable
      accessibilityHint="Opens the shift"
      onPress={() => navigation.navigate("Shift", { id: shift.id })}
      style={styles.person}
    >
      {children}
      {request.status !== "pending" && <OutcomeTag request={request} />}
      {choices && request.status === "pending" && <Icon name="chevron-right" color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingBottom: 6 },
  main: { marginTop: 6 },
  person: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: TARGET,
    borderRadius: RADIUS.sm,
  },
  below: { marginVertical: 2 },
  buttons: { minHeight: TARGET },
});
