/** The people whom one wave invited, with those who answered first. */

import type { Invitee } from "@wardwave/schemas";
import { Column, Row, Tag, type TagProps, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { QueryState } from "../../components/query-state";
import { usePages } from "../../data/use-read";
import { ShowMore } from "../decisions/show-more";

function answerOf({ requested, passed_at, seen_at }: Invitee): TagProps {
  if (requested) return { label: "Requested", tone: "good" };
  if (passed_at) return { label: "Can't", tone: "caution" };
  return seen_at ? { label: "Seen", tone: "waiting" } : { label: "Not seen" };
}

export interface InviteesProps {
  listId: string;
  stepId: string;
}

export function Invitees({ listId, stepId }: InviteesProps): ReactNode {
  const invitees = usePages(
    "listInvitees",
    { id: listId, query: { step: stepId, limit: 25 } },
    { staleTime: 0 },
  );
  return (
    <QueryState query={invitees}>
      {() => (
        <Column style={styles.underName}>
          {invitees.items.length === 0 && <Text color="muted">This wave reached nobody.</Text>}
          {invitees.items.map((invitee) => (
            <Row key={invitee.id}>
              <Text grow>{invitee.user.name}</Text>
              <Tag {...answerOf(invitee)} />
            </Row>
          ))}
          <ShowMore pages={invitees} />
        </Column>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ underName: { paddingLeft: 36 } });
