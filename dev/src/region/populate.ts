/** Sets up the hospitals, skills, people and groups that the stories start from. */

import { randomUUID } from "node:crypto";
import { type Api, createApi } from "@wardwave/api";
import { iso } from "@wardwave/core";
import { admittingRights, userSkills, users } from "@wardwave/db";
import {
  addHospital,
  addSkill,
  grantAdmin,
  openSession,
  type RunningServer,
} from "@wardwave/server";
import {
  ADMINISTRATORS,
  CAST,
  type CastName,
  type Character,
  CORE_TEAM,
  CROWD,
  emailOf,
  OCCASIONALS,
} from "./people";
import { HOSPITALS, PLACES, type Place, SKILLS, type SkillName } from "./places";

/** Someone signed in, with every call that they can make. */
export type Actor = Api & { id: string };

export interface Team {
  id: string;
  /** The members from the crowd. */
  extras: Actor[];
}

export interface Region {
  hospitals: Record<Place, string>;
  skills: Record<SkillName, string>;
  cast: Record<CastName, Actor>;
  core: Record<Place, Team>;
  regulars: Record<Place, Team>;
}

async function keyed<Key extends string, Value>(
  keys: readonly Key[],
  make: (key: Key) => Promise<Value>,
): Promise<Record<Key, Value>> {
  return Object.fromEntries(await Promise.all(keys.map(async (key) => [key, await make(key)])));
}

export async function populate({ url, context }: RunningServer): Promise<Region> {
  const { db, clock } = context;
  const hospitals = await keyed(
    PLACES,
    async (at) => (await addHospital(context, HOSPITALS[at])).id,
  );
  const skills = await keyed(SKILLS, async (name) => (await addSkill(context, { name })).id);

  const everyone: Character[] = [...Object.values(CAST), ...CROWD];
  const ids = new Map(everyone.map((person) => [person, randomUUID()]));
  const idOf = (person: Character): string => String(ids.get(person));

  // Accounts and long-settled claims go in at once: verifying each would take most of a minute.
  await db.insert(users).values(
    everyone.map((person, n) => ({
      id: idOf(person),
      name: person.name,
      email: emailOf(person),
      mobile: `+447700900${100 + n}`,
      reg_number: person.skills && String(7_104_000 + n * 1_319),
      push_token: CROWD.includes(person) ? null : `sample-phone-${n}`,
      created_at: iso(clock.now()),
    })),
  );
  const settled: Character[] = [...Object.values({ ...CORE_TEAM, ...OCCASIONALS }), ...CROWD];
  const status = "verified" as const;
  const verified_by = idOf(CAST.helen);
  await db.insert(admittingRights).values(
    settled.flatMap((person) =>
      person.places.map((at) => ({
        user_id: idOf(person),
        hospital_id: hospitals[at],
        status,
        verified_by,
      })),
    ),
  );
  await db.insert(userSkills).values(
    settled.flatMap((person) =>
      (person.skills ?? []).map((name) => ({
        user_id: idOf(person),
        skill_id: skills[name],
        status,
      })),
    ),
  );
  for (const admin of Object.values<Character>(ADMINISTRATORS)) {
    for (const at of admin.places) {
      await grantAdmin(context, { email: emailOf(admin), hospital: hospitals[at] });
    }
  }

  async function actAs(person: Character): Promise<Actor> {
    const token = await openSession(db, idOf(person), clock.now());
    return { id: idOf(person), ...createApi({ baseUrl: url, token: () => token }) };
  }
  const cast = await keyed(Object.keys(CAST) as CastName[], (name) => actAs(CAST[name]));

  async function team(
    at: Place,
    name: string,
    leads: Character[],
    ...range: number[]
  ): Promise<Team> {
    const theatreStaff = CROWD.filter(
      ({ places, skills }) =>
        places.includes(at) && skills?.some((held) => /Anaesthetics|Scrub/.test(held)),
    );
    const extras = theatreStaff.slice(...range);
    const { id } = await cast.helen.createGroup({ body: { hospital_id: hospitals[at], name } });
    for (const person of [...leads, ...extras]) {
      await cast.helen.addMember({ id, user_id: idOf(person) });
    }
    return { id, extras: await Promise.all(extras.map(actAs)) };
  }

  return {
    hospitals,
    skills,
    cast,
    core: await keyed(PLACES, (at) => team(at, "Core team", Object.values(CORE_TEAM), 0, 2)),
    regulars: await keyed(PLACES, (at) => team(at, "Regulars", [CAST.mei], 2, 13)),
  };
}
