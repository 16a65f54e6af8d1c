/** Changes a published shift, saying first who will be told. */

import { isActiveRequest, rivalEdits, sameSpan, shiftReadout, touchedFields } from "@wardwave/core";
import type { ManagedShift, ShiftFields } from "@wardwave/schemas";
import type { ReactNode } from "react";
import { api } from "../../data/api";
import { useSkills } from "../../data/catalogue";
import { ShiftFormSheet } from "../shift-form/shift-form-sheet";
import { ImpactNotice } from "./impact-notice";
import { RivalNotice } from "./rival-notice";
import type { ShiftSheetProps } from "./shift-task";
import { useRival } from "./use-rival";
import { useTask } from "./use-task";

/** Start and end go together, so that two editors' halves never make hours that neither chose. */
function changesTo(shift: ManagedShift, fields: ShiftFields): Partial<ShiftFields> | null {
  const { starts_at, ends_at, ...rest } = fields;
  const changes = {
    ...touchedFields(shift, rest),
    ...(!sameSpan(shift, fields) && { starts_at, ends_at }),
  };
  return Object.keys(changes).length > 0 ? changes : null;
}

export function EditShiftSheet({ shift, hospital, onClose }: ShiftSheetProps): ReactNode {
  const { id } = shift;
  const skills = useSkills().data;
  const edit = useTask("editShift", "Shift saved", onClose);
  const { theirs, attempt } = useRival(shift, () => api.reviewShift({ id }));

  function save(fields: ShiftFields): Promise<boolean> | null {
    const changes = changesTo(shift, fields);
    return (
      changes && attempt(({ version }) => edit.mutateAsync({ id, body: { ...changes, version } }))
    );
  }

  function notice(fields: ShiftFields | null): ReactNode {
    const changes = fields && changesTo(shift, fields);
    if (!fields || !changes) return null;
    const [opened = {}, yours = {}, rival = {}] = [shift, fields, theirs ?? shift].map((values) =>
      shiftReadout(
        values,
        skills?.find((skill) => skill.id === values.skill_id)?.name ?? "",
        hospital.timezone,
      ),
    );
    return (
      <>
        {theirs && <RivalNotice edits={rivalEdits(opened, yours, rival)} />}
        <ImpactNotice
          change={{ action: "editShift", id, body: changes }}
          zone={hospital.timezone}
        />
      </>
    );
  }

  return (
    <ShiftFormSheet
      open
      title="Edit shift"
      hospital={hospital}
      initial={shift}
      lockSkill={shift.requests.some(isActiveRequest)}
      submitLabel={theirs ? "Save my changes" : "Save changes"}
      disabledReason={edit.disabledReason}
      renderNotice={notice}
      onSubmit={save}
      onClose={onClose}
    />
  );
}
