/** What can be done to a published shift. Each action that does not apply says why. */

import { stageOf } from "@wardwave/core";
import { Menu, type MenuItem } from "@wardwave/ui";
import type { ReactNode } from "react";
import { useOfflineReason } from "../../data/connectivity";
import { useNow } from "../../lib/use-now";
import { type ShiftTarget, shiftName, useStartTask } from "./shift-task";

export function ShiftMenu(target: ShiftTarget): ReactNode {
  const start = useStartTask();
  const offline = useOfflineReason();
  const stage = stageOf(target.shift, useNow());
  if (stage === "cancelled") return null;

  const ended = stage === "ended" ? "It has ended" : null;
  const started = stage === "started" ? "It has started" : null;
  const full = target.shift.status === "filled" ? "Every slot is filled" : null;
  const items: MenuItem[] = [
    {
      label: "Edit shift",
      icon: "pencil-outline",
      disabledReason: offline,
      onPress: () => start({ kind: "edit", ...target }),
    },
    {
      label: "Assign someone",
      icon: "account-plus-outline",
      disabledReason: offline ?? ended ?? full,
      onPress: () => start({ kind: "assign", ...target }),
    },
    {
      label: "Offer again",
      icon: "bullhorn-outline",
      disabledReason: offline ?? ended ?? full ?? started,
      onPress: () => start({ kind: "offer", ...target }),
    },
    {
      label: "Cancel shift",
      icon: "cancel",
      danger: true,
      disabledReason: offline,
      onPress: () => start({ kind: "cancel", ...target }),
    },
  ];
  return <Menu label={`Actions for ${shiftName(target)}`} items={items} />;
}
