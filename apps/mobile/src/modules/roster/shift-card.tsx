/** One shift and its people. Every line has a fixed height, so live changes alter only words. */

import { useNavigation } from "@react-navigation/native";
import {
  canConfirm,
  canRepost,
  counted,
  durationLabel,
  foreignZoneLabel,
  gapOf,
  lengthOf,
  millis,
  type Seat,
  spanLabel,
} from "@wardwave/core";
import type { ManagedShift } from "@wardwave/schemas";
import { Card, Divider, FillBar, RADIUS, Row, SPACE, TARGET, Text, Touchable } from "@wardwave/ui";
import { memo, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useRead } from "../../data/use-read";
import { useNow } from "../../lib/use-now";
import { RepostButton } from "../decisions/repost-button";
import { ShiftMenu } from "../decisions/shift-menu";
import { ShiftTags } from "../decisions/shift-tags";
import { type ShiftTarget, shiftSubtitle } from "../decisions/shift-task";
import { PersonRow, TAG_HEIGHT } from "./person-row";

export interface ShiftCardProps extends ShiftTarget {
  publishedAt: string | null;
  seats: Seat[];
  /** It has left the collection on screen, as a filled shift leaves the unfilled ones. */
  gone: boolean;
  asOf: number;
  showHospital: boolean;
}

export const ShiftCard = memo(function ShiftCard({
  shift: listed,
  seats,
  gone,
  asOf,
  ...heading
}: ShiftCardProps): ReactNode {
  const { hospital } = heading;
  // What the collection has dropped keeps its place, so the card reads what became of it.
  const dropped = gone || seats.some((seat) => seat.gone);
  const review = useRead("reviewShift", { id: listed.id }, { enabled: dropped, staleTime: 0 });
  const followed = dropped && review.isFetchedAfterMount ? review.data : undefined;
  const shift = followed ?? listed;
  const underWay = millis(listed.starts_at) <= asOf && asOf < millis(listed.ends_at);

  return (
    <Card gap="none" label={shiftSubtitle({ shift, hospital })} style={styles.card}>
      <Heading shift={shift} {...heading} />
      <View style={styles.menu}>
        <ShiftMenu key={shift.id} shift={shift} hospital={hospital} />
      </View>
      {underWay && <RestOfShift key={shift.id} shift={shift} />}
      {seats.map(({ request, room, late, gone: left }) => (
        <PersonRow
          key={request.id}
          shift={shift}
          hospital={hospital}
          request={followed?.requests.find(({ id }) => id === request.id) ?? request}
          room={room}
          late={late}
          unknown={left && !followed}
        />
      ))}
    </Card>
  );
});

type HeadingProps = Omit<ShiftCardProps, "seats" | "gone" | "asOf">;

function Heading({ shift, hospital, publishedAt, showHospital }: HeadingProps): ReactNode {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const cancelled = shift.status === "cancelled";
  const ink = cancelled ? "muted" : "text";
  const zone = foreignZoneLabel(shift.starts_at, hospital.timezone);
  const facts = [showHospital && hospital.name, shift.rate_note, durationLabel(lengthOf(shift))];
  return (
    <Touchable
      accessibilityHint="Opens the shift"
      onPress={() => navigation.navigate("Shift", { id: shift.id })}
      style={styles.heading}
    >
      <Text variant="monoStrong" color={ink} style={styles.besideMenu}>
        {spanLabel(shift, hospital.timezone, " · ")}
        {zone && <Text variant="small" color="muted">{` ${zone.replaceAll(" ", "\u00a0")}`}</Text>}
      </Text>
      <Row align="baseline">
        <Text variant="strong" color={ink} grow>
          {shift.skill.name} · {shift.ward}
        </Text>
        <Text variant="mono" color={ink}>
          {shift.filled}/{shift.slots} filled
        </Text>
      </Row>
      <FillBar
        slots={shift.slots}
        filled={shift.filled}
        pending={shift.requests.filter(canConfirm).length}
      />
      <Row gap="xs" style={{ minHeight: TAG_HEIGHT * fontScale }}>
        <Text variant="small" color="muted" numberOfLines={1} grow>
          {facts.filter(Boolean).join(" · ")}
        </Text>
        <ShiftTags shift={shift} publishedAt={publishedAt} />
      </Row>
    </Touchable>
  );
}

function coverLine(shift: ManagedShift): string {
  if (shift.status === "cancelled") return "No cover is needed";
  if (gapOf(shift) > 0) return `${counted(gapOf(shift), "slot")} still unfilled`;
  return shift.reposted > 0 ? "The rest is posted as urgent cover" : "Fully covered";
}

function RestOfShift({ shift }: Pick<ShiftTarget, "shift">): ReactNode {
  const repostable = canRepost(shift, useNow());
  return (
    <View style={styles.inset}>
      <Divider />
      <Row style={styles.rest}>
        <Text
          variant={repostable ? "smallStrong" : "small"}
          color={repostable ? "danger" : "muted"}
          grow
        >
          {coverLine(shift)}
        </Text>
        {repostable && <RepostButton compact hideReason shiftId={shift.id} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  heading: {
    gap: 5,
    paddingHorizontal: 14,
    paddingTop: 13,
    paddingBottom: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  besideMenu: { marginRight: SPACE.xl },
  menu: { position: "absolute", top: 0, right: 2 },
  inset: { paddingHorizontal: 14 },
  rest: { minHeight: TARGET + SPACE.md },
});
