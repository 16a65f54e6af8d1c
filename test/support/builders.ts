/** Short ways to the records that a test starts from. Each is new, so tests can share a server. */

import { randomUUID } from "node:crypto";
import { type Api, ApiError, createApi } from "@wardwave/api";
import { DAY, HOUR, iso, millis } from "@wardwave/core";
import { admittingRights, userSkills, users } from "@wardwave/db";
import type { NewList, NewShift, Plan } from "@wardwave/schemas";
import {
  addHospital,
  addSkill,
  grantAdmin,
  type OperatorContext,
  openSession,
} from "@wardwave/server";

type Ref = { id: string };
type Details = Partial<typeof users.$inferInsert>;

/** Someone signed in. */
export interface Actor {
  id: string;
  name: string;
  email: string;
  token: string;
  api: Api;
}

export function clientFor(url: string, token: string | null = null): Api {
  return createApi({ baseUrl: url, token: () => token });
}

/** The error of a call that should be refused. */
export async function refusalOf(call: Promise<unknown>): Promise<ApiError> {
  const outcome = await call.then(
    () => new Error("The call succeeded, but should have been refused"),
    (error) => error,
  );
  if (outcome instanceof ApiError) return outcome;
  throw outcome;
}

function tag() {
  return randomUUID().slice(0, 8);
}

export function newAddress() {
  return `person-${tag()}@example.org`;
}

export function createBuilders(url: string, context: OperatorContext) {
  const { db, clock } = context;
  const fromNow = (ms: number) => iso(millis(clock.now()) + ms);

  async function account(details: Details): Promise<Actor> {
    const person = { id: randomUUID(), name: `Person ${tag()}`, email: newAddress(), ...details };
    await db.insert(users).values({ mobile: "+447700900123", created_at: fromNow(0), ...person });
    const token = await openSession(db, person.id, clock.now());
    return { ...person, token, api: clientFor(url, token) };
  }

  function hospital(details: Partial<Parameters<typeof addHospital>[1]> = {}) {
    return addHospital(context, {
      name: `Hospital ${tag()}`,
      timezone: "Europe/London",
      ...details,
    });
  }

  function skill(name = `Skill ${tag()}`) {
    return addSkill(context, { name });
  }

  async function admin(hospitals: Ref[], details: Details = {}) {
    const actor = await account({ role: "admin", ...details });
    for (const { id } of hospitals) await grantAdmin(context, { email: actor.email, hospital: id });
    return actor;
  }

  /** Written straight to the database as verified, so they have no notification or invite yet. */
  async function professional(hospitals: Ref[] = [], skills: Ref[] = [], details: Details = {}) {
    const actor = await account({ reg_number: `GMC ${tag()}`, ...details });
    const claim = { user_id: actor.id, status: "verified" } as const;
    for (const { id } of hospitals) {
      await db.insert(admittingRights).values({ ...claim, hospital_id: id });
    }
    for (const { id } of skills) await db.insert(userSkills).values({ ...claim, skill_id: id });
    return actor;
  }

  /** The body of a new shift: one slot, for eight hours, three days from now. */
  function shift(needs: Ref, details: Partial<NewShift> = {}): NewShift {
    const starts_at = details.starts_at ?? fromNow(3 * DAY);
    const ends_at = iso(millis(starts_at) + 8 * HOUR);
    return { ward: "Theatre 2", skill_id: needs.id, starts_at, ends_at, slots: 1, ...details };
  }

  /** A hospital, a skill and an administrator, with builders that use them. */
  async function site(details?: Parameters<typeof hospital>[0]) {
    const [here, needed] = [await hospital(details), await skill()];
    const manager = await admin([here]);

    type ListDetails = Partial<Omit<NewList, "shifts">> & { shifts?: Partial<NewShift>[] };
    const draft = ({ shifts = [{}], ...list }: ListDetails = {}) =>
      manager.api.createList({
        body: {
          title: "Theatre cover",
          hospital_id: here.id,
          deadline: fromNow(2 * DAY),
          shifts: shifts.map((each) => shift(needed, each)),
          ...list,
        },
      });

    return {
      hospital: here,
      skill: needed,
      admin: manager,
      professional: (person?: Details) => professional([here], [needed], person),
      async group(members: Ref[], name = `Group ${tag()}`) {
        let group = await manager.api.createGroup({ body: { hospital_id: here.id, name } });
        for (const { id } of members) {
          group = await manager.api.addMember({ id: group.id, user_id: id });
        }
        return group;
      },
      draft,
      async publish(list?: ListDetails, plan: Plan = { wide: true }) {
        return manager.api.publishList({ id: (await draft(list)).id, body: plan });
      },
    };
  }

  return { api: clientFor(url), fromNow, hospital, skill, admin, professional, shift, site };
}

export type Builders = ReturnType<typeof createBuilders>;
export type Site = Awaited<ReturnType<Builders["site"]>>;
