import { expect, test } from "vitest";
import { termChanges, termsOf } from "./terms";

const LONDON = "Europe/London";
const terms = {
  starts_at: "2032-07-19T07:00:00.000Z",
  ends_at: "2032-07-19T15:00:00.000Z",
  ward: "ICU",
  rate_note: "£95/h",
  notes: null,
};

test("the same instant, spelt another way, is no change", () => {
  const respelt = { ...terms, starts_at: "2032-07-19T08:00:00+01:00" };
  expect(termChanges(terms, respelt, LONDON)).toEqual([]);
});

test("a move from 08:00 to 10:00 shows both times on the hospital's clock", () => {
  expect(termChanges(terms, { ...terms, starts_at: "2032-07-19T09:00:00Z" }, LONDON)).toEqual([
    { label: "Times", was: "Mon 19 Jul, 08:00–16:00", now: "Mon 19 Jul, 10:00–16:00" },
  ]);
});

test("text that is changed, removed or added is each listed", () => {
  const after = { ...terms, ward: "HDU", rate_note: null, notes: "Bring ID" };
  expect(termChanges(terms, after, LONDON)).toEqual([
    { label: "Ward", was: "ICU", now: "HDU" },
    { label: "Rate", was: "£95/h", now: "none" },
    { label: "Notes", was: "none", now: "Bring ID" },
  ]);
});

test("slots are not among the terms", () => {
  expect(termsOf({ ...terms, slots: 3 })).toEqual(terms);
});
