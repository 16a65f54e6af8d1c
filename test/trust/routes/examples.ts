/** A good call to each endpoint by the person entitled to make it. In this order, all succeed. */

import { DAY, HOUR } from "@wardwave/core";
import { type EndpointName, endpoints } from "@wardwave/schemas";
import type { Call } from "../harness/send";

export function exampleCalls(build, site): Record<EndpointName, Call> {
  const { hospital, skill, admin, person, group, laterGroup, list, draft, urgent, step } = site;
  const [confirmed, toConfirm, toDecline, toWithdraw] = site.requests;
  const [shift, , , , unrequested] = list.shifts;
  const hospital_id = hospital.id;
  const newShift = build.shift(skill);
  const heading = { title: "Nights", deadline: build.fromNow(2 * DAY) };
  const posting = { ...heading, lists: [{ hospital_id, shifts: [newShift] }] };
  const credentials = { email: person.email, code: "000000" };
  const sheet = "Ward,Date,Start,End\nTheatre 2,2032-07-18,08:00,16:00";
  const plan = { groups: [group.id] };

  const particulars = {
    requestCode: { body: { email: "nobody@example.org" } },
    signUp: { body: credentials },
    signIn: { body: credentials },
    editMe: { body: { notify_sms: true } },
    readNotification: { id: site.notification.id },
    getShift: { id: shift.id },
    getCalendarFile: { id: shift.id },
    requestShift: { body: { shift_id: unrequested.id } },
    requestShifts: { body: { requests: [{ shift_id: unrequested.id }] } },
    withdrawRequest: { id: toWithdraw.id },
    acknowledgeChange: { id: confirmed.id, body: { version: 1 } },
    markListsSeen: { body: { list_ids: [list.id] } },
    markShiftSeen: { id: shift.id, body: { version: 1 } },
    getList: { id: list.id },
    getPosting: { id: list.posting_id },
    getPostingSummary: { id: list.posting_id },
    exportPosting: { id: list.posting_id },
    reviewShift: { id: shift.id },
    listListHistory: { id: list.id },
    listWaves: { id: list.id },
    listInvitees: { id: list.id },
    getSuggestions: { id: hospital_id },
    measureReach: {
      body: { lists: [{ hospital_id, skill_ids: [skill.id], steps: [[group.id]] }] },
    },
    previewImport: { query: { hospital: hospital_id, skill: skill.id }, bytes: sheet },
    readImportCells: { bytes: sheet },
    createList: { body: { ...heading, hospital_id, shifts: [newShift] } },
    createPosting: { body: posting },
    postUrgentCover: { body: { hospital_id, shift: newShift } },
    saveDraft: { id: draft.posting_id, body: posting },
    deleteDraft: { id: draft.posting_id },
    editList: { id: list.id, body: { title: "Days" } },
    editPosting: { id: list.posting_id, body: { title: "Evenings" } },
    publishList: { id: list.id, body: plan },
    publishPosting: { id: list.posting_id, body: { lists: [{ id: list.id, ...plan }] } },
    moveWave: { id: list.id, step_id: step.id, body: { at: build.fromNow(5 * HOUR) } },
    dropWave: { id: list.id, step_id: step.id },
    passList: { id: list.id },
    rehearse: { body: { action: "cancelList", id: list.id, body: {} } },
    addShift: { id: list.id, body: newShift },
    editShift: { id: shift.id, body: { slots: 3 } },
    offerShift: { id: shift.id },
    repostShift: { id: urgent.shifts[0].id },
    confirmRequests: { body: { ids: [toConfirm.id] } },
    confirmRequest: { id: toConfirm.id },
    declineRequest: { id: toDecline.id },
    releaseRequest: { id: confirmed.id },
    assignShift: { id: unrequested.id, body: { user_id: person.id } },
    cancelShift: { id: shift.id },
    cancelList: { id: urgent.id },
    cancelPosting: { id: list.posting_id },
    createGroup: { body: { hospital_id, name: "Weekends" } },
    getGroup: { id: group.id },
    renameGroup: { id: group.id, body: { name: "Regulars" } },
    addMember: { id: laterGroup.id, user_id: person.id },
    removeMember: { id: group.id, user_id: person.id },
    deleteGroup: { id: laterGroup.id },
    editHospital: { id: hospital_id, body: { report_to: "Main desk" } },
    approveVerification: { id: site.card.id },
    rejectVerification: { id: site.card.id, body: { right: true, reason: "Lapsed" } },
    signOut: {},
  };

  const needNothing = Object.keys(endpoints).filter((name) => !(name in particulars));
  return Object.fromEntries(
    [...needNothing, ...Object.keys(particulars)].map((name) => [
      name,
      { name, as: endpoints[name].access === "admin" ? admin : person, ...particulars[name] },
    ]),
  );
}
