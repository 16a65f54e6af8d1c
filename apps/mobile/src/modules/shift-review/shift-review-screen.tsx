/** An administrator's Shift detail: all that is needed to choose among the people who asked. */

import { useNavigation } from "@react-navigation/native";
import { canRepost, isCoverable, isInviting, zonedMomentLabel } from "@wardwave/core";
import type { ShiftReview } from "@wardwave/schemas";
import { Button, Card, Column, ListRow, Row, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { Page } from "../../components/page";
import { QueryState } from "../../components/query-state";
import { useOfflineReason } from "../../data/connectivity";
import { useNow } from "../../lib/use-now";
import type { ScreenProps } from "../../navigation/routes";
import { History } from "../decisions/history";
import { RepostButton } from "../decisions/repost-button";
import { ShiftMenu } from "../decisions/shift-menu";
import { useStartTask } from "../decisions/shift-task";
import { ShiftTasks } from "../decisions/shift-tasks";
import { LIST_STATUS_TAGS } from "../lists/list-status";
import { People } from "./people";
import { ShiftSummary } from "./shift-summary";
import { useShiftReview } from "./use-shift-review";

export function ShiftReviewScreen({ route }: ScreenProps<"Shift">): ReactNode {
  const query = useShiftReview(route.params.id);
  const shift = query.data;
  return (
    <ShiftTasks>
      <Page
        live
        back
        overline={shift?.hospital.name}
        title={shift?.skill.name ?? "Shift"}
        query={query}
        actions={shift && <ShiftMenu shift={shift} hospital={shift.hospital} />}
        footer={shift && shift.status !== "cancelled" && <Actions shift={shift} />}
      >
        <QueryState query={query}>{(data) => <Details key={data.id} shift={data} />}</QueryState>
      </Page>
    </ShiftTasks>
  );
}

function Details({ shift }: { shift: ShiftReview }): ReactNode {
  const { list, hospital } = shift;
  const navigation = useNavigation();
  const now = useNow();
  const status = LIST_STATUS_TAGS[list.status].label;
  return (
    <Column>
      <ShiftSummary shift={shift} />
      <People shift={shift} />
      {shift.notes && (
        <Card overline="Notes">
          <Text selectable>{shift.notes}</Text>
        </Card>
      )}
      <Card>
        <ListRow
          icon="clipboard-text-outline"
          title={list.title}
          detail={
            isInviting(list.status)
              ? `${status} · closes ${zonedMomentLabel(list.deadline, hospital.timezone, now)}`
              : status
          }
          onPress={() =>
            navigation.navigate(
              "Posting",
              { postingId: list.posting_id, hospital: hospital.id },
              { pop: true },
            )
          }
        />
      </Card>
      <Card overline="History" label="History" gap="sm">
        <History listId={list.id} shiftId={shift.id} zone={hospital.timezone} />
      </Card>
    </Column>
  );
}

function Actions({ shift }: { shift: ShiftReview }): ReactNode {
  const start = useStartTask();
  const now = useNow();
  const offline = useOfflineReason();
  const assignable =
    shift.status === "open" && shift.list.status !== "draft" && isCoverable(shift, now);
  return (
    <Row>
      <Button
        grow
        variant="outlined"
        label={assignable ? "Assign someone" : "Edit shift"}
        disabledReason={offline}
        onPress={() =>
          start({ kind: assignable ? "assign" : "edit", shift, hospital: shift.hospital })
        }
      />
      {canRepost(shift, now) && <RepostButton grow hideReason shiftId={shift.id} />}
    </Row>
  );
}
