/** An administrator's routes for deciding who works a shift. */

import { z } from "zod";
import { reviewedRequest } from "../admin-views";
import { errorReply } from "../errors";
import { release, remark } from "../list-inputs";
import { flag, id, ids } from "../primitives";
import type { EndpointTable } from "./endpoint";

const access = "admin";

export const decisionEndpoints = {
  confirmRequests: {
    method: "post",
    path: "/requests/confirm",
    access,
    summary: "Confirm several requests in the order given, with a result for each",
    body: z.strictObject({ ids: ids().min(1, "Choose at least one request") }),
    reply: z.object({
      items: z.array(
        z.object({ id, request: reviewedRequest.nullable(), error: errorReply.nullable() }),
      ),
    }),
  },
  confirmRequest: {
    method: "post",
    path: "/requests/:id/confirm",
    access,
    summary: "Confirm a request",
    body: z.strictObject({
      agreed: flag.optional().describe("They agreed to the changed terms outside the app."),
    }),
    reply: reviewedRequest,
  },
  declineRequest: {
    method: "post",
    path: "/requests/:id/decline",
    access,
    summary: "Decline a request",
    body: z.strictObject({ reason: remark }),
    reply: reviewedRequest,
  },
  releaseRequest: {
    method: "post",
    path: "/requests/:id/release",
    access,
    summary: "Free a confirmed person's slot",
    body: release,
    reply: reviewedRequest,
  },
  assignShift: {
    method: "post",
    path: "/shifts/:id/assign",
    access,
    summary: "Confirm someone who agreed outside the app",
    body: z.strictObject({ id: id.optional(), user_id: id }),
    reply: reviewedRequest,
  },
} as const satisfies EndpointTable;
