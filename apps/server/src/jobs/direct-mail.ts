/** Email that skips the queue: a sign-in code must not wait behind a wave, or be stored. */

import { setTimeout } from "node:timers/promises";
import { iso, SECOND } from "@wardwave/core";
import { users } from "@wardwave/db";
import { type User, user } from "@wardwave/schemas";
import { eq } from "drizzle-orm";
import type { ServiceContext } from "../services/context";
import { type Courier, retryWait } from "./deliveries/attempt";
import type { Job } from "./loop";

export interface DirectMail extends Job {
  send: ServiceContext["emailNow"];
}

/** Senders take a user, so an address with no account yet gets a blank one. */
async function recipient({ db, clock }: ServiceContext, email: string): Promise<User> {
  const [account] = await db.select().from(users).where(eq(users.email, email));
  if (account) return user.parse(account);
  return {
    id: "",
    auth_subject: "",
    role: "professional",
    name: "",
    email,
    mobile: null,
    reg_number: null,
    notify_email: true,
    notify_sms: true,
    notify_push: true,
    push_token: null,
    created_at: iso(clock.now()),
  };
}

export function startDirectMail({ context, dispatch, retryBaseMs }: Courier): DirectMail {
  const inFlight = new Set<Promise<void>>();
  const stopping = new AbortController();
  // Someone is waiting at the sign-in screen, so retries come sooner than a notification's.
  const baseMs = Math.min(retryBaseMs, SECOND);

  function attempt(email: string, title: string, body: string, failures = 0): void {
    const sending = recipient(context, email)
      .then(async (to) => {
        if (await dispatch("email", { user: to, title, body })) return;
        const wait = retryWait(baseMs, failures + 1);
        if (wait === null) return;
        setTimeout(wait, undefined, { signal: stopping.signal }).then(
          () => attempt(email, title, body, failures + 1),
          () => context.log.warn("stopped before a sign-in code could be sent"),
        );
      })
      .catch((error) => context.log.error({ err: error }, "a sign-in code was not sent"))
      .finally(() => inFlight.delete(sending));
    inFlight.add(sending);
  }

  async function drain(): Promise<number> {
    return (await Promise.all(inFlight)).length;
  }

  return {
    send: attempt,
    drain,
    async stop() {
      stopping.abort();
      await drain();
    },
  };
}
