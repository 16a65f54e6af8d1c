/** Adds sections for more of the administrator's hospitals. */

import { counted, withHospitals } from "@wardwave/core";
import { Button, Sheet } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { useMe } from "../../../data/me";
import { newId } from "../../../lib/new-id";
import { HospitalChecks } from "./hospital-checks";
import type { TaskProps } from "./task-props";

export function HospitalsSheet({ session, draft, onClose }: TaskProps): ReactNode {
  const spare = useMe().hospitals.filter(
    ({ id }) => !draft.sections.some((section) => section.hospital.id === id),
  );
  const [ids, setIds] = useState<string[]>([]);

  function add(): void {
    const chosen = spare.filter(({ id }) => ids.includes(id));
    session.edit((current) => withHospitals(current, chosen, newId));
    onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title="Add hospitals"
      subtitle="Each gets its own shifts, groups and waves"
      footer={
        <Button
          label={ids.length > 0 ? `Add ${counted(ids.length, "hospital")}` : "Add"}
          disabledReason={ids.length > 0 ? null : "Choose a hospital"}
          onPress={add}
        />
      }
    >
      <HospitalChecks hospitals={spare} value={ids} onChange={setIds} />
    </Sheet>
  );
}
