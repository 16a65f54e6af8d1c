/** Lists for several hospitals at once, and urgent cover. */

import type { postingEndpoints } from "@wardwave/schemas";
import { runChange } from "../services/change/run-change";
import { cancelPosting } from "../services/lists/cancel-list";
import { createPosting, deleteDraft, saveDraft } from "../services/lists/drafts";
import { editPosting } from "../services/lists/edit-list";
import { publishPosting } from "../services/lists/publish";
import { postUrgentCover } from "../services/lists/urgent-cover";
import { readUrgentOptions } from "../services/lists/urgent-options";
import { readPosting } from "../services/views/postings";
import { changeThenRead } from "./change-then-read";
import { created, type Handlers } from "./handler";

const changePosting = changeThenRead(readPosting);

export const postingHandlers: Handlers<typeof postingEndpoints> = {
  async createPosting({ context, caller, body }) {
    const { id, isNew } = await runChange(context, caller, (change) => createPosting(change, body));
    return created(await readPosting(context, caller, id), isNew);
  },
  saveDraft: (call) => changePosting(call, (change, id) => saveDraft(change, id, call.body)),
  deleteDraft: ({ context, caller, params }) =>
    runChange(context, caller, (change) => deleteDraft(change, params.id)),
  editPosting: (call) => changePosting(call, (change, id) => editPosting(change, id, call.body)),
  publishPosting: (call) =>
    changePosting(call, (change, id) => publishPosting(change, id, call.body)),
  cancelPosting: (call) =>
    changePosting(call, (change, id) => cancelPosting(change, id, call.body)),
  getUrgentOptions: ({ context, caller }) => readUrgentOptions(context, caller),
  async postUrgentCover({ context, caller, body }) {
    const { id, isNew } = await runChange(context, caller, (change) =>
      postUrgentCover(change, body),
    );
    return created(await readPosting(context, caller, id), isNew);
  },
};
