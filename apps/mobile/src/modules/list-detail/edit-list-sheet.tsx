/** Changes a published list's title, deadline or instant booking, at one hospital or all. */

import { zodResolver } from "@hookform/resolvers/zod";
import {
  type ListHeading,
  listReadout,
  type RivalEdit,
  rivalEdits,
  touchedFields,
} from "@wardwave/core";
import type { ListSummary } from "@wardwave/schemas";
import { type List, newList } from "@wardwave/schemas";
import { Sheet, Text } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { FormTextField } from "../../components/form-text-field";
import { MomentField } from "../../components/moment-field";
import { SubmitButton } from "../../components/submit-button";
import { api } from "../../data/api";
import { useSubmit } from "../../lib/use-submit";
import { ImpactNotice } from "../decisions/impact-notice";
import { RivalNotice } from "../decisions/rival-notice";
import { useRival } from "../decisions/use-rival";
import { useTask } from "../decisions/use-task";
import { InstantBookingPicker } from "../waves/instant-booking-picker";
import type { ScopeSheetProps } from "./scope";

const heading = newList
  .pick({ title: true, instant_booking: true })
  .required()
  .extend({
    deadline: z.string().min(1, "Enter the date and the time").pipe(newList.shape.deadline),
  });

/** One line for each value that someone else changed, at any of the hospitals. */
function rivalChanges(
  opened: List[],
  theirs: ListSummary[],
  changes: Partial<ListHeading>,
  zone: string,
): RivalEdit[] {
  const edits = opened.flatMap((list) => {
    const rival = theirs.find(({ id }) => id === list.id) ?? list;
    return rivalEdits(
      listReadout(list, zone),
      listReadout({ ...list, ...changes }, zone),
      listReadout(rival, zone),
    );
  });
  return [...new Map(edits.map((edit) => [edit.label, edit])).values()];
}

export function EditListSheet({ scope, onClose }: ScopeSheetProps): ReactNode {
  const [{ lists, lead, name }] = useState(scope);
  const zone = lead.hospital.timezone;
  const several = lists.length > 1;
  const editOne = useTask("editList", "List saved", onClose);
  const editAll = useTask("editPosting", "List saved", onClose);
  const { theirs, attempt } = useRival<ListSummary[]>(
    lists,
    async () => (await api.getPostingSummary({ id: lead.posting_id })).lists,
  );
  const form = useForm({
    resolver: zodResolver(heading),
    defaultValues: {
      title: lead.title,
      deadline: lead.deadline,
      instant_booking: lead.instant_booking,
    },
  });
  const { control, formState } = form;
  const changes = touchedFields<Partial<ListHeading>>(
    lead,
    heading.safeParse(useWatch({ control })).data ?? {},
  );
  const changed = Object.keys(changes).length > 0;

  function send(seen: ListSummary[]): Promise<unknown> {
    const versions = Object.fromEntries(seen.map(({ id, version }) => [id, version]));
    return several
      ? editAll.mutateAsync({ id: lead.posting_id, body: { ...changes, versions } })
      : editOne.mutateAsync({ id: lead.id, body: { ...changes, version: versions[lead.id] } });
  }
  const submit = useSubmit(form, async () => (changed ? attempt(send) : onClose()));

  const footer = (
    <>
      {theirs && <RivalNotice edits={rivalChanges(lists, theirs, changes, zone)} />}
      {changed && Object.keys(formState.errors).length === 0 && (
        <ImpactNotice
          zone={zone}
          change={
            several
              ? { action: "editPosting", id: lead.posting_id, body: changes }
              : { action: "editList", id: lead.id, body: changes }
          }
        />
      )}
      <SubmitButton label={theirs ? "Save my changes" : "Save changes"} {...submit} />
    </>
  );

  return (
    <Sheet
      open
      title="Edit list"
      subtitle={name}
      dirty={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <FormTextField control={control} name="title" label="Title" />
      <Controller
        control={control}
        name="deadline"
        render={({ field, fieldState }) => (
          <MomentField
            label="Deadline"
            zone={zone}
            value={field.value || null}
            onChange={(moment) => field.onChange(moment ?? "")}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="instant_booking"
        render={({ field }) => (
          <InstantBookingPicker value={field.value} onChange={field.onChange} />
        )}
      />
      {lists.some(
        (list) => list.deadline !== lead.deadline || list.instant_booking !== lead.instant_booking,
      ) && (
        <Text variant="small" color="caution">
          The hospitals differ, and these are the settings at {lead.hospital.name}. What you change
          applies to all.
        </Text>
      )}
    </Sheet>
  );
}
