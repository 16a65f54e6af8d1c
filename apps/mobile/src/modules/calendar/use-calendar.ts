/** What a shift's calendar event needs now: adding, updating or removing. */

import { useMutation, useQuery } from "@tanstack/react-query";
import { termChanges, termsOf } from "@wardwave/core";
import type { OfferedShift, Terms } from "@wardwave/schemas";
import { type ButtonAction, confirm, toast } from "@wardwave/ui";
import { Linking } from "react-native";
import { accountStorage } from "../../data/account-storage";
import { useOfflineReason } from "../../data/connectivity";
import { errorText } from "../../data/error-text";
import {
  CALENDAR_NEEDS_SERVER,
  type CalendarChange,
  changeCalendar,
} from "../../platform/calendar";

const DONE = {
  added: "Added to your calendar",
  updated: "Your calendar is up to date",
  removed: "Removed from your calendar",
  downloaded: "Open the downloaded file to update your calendar",
};

const PERMISSION = {
  title: "Calendar access is off",
  message:
    "Wardwave needs permission to use your calendar, so that it can add your shifts and update them when they change. You can allow it in Settings.",
  confirmLabel: "Open Settings",
  cancelLabel: "Not now",
};

export type CalendarNeed = "add" | "update" | "remove" | "nothing";

export interface CalendarControl extends Omit<ButtonAction, "label"> {
  need: CalendarNeed;
}

function storageKey({ id }: OfferedShift): string {
  return `calendar.${id}`;
}

async function apply(change: CalendarChange): Promise<void> {
  const outcome = await changeCalendar(change);
  if (outcome === "denied") {
    if (await confirm(PERMISSION)) await Linking.openSettings();
  } else if (outcome === "no_calendar") {
    toast.error("This phone has no calendar to add to. Set one up in its calendar app.");
  } else {
    const saved = change.keep ? termsOf(change.shift) : null;
    await accountStorage.setItem(storageKey(change.shift), JSON.stringify(saved));
    toast.success(DONE[outcome]);
  }
}

/** Null for a shift that is not theirs and was never added from this device. */
export function useCalendar(shift: OfferedShift): CalendarControl | null {
  const offline = useOfflineReason();
  const key = storageKey(shift);
  const { data: saved, refetch } = useQuery({
    queryKey: [key],
    queryFn: async (): Promise<Terms | null> =>
      JSON.parse((await accountStorage.getItem(key)) ?? "null"),
    networkMode: "always",
    meta: { stored: false },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: apply,
    // One at a time, so that a double tap finds the event that the first tap made.
    scope: { id: "calendar" },
    onSuccess: () => refetch(),
    onError: (error) => toast.error(errorText(error)),
  });

  const keep = shift.my_request?.status === "confirmed";
  if (!keep && !saved) return null;

  function need(): CalendarNeed {
    if (!keep) return "remove";
    if (!saved) return "add";
    return termChanges(saved, shift, shift.hospital.timezone).length > 0 ? "update" : "nothing";
  }

  return {
    need: need(),
    onPress: () => mutate({ shift, keep, lastStart: saved?.starts_at }),
    loading: isPending,
    disabledReason: CALENDAR_NEEDS_SERVER ? offline : null,
  };
}
