/** The invented people: a few with parts in the stories, and a crowd to fill the wider pool. */

import { PLACES, type Place, SKILLS, type SkillName } from "./places";

export interface Character {
  name: string;
  places: Place[];
  /** An administrator has none. */
  skills?: SkillName[];
}

export const ADMINISTRATORS = {
  helen: { name: "Helen Marsh", places: PLACES },
  daniel: { name: "Daniel Osei", places: ["riverside"] },
} satisfies Record<string, Character>;

export const CORE_TEAM = {
  amara: { name: "Amara Okafor", places: PLACES, skills: ["Anaesthetics", "Intensive care"] },
  tomas: { name: "Tomás Reyes", places: PLACES, skills: ["Anaesthetics"] },
  priya: { name: "Priya Nair", places: PLACES, skills: ["Scrub nursing"] },
  siobhan: { name: "Siobhán Walsh", places: PLACES, skills: ["Scrub nursing"] },
  owen: { name: "Owen Pritchard", places: PLACES, skills: ["Intensive care", "Anaesthetics"] },
  fatima: { name: "Fatima Haddad", places: PLACES, skills: ["Emergency medicine"] },
  grace: { name: "Grace Adeyemi", places: PLACES, skills: ["Midwifery"] },
} satisfies Record<string, Character>;

export const OCCASIONALS = {
  mei: { name: "Mei Lin", places: PLACES, skills: ["Anaesthetics"] },
  jonas: {
    name: "Jonas Berg",
    places: ["northgate", "riverside"],
    skills: ["Intensive care", "Emergency medicine", "Anaesthetics"],
  },
} satisfies Record<string, Character>;

export const APPLICANTS = {
  zoe: { name: "Zoë Müller", places: ["northgate", "riverside"], skills: ["Anaesthetics"] },
  idris: { name: "Idris Bello", places: ["northgate"], skills: ["Paediatrics", "Intensive care"] },
  carmen: { name: "Carmen Ortega", places: ["stAnnes", "riverside"], skills: ["Midwifery"] },
} satisfies Record<string, Character>;

export const CAST = { ...ADMINISTRATORS, ...CORE_TEAM, ...OCCASIONALS, ...APPLICANTS };
export type CastName = keyof typeof CAST;

export function emailOf({ name }: Character): string {
  const plain = name.normalize("NFD").toLowerCase();
  return `${plain.replace(/[^a-z ]/g, "").replaceAll(" ", ".")}@example.org`;
}

function login(who: CastName, about: string): { name: string; email: string; about: string } {
  return { name: CAST[who].name, email: emailOf(CAST[who]), about };
}

export const LOGINS = [
  login("helen", "Administrator of all three hospitals"),
  login("amara", "Anaesthetist in every core team, with work booked"),
  login("jonas", "In the wider pool, with a new rate to accept"),
  login("zoe", "Newly signed up, and awaiting verification"),
  login("daniel", "Administrator of Riverside only"),
];

const GIVEN = `Aisha Ben Chloé Dev Elena Femi Gareth Hana Imran Julia Kofi Leila Marek Nadia Oscar
  Rosa Sanjay`.split(/\s+/);
const FAMILY = `Abbott Banerjee Costa Dąbrowski Evans Fraser Gill Hussain Ito Jovanović Kamara
  Lindqvist Montgomery-Whitfield Nguyễn O'Neill Patel`.split(/\s+/);

/** The two counts share no factor, so no name comes twice. */
export const CROWD: Character[] = Array.from({ length: GIVEN.length * FAMILY.length }, (_, n) => ({
  name: `${GIVEN[n % GIVEN.length]} ${FAMILY[n % FAMILY.length]}`,
  places: PLACES.filter((_, place) => place === n % 3 || place === n % 5),
  skills: SKILLS.filter((_, skill) => skill === n % 7 || skill === (n % 4) * 4),
}));
