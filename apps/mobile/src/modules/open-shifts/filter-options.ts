/** What the feed can be narrowed to. */

import {
  counted,
  deviceZone,
  type FeedFilters,
  formatDate,
  localDate,
  type NamedDates,
  namedDates,
} from "@wardwave/core";
import type { Option } from "@wardwave/ui";
import { optionsOf } from "../../data/catalogue";
import { useMe } from "../../data/me";
import { useNow } from "../../lib/use-now";

export const ANY_DATE = { from: undefined, to: undefined };
export const NO_FILTERS = { ...ANY_DATE, hospital: undefined, skill: undefined };

export interface FilterProps {
  filters: FeedFilters;
  onChange: (changes: FeedFilters) => void;
}

interface FilterOptions {
  hospitals: Option[];
  skills: Option[];
  dates: (NamedDates & { chosen: boolean })[];
}

export function useFilterOptions({ from, to }: FeedFilters): FilterOptions {
  const { rights, skills } = useMe();
  const isVerified = ({ status }: { status: string }): boolean => status === "verified";
  return {
    hospitals: optionsOf(rights.filter(isVerified).map(({ hospital }) => hospital)),
    skills: optionsOf(skills.filter(isVerified).map(({ skill }) => skill)),
    dates: namedDates(localDate(useNow(), deviceZone())).map((range) => ({
      ...range,
      chosen: range.from === from && range.to === to,
    })),
  };
}

/** "7 Jan – 12 Jan", "From 7 Jan" or "Until 12 Jan". */
export function rangeLabel({ from, to }: FeedFilters): string | undefined {
  const [first, last] = [from, to].map((date) => date && formatDate(date, "D MMM"));
  if (first && last) return from === to ? first : `${first} – ${last}`;
  return first ? `From ${first}` : last && `Until ${last}`;
}

/** "14 shifts", or "200+ shifts" while there are more to load. */
export function shiftCount(count: number, hasMore: boolean): string {
  return hasMore ? `${count}+ shifts` : counted(count, "shift");
}
