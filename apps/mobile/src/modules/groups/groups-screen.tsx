/** The preferred groups of each hospital. */

import { counted } from "@wardwave/core";
import type { Group } from "@wardwave/schemas";
import {
  Button,
  Card,
  Column,
  EmptyState,
  Icon,
  Row,
  SectionLabel,
  Text,
  useIsWide,
} from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { Page } from "../../components/page";
import { QueryState } from "../../components/query-state";
import { useGroups } from "../../data/catalogue";
import { useMe } from "../../data/me";
import type { TabProps } from "../../navigation/routes";
import { NewGroupSheet } from "./group-sheets";

export function GroupsScreen({ navigation }: TabProps<"Groups">): ReactNode {
  const { hospitals } = useMe();
  const query = useGroups();
  const wide = useIsWide();
  const [creating, setCreating] = useState(false);
  const open = ({ id }: Group): void => navigation.navigate("Group", { id });
  const create = (
    <Button compact={wide} icon="plus" label="New group" onPress={() => setCreating(true)} />
  );

  function sections(groups: Group[]): ReactNode {
    if (groups.length === 0) {
      return (
        <EmptyState
          icon="account-group-outline"
          title="No preferred groups yet"
          message="A group holds the people you invite first, before a list opens to the wider pool."
        />
      );
    }
    return hospitals.map(({ id, name }) => {
      const here = groups.filter((group) => group.hospital_id === id);
      return (
        here.length > 0 && (
          <Column key={id}>
            <SectionLabel label={name} />
            {here.map((group) => (
              <GroupCard key={group.id} group={group} onPress={() => open(group)} />
            ))}
          </Column>
        )
      );
    });
  }

  return (
    <Page
      overline="Who is invited first"
      title="Groups"
      query={query}
      actions={wide && create}
      footer={!wide && create}
    >
      <QueryState query={query}>{sections}</QueryState>
      {creating && <NewGroupSheet onClose={() => setCreating(false)} onCreated={open} />}
    </Page>
  );
}

const NAMES_SHOWN = 6;

function GroupCard({ group, onPress }: { group: Group; onPress: () => void }): ReactNode {
  const names = group.members.slice(0, NAMES_SHOWN).map(({ name }) => name);
  return (
    <Card onPress={onPress}>
      <Row>
        <Text grow variant="heading">
          {group.name}
        </Text>
        <Text variant="mono">{counted(group.members.length, "member")}</Text>
        <Icon name="chevron-right" />
      </Row>
      <Text variant="small" color="muted" numberOfLines={1}>
        {names.join(", ") || "Nobody yet"}
      </Text>
    </Card>
  );
}
