/** A professional's routes: finding shifts and requesting them. */

import { z } from "zod";
import { errorReply } from "../errors";
import { LIMITS } from "../limits";
import { remark } from "../list-inputs";
import { calendarDate, collection, id, ids, pageQuery, version } from "../primitives";
import { commitment, offeredShift, ownRequest } from "../professional-views";
import { invite } from "../waves";
import type { EndpointTable } from "./endpoint";

const access = "professional";

export const openShiftsQuery = pageQuery.extend({
  hospital: id.optional(),
  skill: id.optional(),
  posting: id.optional(),
  from: calendarDate.optional(),
  to: calendarDate.optional(),
});
export type OpenShiftsQuery = z.output<typeof openShiftsQuery>;

export const SEGMENTS = ["requested", "confirmed", "past"] as const;
export type Segment = (typeof SEGMENTS)[number];

export const newRequest = z.strictObject({
  id: id.optional(),
  shift_id: id,
  version: version.optional(),
  note: remark,
});
export type NewRequest = z.output<typeof newRequest>;

export const feedEndpoints = {
  listOpenShifts: {
    method: "get",
    path: "/shifts/open",
    access,
    summary: "The shifts that you are invited to and eligible for, soonest first",
    query: openShiftsQuery,
    reply: collection(offeredShift),
  },
  getShift: {
    method: "get",
    path: "/shifts/:id",
    access,
    summary: "A shift that you are invited to and eligible for, or have requested",
    reply: offeredShift,
  },
  listMyRequests: {
    method: "get",
    path: "/requests",
    access,
    summary: "Your requests, soonest first, or latest first for past ones",
    query: pageQuery.extend({
      segment: z.enum(SEGMENTS, "Choose requested, confirmed or past").optional(),
    }),
    reply: collection(ownRequest),
  },
  listCommitments: {
    method: "get",
    path: "/schedule",
    access,
    summary: "Your active requests, from eight days ago onwards",
    query: pageQuery,
    reply: collection(commitment),
  },
} as const satisfies EndpointTable;

export const calendarEndpoints = {
  getCalendarFile: {
    method: "get",
    path: "/shifts/:id/calendar.ics",
    access,
    summary: "Your confirmed shift as iCalendar, or its cancellation",
    download: "text/calendar",
  },
} as const satisfies EndpointTable;

export const requestEndpoints = {
  requestShift: {
    method: "post",
    path: "/requests",
    access,
    summary: "Request a shift, or book it where instant booking is on",
    body: newRequest,
    reply: ownRequest,
    status: 201,
  },
  requestShifts: {
    method: "post",
    path: "/requests/batch",
    access,
    summary: "Request several shifts, with a result for each",
    body: z.strictObject({
      requests: z
        .array(newRequest)
        .min(1, "Choose at least one shift")
        .max(LIMITS.batchSize, `At most ${LIMITS.batchSize} at a time`),
    }),
    reply: z.object({
      items: z.array(
        z.object({ shift_id: id, request: ownRequest.nullable(), error: errorReply.nullable() }),
      ),
    }),
  },
  withdrawRequest: {
    method: "delete",
    path: "/requests/:id",
    access,
    summary: "Withdraw a pending request",
    reply: ownRequest,
  },
  acknowledgeChange: {
    method: "post",
    path: "/requests/:id/acknowledge",
    access,
    summary: "Accept the shift's current terms",
    body: z.strictObject({ version }),
    reply: ownRequest,
  },
  passList: {
    method: "post",
    path: "/lists/:id/pass",
    access,
    summary: "Say that you cannot do this list's shifts",
    reply: invite,
  },
  markListsSeen: {
    method: "post",
    path: "/invites/seen",
    access,
    summary: "Record that these lists were on your screen",
    body: z.strictObject({ list_ids: ids() }),
    status: 204,
  },
  markShiftSeen: {
    method: "post",
    path: "/shifts/:id/seen",
    access,
    summary: "Record that you opened this version of a shift",
    body: z.strictObject({ version }),
    status: 204,
  },
} as const satisfies EndpointTable;
