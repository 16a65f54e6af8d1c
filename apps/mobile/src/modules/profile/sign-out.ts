/** Signs out on the server if it can be reached, and on this device in any case. */

import { confirm } from "@wardwave/ui";
import { api } from "../../data/api";
import { endSession } from "../../data/session";
import { forgetLink } from "../../platform/links";

export async function signOut(): Promise<void> {
  const sure = await confirm({
    title: "Sign out?",
    message: "Everything that Wardwave keeps on this device is removed.",
    confirmLabel: "Sign out",
  });
  if (!sure) return;
  // A token that the server never hears about ends by itself, and nobody holds it any more.
  api.signOut().catch(() => undefined);
  endSession();
  forgetLink();
}
