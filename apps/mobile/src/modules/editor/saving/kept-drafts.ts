/** Edits that the server does not have yet, kept on the device so that they survive a restart. */

import { draftTotalsLabel } from "@wardwave/core";
import { create } from "zustand";
import { accountStorage } from "../../../data/account-storage";
import { onSessionEnd } from "../../../data/session";
import type { DraftStart } from "./draft-session";

const INDEX_KEY = "drafts";

export interface KeptDraftEntry {
  id: string;
  title: string;
  totals: string;
  onServer: boolean;
}

export const useKeptDrafts = create<{ entries: KeptDraftEntry[] }>(() => ({ entries: [] }));
onSessionEnd(() => useKeptDrafts.setState({ entries: [] }));

async function read<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await accountStorage.getItem(key)) ?? "null");
}

// Each draft has a key of its own, so that two browser tabs cannot overwrite each other's.
function keyOf(id: string): string {
  return `draft.${id}`;
}

let lastWrite: Promise<unknown> = Promise.resolve();

export async function loadKeptDrafts(): Promise<void> {
  await lastWrite;
  useKeptDrafts.setState({ entries: (await read<KeptDraftEntry[]>(INDEX_KEY)) ?? [] });
}

export async function readKeptDraft(id: string): Promise<DraftStart | null> {
  await lastWrite;
  return read(keyOf(id));
}

async function write(id: string, kept: DraftStart | null): Promise<void> {
  await (kept
    ? accountStorage.setItem(keyOf(id), JSON.stringify(kept))
    : accountStorage.removeItem(keyOf(id)));
  const entries = ((await read<KeptDraftEntry[]>(INDEX_KEY)) ?? []).filter(
    (entry) => entry.id !== id,
  );
  if (kept) {
    const { draft, base } = kept;
    entries.unshift({ id, title: draft.title, totals: draftTotalsLabel(draft), onServer: !!base });
  }
  await accountStorage.setItem(INDEX_KEY, JSON.stringify(entries));
  useKeptDrafts.setState({ entries });
}

/** Null forgets the draft. */
export function keepDraft(id: string, kept: DraftStart | null): Promise<void> {
  const written = lastWrite.then(() => write(id, kept));
  lastWrite = Promise.allSettled([written]);
  return written;
}
