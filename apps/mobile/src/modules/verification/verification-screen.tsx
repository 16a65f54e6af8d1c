/** Claims that wait for a decision, and those already verified, which can be taken back. */

import { keepPreviousData } from "@tanstack/react-query";
import type { VerificationsQuery } from "@wardwave/schemas";
import {
  Column,
  EmptyState,
  type EmptyStateProps,
  FilterChip,
  type Option,
  Row,
  SearchField,
  Segmented,
} from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Page } from "../../components/page";
import { PageList } from "../../components/page-list";
import { optionsOf } from "../../data/catalogue";
import { useOnline } from "../../data/connectivity";
import { useMe } from "../../data/me";
import { usePages } from "../../data/use-read";
import { useSearch } from "../../lib/use-search";
import { ClaimantCard } from "./claimant-card";
import { type Rejecting, RejectSheet } from "./reject-sheet";

type Status = VerificationsQuery["status"];

const STATUSES: Option<Status>[] = [
  { value: "pending", label: "Pending" },
  { value: "verified", label: "Verified" },
];

const NOTHING: Record<Status | "found", EmptyStateProps> = {
  pending: {
    icon: "shield-check-outline",
    title: "Nobody is waiting",
    message: "New claims to skills and admitting rights will appear here.",
  },
  verified: {
    icon: "shield-outline",
    title: "Nobody is verified yet",
    message: "People appear here once you approve their admitting rights.",
  },
  found: { icon: "account-search-outline", title: "Nobody found", message: "Try another name." },
};

export function VerificationScreen(): ReactNode {
  const { hospitals } = useMe();
  const { field, q } = useSearch();
  const [status, setStatus] = useState<Status>("pending");
  const [hospital, setHospital] = useState<string>();
  const [rejecting, setRejecting] = useState<Rejecting>();
  const cards = usePages(
    "listVerifications",
    { query: { status, hospital, q } },
    { placeholderData: useOnline() ? keepPreviousData : undefined, stored: !q },
  );
  const waiting = cards.data?.pages[0]?.pending;

  return (
    <Page
      live
      overline={waiting ? `${waiting} waiting` : undefined}
      title="Verification"
      query={cards}
      scroll={false}
      header={
        <>
          <Segmented label="Claims" options={STATUSES} value={status} onChange={setStatus} />
          <Row>
            <Column grow>
              <SearchField label="Search" {...field} />
            </Column>
            {hospitals.length > 1 && (
              <View style={styles.filter}>
                <FilterChip
                  label="Hospital"
                  allLabel="All hospitals"
                  options={optionsOf(hospitals)}
                  value={hospital}
                  onChange={setHospital}
                />
              </View>
            )}
          </Row>
        </>
      }
    >
      <PageList
        query={cards}
        data={cards.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ClaimantCard card={item} onReject={setRejecting} />}
        empty={<EmptyState {...NOTHING[q ? "found" : status]} />}
      />
      {rejecting && <RejectSheet {...rejecting} onClose={() => setRejecting(undefined)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ filter: { maxWidth: "50%" } });
