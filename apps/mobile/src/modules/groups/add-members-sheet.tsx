/** Searches the people verified at a group's hospital. A tick adds one at once. */

import { keepPreviousData } from "@tanstack/react-query";
import { counted } from "@wardwave/core";
import type { Group, Person } from "@wardwave/schemas";
import {
  Button,
  CheckRow,
  ChipRow,
  Column,
  EmptyState,
  FilterChip,
  SearchField,
  Sheet,
} from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";
import { QueryState } from "../../components/query-state";
import { optionsOf, useSkills } from "../../data/catalogue";
import { usePages } from "../../data/use-read";
import { useSearch } from "../../lib/use-search";
import { useMembership } from "./use-membership";

export interface AddMembersSheetProps {
  group: Group;
  onClose: () => void;
}

export function AddMembersSheet({ group, onClose }: AddMembersSheetProps): ReactNode {
  const { field, q } = useSearch();
  const [skill, setSkill] = useState<string>();
  const people = usePages(
    "listProfessionals",
    { query: { hospital: group.hospital_id, skill, q } },
    { placeholderData: keepPreviousData, stored: false },
  );
  // The sheet keeps its height, so that the field does not move as the results narrow.
  const results = { minHeight: useWindowDimensions().height * 0.7 };

  return (
    <Sheet
      open
      title="Add members"
      subtitle={`${group.name} · ${counted(group.members.length, "member")}`}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <SearchField label="Search professionals" {...field} />
      <ChipRow>
        <FilterChip
          label="Skill"
          allLabel="Any skill"
          options={optionsOf(useSkills().data)}
          value={skill}
          onChange={setSkill}
        />
      </ChipRow>
      <Column gap="xs" style={results}>
        <QueryState query={people}>
          {({ pages }) =>
            people.items.length === 0 ? (
              <EmptyState
                icon="account-search-outline"
                title="Nobody found"
                message="Only people with verified admitting rights at this hospital can join its groups."
              />
            ) : (
              pages.flatMap(({ items, skills }) =>
                items.map((person) => (
                  <Candidate
                    key={person.id}
                    group={group}
                    person={person}
                    skills={skills[person.id]}
                  />
                )),
              )
            )
          }
        </QueryState>
        {people.hasNextPage && (
          <Button
            variant="text"
            label="Show more"
            loading={people.isFetchingNextPage}
            onPress={people.loadMore}
          />
        )}
      </Column>
    </Sheet>
  );
}

interface CandidateProps {
  group: Group;
  person: Person;
  skills?: string[];
}

function Candidate({ group, person, skills = [] }: CandidateProps): ReactNode {
  const { isMember, change, disabled } = useMembership(group, person);
  return (
    <CheckRow
      label={person.name}
      detail={skills.join(", ") || "No verified skill yet"}
      value={isMember}
      onChange={change}
      disabled={disabled}
    />
  );
}
