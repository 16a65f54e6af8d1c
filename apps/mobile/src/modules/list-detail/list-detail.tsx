/** List detail: a published list's shifts and requests, for all of its hospitals or one. */

import { useNavigation } from "@react-navigation/native";
import { closingLabel, overallStatus, type RosterFilter, rosterOf } from "@wardwave/core";
import { Column, EmptyState, Row } from "@wardwave/ui";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";

import { Page } from "../../components/page";
import { QueryState } from "../../components/query-state";
import { useRead } from "../../data/use-read";
import { useNow } from "../../lib/use-now";
import type { ScreenProps } from "../../navigation/routes";
import { LIST_STATUS_TAGS } from "../lists/list-status";
import { Roster } from "../roster/roster";
import { WaveStatus } from "../wave-panel/wave-status";
import { AddShift } from "./add-shift";
import { HospitalChips } from "./hospital-chips";
import { ListMenu } from "./list-menu";
import { RosterFilters } from "./roster-filters";
import { scopeOf } from "./scope";

const EVERY_SHIFT: RosterFilter = { text: "" };

export interface ListDetailProps {
  postingId: string;
  hospital?: string;
  onHospitalChange: (id: string | undefined) => void;
  pane?: boolean;
}

export function ListDetail({
  postingId,
  hospital,
  onHospitalChange,
  pane,
}: ListDetailProps): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const query = useRead("getPosting", { id: postingId });
  const posting = query.data;
  const [filter, setFilter] = useState<RosterFilter | null>(null);
  const applied = useDeferredValue(filter ?? EVERY_SHIFT);

  const published = useMemo(
    () => posting?.lists.filter(({ status }) => status !== "draft") ?? [],
    [posting],
  );
  const scope = useMemo(() => scopeOf(published, hospital), [published, hospital]);
  const entries = useMemo(
    () => rosterOf(scope?.lists ?? [], applied, Date.now()),
    [scope, applied],
  );

  if (!posting || !scope) {
    return (
      <Page
        back={!pane}
        pane={pane}
        overline="List"
        title={posting?.lists[0]?.title ?? "List"}
        query={query}
      >
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="pencil-outline"
              title="This list is still a draft"
              message="Nobody is invited until it is published."
              action={{
                label: "Continue editing",
                onPress: () => navigation.navigate("Editor", { postingId }),
              }}
            />
          )}
        </QueryState>
      </Page>
    );
  }

  const status = overallStatus(scope.lists);
  const addShift = status !== "cancelled" && <AddShift scope={scope} compact={pane} />;
  return (
    <Page
      live={!pane}
      back={!pane}
      pane={pane}
      overline={LIST_STATUS_TAGS[status].label}
      title={scope.lead.title}
      query={query}
      scroll={false}
      actions={
        <Row gap="none">
          {pane && addShift}
          <ListMenu
            posting={posting}
            scope={scope}
            onFind={() => setFilter(filter ?? EVERY_SHIFT)}
          />
        </Row>
      }
      header={
        <Column>
          <HospitalChips
            lists={published}
            scope={scope}
            closing={closingLabel(scope.lists, now)}
            onChange={onHospitalChange}
          />
          {filter && <RosterFilters value={filter} onChange={setFilter} />}
        </Column>
      }
      footer={!pane && addShift}
    >
      <Roster
        query={query}
        entries={entries}
        view={`${hospital} ${applied.focus} ${applied.text}`}
        showHospital={scope.lists.length > 1}
        header={<WaveStatus key={scope.name} scope={scope} />}
        empty={
          <EmptyState
            icon="magnify"
            title="No shifts match"
            action={{ label: "Show every shift", onPress: () => setFilter(null) }}
          />
        }
      />
    </Page>
  );
}

export function ListDetailScreen({ route, navigation }: ScreenProps<"Posting">): ReactNode {
  const { postingId, hospital } = route.params;
  return (
    <ListDetail
      key={postingId}
      postingId={postingId}
      hospital={hospital}
      onHospitalChange={(id) => navigation.setParams({ hospital: id })}
    />
  );
}
