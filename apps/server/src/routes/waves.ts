/** What a list's waves achieved, and what a plan would reach. */

import type { waveEndpoints } from "@wardwave/schemas";
import { measureReach } from "../services/views/reach";
import { listInvitees, listWaves } from "../services/views/waves";
import type { Handlers } from "./handler";

export const waveHandlers: Handlers<typeof waveEndpoints> = {
  listWaves: async ({ context, caller, params }) => ({
    items: await listWaves(context, caller, params.id),
  }),
  listInvitees: ({ context, caller, params, query }) =>
    listInvitees(context, caller, params.id, query),
  measureReach: async ({ context, caller, body }) => ({
    items: await measureReach(context, caller, body.lists),
  }),
};
