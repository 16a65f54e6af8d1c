/** Signing in with an emailed code. Nothing shows if an address has an account until it is entered. */

import { randomInt } from "node:crypto";
import { iso, MINUTE, millis } from "@wardwave/core";
import { type Database, signInCodes, tallies, users } from "@wardwave/db";
import type { Credentials } from "@wardwave/schemas";
import { and, eq, gt, gte, inArray, sql } from "drizzle-orm";
import { Refusal } from "../../refusal";
import type { ServiceContext } from "../context";
import { LimitReached, spend, tallyKey } from "./limits";
import { hashSecret, matchesHash } from "./secrets";
import { openSession } from "./sessions";

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const CODES_PER_WINDOW = 5;
const WRONG_TRIES_PER_DAY = 20;

export interface Admission {
  token: string;
  userId: string;
  isNew: boolean;
}

export async function requestCode(context: ServiceContext, email: string): Promise<void> {
  const now = context.clock.now();
  await spend(context.db, "codes", email, CODES_PER_WINDOW, now);

  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const fresh = {
    code_hash: hashSecret(email + code),
    expires_at: iso(millis(now) + CODE_MINUTES * MINUTE),
    tries_left: TRIES_PER_CODE,
  };
  await context.db
    .insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh });

  context.emailNow(
    email,
    `${code} is your Wardwave sign-in code`,
    `Enter ${code} in Wardwave to sign in. It works once, for ${CODE_MINUTES} minutes.\n\n` +
      "If you did not ask for it, you can ignore this email.",
  );
}

/** Locks the address's code, so that guesses made together are judged and counted one by one. */
async function tryCode(tx: Database, { email, code }: Credentials, now: Date): Promise<boolean> {
  const own = eq(signInCodes.email, email);
  const [live] = await tx
    .select()
    .from(signInCodes)
    .where(and(own, gt(signInCodes.expires_at, iso(now)), gt(signInCodes.tries_left, 0)))
    .for("update");
  const [exhausted] = await tx
    .select()
    .from(tallies)
    .where(
      and(
        eq(tallies.key, tallyKey("guesses", email)),
        gte(tallies.count, WRONG_TRIES_PER_DAY),
        gt(tallies.resets_at, iso(now)),
      ),
    );
  if (exhausted) throw new LimitReached("guesses", exhausted, now);
  // With no code to guess, a try is not counted: nobody is locked out without being emailed.
  if (!live) return false;
  if (matchesHash(email + code, live.code_hash)) return true;

  await tx.update(signInCodes).set({ tries_left: sql`tries_left - 1` }).where(own);
  await spend(tx, "guesses", email, WRONG_TRIES_PER_DAY, now);
  return false;
}

export async function signIn(
  context: ServiceContext,
  credentials: Credentials,
  { createAccount }: { createAccount: boolean },
): Promise<Admission> {
  const { email } = credentials;
  const now = context.clock.now();
  const admission = await context.db.transaction(async (tx) => {
    // Returning, where throwing would roll back, keeps the count of the wrong try.
    if (!(await tryCode(tx, credentials, now))) return null;

    const created = createAccount
      ? await tx
          .insert(users)
          .values({ email, created_at: iso(now) })
          .onConflictDoNothing()
          .returning({ id: users.id })
      : [];
    const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.email, email));
    if (!user) throw new Refusal("no_account", "There is no account for this address yet.");

    await tx.delete(signInCodes).where(eq(signInCodes.email, email));
    const token = await openSession(tx, user.id, now);
    return { token, userId: user.id, isNew: created.length > 0 };
  });
  if (admission) return admission;
  throw new Refusal("bad_code", "That code is wrong or has expired. Check it, or get a new one.");
}

export async function clearSignInLimits(db: Database, email: string): Promise<void> {
  await db
    .delete(tallies)
    .where(inArray(sql`key`, [tallyKey("codes", email), tallyKey("guesses", email)]));
}
