import { expect, test } from "vitest";
import { aRequest, NOW } from "../test/records";
import { requestProgress } from "./request-progress";

const LATER = "2032-07-12T10:00:00.000Z";

test("a pending request carries its note and waits", () => {
  expect(requestProgress(aRequest({ note: "Can stay late" }))).toMatchObject([
    { title: "Requested", at: NOW, quote: "Can stay late" },
    { state: "waiting" },
  ]);
});

test("a release follows the confirmation, with the hospital's reason", () => {
  const released = aRequest({
    status: "cancelled",
    cause: "released",
    reason: "List closed",
    confirmed_at: NOW,
    decided_at: LATER,
  });
  expect(requestProgress(released)).toMatchObject([
    { title: "Requested" },
    { title: "Confirmed", at: NOW },
    {
      title: "Cancelled",
      at: LATER,
      detail: expect.stringContaining("released"),
      quote: "List closed",
    },
  ]);
});

test("an assignment claims no request", () => {
  const assigned = aRequest({ status: "confirmed", cause: "assigned", confirmed_at: NOW });
  expect(requestProgress(assigned).map(({ title }) => title)).toEqual(["Confirmed"]);
});
