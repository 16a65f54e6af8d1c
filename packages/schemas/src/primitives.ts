/** The field types that every body is made of. Their messages are shown to people as they are. */

import { z } from "zod";
import { LIMITS } from "./limits";

export const id = z.guid("Choose one from the list").toLowerCase();

export function ids(max: number = LIMITS.batchSize) {
  return z
    .array(id)
    .max(max, `At most ${max} at a time`)
    .overwrite((values) => [...new Set(values)]);
}

const SUPPORTED_YEARS = /^2[01]\d\d-/;
const YEAR_MESSAGE = "The year must be between 2000 and 2199";

/** ISO 8601 with an offset on the way in, and in UTC on the way out. */
export const instant = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: "Give a date and time with its offset, such as 2032-03-15T08:00:00Z",
  })
  .refine((value) => SUPPORTED_YEARS.test(value), { error: YEAR_MESSAGE, abort: true })
  .overwrite((value) => new Date(value).toISOString());

export const calendarDate = z.iso
  .date({ error: "Give a date as YYYY-MM-DD", abort: true })
  .refine((value) => SUPPORTED_YEARS.test(value), YEAR_MESSAGE);

// PostgreSQL cannot store NUL, and half of a surrogate pair has no UTF-8 form.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function paragraph(max: number) {
  return z
    .string("Enter some text")
    .trim()
    .max(max, { error: `At most ${max} characters`, abort: true })
    .refine((value) => !UNSTORABLE.test(value), "Contains a character that cannot be stored");
}

/** One line of text. A pasted line break becomes a space. */
export function line(max: number) {
  return paragraph(max).overwrite((value) => value.replace(/[\t-\r\u0085\u2028\u2029]+/g, " "));
}

/** Text that may be left out. Blank is stored as null. */
export function optionalText(text: z.ZodString) {
  return text
    .nullable()
    .overwrite((value) => value || null)
    .optional();
}

export const version = z.int32("Give the version as a whole number").min(0);
export const count = z.int().min(0);
export const flag = z.boolean("Must be true or false");

export const pageQuery = z.object({
  limit: z.coerce
    .number<number>("The limit must be a number")
    .int("The limit must be a whole number")
    .min(1, "The limit must be at least 1")
    .max(LIMITS.pageSize, `At most ${LIMITS.pageSize} items a page`)
    .default(LIMITS.defaultPageSize),
  cursor: z.base64url("This is not a cursor from an earlier page").max(2000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export const searchText = line(LIMITS.name).optional();

export function collection<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export interface Collection<Item> {
  items: Item[];
  next: string | null;
}
