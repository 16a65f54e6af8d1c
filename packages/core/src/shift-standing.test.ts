import { expect, test } from "vitest";
import { aRequest, aShift, NOW } from "../test/records";
import { standingOf } from "./shift-standing";

const { starts_at, ends_at, list } = aShift();
const pending = aRequest();
const confirmed = aRequest({ status: "confirmed" });

test.each([
  ["open", "nothing is in the way", aShift(), NOW],
  [
    "open",
    "an earlier request was declined",
    aShift({ my_request: aRequest({ status: "declined" }) }),
    NOW,
  ],
  ["open", "a shift that was read as full has a slot again", aShift({ blocked_by: "full" }), NOW],
  [
    "requested",
    "the deadline passes on a pending request",
    aShift({ my_request: pending }),
    list.deadline,
  ],
  [
    "confirmed",
    "their own shift is under way",
    aShift({ my_request: confirmed, status: "filled" }),
    starts_at,
  ],
  ["worked", "their own shift has ended", aShift({ my_request: confirmed }), ends_at],
  [
    "cancelled",
    "the news arrives ahead of the request's",
    aShift({ my_request: confirmed, status: "cancelled" }),
    NOW,
  ],
  ["started", "a pending request meets the start", aShift({ my_request: pending }), starts_at],
  ["over", "it has ended", aShift(), ends_at],
  [
    "not_eligible",
    "it is also full",
    aShift({ blocked_by: "not_eligible", status: "filled" }),
    NOW,
  ],
  [
    "full",
    "its list has closed too",
    aShift({ status: "filled", list: { status: "closed" } }),
    NOW,
  ],
  [
    "closed",
    "the deadline passes on a screen left open",
    aShift({ clash_shift_id: "other" }),
    list.deadline,
  ],
  ["not_open", "they hold no invite", aShift({ invite: null }), NOW],
  ["overlap", "a confirmed shift clashes", aShift({ clash_shift_id: "other" }), NOW],
])("is %s when %s", (standing, _, shift, now) => {
  expect(standingOf(shift, now)).toBe(standing);
});
