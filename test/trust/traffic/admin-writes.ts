/** A random call for each write that an administrator can make. */

import { randomUUID } from "node:crypto";
import { rehearsal } from "@wardwave/schemas";
import { isActive, isEligible, isLive } from "../model/expected";
import { byId, has, where } from "../model/state";

const is = (wanted: string) => (row) => row.status === wanted;
const stands = ({ status }) => status !== "cancelled";
const isFreshDraft = (state, now) => (list) =>
  list.status === "draft" &&
  list.deadline > now &&
  where(state.shifts, { list_id: list.id }).every(
    (shift) => stands(shift) && shift.starts_at > now,
  );

function managePosting({ state, one, managerOf }, suits) {
  const list = one(state.lists, suits);
  return { as: managerOf(list), id: list.posting_id };
}

function manageWave({ state, one, manage }) {
  const step = one(state.steps, ({ sent_at }) => !sent_at);
  return { ...manage(byId(state.lists, step.list_id)), step_id: step.id };
}

function headingEdit({ one, text, inHours, instantBooking }) {
  return one([
    { title: text("List") },
    { deadline: inHours(0, 48) },
    { deadline: inHours(20, 30) },
    { wider_wave_at: one([null, inHours(1, 6)]) },
    { instant_booking: instantBooking() },
  ]);
}

const LISTS = {
  createList: ({ chief, hospitals, one, heading, shifts }) => ({
    as: chief,
    body: { id: randomUUID(), ...heading(), hospital_id: one(hospitals).id, shifts: shifts() },
  }),
  createPosting: ({ chief, heading, sections }) => ({
    as: chief,
    body: { id: randomUUID(), ...heading(), lists: sections() },
  }),
  saveDraft: (choose) => ({
    ...managePosting(choose, is("draft")),
    as: choose.chief,
    body: { ...choose.heading(), lists: choose.sections() },
  }),
  deleteDraft: (choose) => managePosting(choose, is("draft")),
  publishList({ state, now, one, manage, plan, versionOf }) {
    const list = one(state.lists, one([is("preferred"), isFreshDraft(state, now)]));
    return { ...manage(list), body: { ...plan(list), version: versionOf(list) } };
  },
  publishPosting({ state, now, chief, one, plan }) {
    const { posting_id } = one(state.lists, isFreshDraft(state, now));
    const lists = where(state.lists, { posting_id }).map((list) => ({
      id: list.id,
      ...plan(list),
    }));
    return { as: chief, id: posting_id, body: { lists } };
  },
  postUrgentCover({ chief, hospitals, one, shift, groupAt }) {
    const hospital_id = one(hospitals).id;
    const plan = { groups: groupAt(hospital_id), later: [], wider: { after_minutes: 15 } };
    const body = { id: randomUUID(), hospital_id, shift: shift(), plan: one([plan, undefined]) };
    return { as: chief, body };
  },
  editList(choose) {
    const list = choose.one(choose.state.lists, stands);
    const body = { ...headingEdit(choose), version: choose.versionOf(list) };
    return { ...choose.manage(list), body };
  },
  editPosting: (choose) => ({ ...managePosting(choose, stands), body: headingEdit(choose) }),
  cancelList: ({ state, one, manage, chance }) => ({
    ...manage(one(state.lists, stands)),
    body: { remaining: chance(50) },
  }),
  cancelPosting: (choose) => ({
    ...managePosting(choose, stands),
    body: { remaining: choose.chance(50) },
  }),
  moveWave: (choose) => ({ ...manageWave(choose), body: { at: choose.inHours(0, 6) } }),
  dropWave: manageWave,
};

const SHIFTS = {
  addShift: ({ state, one, manage, shift }) => ({
    ...manage(one(state.lists, stands)),
    body: shift(),
  }),
  editShift({ state, skills, one, chance, manage, text, span, versionOf }) {
    const isWanted = ({ id }) => where(state.requests, { shift_id: id }).some(isActive);
    const shift = one(state.shifts, chance(70) ? isWanted : stands);
    const edits = [
      span(),
      { slots: Math.max(1, shift.slots - 1) },
      { slots: shift.slots + 1 },
      { rate_note: text("Rate") },
      { notes: text("Note") },
      { skill_id: one(skills).id },
    ];
    return { ...manage(shift), body: { ...one(edits), ...one(edits), version: versionOf(shift) } };
  },
  cancelShift: ({ state, one, manage }) => ({ ...manage(one(state.shifts, stands)), body: {} }),
  offerShift: ({ state, one, manage }) => ({ ...manage(one(state.shifts, is("open"))), body: {} }),
  repostShift: ({ state, now, one, manage, chance }) => ({
    ...manage(one(state.shifts, ({ starts_at, ends_at }) => starts_at <= now && now < ends_at)),
    body: { wide: chance(50) },
  }),
};

const DECISIONS = {
  confirmRequest: ({ state, one, manage, chance }) => ({
    ...manage(one(state.requests, is("pending"))),
    body: { agreed: chance(25) },
  }),
  confirmRequests: ({ state, chief, one }) => ({
    as: chief,
    body: { ids: Array.from({ length: 3 }, () => one(state.requests, is("pending")).id) },
  }),
  declineRequest: ({ state, one, manage }) => manage(one(state.requests, is("pending"))),
  releaseRequest: ({ state, one, manage, chance }) => ({
    ...manage(one(state.requests, is("confirmed"))),
    body: { replace: chance(50), wide: chance(20) },
  }),
  assignShift({ state, professionals, one, manage }) {
    const shift = one(state.shifts, ({ list_id }) => isLive(byId(state.lists, list_id)));
    const person = one(professionals, ({ id }) => isEligible(state, id, shift));
    return { ...manage(shift), body: { id: randomUUID(), user_id: person.id } };
  },
};

function manageMember({ state, professionals, one, manage }) {
  return { ...manage(one(state.groups)), user_id: one(professionals).id };
}

const STAFFING = {
  createGroup: ({ chief, hospitals, one, text }) => ({
    as: chief,
    body: { id: randomUUID(), hospital_id: one(hospitals).id, name: text("Group") },
  }),
  renameGroup: ({ state, one, manage, text }) => ({
    ...manage(one(state.groups)),
    body: { name: text("Group") },
  }),
  deleteGroup: ({ state, one, manage }) => manage(one(state.groups)),
  addMember: manageMember,
  removeMember: manageMember,
  editHospital: ({ chief, hospitals, one, text }) => ({
    as: chief,
    id: one(hospitals).id,
    body: { report_to: text("Desk") },
  }),
  approveVerification({ state, one, manage, versionOf }) {
    const waits = ({ status, user_id }) =>
      status === "pending" || has(state.skills, { user_id, status: "pending" });
    const card = one(state.rights, waits);
    return { ...manage(card), body: { version: versionOf(card) } };
  },
  rejectVerification: ({ state, skills, one, manage }) => ({
    ...manage(one(state.rights)),
    body: { reason: "Lapsed", ...one([{}, { right: true }, { skill_ids: [one(skills).id] }]) },
  }),
};

const CHANGES = { ...LISTS, ...SHIFTS, ...DECISIONS, ...STAFFING };

export const ADMIN_WRITES = {
  ...CHANGES,
  rehearse(choose) {
    const action = choose.one(rehearsal.options).shape.action.value;
    const { as, id, body } = CHANGES[action](choose);
    return { as, body: { action, id, body } };
  },
};
