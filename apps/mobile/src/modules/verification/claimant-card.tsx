/** One professional's claims at one hospital, to be decided together or one at a time. */

import type { Approval, VerificationCard } from "@wardwave/schemas";
import { Button, Card, Divider, ListRow, Menu, Row, TARGET, Text, toast } from "@wardwave/ui";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ClaimTag } from "../../components/claim-tag";
import { useWrite } from "../../data/use-write";
import { type CardClaim, cardClaims, rejectionVerb } from "./card-claims";
import type { Rejecting } from "./reject-sheet";

export interface ClaimantCardProps {
  card: VerificationCard;
  onReject: (rejecting: Rejecting) => void;
}

export const ClaimantCard = memo(function ClaimantCard({
  card,
  onReject,
}: ClaimantCardProps): ReactNode {
  const { id, version, user } = card;
  const claims = cardClaims(card);
  const [right] = claims;
  const pending = claims.filter(({ status }) => status === "pending");
  // Rejecting a card rejects its right. With the right verified, it must be clear which skill.
  const toReject = pending.length === 1 || right.status === "pending" ? pending[0] : undefined;
  const { mutate, isPending, variables, disabledReason } = useWrite("approveVerification", {
    refreshes: ["listVerifications"],
    onSuccess: (decided) => toast.success(`Approved for ${decided.user.name}`),
  });
  const approve = (scope?: Approval): void => mutate({ id, body: { version, ...scope } });

  function menuFor(claim: CardClaim): ReactNode {
    if (!claim.canReject) return <View style={styles.noMenu} />;
    return (
      <Menu
        label={`Decide on ${claim.name}`}
        items={[
          claim.status === "pending" && {
            label: "Approve only this",
            icon: "check",
            disabledReason,
            onPress: () => approve(claim.scope),
          },
          {
            label: rejectionVerb(claim),
            icon: "close",
            danger: true,
            disabledReason,
            onPress: () => onReject({ card, claim }),
          },
        ]}
      />
    );
  }

  return (
    <Card overline={card.right.hospital.name} label={`${user.name} at ${card.right.hospital.name}`}>
      <Row spread wrap gap="xs">
        <Text variant="heading">{user.name}</Text>
        <Text variant="monoStrong" selectable>
          {user.reg_number ?? "No registration number"}
        </Text>
      </Row>
      <Text variant="small" color="muted" selectable>
        {[user.email, user.mobile].filter(Boolean).join(" · ")}
      </Text>
      <Divider />
      <View>
        {claims.map((claim) => (
          <ListRow
            key={claim.name}
            icon={claim === right ? "hospital-building" : "stethoscope"}
            title={claim.name}
            detail={claim.reason}
            trailing={
              <Row gap="none" style={styles.status}>
                <ClaimTag status={claim.status} />
                {menuFor(claim)}
              </Row>
            }
          />
        ))}
      </View>
      {pending.length > 0 && (
        <Row align="flex-start" style={styles.decisions}>
          {toReject && (
            <Button
              compact
              hideReason
              variant="text"
              label="Reject"
              disabledReason={disabledReason}
              onPress={() => onReject({ card, claim: toReject })}
            />
          )}
          <Button
            compact
            label={pending.length > 1 ? "Approve all" : "Approve"}
            loading={isPending && variables.id === id}
            disabledReason={disabledReason}
            onPress={approve}
          />
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  noMenu: { width: TARGET },
  status: { marginRight: -12 },
  decisions: { justifyContent: "flex-end" },
});
