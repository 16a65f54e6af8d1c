/** The form behind Profile setup and Edit profile. */

import { zodResolver } from "@hookform/resolvers/zod";
import { verificationLoss } from "@wardwave/core";
import { contactDetails, type Me, type ProfileChanges } from "@wardwave/schemas";
import { confirm } from "@wardwave/ui";
import { type Control, useForm } from "react-hook-form";
import type { z } from "zod";
import { storeMe, useMe } from "../../data/me";
import { useWrite } from "../../data/use-write";
import { type Submit, useSubmit } from "../../lib/use-submit";

type ProfileSchema = z.ZodType<ProfileChanges, ProfileChanges>;

export interface ProfileForm {
  control: Control<ProfileChanges>;
  dirty: boolean;
  submit: Submit;
}

function valuesOf(me: Me): ProfileChanges {
  const contact = { name: me.name, mobile: me.mobile ?? "" };
  if (me.role === "admin") return contact;
  return {
    ...contact,
    reg_number: me.reg_number ?? "",
    skill_ids: me.skills.map(({ skill_id }) => skill_id),
    hospital_ids: me.rights.map(({ hospital_id }) => hospital_id),
  };
}

export function useProfileForm(forProfessional: ProfileSchema, onSaved?: () => void): ProfileForm {
  const me = useMe();
  const edit = useWrite("editMe", { quiet: true, onSuccess: storeMe });
  const schema: ProfileSchema = me.role === "admin" ? contactDetails : forProfessional;
  const form = useForm({ resolver: zodResolver(schema), defaultValues: valuesOf(me) });

  const submit = useSubmit(form, async (body) => {
    const message = verificationLoss(me, body);
    const question = { title: "Give up your verification?", confirmLabel: "Save anyway" };
    if (message && !(await confirm({ ...question, message, danger: true }))) return;
    await edit.mutateAsync({ body });
    onSaved?.();
  });
  return { control: form.control, dirty: form.formState.isDirty, submit };
}
