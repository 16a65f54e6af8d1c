/** What a first sign-in asks for. */

import { firstProfessionalDetails } from "@wardwave/schemas";
import { Button, Column, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { Page } from "../../components/page";
import { SubmitButton } from "../../components/submit-button";
import { useMe } from "../../data/me";
import { ProfileFields } from "./profile-fields";
import { signOut } from "./sign-out";
import { useProfileForm } from "./use-profile-form";

const INTRODUCTIONS = {
  admin: "Your name goes on the changes that you make, and texts go to your mobile.",
  professional:
    "Say what you do and where. Each hospital verifies it, and then you see the shifts that match.",
};

export function ProfileSetupScreen(): ReactNode {
  const { role, email } = useMe();
  const { control, submit } = useProfileForm(firstProfessionalDetails);
  return (
    <Page
      overline="Welcome to Wardwave"
      title="Profile setup"
      footer={<SubmitButton label="Save and continue" {...submit} />}
    >
      <Column gap="md">
        <Text color="muted">{INTRODUCTIONS[role]}</Text>
        <ProfileFields control={control} />
        <Button compact variant="text" label={`Not ${email}? Sign out`} onPress={signOut} />
      </Column>
    </Page>
  );
}
