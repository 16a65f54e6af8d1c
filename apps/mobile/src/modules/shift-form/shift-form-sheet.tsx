/** The form for one shift: in a draft, on a published list, or as urgent cover. */

import { zodResolver } from "@hookform/resolvers/zod";
import { ApiError } from "@wardwave/api";
import { foreignZoneLabel, moveLocalSpan, spanLabel } from "@wardwave/core";
import { type Hospital, LIMITS, type ShiftFields } from "@wardwave/schemas";
import { Button, Column, Notice, Row, Select, Sheet, Stepper } from "@wardwave/ui";
import { type ReactNode, useMemo, useState } from "react";
import { Controller, useForm, Watch } from "react-hook-form";
import { FormTextField } from "../../components/form-text-field";
import { optionsOf, useSkills } from "../../data/catalogue";
import { errorText } from "../../data/error-text";
import { useRead } from "../../data/use-read";
import { FormKeys } from "./form-keys";
import {
  FORM_FIELD_OF,
  type ShiftFormStart,
  shiftFormSchema,
  shiftFormValues,
} from "./shift-form-values";
import { ShiftTimesField } from "./shift-times-field";
import { SuggestingField } from "./suggesting-field";

export interface ShiftFormSheetProps {
  open: boolean;
  onClose: () => void;
  hospital: Hospital;
  title: string;
  /** Read once, when the sheet opens. */
  initial?: ShiftFormStart;
  submitLabel: string;
  /** The sheet closes once this resolves, unless to `false`. What it throws is shown in the form. */
  onSubmit: (fields: ShiftFields) => unknown;
  disabledReason?: string | null;
  lockSkill?: boolean;
  /** Shown above the button. It gets null while the form is not valid. */
  renderNotice?: (fields: ShiftFields | null) => ReactNode;
  onRemove?: () => void;
  /** Offers to stay open after sending, with the same shift on the next day. */
  repeatable?: boolean;
  /** What was wrong with the shift. It shows until something is changed. */
  problem?: string;
}

export function ShiftFormSheet({ open, ...props }: ShiftFormSheetProps): ReactNode {
  return open && <OpenShiftForm {...props} />;
}

function OpenShiftForm({
  onClose,
  hospital,
  title,
  initial = {},
  submitLabel,
  onSubmit,
  disabledReason,
  lockSkill,
  renderNotice,
  onRemove,
  repeatable,
  problem,
}: Omit<ShiftFormSheetProps, "open">): ReactNode {
  const zone = hospital.timezone;
  const schema = useMemo(() => shiftFormSchema(zone), [zone]);
  const { control, formState, getValues, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: shiftFormValues(initial, zone),
  });
  const [added, setAdded] = useState<ShiftFields[]>([]);
  const lastAdded = added.at(-1);
  const skills = useSkills().data ?? [];
  const suggestions = useRead("getSuggestions", { id: hospital.id }).data;

  function showRefusal(error: unknown): void {
    const messages = error instanceof ApiError ? error.fields : {};
    const beside = Object.entries(FORM_FIELD_OF).filter(([path]) => messages[path]);
    for (const [path, name] of beside) setError(name, { message: messages[path] });
    if (beside.length === 0) setError("root", { message: errorText(error) });
  }

  function send(afterwards: (fields: ShiftFields) => void): void {
    if (disabledReason || formState.isSubmitting) return;
    void handleSubmit(async (fields) => {
      try {
        if ((await onSubmit(fields)) !== false) afterwards(fields);
      } catch (error) {
        showRefusal(error);
      }
    })();
  }

  const submit = (): void => send(() => onClose());
  const submitAndGoOn = (): void =>
    send((fields) => {
      setAdded([...added, fields]);
      reset({ ...getValues(), times: moveLocalSpan(getValues("times"), 1) });
    });

  const refusal = formState.errors.root?.message;
  const footer = (
    <Column>
      {renderNotice && (
        <Watch
          control={control}
          render={() => renderNotice(schema.safeParse(getValues()).data ?? null)}
        />
      )}
      {refusal !== undefined && <Notice tone="urgent" message={refusal} />}
      {lastAdded && <Notice tone="good" message={`Added ${spanLabel(lastAdded, zone)}`} />}
      <Row>
        {repeatable && !disabledReason && (
          <Button grow variant="outlined" label="Add and next" onPress={submitAndGoOn} />
        )}
        {onRemove && <Button danger variant="outlined" label="Remove" onPress={onRemove} />}
        <Button
          grow
          label={submitLabel}
          onPress={submit}
          loading={formState.isSubmitting}
          disabledReason={disabledReason}
        />
      </Row>
    </Column>
  );

  return (
    <Sheet
      open
      onClose={onClose}
      title={title}
      subtitle={[hospital.name, foreignZoneLabel(Date.now(), zone)].filter(Boolean).join(" · ")}
      dirty={formState.isDirty}
      footer={footer}
    >
      {problem && !formState.isDirty ? <Notice tone="urgent" message={problem} /> : null}
      <FormKeys
        round={added.length}
        onEnter={submit}
        onShiftEnter={repeatable ? submitAndGoOn : undefined}
      >
        <Controller
          control={control}
          name="times"
          render={({ field, fieldState }) => (
            <ShiftTimesField
              zone={zone}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <SuggestingField
          control={control}
          name="ward"
          label="Ward"
          suggestions={suggestions?.wards}
        />
        <Controller
          control={control}
          name="skill_id"
          render={({ field, fieldState }) => (
            <Select
              label={lockSkill ? "Skill (fixed while it has requests)" : "Skill"}
              options={optionsOf(skills)}
              value={field.value || null}
              onChange={field.onChange}
              disabled={lockSkill}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="slots"
          render={({ field, fieldState }) => (
            <Stepper
              label="Slots"
              min={1}
              max={LIMITS.slots}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <SuggestingField
          control={control}
          name="rate_note"
          label="Rate (optional)"
          suggestions={suggestions?.rate_notes}
        />
        <FormTextField control={control} name="notes" label="Notes (optional)" multiline />
      </FormKeys>
    </Sheet>
  );
}
