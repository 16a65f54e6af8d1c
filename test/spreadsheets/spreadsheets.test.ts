import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { beforeAll, describe, expect, test } from "vitest";
import { refusalOf } from "../support/builders";
import { sample, sampleRegion } from "../support/sample-sheets";
import { sharedStandIn } from "../support/suites";

const server = sharedStandIn();
let region: Awaited<ReturnType<typeof sampleRegion>>;
beforeAll(async () => {
  region = await sampleRegion(server);
});

const clean = sample("clean.csv").toString();
const preview = (body, query = {}) => region.admin.api.previewImport({ body, query });

async function shiftsIn(body, query = {}) {
  const { shifts, problems } = await preview(body, query);
  expect(problems).toEqual([]);
  return shifts.map(({ row: _, ...shift }) => shift);
}

function workbookWith(change: (sheet: string) => string) {
  const parts = unzipSync(sample("workbook.xlsx"));
  const sheet = "xl/worksheets/sheet1.xml";
  return Buffer.from(zipSync({ ...parts, [sheet]: strToU8(change(strFromU8(parts[sheet]))) }));
}

describe("importing", () => {
  test.each(["clean.csv", "semicolons.csv", "month-first.csv", "pasted.tsv", "workbook.xlsx"])(
    "%s gives the four shifts",
    async (name) => expect(await shiftsIn(sample(name))).toEqual(region.fourShifts),
  );

  const dated = (form: string) => clean.replace(/(\d{4})-(\d\d)-(\d\d)/g, form);
  const separated = (separator: string) => clean.replace(/,(?! )/g, separator);
  test.each([
    ["Windows line ends", clean.replace(/\r?\n/g, "\r\n")],
    ["old Mac line ends", clean.replace(/\r?\n/g, "\r")],
    ["semicolons", separated(";")],
    ["tabs", separated("\t")],
    ["bars", separated("|")],
    ["Excel's separator line", `sep=;\n${separated(";")}`],
    ["capitals", clean.replace(/^.*|Northgate|Anaesthetics/g, (text) => text.toUpperCase())],
    ["day-first dates", dated("$3/$2/$1")],
    ["month-first dates", dated("$2-$3-$1")],
    ["dates with no separator", dated("$1$2$3")],
    ["commas in its times", separated(";").replace(/(\d\d):/g, "$1,")],
    ["full-width digits", clean.replace(",2,", ",２,")],
    ["title rows", `Spring cover, all sites\nDraft 2\n\n${clean}`],
    ["blank rows", clean.replace(/\r?\n/g, "\n,,,,,,,,\n\n")],
  ])("the same file with %s gives the same shifts", async (_, text) => {
    expect(await shiftsIn(text)).toEqual(region.fourShifts);
  });

  test("rows are numbered as a spreadsheet shows them, and a title row is named", async () => {
    const { shifts, ignored_rows } = await preview(sample("semicolons.csv"));
    expect(shifts.map(({ row }) => row)).toEqual([4, 5, 7, 8]);
    expect(ignored_rows).toEqual([1]);
  });

  test("a chosen skill fills in for a missing column, and an unknown column is named", async () => {
    const file = sample("no-skill-column.csv");
    const reply = await preview(file, { skill: region.skills.Anaesthetics.id });
    expect(reply).toMatchObject({ problems: [], ignored_columns: ["Meal Break (Mins)"] });
    const [{ starts_at, ends_at }] = reply.shifts;
    expect((Date.parse(ends_at) - Date.parse(starts_at)) / 3_600_000).toBe(63);

    expect(await preview(file)).toMatchObject({
      shifts: [],
      problems: [{ row: 2, message: expect.stringContaining("Choose a skill") }],
    });
  });

  test("dates that read two ways are asked about, never guessed", async () => {
    const file = sample("ambiguous-dates.csv");
    const refusal = await refusalOf(preview(file));
    expect(refusal).toMatchObject({ status: 422, code: "ambiguous_dates" });
    expect(refusal.message).toContain("5 April 2032 or 4 May 2032");

    const days = async (dates) =>
      (await shiftsIn(file, { dates })).map(({ starts_at }) => starts_at.slice(5, 10));
    expect(await days("dmy")).toEqual(["04-05", "04-06"]);
    expect(await days("mdy")).toEqual(["05-04", "06-04"]);
  });

  test("good rows are read and each bad one is named with its cause", async () => {
    const { shifts, problems } = await preview(sample("bad-rows.csv"));
    expect(shifts.map(({ row }) => row)).toEqual([2, 7]);
    expect(problems).toEqual([
      { row: 3, message: expect.stringContaining('Did you mean "Anaesthetics"?') },
      { row: 4, message: expect.stringContaining("no such date") },
      { row: 5, message: expect.stringContaining("clocks") },
      { row: 6, message: expect.stringContaining("At most 20 slots") },
    ]);
  });

  test("a hospital that is not the administrator's is a problem, not a shift", async () => {
    const local = await server.admin([region.hospitals.Northgate]);
    const { shifts, problems } = await local.api.previewImport({ body: clean });
    expect(shifts.map(({ row }) => row)).toEqual([2, 3]);
    expect(problems.map(({ row }) => row)).toEqual([4, 5]);
  });

  const [headings, firstRow] = clean.split(/\r?\n/);
  const rows = (count: number) => `${headings}\n${`${firstRow}\n`.repeat(count)}`;

  test("2,000 rows are read", async () => {
    expect(await shiftsIn(rows(2000))).toHaveLength(2000);
  });

  test.each([
    ["is not UTF-8", () => Buffer.from(clean, "latin1"), 422, "CSV UTF-8 or XLSX"],
    ["is UTF-16", () => Buffer.from(`\ufeff${clean}`, "utf16le"), 422, "CSV UTF-8 or XLSX"],
    ["is empty", () => "\n", 422, "empty"],
    ["has only headings", () => rows(0), 422, "no shifts"],
    ["has no headings", () => `${firstRow}\n`, 422, "No row of headings"],
    ["leaves a quotation open", () => clean.replace('paediatric"', "child"), 422, "row 2"],
    ["is half a workbook", () => sample("workbook.xlsx").subarray(0, 2000), 422, "cannot be read"],
    ["has 2,001 rows", () => rows(2001), 422, "2,000"],
    ["is over 5 MB", () => Buffer.alloc(5 * 2 ** 20 + 1, "a"), 413, "5 MB"],
    [
      "unpacks to over 50 MB",
      () => workbookWith((sheet) => sheet + " ".repeat(51 * 2 ** 20)),
      413,
      "50 MB",
    ],
    [
      "has a cell in the far corner",
      () =>
        workbookWith((sheet) =>
          sheet.replace("</sheetData>", '<row r="99999"><c r="XFD99999"><v>1</v></c></row>$&'),
        ),
      422,
      "too many rows",
    ],
  ])("a file that %s is refused with the cause", async (_, file, status, cause) => {
    const refusal = await refusalOf(preview(file()));
    expect(refusal.status).toBe(status);
    expect(refusal.message).toContain(cause);
  });
});

