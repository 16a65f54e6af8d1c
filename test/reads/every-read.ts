/** A call to each route that only reads, given the records to ask about. */

import type { CallOf } from "@wardwave/api";
import type { EndpointName, List } from "@wardwave/schemas";
import type { Actor } from "../support/builders";

export type Read = { [Name in EndpointName]: [Name, CallOf<Name>?] }[EndpointName];

export function perform({ api }: Actor, [name, call]: Read): Promise<unknown> {
  return (api[name] as (call: unknown) => Promise<unknown>)(call);
}

export function idsOf({ items }: { items: { id: string }[] }): string[] {
  return items.map(({ id }) => id);
}

const FOR_EVERYONE: Read[] = [["getMe"], ["listSkills"], ["listNotifications"]];

export function professionalReads(shiftId: string): Read[] {
  return [
    ...FOR_EVERYONE,
    ["listHospitals"],
    ["listOpenShifts"],
    ["listMyRequests"],
    ["listCommitments"],
    ["getShift", { id: shiftId }],
    ["getCalendarFile", { id: shiftId }],
  ];
}

/** These name no record, so they answer with whatever the administrator may see. */
export const OVERVIEW_READS: Read[] = [
  ...FOR_EVERYONE,
  ["listLists"],
  ["listPostings"],
  ["listQueue"],
  ["getBoard"],
  ["listBoardShifts"],
  ["listBoardShifts", { query: { only: "unfilled" } }],
  ["getUrgentOptions"],
  ["listGroups"],
  ["listProfessionals"],
  ["listVerifications"],
  ["listVerifications", { query: { status: "verified" } }],
];

export function postingReads(id: string): Read[] {
  return [
    ["getPosting", { id }],
    ["getPostingSummary", { id }],
    ["exportPosting", { id }],
  ];
}

/** Each of these names a record of the list's hospital. */
export function hospitalReads({ id, hospital_id, shifts }: List, groupId: string): Read[] {
  const query = { hospital: hospital_id };
  const [{ id: shift, skill_id }] = shifts;
  const reach = { hospital_id, list_id: id, skill_ids: [skill_id], steps: [[groupId]] };
  return [
    ["getList", { id }],
    ["listListHistory", { id }],
    ["listWaves", { id }],
    ["listInvitees", { id }],
    ["reviewShift", { id: shift }],
    ["getGroup", { id: groupId }],
    ["getSuggestions", { id: hospital_id }],
    ["measureReach", { body: { lists: [reach] } }],
    ["rehearse", { body: { action: "cancelList", id, body: {} } }],
    ["listLists", { query }],
    ["listPostings", { query }],
    ["listQueue", { query }],
    ["getBoard", { query }],
    ["listBoardShifts", { query }],
    ["listGroups", { query }],
    ["listProfessionals", { query }],
    ["listProfessionals", { query: { shift } }],
    ["listVerifications", { query }],
  ];
}
