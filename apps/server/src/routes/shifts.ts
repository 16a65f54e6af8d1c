/** Adding, changing and offering single shifts. */

import type { shiftEndpoints } from "@wardwave/schemas";
import { runChange } from "../services/change/run-change";
import { addShift } from "../services/shifts/add-shift";
import { cancelShift } from "../services/shifts/cancel-shifts";
import { editShift } from "../services/shifts/edit-shift";
import { offerAgain } from "../services/shifts/offer";
import { repostShift } from "../services/shifts/repost";
import { readShiftReview } from "../services/views/managed-shifts";
import { changeThenRead } from "./change-then-read";
import { created, type Handlers } from "./handler";

const changeShift = changeThenRead(readShiftReview);

export const shiftHandlers: Handlers<typeof shiftEndpoints> = {
  async addShift({ context, caller, params, body }) {
    const { id, isNew } = await runChange(context, caller, (change) =>
      addShift(change, params.id, body),
    );
    return created(await readShiftReview(context, caller, id), isNew);
  },
  editShift: (call) => changeShift(call, (change, id) => editShift(change, id, call.body)),
  cancelShift: (call) =>
    changeShift(call, (change, id) => cancelShift(change, id, call.body.reason ?? null)),
  async offerShift({ context, caller, params }) {
    const offered = await runChange(context, caller, (change) => offerAgain(change, params.id));
    return { ...(await readShiftReview(context, caller, params.id)), offered };
  },
  async repostShift({ context, caller, params, body }) {
    const { id, isNew } = await runChange(context, caller, (change) =>
      repostShift(change, params.id, body.wide ?? false),
    );
    return created(await readShiftReview(context, caller, id), isNew);
  },
};
