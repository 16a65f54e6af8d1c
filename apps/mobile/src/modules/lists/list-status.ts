/** How each status of a list is named and coloured. */

import type { ListStatus } from "@wardwave/schemas";
import type { TagProps } from "@wardwave/ui";

export const LIST_STATUS_TAGS: Record<ListStatus, TagProps> = {
  draft: { label: "Draft" },
  preferred: { label: "Preferred", tone: "waiting" },
  open: { label: "Open", tone: "good" },
  closed: { label: "Closed" },
  cancelled: { label: "Cancelled" },
};
