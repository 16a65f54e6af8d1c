import { describe, expect, it } from "vitest";
import {
  planAtHospital,
  planLabel,
  reachLabel,
  reachWarning,
  waveTimeProblem,
  withLaterWave,
} from "./plan-steps";
import { WIDE_OUTLINE } from "./plans";

const now = "2032-03-15T09:00:00.000Z";
const groups = [
  { id: "core", name: "Core team", hospital_id: "northgate" },
  { id: "regulars", name: "Regulars", hospital_id: "northgate" },
  { id: "riverside-core", name: "Core Team", hospital_id: "riverside" },
];
const coreOnly = { groups: ["core"], later: [], wider: null };
const coreFirst = { ...coreOnly, wider: { after_minutes: 15 } };
const reach = (steps: number[], wider: number) => ({
  hospital_id: "northgate",
  steps,
  wider,
  uncovered_skill_ids: [],
});

describe("a wave plan", () => {
  it.each([
    [WIDE_OUTLINE, "Wider pool now"],
    [coreOnly, "Core team only"],
    [coreFirst, "Core team now, everyone in 15 min"],
    [
      withLaterWave(coreFirst, ["regulars"], now),
      "Core team now, Regulars in 1 h, everyone in 2 h",
    ],
  ])("is put into words (%#)", (plan, words) => {
    expect(planLabel(plan, groups, "Europe/London")).toBe(words);
  });

  it("counts the wider pool only if it is to be invited", () => {
    expect(reachLabel(coreFirst, reach([7], 155))).toBe("7 professionals, then 155 more");
    expect(reachLabel(coreOnly, reach([1], 155))).toBe("1 professional");
  });

  it("warns of a wave that reaches nobody", () => {
    expect(reachWarning(coreFirst, reach([0], 155))).toBe("Wave 1 would reach nobody");
    expect(reachWarning(coreOnly, reach([0], 155))).toBe("Nobody would be invited");
    expect(reachWarning(coreOnly, reach([3], 0))).toBeNull();
  });

  it("keeps each wave after the last and before the deadline", () => {
    const bounds = { now, deadline: "2032-03-15T13:00:00.000Z", previous: { after_minutes: 60 } };
    expect(waveTimeProblem({ at: now }, bounds)).toMatch(/passed/);
    expect(waveTimeProblem({ after_minutes: 60 }, bounds)).toMatch(/after the wave before/);
    expect(waveTimeProblem({ after_minutes: 240 }, bounds)).toMatch(/before the deadline/);
    expect(waveTimeProblem({ after_minutes: 120 }, bounds)).toBeNull();
  });

  it("carries over to a hospital only if it has groups of the same names", () => {
    expect(planAtHospital(coreFirst, "riverside", groups)).toEqual({
      ...coreFirst,
      groups: ["riverside-core"],
    });
    const ladder = withLaterWave(coreFirst, ["regulars"], now);
    expect(planAtHospital(ladder, "riverside", groups)).toBeNull();
  });
});
