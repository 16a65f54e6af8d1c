/** One feed of the shifts that a professional can take, across their hospitals. */

import { type FeedFilters, isStillOpen, SENTENCES } from "@wardwave/core";
import { openShiftsQuery } from "@wardwave/schemas";
import { EmptyState, IconButton } from "@wardwave/ui";
import { type ReactNode, useMemo, useState } from "react";
import { Page } from "../../components/page";
import { useNow } from "../../lib/use-now";
import type { TabProps } from "../../navigation/routes";
import { ShiftsByDay } from "../offered-shifts/shifts-by-day";
import { useFeed } from "../offered-shifts/use-shifts";
import { FilterChips } from "./filter-chips";
import { NO_FILTERS, shiftCount } from "./filter-options";
import { FilterSheet } from "./filter-sheet";
import { VerificationBanner } from "./verification-banner";

export function OpenShiftsScreen({ route, navigation }: TabProps<"OpenShifts">): ReactNode {
  const filters: FeedFilters = useMemo(
    () => openShiftsQuery.omit({ limit: true, cursor: true }).safeParse(route.params).data ?? {},
    [route.params],
  );
  const [choosing, setChoosing] = useState(false);
  const now = useNow();
  const { query, shifts } = useFeed(filters);
  const open = useMemo(() => shifts.filter((shift) => isStillOpen(shift, now)), [shifts, now]);

  const count = shiftCount(open.length, query.hasNextPage);
  const isFiltered = Object.values(filters).some(Boolean);
  const change = (changes: FeedFilters): void => navigation.setParams(changes);
  const choose = (): void => setChoosing(true);

  return (
    <Page
      live
      title="Open shifts"
      overline={query.data && `${count} ${open.length === 1 ? "matches" : "match"}`}
      query={query}
      scroll={false}
      actions={<IconButton icon="tune-variant" label="Filters" onPress={choose} />}
      header={<FilterChips filters={filters} onChange={change} onChooseDates={choose} />}
    >
      <ShiftsByDay
        key={JSON.stringify(filters)}
        query={query}
        shifts={open}
        intro={<VerificationBanner />}
        empty={
          isFiltered ? (
            <EmptyState
              icon="filter-variant"
              title="No shifts match these filters"
              action={{ label: "Clear filters", onPress: () => change(NO_FILTERS) }}
            />
          ) : (
            <EmptyState
              icon="calendar-search"
              title={SENTENCES.noOpenShifts}
              message="We'll tell you as soon as one is posted."
            />
          )
        }
      />
      <FilterSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        filters={filters}
        onChange={change}
        count={count}
      />
    </Page>
  );
}
