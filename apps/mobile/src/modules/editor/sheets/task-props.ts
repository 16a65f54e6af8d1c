/** What each of the editor's sheets is given. */

import type { Draft } from "@wardwave/core";
import type { DraftSession } from "../saving/draft-session";

export interface TaskProps {
  session: DraftSession;
  draft: Draft;
  onClose: () => void;
}
