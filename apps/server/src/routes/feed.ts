/** What a professional reads: open shifts, one shift, and their own requests. */

import type { feedEndpoints } from "@wardwave/schemas";
import { listOpenShifts, readOfferedShift } from "../services/views/offered-shifts";
import { listCommitments, listOwnRequests } from "../services/views/own-requests";
import type { Handlers } from "./handler";

export const feedHandlers: Handlers<typeof feedEndpoints> = {
  listOpenShifts: ({ context, caller, query }) => listOpenShifts(context, caller, query),
  getShift: ({ context, caller, params }) => readOfferedShift(context, caller, params.id),
  listMyRequests: ({ context, caller, query }) => listOwnRequests(context, caller, query),
  listCommitments: ({ context, caller, query }) => listCommitments(context, caller, query),
};
