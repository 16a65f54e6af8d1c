/** A random call for each write that a professional can make. */

import { randomUUID } from "node:crypto";
import { isActive, openShifts } from "../model/expected";
import { byId, has, where } from "../model/state";

function newRequest({ state, now, one, chance, versionOf }, person) {
  const shift = one(chance(85) ? openShifts(state, person.id, now) : state.shifts);
  return { id: randomUUID(), shift_id: shift.id, version: versionOf(shift) };
}

export const PROFESSIONAL_WRITES = {
  requestShift(choose) {
    const as = choose.one(choose.professionals);
    return { as, body: newRequest(choose, as) };
  },
  requestShifts(choose) {
    const as = choose.one(choose.professionals);
    return { as, body: { requests: Array.from({ length: 3 }, () => newRequest(choose, as)) } };
  },
  withdrawRequest({ state, one, ownerOf }) {
    const request = one(state.requests, isActive);
    return { as: ownerOf(request), id: request.id };
  },
  acknowledgeChange({ state, one, ownerOf, versionOf }) {
    const shiftOf = ({ shift_id }) => byId(state.shifts, shift_id);
    const request = one(state.requests, (each) => isActive(each) && shiftOf(each).changed_at);
    return { as: ownerOf(request), id: request.id, body: { version: versionOf(shiftOf(request)) } };
  },
  passList({ state, one, ownerOf }) {
    const isNarrow = ({ list_id }) => byId(state.lists, list_id).status === "preferred";
    const invite = one(state.invites, (each) => isNarrow(each) && !each.passed_at);
    return { as: ownerOf(invite), id: invite.list_id };
  },
  markListsSeen: ({ state, professionals, one, someIds }) => ({
    as: one(professionals),
    body: { list_ids: someIds(state.lists) },
  }),
  markShiftSeen(choose) {
    const as = choose.one(choose.professionals);
    const { shift_id, version } = newRequest(choose, as);
    return { as, id: shift_id, body: { version } };
  },
  editMe: ({ professionals, hospitals, skills, one, chance, text, someIds }) => ({
    as: one(professionals),
    body: one([
      { skill_ids: someIds(skills) },
      { hospital_ids: someIds(hospitals) },
      { skill_ids: someIds(skills), hospital_ids: someIds(hospitals) },
      { reg_number: text("GMC") },
      { name: text("Person"), push_token: `phone of ${one(professionals).id}` },
      { notify_sms: chance(50) },
    ]),
  }),
  resendClaims: ({ state, hospitals, skills, professionals, one, someIds }) => ({
    as: one(professionals, ({ id }) =>
      has([...state.rights, ...state.skills], { user_id: id, status: "rejected" }),
    ),
    body: { skill_ids: someIds(skills), hospital_ids: someIds(hospitals) },
  }),
  readNotification({ state, people, one }) {
    const as = one(people);
    return { as, id: one(where(state.notifications, { user_id: as.id })).id };
  },
  readAllNotifications: ({ people, one }) => ({ as: one(people) }),
};
