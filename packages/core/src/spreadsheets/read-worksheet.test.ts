import { describe, expect, test } from "vitest";
import { findLayout, withColumn } from "./columns";
import { readWorksheet } from "./read-worksheet";

const catalogue = {
  hospitals: [
    { id: "northgate", name: "Northgate", timezone: "Europe/London" },
    { id: "st-annes", name: "St Anne's", timezone: "Europe/London" },
  ],
  skills: [
    { id: "anaesthetics", name: "Anaesthetics" },
    { id: "obstetrics", name: "Obstetrics & gynaecology" },
  ],
};

const USUAL = {
  Hospital: "Northgate",
  Ward: "ICU",
  Skill: "Anaesthetics",
  Date: "2032-03-15",
  Start: "08:00",
  End: "13:00",
};

const sheetOf = (rows) => ({ name: "", rows: rows.map((cells, at) => ({ row: at + 1, cells })) });

/** Each row is the usual one with these cells changed. An undefined cell takes its column away. */
function read(changes, choices = {}) {
  const rows = changes.map((change) => JSON.parse(JSON.stringify({ ...USUAL, ...change })));
  const sheet = sheetOf([Object.keys(rows[0]), ...rows.map(Object.values)]);
  return readWorksheet(sheet, catalogue, { layout: findLayout(sheet), ...choices });
}

const one = (change, choices?) => read([change], choices).rows[0];
const NO_TIMES = { Date: undefined, Start: undefined, End: undefined };

describe("dates", () => {
  test.each([
    "2032/3/15",
    "20320315",
    "15/03/2032",
    "15.3.32",
    "3/15/32",
    "15-Mar-32",
    "15MAR2032",
    "Monday 15th of March 2032",
    "Mon, March 15, 2032",
    "2032-03-15 00:00:00",
    "2032-03-15T00:00:00+01:00",
    "3/15/2032 12:00:00 AM",
    "48288",
  ])("%s is 15 March", (date) => {
    expect(one({ Date: date }).shift.starts_at).toBe("2032-03-15T08:00:00.000Z");
  });

  test.each([
    ["", "The date is missing"],
    ["15 Mar", "is not a full date"],
    ["15-16 Mar 2032", "is not a full date"],
    ["w/c 15 Mar 2032", "is not a full date"],
    ["31/04/2032", "no such date"],
    ["15/03/1932", "between 2000 and 2199"],
    ["Tue 15 Mar 2032", "15 Mar 2032 is a Monday"],
    ["2032-03-14T23:00:00Z", "disagree about the start"],
  ])("%j is a problem: %s", (date, problem) => {
    expect(one({ Date: date }).problems).toEqual([expect.stringContaining(problem)]);
  });

  test("one date that fits a single order settles all the others", () => {
    const { dates, rows } = read([{ Date: "05/04/2032" }, { Date: "05/13/2032" }]);
    expect(dates).toMatchObject({ order: "mdy", ambiguous: false });
    expect(rows.map(({ times }) => times.date)).toEqual(["2032-05-04", "2032-05-13"]);
  });

  test("nothing is asked when both orders agree", () => {
    expect(read([{ Date: "05/05/2032" }]).dates).toMatchObject({ order: null, ambiguous: false });
  });

  test("a sheet with both orders asks, and then names the rows that do not fit", () => {
    const rows = [{ Date: "15/03/2032" }, { Date: "03/16/2032" }];
    expect(read(rows).dates.ambiguous).toBe(true);
    expect(read(rows).rows.map(({ shift }) => shift)).toEqual([null, null]);
    expect(read(rows, { dates: "dmy" }).rows.map(({ problems }) => problems)).toEqual([
      [],
      ['There is no such date as "03/16/2032", with the day first'],
    ]);
  });
});

describe("times", () => {
  test.each([
    ["8:00", "13:00:00", "08:00", "13:00"],
    ["800", "1300 hrs", "08:00", "13:00"],
    ["8h00", "13h", "08:00", "13:00"],
    ["8", "20", "08:00", "20:00"],
    ["8 a.m.", "1.30\u202fPM", "08:00", "13:30"],
    ["12am", "12pm", "00:00", "12:00"],
    ["Noon", "midnight", "12:00", "00:00"],
    ["8:00", "8:00", "08:00", "08:00"],
  ])("%s to %s is %s to %s, in two columns or one", (Start, End, start, end) => {
    const expected = { times: { start, end }, problems: [] };
    expect(one({ Start, End })).toMatchObject(expected);
    for (const Time of [`${Start}–${End}`, `${Start} to ${End}`]) {
      expect(one({ Start: undefined, End: undefined, Time })).toMatchObject(expected);
    }
  });

  test.each([
    ["9", "5", "could be am or pm"],
    ["1:00", "5pm", "could be am or pm"],
    ["8.5", "13:00", "is not a time"],
    ["0.333333", "13:00", "is not a time"],
    ["08:00:30", "13:00", "is not a time"],
    ["08:00", "24:30", "is not a time"],
    ["08:00", "13pm", "is not a time"],
    ["08:00", "", "The end time is missing"],
  ])("%j to %j is a problem: %s", (Start, End, problem) => {
    expect(one({ Start, End }).problems).toEqual([expect.stringContaining(problem)]);
  });

  test.each([
    [{ Start: "24:00", End: "08:00" }, "2032-03-16T00:00", "2032-03-16T08:00"],
    [{ End: "24:00", "End date": "2032-03-15" }, "2032-03-15T08:00", "2032-03-16T00:00"],
    [
      { Date: undefined, Start: "18/07/2032 20:00", End: "20/07/2032 8:00" },
      "2032-07-18T19:00",
      "2032-07-20T07:00",
    ],
    [
      { ...NO_TIMES, "Start date": "18 Jul 2032, 8:00 pm", "End date": "19 Jul 2032, 8:00 am" },
      "2032-07-18T19:00",
      "2032-07-19T07:00",
    ],
    [
      { ...NO_TIMES, starts_at: "2032-10-31T01:30:00Z", ends_at: "2032-10-31T04:00:00-05:00" },
      "2032-10-31T01:30",
      "2032-10-31T09:00",
    ],
    [{ Date: "2032-10-31", Start: "01:30 (first)" }, "2032-10-31T00:30", "2032-10-31T13:00"],
  ])("%j runs from %s to %s UTC", (change, start, end) => {
    expect(one(change).shift).toMatchObject({
      starts_at: `${start}:00.000Z`,
      ends_at: `${end}:00.000Z`,
    });
  });

  test("a time that happens twice says how to choose", () => {
    expect(one({ Date: "2032-10-31", Start: "01:30" }).problems).toEqual([
      expect.stringMatching(/happens twice.*\(first\)/),
    ]);
  });
});

