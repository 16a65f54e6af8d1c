/** Lists, shifts and requests as an administrator sees them. Nothing names another hospital. */

import { z } from "zod";
import { hospital, skill } from "./catalogue";
import { person } from "./people";
import { calendarDate, count, flag, id, instant } from "./primitives";
import { shift, shiftList, shiftRequest, terms } from "./records";
import { CHANNELS, LIST_STATUSES, NOTIFICATION_KINDS, WAVES } from "./states";
import { planOutline } from "./waves";

export const reviewedRequest = shiftRequest.extend({
  user: person,
  skills: z.array(z.string()).describe("The names of their verified skills."),
  groups: z.array(z.string()).describe("The names of this hospital's groups that they are in."),
  wave: z.enum(WAVES).nullable(),
  shifts_worked: count.describe("Confirmed shifts of theirs at this hospital that have ended."),
  rest_before_minutes: count.nullable().describe("Given only when the rest is short."),
  rest_after_minutes: count.nullable().describe("Given only when the rest is short."),
  eligible: flag,
  failed_channels: z
    .array(z.enum(CHANNELS))
    .describe("Where the latest message to them about this shift failed."),
});
export type ReviewedRequest = z.output<typeof reviewedRequest>;

export const managedShift = shift.extend({
  skill,
  reposted: count.describe("Slots whose remaining hours were posted again as urgent cover."),
  requests: z.array(reviewedRequest).describe("Oldest first."),
});
export type ManagedShift = z.output<typeof managedShift>;

export const shiftReview = managedShift.extend({ hospital, list: shiftList });
export type ShiftReview = z.output<typeof shiftReview>;

export const queuedRequest = reviewedRequest.extend({
  shift: shift.extend({ skill, hospital, list: shiftList }),
});
export type QueuedRequest = z.output<typeof queuedRequest>;

/** Counts that leave out cancelled shifts. */
export const cover = z.object({
  slots: count,
  filled: count,
  pending: count.describe("Requests waiting for a decision."),
});
export type Cover = z.output<typeof cover>;

const nextGap = instant.nullable().describe("The start of the first unfilled shift yet to end.");

export const listSummary = shiftList.extend({
  ...cover.shape,
  hospital,
  shift_count: count,
  first_starts_at: instant.nullable(),
  next_gap_at: nextGap,
  next_wave_at: instant.nullable().describe("When the next scheduled step, of either wave, goes."),
});
export type ListSummary = z.output<typeof listSummary>;

export const list = listSummary.extend({
  invited: z.object({ preferred: count, wider: count }),
  plan: planOutline.nullable().describe("The plan saved with a draft."),
  shifts: z.array(managedShift),
});
export type List = z.output<typeof list>;

export const posting = z.object({ id, lists: z.array(list) });
export type Posting = z.output<typeof posting>;

export const postingSummary = cover.extend({
  id,
  title: z.string(),
  status: z.enum(LIST_STATUSES).describe("That of its most active list."),
  deadline: instant,
  next_gap_at: nextGap,
  lists: z.array(listSummary),
});
export type PostingSummary = z.output<typeof postingSummary>;

export const boardCell = cover.extend({
  hospital_id: id,
  date: calendarDate,
  next_24h: count.describe("Its share of the total of that name."),
});
export type BoardCell = z.output<typeof boardCell>;

export const board = z.object({
  items: z.array(boardCell),
  totals: z
    .object({ unfilled: count, next_24h: count, to_decide: count })
    .describe("Over every published shift yet to end, whatever the dates asked for."),
});
export type Board = z.output<typeof board>;

export const historyEntry = z.object({
  id: z.string(),
  at: instant,
  actor: z.object({ id, name: z.string() }).nullable().describe("Null when a timer did it."),
  action: z.string(),
  summary: z.string(),
  shift_id: id.nullable(),
});
export type HistoryEntry = z.output<typeof historyEntry>;

export const impact = z.object({
  told: z.array(
    z.object({
      kind: z.enum(NOTIFICATION_KINDS),
      count,
      names: z.array(z.string()).describe("The first few."),
    }),
  ),
  deadline_moves_to: instant.nullable(),
});
export type Impact = z.output<typeof impact>;

export const urgentOptions = z.object({
  recent: z
    .array(terms.extend({ id, hospital_id: id, skill }))
    .describe("Different kinds of published shift: past urgent cover first, then the newest."),
  plans: z.record(z.string(), planOutline).describe("The last urgent plan, by hospital id."),
});
export type UrgentOptions = z.output<typeof urgentOptions>;
