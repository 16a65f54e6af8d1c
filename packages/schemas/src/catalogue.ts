/** Hospitals and skills, which the operator creates. */

import { z } from "zod";
import { id, line, optionalText, paragraph } from "./primitives";

export const hospital = z.object({
  id,
  name: z.string(),
  timezone: z.string(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
  report_to: z.string().nullable().describe("Where someone arriving for a shift reports."),
});
export type Hospital = z.output<typeof hospital>;

export const hospitalDirections = z.strictObject({
  phone: optionalText(line(40)),
  address: optionalText(paragraph(300)),
  report_to: optionalText(paragraph(300)),
});
export type HospitalDirections = z.output<typeof hospitalDirections>;

export const skill = z.object({ id, name: z.string() });
export type Skill = z.output<typeof skill>;
