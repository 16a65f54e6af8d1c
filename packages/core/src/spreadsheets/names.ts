/** Matches the names that people type to hospitals and skills. A near miss is only suggested. */

import { distance } from "fastest-levenshtein";

export interface Named {
  id: string;
  name: string;
}

/** Without case, accents, spaces or punctuation, so that "St. Anne’s" and "st annes" are equal. */
export function foldName(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replaceAll("&", "and")
    .replace(/[\u0300-\u036f]|[\s.,:;*?'"`_/()\u00ad\u200b-\u201f\u2060-]/g, "");
}

export interface NameIndex<Item extends Named> {
  find(text: string): Item | undefined;
  suggest(text: string): Item | undefined;
}

const SHORTEST_PART = 4;

/** How many letters apart two folded names are, or Infinity when they are not alike. */
function unlikeness(one: string, other: string): number {
  const [short, long] = one.length < other.length ? [one, other] : [other, one];
  const extra = long.length - short.length;
  if (short.length >= SHORTEST_PART && long.includes(short)) return extra;
  const allowed = long.length / 3;
  const edits = extra > allowed ? extra : distance(one, other);
  return edits <= allowed ? edits : Infinity;
}

export function indexNames<Item extends Named>(items: readonly Item[]): NameIndex<Item> {
  const entries = items.map((item) => ({ item, key: foldName(item.name) }));
  return {
    find(text) {
      const key = foldName(text);
      const alike = entries.filter((entry) => text && entry.key === key);
      const found = alike.length > 1 ? alike.filter(({ item }) => item.name === text) : alike;
      return found.length === 1 ? found[0]?.item : undefined;
    },
    suggest(text) {
      const key = foldName(text);
      return entries
        .map((entry) => ({ item: entry.item, apart: unlikeness(key, entry.key) }))
        .filter(({ apart }) => apart < Infinity)
        .sort((one, other) => one.apart - other.apart)[0]?.item;
    },
  };
}
