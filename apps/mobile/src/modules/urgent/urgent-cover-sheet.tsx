/** Urgent cover: choose a recent shift or describe one, check it, and publish. */

import { ApiError } from "@wardwave/api";
import { HOUR, spanInAnHour, spanLabel, WIDE_OUTLINE } from "@wardwave/core";
import type { Hospital, Posting } from "@wardwave/schemas";
import { Button, Notice, Sheet, toast } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { QueryState } from "../../components/query-state";
import { errorText } from "../../data/error-text";
import { useRead } from "../../data/use-read";
import { useWrite } from "../../data/use-write";
import { ShiftFormSheet } from "../shift-form/shift-form-sheet";
import { PlanSheet } from "../waves/plan-sheet";
import { RecentShifts } from "./recent-shifts";
import { type UrgentDraft, urgentDraftOf, withUrgentShift } from "./urgent-draft";
import { UrgentReview } from "./urgent-review";

const USUAL_LENGTH = 8 * HOUR;

export interface UrgentCoverSheetProps {
  open: boolean;
  onClose: () => void;
  /** Whose recent shifts to show first. */
  hospitalId?: string;
  onPublished?: (posting: Posting) => void;
}

export function UrgentCoverSheet({ open, ...props }: UrgentCoverSheetProps): ReactNode {
  // Read ahead, so that the sheet opens with its shifts already there.
  useRead("getUrgentOptions", {});
  return open && <OpenUrgentCover {...props} />;
}

function OpenUrgentCover({
  onClose,
  hospitalId,
  onPublished,
}: Omit<UrgentCoverSheetProps, "open">): ReactNode {
  const options = useRead("getUrgentOptions", {});
  const [draft, setDraft] = useState<UrgentDraft | null>(null);
  const [edited, setEdited] = useState(false);
  const [describingAt, setDescribingAt] = useState<Hospital | null>(null);
  const [planning, setPlanning] = useState(false);
  const post = useWrite("postUrgentCover", {
    quiet: true,
    refreshes: ["listPostings", "getBoard", "getUrgentOptions"],
    onSuccess(posting) {
      for (const {
        hospital,
        shifts: [shift],
      } of posting.lists) {
        if (shift)
          toast.success(`Published: ${shift.ward}, ${spanLabel(shift, hospital.timezone)}`);
      }
      onClose();
      onPublished?.(posting);
    },
  });
  const plan = draft?.plan ?? options.data?.plans[draft?.hospital.id ?? ""] ?? WIDE_OUTLINE;

  function change(next: UrgentDraft | null): void {
    if (post.isPending) return;
    post.reset();
    setDraft(next);
  }

  function publish(): void {
    if (!draft || draft.deadline === null) return;
    const { id, hospital, shift, title, deadline, instant_booking } = draft;
    post.mutate({
      body: { id, hospital_id: hospital.id, shift, plan, title, deadline, instant_booking },
    });
  }

  if (describingAt) {
    return (
      <ShiftFormSheet
        open
        title="Urgent shift"
        submitLabel="Continue"
        hospital={describingAt}
        initial={draft?.shift ?? spanInAnHour(USUAL_LENGTH, Date.now())}
        onSubmit={(shift) => {
          setEdited(true);
          change(draft ? withUrgentShift(draft, shift) : urgentDraftOf(describingAt, shift));
        }}
        onClose={() => setDescribingAt(null)}
      />
    );
  }
  if (draft && planning) {
    return (
      <PlanSheet
        hospital={draft.hospital}
        skillIds={[draft.shift.skill_id]}
        // Waves that would outlast the deadline are brought forward rather than refused.
        deadline={null}
        initial={plan}
        onSave={(chosen) => change({ ...draft, plan: chosen })}
        onClose={() => setPlanning(false)}
      />
    );
  }

  const fieldErrors = post.error instanceof ApiError ? post.error.fields : {};
  const unfinished = draft?.deadline === null ? "Finish entering the deadline" : null;
  const footer = (
    <>
      {post.error && (
        <Notice tone="urgent" message={Object.values(fieldErrors)[0] ?? errorText(post.error)} />
      )}
      <Button
        label="Publish"
        loading={post.isPending}
        disabledReason={post.disabledReason ?? (draft ? unfinished : "Choose a shift first")}
        onPress={publish}
      />
    </>
  );

  return (
    <Sheet
      open
      onClose={onClose}
      title="Urgent cover"
      dirty={draft !== null && (edited || draft.title !== undefined || draft.plan !== undefined)}
      footer={footer}
    >
      {draft ? (
        <UrgentReview
          draft={draft}
          plan={plan}
          fieldErrors={fieldErrors}
          onChange={change}
          onEditShift={() => setDescribingAt(draft.hospital)}
          onEditPlan={() => setPlanning(true)}
        />
      ) : (
        <QueryState query={options}>
          {({ recent }) => (
            <RecentShifts
              recent={recent}
              hospitalId={hospitalId}
              onChoose={change}
              onDescribe={setDescribingAt}
            />
          )}
        </QueryState>
      )}
    </Sheet>
  );
}
