/** An administrator's decisions on who works a shift. */

import type { decisionEndpoints, ReviewedRequest } from "@wardwave/schemas";
import { found } from "../refusal";
import { runChange } from "../services/change/run-change";
import type { ServiceContext } from "../services/context";
import { withRequests } from "../services/requests/batch";
import {
  assignShift,
  confirmRequest,
  confirmRequests,
  declineRequest,
} from "../services/requests/decide";
import { releaseRequest } from "../services/requests/release";
import { readReviewedRequests } from "../services/views/reviewed-requests";
import { changeThenRead } from "./change-then-read";
import type { Handlers } from "./handler";

async function readOne(context: ServiceContext, id: string): Promise<ReviewedRequest> {
  return found((await readReviewedRequests(context, [id]))[0], "request");
}

const decide = changeThenRead((context, _caller, id) => readOne(context, id));

export const decisionHandlers: Handlers<typeof decisionEndpoints> = {
  async confirmRequests({ context, caller, body }) {
    const outcomes = await runChange(context, caller, (change) =>
      confirmRequests(change, body.ids),
    );
    const results = await withRequests(outcomes, (ids) => readReviewedRequests(context, ids));
    return { items: results.map(({ item, ...result }) => ({ id: item, ...result })) };
  },
  confirmRequest: (call) =>
    decide(call, (change, id) => confirmRequest(change, id, call.body.agreed ?? false)),
  declineRequest: (call) =>
    decide(call, (change, id) => declineRequest(change, id, call.body.reason ?? null)),
  releaseRequest: (call) => decide(call, (change, id) => releaseRequest(change, id, call.body)),
  async assignShift({ context, caller, params, body }) {
    return readOne(
      context,
      await runChange(context, caller, (change) => assignShift(change, params.id, body)),
    );
  },
};
