/** Preferred groups. */

import type { groupEndpoints } from "@wardwave/schemas";
import { runChange } from "../services/change/run-change";
import { addMember, createGroup, deleteGroup, removeMember, renameGroup } from "../services/groups";
import { listGroups, readGroup } from "../services/views/groups";
import { changeThenRead } from "./change-then-read";
import { created, type Handlers } from "./handler";

const changeGroup = changeThenRead(readGroup);

export const groupHandlers: Handlers<typeof groupEndpoints> = {
  listGroups: ({ context, caller, query }) => listGroups(context, caller, query),
  async createGroup({ context, caller, body }) {
    const { id, isNew } = await runChange(context, caller, (change) => createGroup(change, body));
    return created(await readGroup(context, caller, id), isNew);
  },
  getGroup: ({ context, caller, params }) => readGroup(context, caller, params.id),
  renameGroup: (call) => changeGroup(call, (change, id) => renameGroup(change, id, call.body.name)),
  async deleteGroup({ context, caller, params }) {
    const group = await readGroup(context, caller, params.id);
    await runChange(context, caller, (change) => deleteGroup(change, params.id));
    return group;
  },
  addMember: (call) =>
    changeGroup(call, (change, id) => addMember(change, id, call.params.user_id)),
  removeMember: (call) =>
    changeGroup(call, (change, id) => removeMember(change, id, call.params.user_id)),
};