describe("exporting", () => {
  async function publish(shifts) {
    const { api } = region.admin;
    const hospitalIds = [...new Set(shifts.map(({ hospital_id }) => hospital_id))];
    const draft = await api.createPosting({
      body: {
        title: "Spring: nights/days",
        deadline: "2032-03-01T12:00:00Z",
        lists: hospitalIds.map((hospital_id) => ({
          hospital_id,
          shifts: shifts.filter((shift) => shift.hospital_id === hospital_id),
        })),
      },
    });
    const lists = draft.lists.map(({ id }) => ({ id, wide: true }));
    return api.publishPosting({ id: draft.id, body: { lists } });
  }

  async function download(id: string) {
    const reply = await fetch(`${server.url}/postings/${id}/export.csv`, {
      headers: { Authorization: `Bearer ${region.admin.token}` },
    });
    return { headers: reply.headers, bytes: Buffer.from(await reply.arrayBuffer()) };
  }

  test("lists each shift that is not cancelled, with who is confirmed", async () => {
    const { hospitals, skills, admin, fourShifts } = region;
    const posting = await publish(fourShifts.slice(0, 2));
    const [day, night] = posting.lists[0].shifts;
    const person = await server.professional([hospitals.Northgate], [skills.Anaesthetics], {
      name: "Siobhán Walsh",
    });
    await admin.api.assignShift({ id: day.id, body: { user_id: person.id } });
    await admin.api.cancelShift({ id: night.id });

    const { headers, bytes } = await download(posting.id);
    expect(headers.get("content-disposition")).toContain("Spring nights days.csv");
    expect(bytes.toString().split("\r\n")).toEqual([
      "\ufeffHospital,Ward,Skill,Date,Start,End date,End,Slots,Rate,Notes,Confirmed",
      'Northgate,Day surgery,Anaesthetics,2032-03-15,08:00,2032-03-15,13:00,2,£95/h,"Six cases, one paediatric",Siobhán Walsh',
      "",
    ]);
  });

  test("imports again as the same shifts, and text like a formula stays text", async () => {
    const [first] = region.fourShifts;
    const awkward = [
      { ward: "=1+1", rate_note: "+10%", notes: '@home; "late"\n- second line' },
      {
        ward: "'=quoted",
        starts_at: "2032-03-19T17:00:00.000Z",
        ends_at: "2032-03-22T08:00:00.000Z",
      },
      // 01:30 comes twice that night, and this shift runs from one to the other.
      { starts_at: "2032-10-31T00:30:00.000Z", ends_at: "2032-10-31T01:30:00.000Z" },
    ].map((fields) => ({ ...first, ...fields }));
    const shifts = [...region.fourShifts, ...awkward];

    const { bytes } = await download((await publish(shifts)).id);
    expect(bytes.toString()).not.toMatch(/(^|,)"?[=+@]/m);
    const again = await shiftsIn(bytes);
    expect(again).toHaveLength(shifts.length);
    expect(again).toEqual(expect.arrayContaining(shifts));
  });
});
