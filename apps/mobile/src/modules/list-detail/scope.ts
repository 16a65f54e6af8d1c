/** The part of a posting that List detail is showing, and that its actions apply to. */

import type { List } from "@wardwave/schemas";

export interface Scope {
  /** Every hospital's list, or the one that was chosen. */
  lists: List[];
  /** The first that is not cancelled. Its title, deadline and timezone stand for the rest. */
  lead: List;
  /** "All 3 hospitals", "Northgate only", or just "Northgate" in a posting of one. */
  name: string;
}

export interface ScopeSheetProps {
  scope: Scope;
  onClose: () => void;
}

/** Null while nothing of the posting is published. */
export function scopeOf(published: List[], hospitalId: string | undefined): Scope | null {
  const chosen = published.find((list) => list.hospital_id === hospitalId);
  const lists = chosen ? [chosen] : published;
  const lead = lists.find(({ status }) => status !== "cancelled") ?? lists[0];
  if (!lead) return null;
  if (lists.length > 1) return { lists, lead, name: `All ${lists.length} hospitals` };
  return {
    lists,
    lead,
    name: published.length > 1 ? `${lead.hospital.name} only` : lead.hospital.name,
  };
}
