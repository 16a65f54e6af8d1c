/** A person's details, and a professional's claims. */

import type { OwnClaim } from "@wardwave/core";
import { MultiSelect } from "@wardwave/ui";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { FormTextField } from "../../components/form-text-field";
import { QueryState, type Read } from "../../components/query-state";
import { optionsOf, useHospitals, useSkills } from "../../data/catalogue";
import { useMe } from "../../data/me";
import type { ProfileForm } from "./use-profile-form";

export type ProfileFieldsProps = Pick<ProfileForm, "control">;

export function ProfileFields({ control }: ProfileFieldsProps): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="mobile"
        label="Mobile number"
        inputMode="tel"
        autoComplete="tel"
        hint="With its country code, such as +44."
      />
      {useMe().role === "professional" && <ClaimFields control={control} />}
    </>
  );
}

function ClaimFields({ control }: ProfileFieldsProps): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="reg_number"
        label="Registration number"
        autoCapitalize="characters"
        autoCorrect={false}
        hint="Hospitals check your claims against it."
      />
      <ClaimSelect control={control} name="skill_ids" label="Skills" choices={useSkills()} />
      <ClaimSelect
        control={control}
        name="hospital_ids"
        label="Admitting rights"
        choices={useHospitals()}
        hint="Every hospital where you hold them."
      />
    </>
  );
}

interface ClaimSelectProps extends ProfileFieldsProps {
  name: OwnClaim["field"];
  label: string;
  hint?: string;
  choices: Read<{ id: string; name: string }[]>;
}

function ClaimSelect({ control, name, label, hint, choices }: ClaimSelectProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <QueryState query={choices}>
      {(records) => (
        <MultiSelect
          label={label}
          options={optionsOf(records)}
          value={field.value ?? []}
          onChange={field.onChange}
          error={fieldState.error?.message}
          hint={records.length > 0 ? hint : "Whoever runs Wardwave has not added any yet."}
        />
      )}
    </QueryState>
  );
}
