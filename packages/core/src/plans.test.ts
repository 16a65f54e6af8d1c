import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { iso, MINUTE, millis } from "./durations";
import { fittedOutline, planFromOutline, reusableOutline, WIDE_OUTLINE } from "./plans";

const NOW = "2032-03-15T06:30:00.000Z";
const after = (minutes) => iso(millis(NOW) + minutes * MINUTE);
const ladder = (second, wider) => ({
  groups: ["core"],
  later: [{ groups: ["regulars"], when: second }],
  wider,
});

test("an outline with no groups goes straight to the wider pool", () => {
  expect(planFromOutline(WIDE_OUTLINE, NOW)).toEqual({ wide: true });
});

test("waits are counted from publishing, and fixed times are kept", () => {
  expect(planFromOutline(ladder({ after_minutes: 15 }, { at: after(600) }), NOW)).toEqual({
    groups: ["core"],
    later: [{ groups: ["regulars"], at: after(15) }],
    wider_wave_at: after(600),
  });
});

test("a plan with no wider wave never gains one", () => {
  const outline = fittedOutline(ladder({ after_minutes: 90 }, null), NOW, after(60));
  expect(planFromOutline(reusableOutline(outline, NOW), NOW).wider_wave_at).toBeNull();
});

test("a reusable outline has only waits, of a minute or more", () => {
  expect(reusableOutline(ladder({ at: after(0.2) }, { at: after(45) }), NOW)).toEqual(
    ladder({ after_minutes: 1 }, { after_minutes: 45 }),
  );
});

describe("fitting a ladder to a deadline", () => {
  const outline = ladder({ after_minutes: 30 }, { after_minutes: 60 });

  test("leaves one that ends in time", () => {
    expect(fittedOutline(outline, NOW, after(61))).toBe(outline);
  });

  test("squeezes one that does not into the first half", () => {
    expect(fittedOutline(outline, NOW, after(60))).toEqual(
      ladder({ at: after(15) }, { at: after(30) }),
    );
  });

  test("always leaves the waves in order, between now and the deadline", () => {
    const minutes = fc.integer({ min: 1, max: 10_000 });
    fc.assert(
      fc.property(minutes, minutes, minutes, (first, gap, left) => {
        const asked = ladder({ after_minutes: first }, { after_minutes: first + gap });
        const plan = planFromOutline(fittedOutline(asked, NOW, after(left)), NOW);
        const times = [NOW, plan.later[0].at, plan.wider_wave_at, after(left)];
        expect([...new Set(times)].sort()).toEqual(times);
      }),
      { seed: 1 },
    );
  });
});
