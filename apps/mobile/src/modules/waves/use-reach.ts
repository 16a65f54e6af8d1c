/** How many people a plan would invite. The last answer stays on screen until the next arrives. */

import { keepPreviousData } from "@tanstack/react-query";
import type { Reach, ReachQuestion } from "@wardwave/schemas";
import { useCallback } from "react";
import { useRead } from "../../data/use-read";

export type ReachLookup = (hospitalId: string) => Reach | undefined;

/** A hospital with no shifts yet has no answer. */
export function useReach(questions: ReachQuestion[]): ReachLookup {
  const lists = questions.filter((question) => question.skill_ids.length > 0);
  const { data, isPlaceholderData, isFetching } = useRead(
    "measureReach",
    { body: { lists } },
    { enabled: lists.length > 0, placeholderData: keepPreviousData, staleTime: 0, stored: false },
  );
  const answer = isPlaceholderData && !isFetching ? undefined : data;
  return useCallback(
    (hospitalId) => answer?.items.find((reach) => reach.hospital_id === hospitalId),
    [answer],
  );
}
