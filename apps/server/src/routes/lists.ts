/** Writing, publishing and changing one hospital's list. */

import type { listEndpoints } from "@wardwave/schemas";
import { rehearse } from "../services/change/rehearse";
import { runChange } from "../services/change/run-change";
import { cancelList } from "../services/lists/cancel-list";
import { createList } from "../services/lists/drafts";
import { editList } from "../services/lists/edit-list";
import { publishList } from "../services/lists/publish";
import { readList } from "../services/views/lists";
import { dropWave, moveWave } from "../services/waves/steps";
import { changeThenRead } from "./change-then-read";
import { created, type Handlers } from "./handler";

const changeList = changeThenRead(readList);

export const listHandlers: Handlers<typeof listEndpoints> = {
  async createList({ context, caller, body }) {
    const { id, isNew } = await runChange(context, caller, (change) => createList(change, body));
    return created(await readList(context, caller, id), isNew);
  },
  editList: (call) => changeList(call, (change, id) => editList(change, id, call.body)),
  publishList: (call) => changeList(call, (change, id) => publishList(change, id, call.body)),
  cancelList: (call) => changeList(call, (change, id) => cancelList(change, id, call.body)),
  moveWave: (call) =>
    changeList(call, (change, id) => moveWave(change, id, call.params.step_id, call.body)),
  dropWave: (call) => changeList(call, (change, id) => dropWave(change, id, call.params.step_id)),
  rehearse: ({ context, caller, body }) => rehearse(context, caller, body),
};
