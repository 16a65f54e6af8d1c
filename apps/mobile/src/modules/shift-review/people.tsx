/** Everyone with a request on a shift. Cards keep their place, and new ones go underneath. */

import { isActiveRequest, isCoverable, placed, zonedMomentLabel } from "@wardwave/core";
import type { ShiftReview } from "@wardwave/schemas";
import { Card, ListRow, SectionLabel, Text } from "@wardwave/ui";
import { type ReactNode, useMemo } from "react";
import { useNow } from "../../lib/use-now";
import { OutcomeTag } from "../decisions/request-tags";
import { useSteadyLayout } from "../roster/use-steady-layout";
import { PersonCard } from "./person-card";

export interface PeopleProps {
  shift: ShiftReview;
}

export function People({ shift }: PeopleProps): ReactNode {
  const { hospital } = shift;
  const now = useNow();
  const entries = useMemo(() => [placed(shift)], [shift]);
  const seats = useSteadyLayout(entries, shift.id, [shift.id]).blocks[0]?.seats ?? [];
  const earlier = shift.requests.filter(
    (request) => !isActiveRequest(request) && !seats.some((seat) => seat.request.id === request.id),
  );

  return (
    <>
      <SectionLabel label="People" />
      {seats.length === 0 && (
        <Card>
          <Text color="muted">
            {isCoverable(shift, now)
              ? "Nobody is confirmed or waiting. Assign someone who agreed by phone, or reach more people from the list's waves."
              : "Nobody is confirmed for this shift."}
          </Text>
        </Card>
      )}
      {seats.map(({ request, late }) => (
        <PersonCard
          key={request.id}
          request={request}
          shift={shift}
          hospital={hospital}
          late={late}
        />
      ))}
      {earlier.length > 0 && (
        <Card overline="Earlier requests" label="Earlier requests">
          {earlier.map((request) => (
            <ListRow
              key={request.id}
              title={request.user.name}
              detail={zonedMomentLabel(
                request.decided_at ?? request.created_at,
                hospital.timezone,
                now,
              )}
              trailing={<OutcomeTag request={request} />}
            >
              {request.reason && <Text variant="small">“{request.reason}”</Text>}
            </ListRow>
          ))}
        </Card>
      )}
    </>
  );
}
