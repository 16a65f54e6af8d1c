/** Ticks any number of hospitals, or all of them at once. */

import { foreignZoneLabel } from "@wardwave/core";
import type { Hospital } from "@wardwave/schemas";
import { CheckRow, Column } from "@wardwave/ui";
import type { ReactNode } from "react";
import { toggled } from "../../../lib/toggled";

export interface HospitalChecksProps {
  hospitals: Hospital[];
  value: string[];
  onChange: (hospitalIds: string[]) => void;
}

export function HospitalChecks({ hospitals, value, onChange }: HospitalChecksProps): ReactNode {
  return (
    <Column gap="none" role="group" aria-label="Hospitals">
      {hospitals.length > 3 && (
        <CheckRow
          label={`All ${hospitals.length} hospitals`}
          value={value.length === hospitals.length}
          onChange={(all) => onChange(all ? hospitals.map(({ id }) => id) : [])}
        />
      )}
      {hospitals.map(({ id, name, timezone }) => (
        <CheckRow
          key={id}
          label={name}
          detail={foreignZoneLabel(Date.now(), timezone) ?? undefined}
          value={value.includes(id)}
          onChange={() => onChange(toggled(value, id))}
        />
      ))}
    </Column>
  );
}
