/** What can be done to a whole list, or to one hospital's part of it. */

import { useNavigation } from "@react-navigation/native";
import { stageOf } from "@wardwave/core";
import type { Posting } from "@wardwave/schemas";
import { Menu } from "@wardwave/ui";
import { type ReactNode, useMemo, useState } from "react";
import { useOfflineReason } from "../../data/connectivity";
import { useNow } from "../../lib/use-now";
import { useExportPosting } from "../spreadsheets/use-export-posting";
import { CancelListSheet } from "./cancel-list-sheet";
import { EditListSheet } from "./edit-list-sheet";
import { HistorySheet } from "./history-sheet";
import type { Scope } from "./scope";

export interface ListMenuProps {
  posting: Posting;
  scope: Scope;
  onFind: () => void;
}

export function ListMenu({ posting, scope, onFind }: ListMenuProps): ReactNode {
  const navigation = useNavigation();
  const offline = useOfflineReason();
  const exporter = useExportPosting();
  const now = useNow();
  const [task, setTask] = useState<"edit" | "history" | "remaining" | "cancel" | null>(null);
  const stages = useMemo(
    () => new Set(scope.lists.flatMap(({ shifts }) => shifts.map((shift) => stageOf(shift, now)))),
    [scope, now],
  );

  const standing = scope.lead.status !== "cancelled";
  const begun = stages.has("started") || stages.has("ended");
  const part =
    scope.lists.length < posting.lists.length ? `at ${scope.lead.hospital.name}` : "whole list";
  const sheet = { scope, onClose: () => setTask(null) };
  return (
    <>
      <Menu
        label="List actions"
        items={[
          { label: "Find a person or shift", icon: "magnify", onPress: onFind },
          standing && {
            label: "Edit list",
            icon: "pencil-outline",
            disabledReason: offline,
            onPress: () => setTask("edit"),
          },
          { label: "History", icon: "history", onPress: () => setTask("history") },
          {
            label: "Export as CSV",
            icon: "tray-arrow-down",
            disabledReason: exporter.disabledReason,
            onPress: () => exporter.save(posting),
          },
          {
            label: "Copy to a later week",
            icon: "content-copy",
            onPress: () => navigation.navigate("Editor", { copyOf: posting.id }),
          },
          begun &&
            stages.has("ahead") && {
              label: "Cancel remaining shifts",
              icon: "calendar-remove-outline",
              danger: true,
              disabledReason: offline,
              onPress: () => setTask("remaining"),
            },
          standing && {
            label: `Cancel ${part}`,
            icon: "cancel",
            danger: true,
            disabledReason: offline,
            onPress: () => setTask("cancel"),
          },
        ]}
      />
      {task === "edit" && <EditListSheet {...sheet} />}
      {task === "history" && <HistorySheet {...sheet} />}
      {(task === "cancel" || task === "remaining") && (
        <CancelListSheet {...sheet} remaining={task === "remaining"} begun={begun} />
      )}
    </>
  );
}
