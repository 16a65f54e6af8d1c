import fc from "fast-check";
import { SegmentedMessage } from "sms-segments-calculator";
import { expect, test } from "vitest";
import { fitSms } from "./sms-text";

const LINK = "https://cover.example.org/app/shifts/6f1c1d0e-7f0b-4c55-9d53-0c6a4a3c9e11";

test("an ordinary message keeps every word, in plain marks", () => {
  const body = "Anaesthetics at St Mary’s: Theatre 2, Mon 11 Jan, 08:00–13:00, £95/h.";
  expect(fitSms({ title: "Confirmed: Theatre 2, Mon 11 Jan", body }, LINK)).toEqual({
    title: "Confirmed: Theatre 2, Mon 11 Jan",
    body: `Anaesthetics at St Mary's: Theatre 2, Mon 11 Jan, 08:00-13:00, £95/h.\n${LINK}`,
  });
});

test("accents give way before words do", () => {
  const body = "Anaesthetics at Clínica São José: Theatre 2, Mon 11 Jan, 08:00-13:00.";
  expect(fitSms({ title: "Confirmed", body }, LINK).body).toBe(
    `Anaesthetics at Clinica Sao José: Theatre 2, Mon 11 Jan, 08:00-13:00.\n${LINK}`,
  );
});

test("any message fits two segments and ends with its link", () => {
  const units = ["grapheme-ascii", "grapheme", fc.constantFrom("a", " ", "€", "[", "é", "í", "–")];
  const text = fc.oneof(...units.map((unit) => fc.string({ unit, maxLength: 350, size: "max" })));
  fc.assert(
    fc.property(fc.record({ title: text, body: text }), (whole) => {
      const { title, body } = fitSms(whole, LINK);
      expect(new SegmentedMessage(`${title}: ${body}`).segmentsCount).toBeLessThanOrEqual(2);
      expect(body.endsWith(LINK)).toBe(true);
    }),
    { seed: 1, numRuns: 100 },
  );
});
