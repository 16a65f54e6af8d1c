/** Naming a group, when it is made and afterwards. */

import { zodResolver } from "@hookform/resolvers/zod";
import { type Group, groupChanges, newGroup } from "@wardwave/schemas";
import { Select } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { FormSheet } from "../../components/form-sheet";
import { FormTextField } from "../../components/form-text-field";
import { optionsOf } from "../../data/catalogue";
import { useMe } from "../../data/me";
import { useWrite } from "../../data/use-write";
import { newId } from "../../lib/new-id";
import { useSubmit } from "../../lib/use-submit";

export interface NewGroupSheetProps {
  onClose: () => void;
  onCreated: (group: Group) => void;
}

export function NewGroupSheet({ onClose, onCreated }: NewGroupSheetProps): ReactNode {
  const { hospitals } = useMe();
  const only = hospitals.length === 1 ? hospitals[0] : undefined;
  const [id] = useState(newId);
  const create = useWrite("createGroup", { quiet: true, refreshes: ["listGroups"] });
  const form = useForm({
    resolver: zodResolver(newGroup),
    defaultValues: { id, name: "", hospital_id: only?.id ?? "" },
  });
  const hospital = useController({ control: form.control, name: "hospital_id" });
  const submit = useSubmit(form, async (body) => {
    const group = await create.mutateAsync({ body });
    onClose();
    onCreated(group);
  });

  return (
    <FormSheet
      title="New group"
      subtitle={only?.name}
      dirty={form.formState.isDirty}
      submit={submit}
      submitLabel="Create group"
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Group name"
        onSubmitEditing={submit.onPress}
      />
      {!only && (
        <Select
          label="Hospital"
          options={optionsOf(hospitals)}
          value={hospital.field.value || null}
          onChange={hospital.field.onChange}
          error={hospital.fieldState.error?.message}
        />
      )}
    </FormSheet>
  );
}

export interface RenameGroupSheetProps {
  group: Group;
  onClose: () => void;
}

export function RenameGroupSheet({ group, onClose }: RenameGroupSheetProps): ReactNode {
  const rename = useWrite("renameGroup", { quiet: true, refreshes: ["listGroups"] });
  const form = useForm({
    resolver: zodResolver(groupChanges),
    defaultValues: { name: group.name },
  });
  const submit = useSubmit(form, (body) =>
    rename.mutateAsync({ id: group.id, body }).then(onClose),
  );
  return (
    <FormSheet
      title="Rename group"
      dirty={form.formState.isDirty}
      submit={submit}
      submitLabel="Save"
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Group name"
        onSubmitEditing={submit.onPress}
      />
    </FormSheet>
  );
}
