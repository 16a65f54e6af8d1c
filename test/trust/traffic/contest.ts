/** A shift with one slot left and two people waiting, and every call that can collide over it. */

import { DAY, HOUR, iso, millis } from "@wardwave/core";
import type { Builders } from "../../support/builders";

export async function createContest(build: Builders) {
  const here = await build.site();
  const there = await build.site();
  const { admin, skill } = here;
  const hospitals = [here.hospital, there.hospital];
  const favourite = await build.professional(hospitals, [skill]);
  const [rival, colleague, latecomer] = await Promise.all([1, 2, 3].map(() => here.professional()));
  const people = [admin, there.admin, favourite, rival, colleague, latecomer];

  const list = await here.publish({ shifts: [{ slots: 2 }] });
  const [{ id, starts_at, ends_at }] = list.shifts;
  const ask = ({ api }, shift_id = id) => api.requestShift({ body: { shift_id } });
  const request = await ask(favourite);
  const rivalRequest = await ask(rival);
  const booking = await admin.api.assignShift({ id, body: { user_id: colleague.id } });

  async function shiftThere(start: string) {
    return (await there.publish({ shifts: [{ skill_id: skill.id, starts_at: start }] })).shifts[0];
  }

  async function decideOn(site, person, status) {
    const { items } = await site.admin.api.listVerifications({ query: { status } });
    return { as: site.admin, id: items.find(({ user }) => user.id === person.id).id };
  }

  /** Someone who lacks only one claim, which they have now sent. */
  async function applicant(rights, skills, claims) {
    const person = await build.professional(rights, skills);
    people.push(person);
    await person.api.editMe({ body: claims });
    return person;
  }

  let wave: { draft: { id: string }; group: { id: string } };
  async function unsentWave() {
    wave ??= { draft: await here.draft(), group: await here.group([rival]) };
    return wave;
  }

  const calls = {
    confirm: () => ({ name: "confirmRequest", id: request.id }),
    confirmRival: () => ({ name: "confirmRequest", id: rivalRequest.id }),
    assignRival: () => ({ name: "assignShift", id, body: { user_id: latecomer.id } }),
    confirmElsewhere: async () => ({
      name: "confirmRequest",
      as: there.admin,
      id: (await ask(favourite, (await shiftThere(starts_at)).id)).id,
    }),
    request: () => ({ name: "requestShift", as: latecomer, body: { shift_id: id } }),
    withdraw: () => ({ name: "withdrawRequest", as: favourite, id: request.id }),
    decline: () => ({ name: "declineRequest", id: request.id }),
    cancelShift: () => ({ name: "cancelShift", id }),
    cancelList: () => ({ name: "cancelList", id: list.id }),
    releaseColleague: () => ({ name: "releaseRequest", id: booking.id }),
    lowerSlots: () => ({ name: "editShift", id, body: { slots: 1 } }),
    moveTimes: () => ({ name: "editShift", id, body: { ends_at: iso(millis(ends_at) + HOUR) } }),
    async moveOtherShiftOver() {
      const other = await shiftThere(iso(millis(starts_at) + DAY));
      await there.admin.api.assignShift({ id: other.id, body: { user_id: favourite.id } });
      return { name: "editShift", as: there.admin, id: other.id, body: { starts_at, ends_at } };
    },
    takeRightBack: async () => ({
      name: "rejectVerification",
      ...(await decideOn(here, favourite, "verified")),
      body: { right: true, reason: "Lapsed" },
    }),
    takeSkillBackElsewhere: async () => ({
      name: "rejectVerification",
      ...(await decideOn(there, favourite, "verified")),
      body: { skill_ids: [skill.id], reason: "Lapsed" },
    }),
    changeRegistration: () => ({ name: "editMe", as: favourite, body: { reg_number: "GMC 1" } }),
    publishWide: async () => ({
      name: "publishList",
      id: (await unsentWave()).draft.id,
      body: { wide: true },
    }),
    async publishToGroup() {
      const { draft, group } = await unsentWave();
      return { name: "publishList", id: draft.id, body: { groups: [group.id] } };
    },
    async verifyRight() {
      const person = await applicant([], [skill], { hospital_ids: [here.hospital.id] });
      return { name: "approveVerification", ...(await decideOn(here, person, "pending")) };
    },
    async verifySkillElsewhere() {
      const person = await applicant(hospitals, [], { skill_ids: [skill.id] });
      return { name: "approveVerification", ...(await decideOn(there, person, "pending")) };
    },
    joinGroup: async () => ({
      name: "addMember",
      id: (await unsentWave()).group.id,
      user_id: latecomer.id,
    }),
  };
  return { hospitals, people, call: async (name) => ({ as: admin, ...(await calls[name]()) }) };
}
