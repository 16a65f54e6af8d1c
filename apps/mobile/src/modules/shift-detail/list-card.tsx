/** The list that a shift is on: the way to its other shifts, and to pass on it. */

import { useNavigation } from "@react-navigation/native";
import { counted, SENTENCES, standingOf } from "@wardwave/core";
import { Card, Divider, ListRow } from "@wardwave/ui";
import type { ReactNode } from "react";
import { useNow } from "../../lib/use-now";
import type { ShiftProps } from "../offered-shifts/shift-props";
import { PASSED, usePass } from "../offered-shifts/use-pass";
import { useFeed } from "../offered-shifts/use-shifts";

export function ListCard({ shift, standing }: ShiftProps): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { title, posting_id: postingId } = shift.list;
  const others = useFeed({ posting: postingId }).shifts.filter(
    (other) => other.id !== shift.id && standingOf(other, now) === "open",
  );
  const requestable = standing === "open" ? [shift, ...others] : others;
  const { hasPassed, pass, disabledReason } = usePass(requestable);
  if (requestable.length === 0) return null;

  return (
    <Card overline="More from this list" label="More from this list">
      {others.length > 0 ? (
        <ListRow
          icon="clipboard-text-outline"
          title={title}
          detail={`${counted(others.length, "more shift")} that you can request`}
          onPress={() => navigation.navigate("Posting", { postingId }, { pop: true })}
        />
      ) : (
        <ListRow
          icon="clipboard-text-outline"
          title={title}
          detail="No other shifts that you can request"
        />
      )}
      <Divider />
      {hasPassed ? (
        <ListRow icon="bell-off-outline" title={PASSED.title} detail={PASSED.message} />
      ) : (
        <ListRow
          icon="calendar-remove-outline"
          title={SENTENCES.pass}
          detail={disabledReason ?? "Tells the hospital, and stops reminders for this list"}
          onPress={disabledReason ? undefined : pass}
        />
      )}
    </Card>
  );
}
