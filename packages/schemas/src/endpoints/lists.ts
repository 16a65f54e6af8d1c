/** An administrator's routes for writing, publishing and changing lists. */

import { z } from "zod";
import { impact, list, posting, shiftReview, urgentOptions } from "../admin-views";
import {
  cancellation,
  draftPosting,
  listChanges,
  newList,
  newPosting,
  newShift,
  postingChanges,
  postingPlan,
  rehearsal,
  remark,
  shiftChanges,
  urgentCover,
} from "../list-inputs";
import { count, flag, instant, version } from "../primitives";
import { plan } from "../waves";
import type { EndpointTable } from "./endpoint";

const access = "admin";

export const listEndpoints = {
  createList: {
    method: "post",
    path: "/lists",
    access,
    summary: "Save a draft for one hospital",
    body: newList,
    reply: list,
    status: 201,
  },
  editList: {
    method: "patch",
    path: "/lists/:id",
    access,
    summary: "Change a list's title, deadline, wider wave or instant booking",
    body: listChanges,
    reply: list,
  },
  publishList: {
    method: "post",
    path: "/lists/:id/publish",
    access,
    summary: "Publish a draft, invite more groups, or open to the wider pool",
    body: plan,
    reply: list,
  },
  cancelList: {
    method: "post",
    path: "/lists/:id/cancel",
    access,
    summary: "Cancel a list, or its remaining shifts",
    body: cancellation,
    reply: list,
  },
  moveWave: {
    method: "patch",
    path: "/lists/:id/waves/:step_id",
    access,
    summary: "Move a scheduled wave of groups",
    body: z.strictObject({ at: instant, version: version.optional() }),
    reply: list,
  },
  dropWave: {
    method: "delete",
    path: "/lists/:id/waves/:step_id",
    access,
    summary: "Call off a scheduled wave of groups",
    reply: list,
  },
  rehearse: {
    method: "post",
    path: "/rehearsals",
    access,
    summary: "Find out who a change would tell, without making it",
    body: rehearsal,
    reply: impact,
  },
} as const satisfies EndpointTable;

export const postingEndpoints = {
  createPosting: {
    method: "post",
    path: "/postings",
    access,
    summary: "Save a draft for several hospitals",
    body: newPosting,
    reply: posting,
    status: 201,
  },
  saveDraft: {
    method: "put",
    path: "/postings/:id",
    access,
    summary: "Replace your hospitals' part of a draft",
    body: draftPosting,
    reply: posting,
  },
  deleteDraft: {
    method: "delete",
    path: "/postings/:id",
    access,
    summary: "Delete your hospitals' part of a draft",
    status: 204,
  },
  editPosting: {
    method: "patch",
    path: "/postings/:id",
    access,
    summary: "Change the lists of all your hospitals at once",
    body: postingChanges,
    reply: posting,
  },
  publishPosting: {
    method: "post",
    path: "/postings/:id/publish",
    access,
    summary: "Publish with a plan for each hospital: all or nothing",
    body: postingPlan,
    reply: posting,
  },
  cancelPosting: {
    method: "post",
    path: "/postings/:id/cancel",
    access,
    summary: "Cancel the lists of all your hospitals, or their remaining shifts",
    body: cancellation,
    reply: posting,
  },
  getUrgentOptions: {
    method: "get",
    path: "/urgent",
    access,
    summary: "Recent shifts and wave plans to start urgent cover from",
    reply: urgentOptions,
  },
  postUrgentCover: {
    method: "post",
    path: "/urgent",
    access,
    summary: "Create and publish a list of one shift",
    body: urgentCover,
    reply: posting,
    status: 201,
  },
} as const satisfies EndpointTable;

export const shiftEndpoints = {
  addShift: {
    method: "post",
    path: "/lists/:id/shifts",
    access,
    summary: "Add a shift, and offer it if the list is published",
    body: newShift,
    reply: shiftReview,
    status: 201,
  },
  editShift: {
    method: "patch",
    path: "/shifts/:id",
    access,
    summary: "Change a shift, and tell those with a request on it",
    body: shiftChanges,
    reply: shiftReview,
  },
  cancelShift: {
    method: "post",
    path: "/shifts/:id/cancel",
    access,
    summary: "Cancel a shift and its requests",
    body: z.strictObject({ reason: remark }),
    reply: shiftReview,
  },
  offerShift: {
    method: "post",
    path: "/shifts/:id/offer",
    access,
    summary: "Offer a shift again to the invitees who could take it",
    reply: shiftReview.extend({ offered: count }),
  },
  repostShift: {
    method: "post",
    path: "/shifts/:id/repost",
    access,
    summary: "Post the rest of a shift that started unfilled. The reply is the new shift",
    body: z.strictObject({ wide: flag.optional() }),
    reply: shiftReview,
    status: 201,
  },
} as const satisfies EndpointTable;
