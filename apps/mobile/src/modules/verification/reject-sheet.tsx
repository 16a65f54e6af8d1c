/** Takes the reason for rejecting a claim or taking it back, and says what that will do. */

import { zodResolver } from "@hookform/resolvers/zod";
import { rejection, type VerificationCard } from "@wardwave/schemas";
import { Notice, toast } from "@wardwave/ui";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { FormSheet } from "../../components/form-sheet";
import { FormTextField } from "../../components/form-text-field";
import { useWrite } from "../../data/use-write";
import { useSubmit } from "../../lib/use-submit";
import { type CardClaim, rejectionVerb } from "./card-claims";

export interface Rejecting {
  card: VerificationCard;
  claim: CardClaim;
}

export interface RejectSheetProps extends Rejecting {
  onClose: () => void;
}

export function RejectSheet({ card, claim, onClose }: RejectSheetProps): ReactNode {
  const { id, version, user, right } = card;
  const reject = useWrite("rejectVerification", { quiet: true, refreshes: ["listVerifications"] });
  const form = useForm({ resolver: zodResolver(rejection), defaultValues: { reason: "" } });
  const submit = useSubmit(form, async ({ reason }) => {
    await reject.mutateAsync({ id, body: { ...claim.scope, version, reason } });
    toast.success(`${user.name} has been told`);
    onClose();
  });

  const verb = rejectionVerb(claim);
  const warning = [
    claim.scope.skill_ids &&
      `A skill counts at every hospital, so ${user.name} will see no ${claim.name} shifts anywhere.`,
    claim.status === "verified" &&
      "Their pending requests that depend on it are declined. Confirmed shifts stay, and are flagged.",
  ]
    .filter(Boolean)
    .join(" ");

  return (
    <FormSheet
      danger
      title={`${verb} ${claim.scope.right ? "admitting rights" : claim.name}`}
      subtitle={`${user.name} · ${right.hospital.name}`}
      dirty={form.formState.isDirty}
      submit={submit}
      submitLabel={verb}
      onClose={onClose}
    >
      {warning ? <Notice tone="caution" message={warning} /> : null}
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label="Reason"
        hint="They will see this, and can send the claim again."
      />
    </FormSheet>
  );
}
