/** An administrator's routes for a hospital's people: groups, the directory and verification. */

import { z } from "zod";
import { hospital, hospitalDirections } from "../catalogue";
import {
  approval,
  group,
  groupChanges,
  newGroup,
  person,
  rejection,
  verificationCard,
} from "../people";
import { collection, count, id, pageQuery, searchText } from "../primitives";
import type { EndpointTable } from "./endpoint";

const access = "admin";
const byHospital = pageQuery.extend({ hospital: id.optional() });

export const professionalsQuery = byHospital.extend({
  skill: id.optional(),
  q: searchText,
  shift: id.optional().describe("Fills in `busy` for this shift."),
});
export type ProfessionalsQuery = z.output<typeof professionalsQuery>;

export const verificationsQuery = byHospital.extend({
  status: z.enum(["pending", "verified"], "Choose pending or verified").default("pending"),
  q: searchText,
});
export type VerificationsQuery = z.output<typeof verificationsQuery>;

export const groupEndpoints = {
  listGroups: {
    method: "get",
    path: "/groups",
    access,
    summary: "Your hospitals' groups, by name",
    query: byHospital,
    reply: collection(group),
  },
  createGroup: {
    method: "post",
    path: "/groups",
    access,
    summary: "Create a preferred group",
    body: newGroup,
    reply: group,
    status: 201,
  },
  getGroup: {
    method: "get",
    path: "/groups/:id",
    access,
    summary: "A group and its members",
    reply: group,
  },
  renameGroup: {
    method: "patch",
    path: "/groups/:id",
    access,
    summary: "Rename a group",
    body: groupChanges,
    reply: group,
  },
  deleteGroup: {
    method: "delete",
    path: "/groups/:id",
    access,
    summary: "Delete a group. Its invites stay",
    reply: group,
  },
  addMember: {
    method: "put",
    path: "/groups/:id/members/:user_id",
    access,
    summary: "Add someone with a verified right at the hospital",
    reply: group,
  },
  removeMember: {
    method: "delete",
    path: "/groups/:id/members/:user_id",
    access,
    summary: "Remove a member. Their invites stay",
    reply: group,
  },
} as const satisfies EndpointTable;

export const hospitalEndpoints = {
  editHospital: {
    method: "patch",
    path: "/hospitals/:id",
    access,
    summary: "Change a hospital's phone, address or where to report",
    body: hospitalDirections,
    reply: hospital,
  },
  listProfessionals: {
    method: "get",
    path: "/professionals",
    access,
    summary: "People with a verified right at your hospitals, by name",
    query: professionalsQuery,
    reply: collection(person).extend({
      skills: z
        .record(z.string(), z.array(z.string()))
        .describe("The names of each person's verified skills, by id."),
      busy: z.array(id).describe("Those with a confirmed shift that overlaps `shift`."),
    }),
  },
} as const satisfies EndpointTable;

export const verificationEndpoints = {
  listVerifications: {
    method: "get",
    path: "/verifications",
    access,
    summary: "One card for each professional and hospital",
    query: verificationsQuery,
    reply: collection(verificationCard).extend({
      pending: count.describe("All the cards that wait for you."),
    }),
  },
  approveVerification: {
    method: "post",
    path: "/verifications/:id/approve",
    access,
    summary: "Approve all that is pending on a card, or the claims named",
    body: approval,
    reply: verificationCard,
  },
  rejectVerification: {
    method: "post",
    path: "/verifications/:id/reject",
    access,
    summary: "Reject a card's right, or reject or take back the claims named",
    body: rejection,
    reply: verificationCard,
  },
} as const satisfies EndpointTable;
