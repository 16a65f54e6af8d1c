/** The foot of an invitation: request what is ticked, or pass on it all. */

import { SENTENCES } from "@wardwave/core";
import { LIMITS, type OfferedShift } from "@wardwave/schemas";
import { Button, Column, Row, SPACE } from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Pass } from "../offered-shifts/use-pass";
import type { Picking } from "./use-picked-shifts";

export interface PostingActionsProps {
  requestable: readonly OfferedShift[];
  picking: Picking;
  pass: Pass;
}

export function PostingActions({ requestable, picking, pass }: PostingActionsProps): ReactNode {
  const { send } = picking;
  const hasPicked = picking.picked.size > 0;
  return (
    <Column gap="none">
      <Row spread wrap style={styles.links}>
        <Button
          variant="text"
          compact
          label={hasPicked ? "Clear selection" : "Select all"}
          onPress={() => picking.pickOnly(hasPicked ? [] : requestable.slice(0, LIMITS.batchSize))}
        />
        {!hasPicked && !pass.hasPassed && (
          <Button
            variant="text"
            compact
            hideReason
            label={SENTENCES.pass}
            onPress={pass.pass}
            loading={pass.isPending}
            disabledReason={pass.disabledReason}
          />
        )}
      </Row>
      <Button {...send} hideReason={send.disabledReason === send.label} />
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { marginHorizontal: -SPACE.sm, marginTop: -SPACE.sm },
});
