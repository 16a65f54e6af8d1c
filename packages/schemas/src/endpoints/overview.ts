/** An administrator's routes for reading lists, the cover board and waves. */

import { z } from "zod";
import {
  board,
  historyEntry,
  list,
  posting,
  postingSummary,
  queuedRequest,
  shiftReview,
} from "../admin-views";
import { LIMITS } from "../limits";
import { calendarDate, collection, id, pageQuery, searchText } from "../primitives";
import { LIST_STATUSES } from "../states";
import { invitee, reach, reachQuestion, waveStep, waveStepId } from "../waves";
import type { EndpointTable } from "./endpoint";

const access = "admin";

export const listsQuery = pageQuery.extend({
  hospital: id.optional(),
  status: z.enum(LIST_STATUSES).optional(),
  q: searchText,
});
export type ListsQuery = z.output<typeof listsQuery>;

export const boardQuery = z.object({
  hospital: id.optional(),
  from: calendarDate.optional().describe("By default, today at each hospital."),
  to: calendarDate.optional(),
});
export type BoardQuery = z.output<typeof boardQuery>;

export const boardShiftsQuery = pageQuery.extend({
  ...boardQuery.shape,
  only: z
    .enum(["unfilled", "next_24h"])
    .optional()
    .describe("The shifts behind one of the board's totals."),
});
export type BoardShiftsQuery = z.output<typeof boardShiftsQuery>;

export const overviewEndpoints = {
  listLists: {
    method: "get",
    path: "/lists",
    access,
    summary: "Your hospitals' lists in full, newest first",
    query: listsQuery,
    reply: collection(list),
  },
  getList: {
    method: "get",
    path: "/lists/:id",
    access,
    summary: "A list with its shifts and requests",
    reply: list,
  },
  listPostings: {
    method: "get",
    path: "/postings",
    access,
    summary: "Postings in brief, with those that need you first",
    query: listsQuery,
    reply: collection(postingSummary),
  },
  getPosting: {
    method: "get",
    path: "/postings/:id",
    access,
    summary: "Your hospitals' lists in a posting",
    reply: posting,
  },
  getPostingSummary: {
    method: "get",
    path: "/postings/:id/summary",
    access,
    summary: "A posting in brief",
    reply: postingSummary,
  },
  reviewShift: {
    method: "get",
    path: "/shifts/:id/review",
    access,
    summary: "A shift with all that is known of each requester",
    reply: shiftReview,
  },
  listQueue: {
    method: "get",
    path: "/queue",
    access,
    summary: "Requests waiting for a decision, soonest shift first",
    query: pageQuery.extend({ hospital: id.optional() }),
    reply: collection(queuedRequest),
  },
  getBoard: {
    method: "get",
    path: "/board",
    access,
    summary: "Cover by hospital and day",
    query: boardQuery,
    reply: board,
  },
  listBoardShifts: {
    method: "get",
    path: "/board/shifts",
    access,
    summary: "The shifts behind a cell or a total of the board, soonest first",
    query: boardShiftsQuery,
    reply: collection(shiftReview),
  },
  listListHistory: {
    method: "get",
    path: "/lists/:id/history",
    access,
    summary: "Who changed what on a list or one of its shifts, newest first",
    query: pageQuery.extend({ shift: id.optional() }),
    reply: collection(historyEntry),
  },
  getSuggestions: {
    method: "get",
    path: "/hospitals/:id/suggestions",
    access,
    summary: "Wards and rate notes used lately, commonest first",
    reply: z.object({ wards: z.array(z.string()), rate_notes: z.array(z.string()) }),
  },
} as const satisfies EndpointTable;

export const waveEndpoints = {
  listWaves: {
    method: "get",
    path: "/lists/:id/waves",
    access,
    summary: "A list's waves in order, and what each achieved",
    reply: z.object({ items: z.array(waveStep) }),
  },
  listInvitees: {
    method: "get",
    path: "/lists/:id/invites",
    access,
    summary: "Who was invited, with those who answered first",
    query: pageQuery.extend({ step: waveStepId.optional() }),
    reply: collection(invitee),
  },
  measureReach: {
    method: "post",
    path: "/reach",
    access,
    summary: "How many people each step of a plan would invite",
    body: z.strictObject({
      lists: z
        .array(reachQuestion)
        .max(LIMITS.hospitalsPerPosting, `At most ${LIMITS.hospitalsPerPosting} hospitals`),
    }),
    reply: z.object({ items: z.array(reach) }),
  },
} as const satisfies EndpointTable;
