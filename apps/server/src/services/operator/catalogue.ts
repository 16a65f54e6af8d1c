/** The operator's hospitals and skills. */

import { hospitals, skills } from "@wardwave/db";
import { type Hospital, hospitalDirections, id, LIMITS, line, type Skill } from "@wardwave/schemas";
import { DrizzleQueryError, eq } from "drizzle-orm";
import { z } from "zod";
import { parseInput } from "../../parse-input";
import { found, invalid } from "../../refusal";
import type { OperatorContext } from "./context";

const UNIQUE_VIOLATION = "23505";

/** Intl also takes abbreviations, and reads BST as Bangladesh, so only full names pass. */
function isTimezone(zone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: zone });
    return zone === "UTC" || zone.includes("/");
  } catch {
    return false;
  }
}

const name = line(LIMITS.name).min(1, "Give a name");
const timezone = z.string().refine(isTimezone, "Give an IANA timezone, such as Europe/London");
const newHospital = hospitalDirections.extend({ name, timezone });
const hospitalChanges = newHospital.partial().extend({ id });
const newSkill = z.object({ name });
const skillChanges = newSkill.extend({ id });

async function saveNamed<Row>(what: string, statement: PromiseLike<Row[]>): Promise<Row> {
  try {
    return found((await statement)[0], what);
  } catch (error) {
    const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
    if (cause && "code" in cause && cause.code === UNIQUE_VIOLATION) {
      throw invalid("name", `There is already a ${what} with that name.`);
    }
    throw error;
  }
}

export async function addHospital(
  { db }: OperatorContext,
  input: z.input<typeof newHospital>,
): Promise<Hospital> {
  const values = parseInput(newHospital, input);
  return saveNamed("hospital", db.insert(hospitals).values(values).returning());
}

export async function changeHospital(
  { db }: OperatorContext,
  input: z.input<typeof hospitalChanges>,
): Promise<Hospital> {
  const changes = parseInput(hospitalChanges, input);
  return saveNamed(
    "hospital",
    db.update(hospitals).set(changes).where(eq(hospitals.id, changes.id)).returning(),
  );
}

export async function allHospitals({ db }: OperatorContext): Promise<Hospital[]> {
  return db.select().from(hospitals).orderBy(hospitals.name);
}

export async function addSkill(
  { db }: OperatorContext,
  input: z.input<typeof newSkill>,
): Promise<Skill> {
  return saveNamed("skill", db.insert(skills).values(parseInput(newSkill, input)).returning());
}

export async function renameSkill(
  { db }: OperatorContext,
  input: z.input<typeof skillChanges>,
): Promise<Skill> {
  const changes = parseInput(skillChanges, input);
  return saveNamed(
    "skill",
    db.update(skills).set(changes).where(eq(skills.id, changes.id)).returning(),
  );
}

export async function allSkills({ db }: OperatorContext): Promise<Skill[]> {
  return db.select().from(skills).orderBy(skills.name);
}
