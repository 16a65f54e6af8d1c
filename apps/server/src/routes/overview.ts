/** What an administrator reads: lists, postings, the queue, the board and history. */

import type { overviewEndpoints } from "@wardwave/schemas";
import { listBoardShifts, readBoard } from "../services/views/board";
import { listHistory } from "../services/views/history";
import { listLists, readList } from "../services/views/lists";
import { readShiftReview } from "../services/views/managed-shifts";
import { listPostings, readPosting, readPostingSummary } from "../services/views/postings";
import { listQueue } from "../services/views/reviewed-requests";
import { readSuggestions } from "../services/views/suggestions";
import type { Handlers } from "./handler";

export const overviewHandlers: Handlers<typeof overviewEndpoints> = {
  listLists: ({ context, caller, query }) => listLists(context, caller, query),
  getList: ({ context, caller, params }) => readList(context, caller, params.id),
  listPostings: ({ context, caller, query }) => listPostings(context, caller, query),
  getPosting: ({ context, caller, params }) => readPosting(context, caller, params.id),
  getPostingSummary: ({ context, caller, params }) =>
    readPostingSummary(context, caller, params.id),
  reviewShift: ({ context, caller, params }) => readShiftReview(context, caller, params.id),
  listQueue: ({ context, caller, query }) => listQueue(context, caller, query),
  getBoard: ({ context, caller, query }) => readBoard(context, caller, query),
  listBoardShifts: ({ context, caller, query }) => listBoardShifts(context, caller, query),
  listListHistory: ({ context, caller, params, query }) =>
    listHistory(context, caller, params.id, query),
  getSuggestions: ({ context, caller, params }) => readSuggestions(context, caller, params.id),
};
