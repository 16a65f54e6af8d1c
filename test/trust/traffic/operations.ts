/** Every operation of the API as a random call, and how often each write comes up. */

import { authEndpoints, endpoints } from "@wardwave/schemas";
import fc from "fast-check";
import type { Call } from "../harness/send";
import { ADMIN_WRITES } from "./admin-writes";
import { createChooser, NothingToChoose } from "./chooser";
import { PROFESSIONAL_WRITES } from "./professional-writes";

export const WRITES = { ...ADMIN_WRITES, ...PROFESSIONAL_WRITES };

function readOf({ path, access }) {
  return ({ state, hospitals, chief, professionals, one }) => {
    const postings = state.lists.map(({ posting_id }) => ({ id: posting_id }));
    const records = { ...state, hospitals, postings }[path.split("/")[1]];
    return {
      as: access === "admin" ? chief : one(professionals),
      id: path.includes(":id") ? one(records).id : undefined,
    };
  };
}

const READS = {
  ...Object.fromEntries(
    Object.entries(endpoints)
      .filter(([, { method }]) => method === "get")
      .map(([name, endpoint]) => [name, readOf(endpoint)]),
  ),
  measureReach({ state, skills, chief, one, someIds, groupAt }) {
    const { id, hospital_id } = one(state.lists);
    const steps = [groupAt(hospital_id)];
    const lists = [{ hospital_id, list_id: id, skill_ids: someIds(skills), steps }];
    return { as: chief, body: { lists } };
  },
};

const OPERATIONS = { ...WRITES, ...READS };

/** Signing in and reading a file touch no shift, so they are left to their own tests. */
export const endpointsLeftOut = Object.keys(endpoints).filter(
  (name) => !(name in OPERATIONS || name in authEndpoints || endpoints[name].upload),
);

/** Any other write has a weight of 1. */
const WEIGHTS = {
  requestShift: 10,
  confirmRequest: 10,
  editShift: 9,
  requestShifts: 5,
  releaseRequest: 5,
  approveVerification: 2,
  publishList: 4,
  publishPosting: 4,
  passList: 4,
  createPosting: 3,
  addShift: 3,
  editList: 3,
  acknowledgeChange: 3,
  resendClaims: 3,
  repostShift: 3,
  assignShift: 2,
  confirmRequests: 2,
  declineRequest: 2,
  withdrawRequest: 2,
  moveWave: 2,
  addMember: 2,
  editMe: 2,
};

export const seeds = fc.noBias(fc.nat());
export const readNames = fc.noBias(fc.constantFrom(...Object.keys(READS)));
export const writeNames = fc.noBias(
  fc.constantFrom(...Object.keys(WRITES).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name))),
);

/** Tried in turn when an operation has no record to act on yet. The last needs none. */
const GROUNDWORK = ["approveVerification", "requestShift", "publishPosting", "createPosting"];

export function randomCall(name, situation, [instead, ...others] = GROUNDWORK): Call {
  try {
    return { name, ...OPERATIONS[name](createChooser(situation)) };
  } catch (error) {
    if (error instanceof NothingToChoose) return randomCall(instead, situation, others);
    throw error;
  }
}
