/** Keeps a professional's shifts current, going back to the server only when a patch cannot. */

import { isInviting, NewsLedger } from "@wardwave/core";
import type { ListChanged, ShiftNews } from "@wardwave/schemas";
import { useEffect } from "react";
import { useDebouncedCallback } from "use-debounce";
import { queryClient, refresh } from "../../data/cache";
import { useLiveEvent } from "../../data/live";
import { ALL_READS, heldShifts, patchShifts } from "./shift-cache";
import { useCommitments, useOwnRequests, useWholeFeed } from "./use-shifts";

/** One change can send several events, and they share one refetch. */
const GATHER_MS = 30;

const ledger = new NewsLedger();

function applyNews(): void {
  patchShifts((shift) => ledger.patch(shift));
}

function needsReading(event: ListChanged, news: ShiftNews[], holdsWholeFeed: boolean): boolean {
  const held = heldShifts();
  const wasEdited = [...held.values()].some(
    ({ shift }) =>
      shift.list_id === event.list_id &&
      (shift.list.version < event.list_version || ledger.isOutdated(shift)),
  );
  const hasReopened =
    holdsWholeFeed &&
    isInviting(event.status) &&
    news.some(({ id, status }) => status === "open" && !held.has(id));
  return wasEdited || hasReopened;
}

export function useProfessionalNews(): void {
  // Held for the whole session, so that their own shifts open in a basement with no signal.
  useOwnRequests("requested");
  useOwnRequests("confirmed");
  useCommitments();
  const { hasNextPage } = useWholeFeed();
  const readAgain = useDebouncedCallback(() => refresh(...ALL_READS), GATHER_MS);

  useLiveEvent("list_changed", (event) => {
    const news = ledger.hear(event);
    applyNews();
    if (needsReading(event, news, !hasNextPage)) readAgain();
  });
  useLiveEvent("notification", ({ kind }) => {
    if (kind !== "reminder") readAgain();
  });
  useLiveEvent("refresh", ({ topic }) => {
    if (topic === "requests" || topic === "profile") readAgain();
  });

  useEffect(() => {
    // A reply that set out before an event can arrive after it.
    const stop = queryClient.getQueryCache().subscribe((event) => {
      if (event.type === "updated" && event.action.type === "success" && !event.action.manual) {
        applyNews();
      }
    });
    return () => {
      stop();
      ledger.clear();
    };
  }, []);
}
