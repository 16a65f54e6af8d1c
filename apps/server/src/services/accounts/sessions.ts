/** Tokens: issuing one, finding whose it is, and ending it. */

import { randomBytes } from "node:crypto";
import { iso } from "@wardwave/core";
import { type Database, sessions, users } from "@wardwave/db";
import type { Role } from "@wardwave/schemas";
import { eq, type SQL, sql } from "drizzle-orm";
import { Refusal } from "../../refusal";
import type { Caller } from "../caller";
import type { ServiceContext } from "../context";
import type { Operand } from "../rules/sql";
import { addToTally, LimitReached } from "./limits";
import { hashSecret } from "./secrets";

export interface SignedIn extends Caller {
  sessionId: number;
}

/** Finds who holds a token and counts the call against them, or refuses it. */
export type Authenticate = (token: unknown) => Promise<SignedIn>;

export function isUnauthenticated(error: unknown): boolean {
  return error instanceof Refusal && error.reply.code === "unauthenticated";
}

/** Reads the row of `sessions` in the statement around it. */
export function isLiveSession(now: Operand): SQL<boolean> {
  return sql`(sessions.last_used_at > ${now}::timestamptz - interval '30 days')`;
}

export async function openSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await db
    .insert(sessions)
    .values({ token_hash: hashSecret(token), user_id: userId, last_used_at: iso(now) });
  return token;
}

export async function signOut(context: ServiceContext, caller: SignedIn): Promise<void> {
  await context.db.transaction(async (tx) => {
    await tx.update(users).set({ push_token: null }).where(eq(users.id, caller.id));
    await tx.delete(sessions).where(eq(sessions.id, caller.sessionId));
  });
  context.announce({ endedSessions: [caller.sessionId] });
}

/** Every call pays for this, so it is one prepared statement that does not wait for the disk. */
export function createAuthenticator(
  { db, clock }: Pick<ServiceContext, "db" | "clock">,
  callsPerMinute: number,
): Authenticate {
  const now = sql.placeholder("now");
  const held = db.$with("held", {}).as(sql`
    select id, user_id, set_config('synchronous_commit', 'off', true) from sessions
    where token_hash = ${sql.placeholder("hash")} and ${isLiveSession(now)}`);
  const touched = db.$with("touched", {}).as(sql`
    update sessions set last_used_at = ${now}
    where id = (select id from held) and last_used_at < ${now}::timestamptz - interval '1 minute'`);
  const tally = db.$with("tally", {}).as(addToTally("calls", sql`select user_id from held`, now));
  const statement = db
    .with(held, touched, tally)
    .select({
      caller: {
        sessionId: sql`held.id`.mapWith(Number),
        id: sql<string>`users.id`,
        role: sql<Role>`users.role`,
        name: sql<string>`users.name`,
        hospitalIds: sql<string[]>`to_json(array(
          select hospital_id from admin_hospitals where admin_id = users.id order by hospital_id))`,
      },
      calls: { count: sql<number>`tally.count`, resets_at: sql<string>`tally.resets_at` },
    })
    .from(sql`held join users on users.id = held.user_id, tally`)
    .prepare("authenticate");

  return async (token) => {
    const at = clock.now();
    const [row] =
      typeof token === "string"
        ? await statement.execute({ hash: hashSecret(token), now: iso(at) })
        : [];
    if (!row) throw new Refusal("unauthenticated", "Sign in to continue.");
    if (row.calls.count > callsPerMinute) throw new LimitReached("calls", row.calls, at);
    return row.caller;
  };
}
