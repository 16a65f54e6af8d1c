/** Every read that a change to a list, its shifts or its requests can put out of date. */

import type { EndpointName } from "@wardwave/schemas";

export const COVER_READS: EndpointName[] = [
  "getBoard",
  "listPostings",
  "listBoardShifts",
  "listQueue",
  "getPosting",
  "getPostingSummary",
  "reviewShift",
  "listWaves",
  "listInvitees",
  "listListHistory",
  "measureReach",
];
