/** The editor's overline, which says where the latest edits are. */

import { deviceZone, draftGaps, isBlankDraft, localTime } from "@wardwave/core";
import type { DraftState } from "./draft-session";

export function saveLabel(state: DraftState, offline: boolean): string {
  const { draft, base, unsent, savedAt, failure, rival, ended } = state;
  if (ended) return ended.as;
  if (!base && isBlankDraft(draft)) return "Draft";
  if (!unsent)
    return savedAt ? `Draft · saved ${localTime(savedAt, deviceZone())}` : "Draft · saved";
  const held = offline || failure || rival || Object.keys(draftGaps(draft)).length > 0;
  return held ? "Draft · on this device" : "Draft · saving";
}
