/** One shift, with all that a professional needs to decide on it and to turn up for it. */

import { ApiError } from "@wardwave/api";
import { standingOf } from "@wardwave/core";
import { Button, EmptyState } from "@wardwave/ui";
import type { ReactNode } from "react";
import { Page } from "../../components/page";
import { QueryState } from "../../components/query-state";
import { useNow } from "../../lib/use-now";
import type { ScreenProps } from "../../navigation/routes";
import { OpenInApp } from "../../platform/open-in-app";
import { useSeeOpenShifts } from "../offered-shifts/use-see-open-shifts";
import { useShift } from "../offered-shifts/use-shifts";
import { OtherShifts } from "./other-shifts";
import { ShiftActions } from "./shift-actions";
import { ShiftFacts } from "./shift-facts";

function isOutOfReach(error: unknown): boolean {
  return error instanceof ApiError && ["not_allowed", "not_found"].includes(error.code);
}

export function ShiftDetailScreen({ route }: ScreenProps<"Shift">): ReactNode {
  const { id } = route.params;
  const query = useShift(id);
  const now = useNow();
  const seeOpenShifts = useSeeOpenShifts();

  if (isOutOfReach(query.error)) {
    return (
      <Page back title="Shift" footer={<Button {...seeOpenShifts} />}>
        <EmptyState
          icon="link-variant-off"
          title="This shift isn't open to you"
          message="It may need a skill or admitting rights that you don't hold, or the link may be for another account."
        />
        <OtherShifts insteadOf={id} />
      </Page>
    );
  }

  const shift = query.data;
  return (
    <Page
      back
      live
      overline={shift && `${shift.hospital.name} · ${shift.ward}`}
      title={shift?.skill.name ?? "Shift"}
      query={query}
      footer={shift && <ShiftActions key={id} shift={shift} standing={standingOf(shift, now)} />}
    >
      <OpenInApp target={{ shift_id: id }} />
      <QueryState query={query}>
        {(found) => <ShiftFacts key={id} shift={found} standing={standingOf(found, now)} />}
      </QueryState>
    </Page>
  );
}
