/** A professional's skills or admitting rights, with where each stands. */

import { claimsOf, type OwnClaim } from "@wardwave/core";
import { Button, Card, Column, Divider, ListRow, Row, Text, toast } from "@wardwave/ui";
import type { ReactNode } from "react";
import { ClaimTag } from "../../components/claim-tag";
import { storeMe, useMe } from "../../data/me";
import { useWrite } from "../../data/use-write";

export interface ClaimsCardProps {
  field: OwnClaim["field"];
  title: string;
  addLabel: string;
  onAdd: () => void;
}

export function ClaimsCard({ field, title, addLabel, onAdd }: ClaimsCardProps): ReactNode {
  const claims = claimsOf(useMe()).filter((claim) => claim.field === field);
  return (
    <Card overline={title} label={title}>
      {claims.map((claim) => (
        <Column key={claim.id} gap="xs">
          <ListRow title={claim.name} trailing={<ClaimTag status={claim.status} />} />
          {claim.status === "rejected" && <Rejection claim={claim} />}
          <Divider />
        </Column>
      ))}
      <Button compact variant="text" icon="plus" label={addLabel} onPress={onAdd} />
    </Card>
  );
}

function Rejection({ claim }: { claim: OwnClaim }): ReactNode {
  const resend = useWrite("resendClaims", {
    onSuccess(me) {
      storeMe(me);
      toast.success("Sent for verification again");
    },
  });
  return (
    <Row>
      <Text grow variant="small" color="danger">
        {claim.reason}
      </Text>
      <Button
        compact
        variant="outlined"
        label="Send again"
        accessibilityLabel={`Send again: ${claim.name}`}
        loading={resend.isPending}
        disabledReason={resend.disabledReason}
        onPress={() => resend.mutate({ body: { [claim.field]: [claim.id] } })}
      />
    </Row>
  );
}
