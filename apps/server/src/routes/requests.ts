/** A professional's answers to work: requests, withdrawals, acknowledgements and passes. */

import type { OwnRequest, requestEndpoints } from "@wardwave/schemas";
import { found } from "../refusal";
import type { Caller } from "../services/caller";
import { runChange } from "../services/change/run-change";
import type { ServiceContext } from "../services/context";
import { withRequests } from "../services/requests/batch";
import { acknowledgeChange, withdrawRequest } from "../services/requests/own-request";
import { requestShift, requestShifts } from "../services/requests/request-shift";
import { readOwnRequests } from "../services/views/own-requests";
import { passList } from "../services/waves/pass";
import { markListsSeen, markShiftSeen } from "../services/waves/seen";
import { changeThenRead } from "./change-then-read";
import { created, type Handlers } from "./handler";

async function readOne(context: ServiceContext, caller: Caller, id: string): Promise<OwnRequest> {
  return found((await readOwnRequests(context, caller, [id]))[0], "request");
}

const changeRequest = changeThenRead(readOne);

export const requestHandlers: Handlers<typeof requestEndpoints> = {
  async requestShift({ context, caller, body }) {
    const { id, isNew } = await runChange(context, caller, (change) => requestShift(change, body));
    return created(await readOne(context, caller, id), isNew);
  },
  async requestShifts({ context, caller, body }) {
    const outcomes = await runChange(context, caller, (change) =>
      requestShifts(change, body.requests),
    );
    const results = await withRequests(outcomes, (ids) => readOwnRequests(context, caller, ids));
    return {
      items: results.map(({ item, ...result }) => ({ shift_id: item.shift_id, ...result })),
    };
  },
  withdrawRequest: (call) => changeRequest(call, withdrawRequest),
  acknowledgeChange: (call) =>
    changeRequest(call, (change, id) => acknowledgeChange(change, id, call.body.version)),
  passList: ({ context, caller, params }) =>
    runChange(context, caller, (change) => passList(change, params.id)),
  markListsSeen: ({ context, caller, body }) => markListsSeen(context, caller, body.list_ids),
  markShiftSeen: ({ context, caller, params, body }) =>
    markShiftSeen(context, caller, params.id, body.version),
};
