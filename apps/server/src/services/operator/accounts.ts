/** The operator's say over accounts: who administers which hospital, and lifting a lockout. */

import { iso } from "@wardwave/core";
import {
  adminHospitals,
  admittingRights,
  type Database,
  groupMembers,
  hospitals,
  invites,
  shiftRequests,
  userSkills,
  users,
} from "@wardwave/db";
import { emailAddress, id, LIMITS, line, type User, user } from "@wardwave/schemas";
import { and, eq, getTableColumns, gt, inArray, type SQL, sql } from "drizzle-orm";
import { z } from "zod";
import { parseInput } from "../../parse-input";
import { found, Refusal } from "../../refusal";
import { clearSignInLimits } from "../accounts/sign-in";
import type { OperatorContext } from "./context";

const account = z.object({ email: emailAddress });
const link = account.extend({ hospital: id });
const grant = link.extend({ name: line(LIMITS.name).optional() });

export interface Administrator extends User {
  hospital_ids: string[];
}

async function readAdministrators(db: Database, where: SQL): Promise<Administrator[]> {
  const hospital_ids = sql<string[]>`to_json(array(
    select hospital_id from admin_hospitals where admin_id = users.id order by hospital_id))`;
  const rows = await db
    .select({ ...getTableColumns(users), hospital_ids })
    .from(users)
    .where(where)
    .orderBy(users.email);
  return rows.map((row) => ({ ...user.parse(row), hospital_ids: row.hospital_ids }));
}

/** Changes an account with its row locked, so that no request of theirs slips in meanwhile. */
async function changeRole(
  context: OperatorContext,
  { email, hospital }: z.output<typeof link>,
  change: (tx: Database, lockAccount: () => Promise<User>) => Promise<void>,
): Promise<Administrator> {
  const own = eq(users.email, email);
  const changed = await context.db.transaction(async (tx) => {
    found((await tx.select().from(hospitals).where(eq(hospitals.id, hospital)))[0], "hospital");
    await change(tx, async () =>
      found((await tx.select().from(users).where(own).for("no key update"))[0], "account"),
    );
    return found((await readAdministrators(tx, own))[0], "account");
  });
  context.announce({ refresh: [{ topic: "profile", user_id: changed.id }] });
  return changed;
}

async function retireProfessional(tx: Database, person: User, now: string): Promise<void> {
  const active = await tx.$count(
    shiftRequests,
    and(
      eq(shiftRequests.user_id, person.id),
      inArray(shiftRequests.status, ["pending", "confirmed"]),
      gt(shiftRequests.ends_at, now),
    ),
  );
  if (active > 0) {
    throw new Refusal(
      "has_requests",
      `${person.email} is a professional with active requests. Use a second address for their administrator account.`,
    );
  }
  for (const table of [groupMembers, invites, userSkills, admittingRights]) {
    await tx.delete(table).where(eq(table.user_id, person.id));
  }
}

export async function grantAdmin(
  context: OperatorContext,
  input: z.input<typeof grant>,
): Promise<Administrator> {
  const { email, hospital, name } = parseInput(grant, input);
  const now = iso(context.clock.now());
  return changeRole(context, { email, hospital }, async (tx, lockAccount) => {
    await tx.insert(users).values({ email, role: "admin", created_at: now }).onConflictDoNothing();
    const person = await lockAccount();
    if (person.role === "professional") await retireProfessional(tx, person, now);
    await tx.update(users).set({ role: "admin", name }).where(eq(users.id, person.id));
    await tx
      .insert(adminHospitals)
      .values({ admin_id: person.id, hospital_id: hospital })
      .onConflictDoNothing();
  });
}

/** The role goes with the last hospital, which leaves a professional with no claims. */
export async function revokeAdmin(
  context: OperatorContext,
  input: z.input<typeof link>,
): Promise<Administrator> {
  const { email, hospital } = parseInput(link, input);
  return changeRole(context, { email, hospital }, async (tx, lockAccount) => {
    const person = await lockAccount();
    const theirs = eq(adminHospitals.admin_id, person.id);
    await tx.delete(adminHospitals).where(and(theirs, eq(adminHospitals.hospital_id, hospital)));
    if ((await tx.$count(adminHospitals, theirs)) === 0) {
      await tx.update(users).set({ role: "professional" }).where(eq(users.id, person.id));
    }
  });
}

export function allAdmins({ db }: OperatorContext): Promise<Administrator[]> {
  return readAdministrators(db, sql`users.id in (select admin_id from admin_hospitals)`);
}

export async function unlockAccount(
  { db }: OperatorContext,
  input: z.input<typeof account>,
): Promise<{ email: string; unlocked: true }> {
  const { email } = parseInput(account, input);
  await clearSignInLimits(db, email);
  return { email, unlocked: true };
}