describe("names", () => {
  test("match without case, accents or punctuation", () => {
    expect(
      one({ Hospital: "ST. ÁNNE’S", Skill: "obstetrics and gynaecology" }).shift,
    ).toMatchObject({
      hospital_id: "st-annes",
      skill_id: "obstetrics",
    });
  });

  test("a near miss is suggested, and one answer mends every spelling of it", () => {
    const rows = [{ Skill: "Anesthetics" }, { Skill: "ANESTHETICS" }, { Skill: "Portering" }];
    const { questions, rows: before } = read(rows);
    expect(before.map(({ shift }) => shift)).toEqual([null, null, null]);
    expect(questions).toMatchObject([
      { text: "Anesthetics", rows: 2, suggestion: { id: "anaesthetics" } },
      { text: "Portering", rows: 1, suggestion: null },
    ]);

    const after = read(rows, { matches: { [questions[0].key]: "anaesthetics" } }).rows;
    expect(after.map(({ shift }) => shift?.skill_id)).toEqual([
      "anaesthetics",
      "anaesthetics",
      undefined,
    ]);
  });

  test("a chosen hospital and ward fill in for missing columns, but never for blank cells", () => {
    const choices = { matches: { hospital: "st-annes" }, ward: "HDU" };
    expect(one({ Hospital: undefined, Ward: undefined }, choices).shift).toMatchObject({
      hospital_id: "st-annes",
      ward: "HDU",
    });
    expect(one({}, choices).shift).toMatchObject({ hospital_id: "northgate", ward: "ICU" });
    expect(one({ Hospital: "", Ward: "" }, choices).problems).toEqual([
      "The hospital is missing",
      "The ward is missing",
    ]);
  });
});

describe("other cells", () => {
  test.each([
    [{ Slots: "0" }, "At least 1 slot"],
    [{ Slots: "1.5" }, "whole number"],
    [{ Slots: "1,000" }, "whole number"],
    [{ Notes: "n".repeat(501) }, "Notes: at most 500 characters"],
    [{ Rate: "#REF!" }, "a formula's error"],
    [{ Ward: "I\0CU" }, "cannot be stored"],
  ])("%j is a problem: %s", (change, problem) => {
    expect(one(change).problems).toEqual([expect.stringContaining(problem)]);
  });

  test("every problem of a row is given at once", () => {
    expect(one({ Hospital: "Elsewhere", Date: "soon", Slots: "25" }).problems).toHaveLength(3);
  });
});

describe("columns", () => {
  const headings = Object.keys(USUAL);
  const cells = Object.values(USUAL);
  const readRows = (rows) =>
    readWorksheet(sheetOf(rows), catalogue, { layout: findLayout(sheetOf(rows)) });

  test.each([
    [["Site", "Ward"], { hospital: 0, ward: 1 }],
    [["Location", "Hospital name"], { hospital: 1, ward: 0 }],
    [["Day", "shift_date", "Start Time (24 h)*"], { date: 1, start: 2 }],
    [["Start", "End", "Time"], { start: 0, end: 1 }],
  ])("%j are read as %j", (row, columns) => {
    expect(findLayout(sheetOf([row])).columns).toEqual(columns);
  });

  test("can be named by hand when there are no headings", () => {
    const sheet = sheetOf([cells]);
    const layout = ["hospital", "ward", "skill", "date", "start", "end"].reduce(
      (sofar, role, place) => withColumn(sofar, place, role),
      withColumn(findLayout(sheet), 0, "notes"),
    );
    expect(readRows([cells]).lacking).toEqual(["date", "start", "end"]);
    expect(readWorksheet(sheet, catalogue, { layout }).rows).toMatchObject([
      { row: 1, shift: { ward: "ICU", notes: null } },
    ]);
  });

  test("titles and repeated headings are named as ignored, and a total is a problem", () => {
    const reading = readRows([["March"], headings, cells, headings, cells, ["Total", "2"]]);
    expect(reading.ignoredRows.map(({ row }) => row)).toEqual([1, 4]);
    expect(reading.rows.map(({ row, shift }) => [row, shift !== null])).toEqual([
      [3, true],
      [5, true],
      [6, false],
    ]);
  });

  test("a note that an unquoted comma split is a problem, and is not cut short", () => {
    const { rows } = readRows([
      [...headings, "Notes"],
      [...cells, "Six cases", "one paediatric"],
    ]);
    expect(rows).toMatchObject([{ shift: null, problems: [expect.stringContaining("split")] }]);
  });
});
