/** Every gap at a glance: the totals, the cover board, and the lists in order of need. */

import { useNavigation } from "@react-navigation/native";
import { counted } from "@wardwave/core";
import { LIST_STATUSES, type ListStatus, type PostingSummary } from "@wardwave/schemas";
import {
  Button,
  Column,
  EmptyState,
  FilterChip,
  IconButton,
  Row,
  SearchField,
  SectionLabel,
  SPACE,
  useIsWide,
} from "@wardwave/ui";
import { type ReactNode, useCallback, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { useDebounce } from "use-debounce";
import { Page } from "../../components/page";
import { PageList } from "../../components/page-list";
import { optionsOf } from "../../data/catalogue";
import { useMe } from "../../data/me";
import { DeviceDrafts } from "../editor/device-drafts";
import { UrgentCoverSheet } from "../urgent/urgent-cover-sheet";
import { CoverBoard } from "./cover-board";
import { LIST_STATUS_TAGS } from "./list-status";
import type { Opening } from "./opening";
import { PostingCard } from "./posting-card";
import { usePostings } from "./use-postings";

const STATUS_OPTIONS = LIST_STATUSES.map((value) => ({
  value,
  label: LIST_STATUS_TAGS[value].label,
}));

interface Search {
  text: string;
  status?: ListStatus;
}

export interface OverviewProps {
  hospitalId: string | undefined;
  onHospitalChange: (id: string | undefined) => void;
  /** The key of what is open beside it. */
  shownKey: string | undefined;
  onOpen: (opening: Opening) => void;
}

export function Overview({
  hospitalId: hospital,
  onHospitalChange,
  shownKey,
  onOpen,
}: OverviewProps): ReactNode {
  const navigation = useNavigation();
  const wide = useIsWide();
  const managed = useMe().hospitals;
  const hospitals = useMemo(
    () => managed.filter(({ id }) => !hospital || id === hospital),
    [managed, hospital],
  );
  const [search, setSearch] = useState<Search | null>(null);
  const [q] = useDebounce(search?.text.trim() || undefined, 250);
  const postings = usePostings({ hospital, status: search?.status, q });
  const [urgent, setUrgent] = useState(false);

  const openPosting = useCallback(
    ({ id: postingId, status }: Pick<PostingSummary, "id"> & { status?: ListStatus }) =>
      status === "draft"
        ? navigation.navigate("Editor", { postingId })
        : onOpen({ screen: "Posting", params: { postingId, hospital } }),
    [navigation, onOpen, hospital],
  );

  const unlinked = managed.length === 0 ? "No hospital is linked to your account" : null;
  const look = { compact: wide, grow: !wide, hideReason: true, disabledReason: unlinked };
  const buttons = (
    <Row>
      <Button
        {...look}
        variant="outlined"
        icon={wide ? undefined : "lightning-bolt-outline"}
        label="Urgent cover"
        onPress={() => setUrgent(true)}
      />
      <Button
        {...look}
        icon={wide ? undefined : "plus"}
        label="New list"
        onPress={() => navigation.navigate("Editor")}
      />
    </Row>
  );
  const hospitalFilter = (managed.length > 1 || hospital !== undefined) && (
    <Column style={styles.hospitalFilter}>
      <FilterChip
        label="Hospital"
        allLabel="All"
        options={optionsOf(managed)}
        value={hospital}
        onChange={onHospitalChange}
      />
    </Column>
  );

  const header = (
    <Column gap="none">
      <CoverBoard
        hospitals={hospitals}
        hospitalId={hospital}
        shownKey={shownKey}
        onOpen={onOpen}
        aside={wide && hospitalFilter}
      />
      <SectionLabel
        label="Needs you first"
        aside={
          <IconButton
            icon={search ? "close" : "filter-variant"}
            label={search ? "Clear the filters" : "Filter by title or status"}
            onPress={() => setSearch(search ? null : { text: "" })}
          />
        }
      />
      {search && (
        <Row wrap style={styles.filters}>
          <Column grow style={styles.search}>
            <SearchField
              label="Search titles"
              value={search.text}
              onChangeText={(text) => setSearch({ ...search, text })}
            />
          </Column>
          <FilterChip
            label="Status"
            allLabel="Any status"
            options={STATUS_OPTIONS}
            value={search.status}
            onChange={(status) => setSearch({ ...search, status })}
          />
        </Row>
      )}
      <DeviceDrafts />
    </Column>
  );

  return (
    <Page
      live
      overline={counted(hospitals.length, "hospital")}
      title="Lists"
      width="full"
      scroll={false}
      query={postings}
      actions={wide ? buttons : hospitalFilter}
      footer={!wide && buttons}
    >
      <PageList
        query={postings}
        data={postings.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PostingCard posting={item} shown={item.id === shownKey} onOpen={openPosting} />
        )}
        ListHeaderComponent={header}
        empty={
          q || search?.status ? (
            <EmptyState
              icon="magnify"
              title="No lists match"
              action={{ label: "Show all lists", onPress: () => setSearch(null) }}
            />
          ) : (
            <EmptyState
              icon="clipboard-text-outline"
              title={unlinked ?? "No lists yet"}
              message={
                unlinked
                  ? "Ask whoever runs Wardwave to give you one."
                  : "Post your shifts with New list, or one in a hurry with Urgent cover."
              }
            />
          )
        }
      />
      <UrgentCoverSheet
        open={urgent}
        hospitalId={hospital}
        onClose={() => setUrgent(false)}
        onPublished={wide ? openPosting : undefined}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  hospitalFilter: { maxWidth: 140 },
  filters: { paddingBottom: SPACE.sm },
  search: { minWidth: 150 },
});
