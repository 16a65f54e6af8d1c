import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { sample, samplePath, sampleRegion } from "../support/sample-sheets";
import { test as base, expect, expectAccessible } from "./harness";

// The samples name their hospitals and skills, so these tests get a worker and a server to themselves.
const test = base.extend<object, { region: Awaited<ReturnType<typeof sampleRegion>> }>({
  region: [async ({ standIn }, use) => use(await sampleRegion(standIn)), { scope: "worker" }],
});

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name });
const row = (page: Page, number: number) => page.getByRole("group", { name: `Row ${number}` });

async function choose(page: Page, select: string | RegExp, option: string) {
  await button(page, select).click();
  await page.getByRole("option", { name: option, exact: true }).click();
}

async function importFile(page: Page, file) {
  await button(page, "Import").click();
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a file").click();
  await (await chooser).setFiles(typeof file === "string" ? samplePath(file) : file);
}

test("a workbook fills the editor at three hospitals", async ({ region, open }) => {
  const page = await open(region.admin, "/editor", { size: "desk", timezone: "Asia/Tokyo" });
  await importFile(page, "workbook.xlsx");
  await expect(page.getByText("Sat 27 Mar 2032 · 20:00–08:00 +1")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Add 4 shifts").click();
  await expect(page.getByText("4 shifts · 7 slots · 3 hospitals", { exact: true })).toBeVisible();
});

test("bad rows are matched, fixed or left out, and none is dropped unasked", async ({
  region,
  open,
}) => {
  const page = await open(region.admin, "/editor");
  await importFile(page, "bad-rows.csv");
  await expect(page.getByText("2 of 6 rows ready · 4 to fix")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Use Anaesthetics").click();
  await button(page, "3 to fix").click();
  await expect(row(page, 4)).toContainText("no such date");
  await expect(row(page, 5)).toContainText("the clocks skip that time");
  await expectAccessible(page);
  await button(page, "Leave out row 4").click();
  await button(page, "Fix row 6").click();
  await expectAccessible(page);
  await button(page, "Save row").click();

  await button(page, "Add 4 shifts").click();
  await expect(page.getByText("Row 5 could not be read, and will not be added.")).toBeVisible();
  await button(page, "Add the other 4 shifts").click();
  await expect(page.getByText("4 shifts · 27 slots · 2 hospitals", { exact: true })).toBeVisible();
});

test("dates that read two ways show both readings and ask", async ({ region, open }) => {
  const page = await open(region.admin, "/editor", { size: "small", theme: "dark" });
  await importFile(page, "ambiguous-dates.csv");
  await expect(button(page, "Add shifts")).toBeDisabled();
  await expect(page.getByRole("radio", { name: "4 May 2032, 4 June 2032" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("radio", { name: "5 April 2032, 6 April 2032" }).click();
  await expect(row(page, 2)).toContainText("Mon 5 Apr 2032");
  await expect(button(page, "Add 2 shifts")).toBeEnabled();
});

test("pasted cells are read once an unknown column is named", async ({ region, open }) => {
  const page = await open(region.admin, "/editor");
  await button(page, "Import").click();
  await expectAccessible(page);
  const cells = sample("pasted.tsv").toString().replace("Date", "Quando");
  await page.getByLabel("Cells copied from a spreadsheet").fill(cells);
  await button(page, "Preview these cells").click();
  await button(page, "Say which column holds Date").click();
  await choose(page, /^Quando/, "Date");
  await expectAccessible(page);
  await button(page, "Done").click();
  await expect(button(page, "Add 4 shifts")).toBeEnabled();
});

test("a file that is not UTF-8 says how to save it", async ({ region, open }) => {
  const page = await open(region.admin, "/editor");
  const buffer = Buffer.from(sample("clean.csv").toString(), "latin1");
  await importFile(page, { name: "march.csv", mimeType: "text/csv", buffer });
  await expect(page.getByRole("alert")).toContainText("Save it as CSV UTF-8 or XLSX");
});

test("a list exports as a file that Excel reads as UTF-8", async ({ standIn, open }) => {
  const site = await standIn.site();
  const list = await site.publish({ shifts: [{ rate_note: "£95/h" }] });
  const page = await open(site.admin, `/lists/${list.posting_id}`);
  const saved = page.waitForEvent("download");
  await button(page, /list actions/i).click();
  await page.getByRole("menuitem", { name: "Export" }).click();
  const file = await saved;
  expect(file.suggestedFilename()).toBe("Theatre cover.csv");
  expect(await readFile(await file.path(), "utf8")).toMatch(/^\ufeffHospital,.*£95\/h/s);
});
