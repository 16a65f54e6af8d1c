/** Changes one's own details and claims. */

import { professionalDetails } from "@wardwave/schemas";
import { toast } from "@wardwave/ui";
import type { ReactNode } from "react";
import { FormSheet } from "../../components/form-sheet";
import { ProfileFields } from "./profile-fields";
import { useProfileForm } from "./use-profile-form";

export interface EditProfileSheetProps {
  onClose: () => void;
}

export function EditProfileSheet({ onClose }: EditProfileSheetProps): ReactNode {
  const { control, ...form } = useProfileForm(professionalDetails, () => {
    toast.success("Profile saved");
    onClose();
  });
  return (
    <FormSheet title="Edit profile" submitLabel="Save" onClose={onClose} {...form}>
      <ProfileFields control={control} />
    </FormSheet>
  );
}
