/** The handler of every endpoint. */

import type { Endpoints } from "@wardwave/schemas";
import { authHandlers } from "./auth";
import { calendarHandlers } from "./calendar";
import { catalogueHandlers } from "./catalogue";
import { decisionHandlers } from "./decisions";
import { feedHandlers } from "./feed";
import { groupHandlers } from "./groups";
import type { Handlers } from "./handler";
import { hospitalHandlers } from "./hospitals";
import { inboxHandlers } from "./inbox";
import { listHandlers } from "./lists";
import { overviewHandlers } from "./overview";
import { postingHandlers } from "./postings";
import { profileHandlers } from "./profile";
import { requestHandlers } from "./requests";
import { shiftHandlers } from "./shifts";
import { spreadsheetHandlers } from "./spreadsheets";
import { verificationHandlers } from "./verifications";
import { waveHandlers } from "./waves";

export const handlers: Handlers<Endpoints> = {
  ...authHandlers,
  ...calendarHandlers,
  ...catalogueHandlers,
  ...decisionHandlers,
  ...feedHandlers,
  ...groupHandlers,
  ...hospitalHandlers,
  ...inboxHandlers,
  ...listHandlers,
  ...overviewHandlers,
  ...postingHandlers,
  ...profileHandlers,
  ...requestHandlers,
  ...shiftHandlers,
  ...spreadsheetHandlers,
  ...verificationHandlers,
  ...waveHandlers,
};
