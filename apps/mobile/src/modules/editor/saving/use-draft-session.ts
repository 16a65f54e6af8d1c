/** Saves an open draft as it changes: at once on the device, and on the server after a pause. */

import { type DraftWording, isBlankDraft } from "@wardwave/core";
import { toast } from "@wardwave/ui";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useDebouncedCallback, useThrottledCallback } from "use-debounce";
import { useStore } from "zustand";
import { api } from "../../../data/api";
import { refresh } from "../../../data/cache";
import { useOnline } from "../../../data/connectivity";
import { useRead } from "../../../data/use-read";
import { DraftSession, type DraftStart } from "./draft-session";
import { keepDraft } from "./kept-drafts";

const KEEP_EVERY_MS = 400;
const SAVE_AFTER_MS = 1000;
const RETRY_AFTER_MS = 15_000;

function keepOnDevice({ state }: DraftSession): void {
  const { draft, base, unsent } = state;
  const worthKeeping = unsent && (base || !isBlankDraft(draft));
  keepDraft(draft.id, worthKeeping ? { draft, base, unsent } : null).catch(() =>
    toast.error("This device has no room for the draft. Keep it open until it says Saved."),
  );
}

function useAutosave(session: DraftSession): void {
  const online = useOnline();
  const failure = useStore(session.store, (state) => state.failure);
  const keep = useThrottledCallback(() => keepOnDevice(session), KEEP_EVERY_MS);
  const save = useDebouncedCallback(() => online && session.save(), SAVE_AFTER_MS);

  useEffect(() => {
    const unsubscribe = session.store.subscribe((state, before) => {
      keep();
      if (state.draft !== before.draft) save();
    });
    const leaving = AppState.addEventListener("change", () => {
      keep.flush();
      save.flush();
    });
    return () => {
      unsubscribe();
      leaving.remove();
      keepOnDevice(session);
      void session.save().then(() => {
        keepOnDevice(session);
        return refresh("listPostings", "getPosting");
      });
    };
  }, [session, keep, save]);

  useEffect(() => {
    if (!online) return;
    const retry = setTimeout(() => session.save(), failure ? RETRY_AFTER_MS : 0);
    return () => clearTimeout(retry);
  }, [session, online, failure]);
}

/** Watches the summary, so that a live event does not fetch 2,000 shifts to find no change. */
function useOtherAdministrators(session: DraftSession): void {
  const enabled = useStore(session.store, (state) => state.base !== null && !state.ended);
  const { data, isError } = useRead(
    "getPostingSummary",
    { id: session.state.draft.id },
    { enabled, staleTime: 0, stored: false },
  );
  useEffect(() => {
    if (isError) void session.notice([]);
    else if (data) void session.notice(data.lists);
  }, [session, data, isError]);
}

export function useDraftSession(start: DraftStart, wording: DraftWording): DraftSession {
  const [session] = useState(() => new DraftSession(api, start, wording));
  useEffect(() => {
    session.wording = wording;
  }, [session, wording]);
  useAutosave(session);
  useOtherAdministrators(session);
  return session;
}
