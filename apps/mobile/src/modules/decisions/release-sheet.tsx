/** Frees a confirmed person's slot and, for a sick call, looks for cover in the same step. */

import { counted, hoursLabel, offeredTo, restOfShift, stageOf } from "@wardwave/core";
import { Notice, SwitchRow, Text } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { useNow } from "../../lib/use-now";
import { ImpactNotice } from "./impact-notice";
import { ReasonSheet } from "./reason-sheet";
import { type RequestSheetProps, type RequestTarget, shiftSubtitle } from "./shift-task";
import { useRehearsal } from "./use-rehearsal";
import { useTask } from "./use-task";

export interface ReleaseSheetProps extends RequestSheetProps {
  replace: boolean;
}

export function ReleaseSheet({ replace, onClose, ...target }: ReleaseSheetProps): ReactNode {
  const { id, user } = target.request;
  const [wide, setWide] = useState(false);
  const release = useTask(
    "releaseRequest",
    `Released ${user.name}${replace ? ". Looking for cover" : ""}`,
    onClose,
  );
  return (
    <ReasonSheet
      title={`Release ${user.name}`}
      subtitle={shiftSubtitle(target)}
      notice={
        <ImpactNotice
          change={{ action: "releaseRequest", id, body: { replace, wide } }}
          zone={target.hospital.timezone}
        />
      }
      submitLabel={replace ? "Release and find cover" : "Release"}
      danger={!replace}
      write={release}
      onSubmit={(reason) => release.mutate({ id, body: { reason, replace, wide } })}
      onClose={onClose}
    >
      {replace ? (
        <CoverSearch {...target} wide={wide} onWideChange={setWide} />
      ) : (
        <Text color="muted">
          The slot opens again, and is offered only to people who missed out on it.
        </Text>
      )}
    </ReasonSheet>
  );
}

function useOfferCount(id: string, wide: boolean): number | undefined {
  const { impact } = useRehearsal({ action: "releaseRequest", id, body: { replace: true, wide } });
  return impact && offeredTo(impact);
}

interface CoverSearchProps extends RequestTarget {
  wide: boolean;
  onWideChange: (wide: boolean) => void;
}

function CoverSearch({
  request,
  shift,
  hospital,
  wide,
  onWideChange,
}: CoverSearchProps): ReactNode {
  const now = useNow();
  const invitees = useOfferCount(request.id, false);
  const everyone = useOfferCount(request.id, true);
  const more = invitees === undefined || everyone === undefined ? 0 : everyone - invitees;
  const rest = stageOf(shift, now) === "started" ? restOfShift(shift, now) : null;
  return (
    <>
      <Text color="muted">
        {rest
          ? `This shift has started, so ${hoursLabel(rest, hospital.timezone)} is posted as urgent cover.`
          : "The slot opens again, and is offered to everyone invited who is free."}
      </Text>
      {(more > 0 || wide) && (
        <SwitchRow
          label="Open to the wider pool too"
          detail={`Reaches ${counted(more, "more professional")}`}
          value={wide}
          onChange={onWideChange}
        />
      )}
      {(wide ? everyone : invitees) === 0 && (
        <Notice tone="caution" message="Nobody who is invited is free to take it." />
      )}
    </>
  );
}
