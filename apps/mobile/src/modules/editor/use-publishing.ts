/** The editor's ways out: save, publish and delete, and the problems that stop the first two. */

import { useMutation } from "@tanstack/react-query";
import { ApiError } from "@wardwave/api";
import {
  counted,
  type Draft,
  type DraftProblems,
  type DraftWording,
  draftGaps,
  draftProblemsOf,
  locateProblems,
  publishWarnings,
  reachQuestionOf,
  shiftsOfDraft,
  standingProblems,
} from "@wardwave/core";
import { confirm, toast } from "@wardwave/ui";
import { useMemo, useState } from "react";
import { api } from "../../data/api";
import { queryClient, readKey, refresh } from "../../data/cache";
import { useOnline } from "../../data/connectivity";
import { errorText } from "../../data/error-text";
import type { DraftSession } from "./saving/draft-session";
import { useEditorExits } from "./use-editor-exits";

const WARNINGS_SHOWN = 6;
const NO_PROBLEMS: DraftProblems = {};

export interface Publishing {
  problems: DraftProblems;
  /** A failure that is about no one part of the draft. */
  error: string | null;
  busy: "save" | "publish" | undefined;
  run: (action: "save" | "publish") => void;
  deleteDraft: () => Promise<void>;
}

interface Refusal {
  draft: Draft;
  problems: DraftProblems;
  error?: string;
}

async function acceptsWarnings(draft: Draft, wording: DraftWording): Promise<boolean> {
  // The server refuses a hospital with no shifts, which matters more than any warning.
  if (draft.sections.some((section) => section.shifts.length === 0)) return true;
  const { items } = await api.measureReach({
    body: { lists: draft.sections.map(reachQuestionOf) },
  });
  const warnings = publishWarnings(draft, items, wording.skill);
  if (warnings.length === 0) return true;
  const lines = warnings.slice(0, WARNINGS_SHOWN).map((warning) => `${warning}.`);
  if (warnings.length > lines.length) lines.push(`And ${warnings.length - lines.length} more.`);
  return confirm({
    title: "Publish anyway?",
    message: `${lines.join("\n")}\n\nAnyone who becomes eligible later is invited once their wave has gone out.`,
    confirmLabel: "Publish anyway",
  });
}

export function usePublishing(
  session: DraftSession,
  draft: Draft,
  wording: DraftWording,
): Publishing {
  const online = useOnline();
  const exits = useEditorExits();
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function save(): Promise<void> {
    if (online) await session.save();
    const { unsent, failure, rival, ended } = session.state;
    if (rival || ended) return;
    if (online && unsent && failure) throw failure;
    toast.success(unsent ? "Draft saved on this device" : "Draft saved");
    exits.toLists();
  }

  async function publish(): Promise<void> {
    const gaps = draftGaps(draft);
    if (Object.keys(gaps).length > 0) return setRefusal({ draft, problems: gaps });
    if (!(await acceptsWarnings(draft, wording))) return;
    const posting = await session.publish(draft, Date.now());
    if (!posting) return void toast.error("Not published: the draft has just changed");
    queryClient.setQueryData(readKey("getPosting", { id: posting.id }), posting);
    void refresh("listPostings", "getBoard", "getSuggestions", "getUrgentOptions");
    toast.success(`Published ${counted(shiftsOfDraft(draft).length, "shift")}`);
    exits.toPosting(posting.id);
  }

  const attempt = useMutation({
    networkMode: "always",
    mutationFn: (action: "save" | "publish") => ({ save, publish })[action](),
    onMutate: () => setRefusal(null),
    onError(error) {
      const problems = error instanceof ApiError ? draftProblemsOf(error, draft) : {};
      const placed = locateProblems(draft, problems).length > 0;
      setRefusal({ draft, problems, error: placed ? undefined : errorText(error) });
    },
  });

  async function deleteDraft(): Promise<void> {
    const agreed = await confirm({
      title: "Delete this draft?",
      message: `It has ${counted(shiftsOfDraft(draft).length, "shift")}. Nobody has been invited, so nobody is told.`,
      confirmLabel: "Delete draft",
      danger: true,
    });
    if (!agreed) return;
    try {
      await session.discard();
      toast.success("Draft deleted");
      exits.toLists();
    } catch (error) {
      toast.error(errorText(error));
    }
  }

  const problems = useMemo(
    () => (refusal ? standingProblems(refusal.problems, refusal.draft, draft) : NO_PROBLEMS),
    [refusal, draft],
  );
  return {
    problems,
    error: (refusal?.draft === draft && refusal.error) || null,
    busy: attempt.isPending ? attempt.variables : undefined,
    run: attempt.mutate,
    deleteDraft,
  };
}
