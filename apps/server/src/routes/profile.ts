/** A person's own account. */

import type { profileEndpoints } from "@wardwave/schemas";
import { runChange } from "../services/change/run-change";
import { resendClaims } from "../services/claims/own-claims";
import { editProfile } from "../services/profile";
import { readMe } from "../services/views/me";
import type { Handlers } from "./handler";

export const profileHandlers: Handlers<typeof profileEndpoints> = {
  getMe: ({ context, caller }) => readMe(context, caller.id),
  async editMe({ context, caller, body }) {
    await runChange(context, caller, (change) => editProfile(change, body, context.defaultCountry));
    return readMe(context, caller.id);
  },
  async resendClaims({ context, caller, body }) {
    await runChange(context, caller, (change) => resendClaims(change, body));
    return readMe(context, caller.id);
  },
};
