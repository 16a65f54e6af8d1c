/** A hospital with an administrator and three professionals, and short names for what they do. */

import { HOUR, iso, MINUTE, millis } from "@wardwave/core";
import type { NewList, NewShift, Plan } from "@wardwave/schemas";
import type { StandIn } from "../stand-in";
import { type Actor, refusalOf } from "../support/builders";

export const EVERY_CHANNEL = { notify_email: true, notify_sms: true, notify_push: true };
const IN_APP_ONLY = { notify_email: false, notify_sms: false };

export const idsOf = (records) => records.map(({ id }) => id);
export const codeOf = async (call) => (await refusalOf(call)).code;

/** The paths in `fields` of a call that must be refused as invalid. */
export async function badFields(call) {
  const error = await refusalOf(call);
  if (error.code !== "invalid") throw error;
  return Object.keys(error.fields);
}

function withInbox(actor: Actor) {
  let heard = 0;
  async function told(kind?: string) {
    const { items } = await actor.api.listNotifications({ query: { limit: 200 } });
    return items.filter((item) => !kind || item.kind === kind).reverse();
  }
  return {
    ...actor,
    /** Oldest first. */
    told,
    /** The kinds of notification that have come since this was last called. */
    async news() {
      const fresh = (await told()).slice(heard);
      heard += fresh.length;
      return fresh.map(({ kind }) => kind);
    },
  };
}

export const newsFor = (...people) => Promise.all(people.map((person) => person.news()));

export function asProfessional(actor: Actor) {
  const { api } = actor;
  return {
    ...withInbox(actor),
    request: (shift, more = {}) => api.requestShift({ body: { shift_id: shift.id, ...more } }),
    withdraw: ({ id }) => api.withdrawRequest({ id }),
    acknowledge: ({ id }, { version }) => api.acknowledgeChange({ id, body: { version } }),
    pass: ({ id }) => api.passList({ id }),
    open: ({ id }) => api.getShift({ id }),
    feed: async (query = {}) => idsOf((await api.listOpenShifts({ query })).items),
    save: (body) => api.editMe({ body }),
  };
}

export function asAdministrator(actor: Actor) {
  const { api } = actor;
  const on =
    (call) =>
    ({ id }, body?) =>
      call({ id, body });
  return {
    ...withInbox(actor),
    read: on(api.getList),
    review: on(api.reviewShift),
    publish: on(api.publishList),
    editList: on(api.editList),
    cancelList: on(api.cancelList),
    addShift: on(api.addShift),
    editShift: on(api.editShift),
    cancelShift: on(api.cancelShift),
    offer: on(api.offerShift),
    confirm: on(api.confirmRequest),
    decline: on(api.declineRequest),
    release: on(api.releaseRequest),
    approve: on(api.approveVerification),
    reject: on(api.rejectVerification),
    assign: ({ id }, person) => api.assignShift({ id, body: { user_id: person.id } }),
    async cardOf(person, status: "pending" | "verified" = "pending") {
      const { items } = await api.listVerifications({ query: { status } });
      return items.find((card) => card.user.id === person.id);
    },
  };
}

type ListDetails = Partial<Omit<NewList, "shifts">> & { shifts?: Partial<NewShift>[] };

/** Unless a test says otherwise, a list closes at hour 48 and has one slot from hour 72 to 80. */
export async function scene(server: StandIn, place?: Parameters<StandIn["site"]>[0]) {
  const site = await server.site(place);
  const start = Math.ceil(millis(server.clock.now()) / MINUTE) * MINUTE;
  const hour = (hours: number) => iso(start + hours * HOUR);
  const hours = (from: number, to = from + 8) => ({ starts_at: hour(from), ends_at: hour(to) });
  const admin = asAdministrator(site.admin);
  const person = async (details = {}, hospitals = [site.hospital], skills = [site.skill]) =>
    asProfessional(await server.professional(hospitals, skills, { ...IN_APP_ONLY, ...details }));
  const draft = ({ shifts = [{}], ...list }: ListDetails = {}) =>
    site.draft({
      deadline: hour(48),
      shifts: shifts.map((shift) => ({ ...hours(72), ...shift })),
      ...list,
    });

  return {
    hospital: site.hospital,
    skill: site.skill,
    admin,
    ana: await person({ name: "Ana Silva" }),
    ben: await person({ name: "Ben Okafor" }),
    cara: await person({ name: "Cara Lund" }),
    person,
    colleague: async (hospitals = [site.hospital]) =>
      asAdministrator(await server.admin(hospitals, IN_APP_ONLY)),
    group: async (...members) => (await site.group(members)).id,
    hour,
    hours,
    newShift: (details = {}) => server.shift(site.skill, { ...hours(96), ...details }),
    /** Moves the clock to an hour of the scene, and runs whatever falls due. */
    until: (at: number) => server.moveTo(hour(at)),
    draft,
    async publish(details?: ListDetails, plan: Plan = { wide: true }) {
      const list = await admin.publish(await draft(details), plan);
      return { list, shift: list.shifts[0], shifts: list.shifts };
    },
  };
}

/** A second hospital, in Chicago, and someone who is verified for the work at both. */
export async function twoHospitals(server: StandIn) {
  const [north, lake] = [await scene(server), await scene(server, { timezone: "America/Chicago" })];
  const roamer = await north.person(
    { name: "Rosa Marin", notify_email: true },
    [north.hospital, lake.hospital],
    [north.skill, lake.skill],
  );
  return { north, lake, roamer };
}
