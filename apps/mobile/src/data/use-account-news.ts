/** Keeps the profile, the inbox, verification and groups current. */

import type { EndpointName, RefreshTopic } from "@wardwave/schemas";
import { refresh } from "./cache";
import { useLiveEvent } from "./live";

const READS_OF: Partial<Record<RefreshTopic, EndpointName[]>> = {
  profile: ["getMe", "listVerifications", "listGroups"],
  inbox: ["listNotifications"],
  verifications: ["listVerifications", "listProfessionals"],
  groups: ["listGroups"],
};

export function useAccountNews(): void {
  useLiveEvent("refresh", ({ topic }) => refresh(...(READS_OF[topic] ?? [])));
  useLiveEvent("notification", ({ kind }) => {
    void refresh("listNotifications");
    if (kind === "verification") void refresh("getMe", "listVerifications");
  });
}
