/** Reaching someone who has a request, and releasing them once they are confirmed. */

import { restOfShift } from "@wardwave/core";
import type { IconName, MenuItem } from "@wardwave/ui";
import { useOfflineReason } from "../../data/connectivity";
import { call, reach } from "../../lib/reach";
import { useNow } from "../../lib/use-now";
import { type RequestTarget, shiftSubtitle, useStartTask } from "./shift-task";

export type PersonActions = Record<
  "replace" | "release" | "call" | "email",
  MenuItem & { icon: IconName }
>;

export function usePersonActions(target: RequestTarget): PersonActions {
  const { mobile, email } = target.request.user;
  const start = useStartTask();
  const offline = useOfflineReason();
  const tooLate = restOfShift(target.shift, useNow()) ? null : "Too little of the shift is left";
  return {
    replace: {
      label: "Release and find cover",
      icon: "account-switch-outline",
      disabledReason: offline ?? tooLate,
      onPress: () => start({ kind: "replace", ...target }),
    },
    release: {
      label: "Release only",
      icon: "account-minus-outline",
      disabledReason: offline,
      onPress: () => start({ kind: "release", ...target }),
    },
    call: {
      label: mobile ? `Call ${mobile}` : "Call",
      icon: "phone-outline",
      disabledReason: mobile ? null : "They have given no number",
      onPress: () => mobile && call(mobile),
    },
    email: {
      label: "Email",
      icon: "email-outline",
      onPress() {
        const to = email.split("@").map(encodeURIComponent).join("@");
        reach(`mailto:${to}?subject=${encodeURIComponent(shiftSubtitle(target))}`, email);
      },
    },
  };
}
