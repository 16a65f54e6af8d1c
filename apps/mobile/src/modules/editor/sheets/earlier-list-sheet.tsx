/** Fills the draft from an earlier list, moved on by whole weeks. */

import { keepPreviousData } from "@tanstack/react-query";
import {
  counted,
  dayLabel,
  draftDatesLabel,
  draftFromEarlier,
  draftTotalsLabel,
  listed,
  weeksToPassToday,
  withUsableDeadline,
} from "@wardwave/core";
import type { Posting, PostingSummary } from "@wardwave/schemas";
import { Button, Card, EmptyState, SearchField, Sheet, Stepper, Text } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { useDebounce } from "use-debounce";
import { QueryState } from "../../../components/query-state";
import { useRead } from "../../../data/use-read";
import { newId } from "../../../lib/new-id";
import type { TaskProps } from "./task-props";

const LISTS_SHOWN = 30;
const MOST_WEEKS = 520;

function summaryLine({ lists }: PostingSummary): string {
  const [first] = lists;
  const shifts = lists.reduce((sum, list) => sum + list.shift_count, 0);
  const from = first?.first_starts_at && dayLabel(first.first_starts_at, first.hospital.timezone);
  const where =
    lists.length > 2
      ? counted(lists.length, "hospital")
      : listed(lists.map((list) => list.hospital.name));
  return `${counted(shifts, "shift")}${from ? ` from ${from}` : ""} · ${where}`;
}

function EarlierLists({ onChoose }: { onChoose: (postingId: string) => void }): ReactNode {
  const [text, setText] = useState("");
  const [q] = useDebounce(text.trim(), 250);
  const query = useRead(
    "listPostings",
    { query: { q: q || undefined, limit: LISTS_SHOWN } },
    { placeholderData: keepPreviousData, stored: false },
  );
  return (
    <>
      <SearchField label="Search by title" value={text} onChangeText={setText} />
      <QueryState query={query}>
        {({ items }) => {
          const usable = items.filter(({ lists }) => lists.some((list) => list.shift_count > 0));
          if (usable.length === 0) {
            return (
              <EmptyState icon="history" title={q ? "No list has that title" : "No lists yet"} />
            );
          }
          return usable.map((posting) => (
            <Card key={posting.id} gap="none" onPress={() => onChoose(posting.id)}>
              <Text variant="strong">{posting.title}</Text>
              <Text variant="small" color="muted">
                {summaryLine(posting)}
              </Text>
            </Card>
          ));
        }}
      </QueryState>
    </>
  );
}

function weeksToBeAhead({ lists }: Posting): number {
  const each = lists.flatMap(({ hospital, shifts: [first] }) =>
    first ? weeksToPassToday(first.starts_at, hospital.timezone, Date.now()) : [],
  );
  return Math.max(1, ...each);
}

export interface EarlierListSheetProps extends TaskProps {
  postingId?: string;
}

export function EarlierListSheet({
  session,
  draft,
  postingId,
  onClose,
}: EarlierListSheetProps): ReactNode {
  const [id, setId] = useState(postingId ?? "");
  const [chosenWeeks, setWeeks] = useState<number>();
  const query = useRead("getPosting", { id }, { enabled: id !== "" });
  const weeks = chosenWeeks ?? (query.data ? weeksToBeAhead(query.data) : 1);
  const moved = query.data && draftFromEarlier(draft.id, query.data, weeks, newId);

  const footer = moved && (
    <Button
      label="Use these shifts"
      onPress={() => {
        const title = draft.title.trim() || moved.title;
        session.edit(() => withUsableDeadline({ ...moved, title }, Date.now()));
        onClose();
      }}
    />
  );

  return (
    <Sheet open onClose={onClose} title="From an earlier list" footer={footer}>
      {id === "" ? (
        <EarlierLists onChoose={setId} />
      ) : (
        <QueryState query={query}>
          {() =>
            moved && (
              <>
                <Card raised gap="none">
                  <Text variant="strong">{moved.title}</Text>
                  <Text variant="small" color="muted">
                    {draftTotalsLabel(moved)}
                  </Text>
                </Card>
                <Stepper
                  label="Weeks later"
                  min={1}
                  max={MOST_WEEKS}
                  value={weeks}
                  onChange={setWeeks}
                />
                <Text variant="monoStrong" aria-live="polite">
                  {draftDatesLabel(moved)}
                </Text>
                <Text variant="small" color="muted">
                  Weekdays, local times and waves stay the same. Nobody's booking is copied.
                </Text>
              </>
            )
          }
        </QueryState>
      )}
    </Sheet>
  );
}
