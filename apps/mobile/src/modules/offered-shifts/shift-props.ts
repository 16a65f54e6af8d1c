/** What the parts of a professional's screens are given. */

import type { Standing } from "@wardwave/core";
import type { OfferedShift } from "@wardwave/schemas";

export interface ShiftProps {
  shift: OfferedShift;
  standing: Standing;
}
