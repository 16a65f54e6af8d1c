import fc from "fast-check";
import { expect, test } from "vitest";
import { aShift } from "../test/records";
import { NewsLedger } from "./shift-news";

function event(seq, news, status = "open") {
  const shift = { id: "shift", slots: 20, filled: 0, status: "open", version: 1, ...news };
  return { list_id: "list", seq, status, shifts: [shift] };
}

function ledgerAfter(...events) {
  const ledger = new NewsLedger();
  for (const each of events) ledger.hear(each);
  return ledger;
}

test("events in any order leave each shift with its newest count", () => {
  const events = [2, 3, 4, 5, 6, 7].map((seq) =>
    event(seq, { id: seq % 2 ? "odd" : "even", filled: seq }, seq === 7 ? "closed" : "open"),
  );
  const orders = fc.shuffledSubarray(events, { minLength: events.length });
  fc.assert(
    fc.property(orders, (shuffled) => {
      const ledger = ledgerAfter(...shuffled);
      expect(ledger.patch(aShift({ id: "odd" })).filled).toBe(7);
      expect(ledger.patch(aShift({ id: "even" }))).toMatchObject({
        filled: 6,
        list: { status: "closed" },
      });
    }),
    { seed: 5 },
  );
});

test("overtaken news is not passed on", () => {
  expect(ledgerAfter(event(5, {})).hear(event(4, {}))).toEqual([]);
});

test("a reply read before the news is patched, and one read after it is left alone", () => {
  const ledger = ledgerAfter(event(5, { filled: 1 }));
  const later = aShift({ filled: 2, list: { seq: 6 } });
  expect(ledger.patch(aShift({ list: { seq: 4 } })).filled).toBe(1);
  expect(ledger.patch(later)).toBe(later);
});

test("another shift of the list keeps its identity", () => {
  const other = aShift({ id: "other" });
  expect(ledgerAfter(event(2, { filled: 1 })).patch(other)).toBe(other);
});

test("an edit outdates the record, and never lends its version to the old terms", () => {
  const ledger = ledgerAfter(event(2, { version: 2 }));
  expect(ledger.patch(aShift()).version).toBe(1);
  expect(ledger.isOutdated(aShift())).toBe(true);
  expect(ledger.isOutdated(aShift({ version: 2 }))).toBe(false);
});
