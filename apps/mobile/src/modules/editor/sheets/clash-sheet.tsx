/** Shows both values of whatever two administrators changed differently, and asks whose to keep. */

import type { DraftSide } from "@wardwave/core";
import { Button, Card, Row, Sheet, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import type { TaskProps } from "./task-props";

export function ClashSheet({ session, onClose }: TaskProps): ReactNode {
  const clashes = session.state.rival?.clashes ?? [];

  function keep(side: DraftSide): void {
    session.settleClashes(side);
    onClose();
  }

  return (
    <Sheet
      open={clashes.length > 0}
      onClose={onClose}
      title="You both changed this"
      subtitle="Everything else that either of you changed is kept"
      footer={
        <Row>
          <Button grow variant="outlined" label="Use theirs" onPress={() => keep("theirs")} />
          <Button grow label="Keep mine" onPress={() => keep("mine")} />
        </Row>
      }
    >
      {clashes.map(({ label, mine, theirs }) => (
        <Card key={`${label} ${mine} ${theirs}`}>
          <Text variant="strong">{label}</Text>
          <Text variant="overline">Theirs</Text>
          <Text>{theirs}</Text>
          <Text variant="overline">Yours</Text>
          <Text>{mine}</Text>
        </Card>
      ))}
    </Sheet>
  );
}
