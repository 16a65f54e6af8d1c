/** Mends one row in the shift form, after asking for its hospital where the row names none. */

import type { ImportRow } from "@wardwave/core";
import { type ImportedShift, LIMITS } from "@wardwave/schemas";
import { ListRow, Sheet } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { useMe } from "../../data/me";
import { ShiftFormSheet } from "../shift-form/shift-form-sheet";

export interface MendRowSheetProps {
  row: ImportRow;
  onSave: (shift: ImportedShift) => void;
  onClose: () => void;
}

export function MendRowSheet({ row, onSave, onClose }: MendRowSheetProps): ReactNode {
  const { hospitals } = useMe();
  const [hospitalId, setHospitalId] = useState(row.hospital?.id);
  const hospital = hospitals.find(({ id }) => id === hospitalId);
  const title = `Row ${row.row}`;

  if (!hospital) {
    return (
      <Sheet open title={title} subtitle="Which hospital is it at?" onClose={onClose}>
        {hospitals.map(({ id, name }) => (
          <ListRow key={id} title={name} onPress={() => setHospitalId(id)} />
        ))}
      </Sheet>
    );
  }
  const { ward, rate_note, notes } = row.text;
  const slots = Math.min(row.slots || 1, LIMITS.slots);
  return (
    <ShiftFormSheet
      open
      title={title}
      hospital={hospital}
      initial={{ local: row.times, skill_id: row.skill?.id, ward, slots, rate_note, notes }}
      submitLabel="Save row"
      onSubmit={(fields) => onSave({ ...fields, hospital_id: hospital.id })}
      onClose={onClose}
    />
  );
}
