import { listTitle } from "@wardwave/schemas";
import { expect, test } from "vitest";
import { restOfShift, urgentTitle } from "./urgency";

const at = (time) => `2032-03-15T${time}:00.000Z`;
const shift = { starts_at: at("08:00"), ends_at: at("16:00") };

test.each([
  ["09:00", "09:30"],
  ["09:01", "09:35"],
  ["15:25", "15:55"],
])("at %s the rest of a shift starts at %s, leaving time to answer", (now, start) => {
  expect(restOfShift(shift, at(now))).toEqual({ starts_at: at(start), ends_at: shift.ends_at });
});

test("the rest of a shift never starts before the shift does", () => {
  expect(restOfShift(shift, at("06:00"))).toEqual(shift);
});

test.each(["15:26", "17:00"])("at %s too little is left to cover", (now) => {
  expect(restOfShift(shift, at(now))).toBeNull();
});

test("an urgent title names the ward, unless that would be too long", () => {
  expect(urgentTitle("Theatre 4")).toBe("Urgent cover: Theatre 4");
  expect(listTitle.parse(urgentTitle("W".repeat(80)))).toBe("Urgent cover");
});
