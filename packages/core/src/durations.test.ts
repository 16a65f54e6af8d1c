import { expect, test } from "vitest";
import { countdownLabel, durationLabel, MINUTE } from "./durations";

test.each([
  [45, "45 min"],
  [59.9, "1 h"],
  [450, "7 h 30 min"],
  [63 * 60, "63 h"],
])("a length of %d minutes is %s", (minutes, label) => {
  expect(durationLabel(minutes * MINUTE)).toBe(label);
});

test.each([
  [-5, "1 min"],
  [80, "1 h 20 min"],
  [239, "3 h"],
  [71 * 60, "2 days"],
])("a wait of %d minutes is %s", (minutes, label) => {
  expect(countdownLabel(minutes * MINUTE)).toBe(label);
});
