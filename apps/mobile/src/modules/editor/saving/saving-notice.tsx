/** Says what another administrator did to the open draft, or that it could not be saved. */

import { counted, withNewIds } from "@wardwave/core";
import { Button, Notice, Row, toast } from "@wardwave/ui";
import type { ReactNode } from "react";
import { useOnline } from "../../../data/connectivity";
import { errorText } from "../../../data/error-text";
import { newId } from "../../../lib/new-id";
import { useEditorExits } from "../use-editor-exits";
import type { DraftSession, DraftState } from "./draft-session";
import { keepDraft } from "./kept-drafts";

export interface SavingNoticeProps {
  session: DraftSession;
  state: DraftState;
  onReview: () => void;
}

function EndedNotice({ session, state }: SavingNoticeProps): ReactNode {
  const exits = useEditorExits();
  const published = state.ended?.as === "published";

  async function keepAsNew(): Promise<void> {
    const draft = withNewIds(state.draft, newId);
    await keepDraft(draft.id, { draft, base: null, unsent: true });
    await session.discard();
    exits.toDraft(draft.id);
  }

  async function leave(): Promise<void> {
    await session.discard();
    if (published) exits.toPosting(state.draft.id);
    else exits.toLists();
  }

  return (
    <Notice
      tone="caution"
      title={published ? "This list has been published" : "This draft has been deleted"}
      message={published && state.unsent ? "Your latest edits are not in it." : undefined}
    >
      <Row wrap>
        <Button compact label={published ? "Open the list" : "Back to Lists"} onPress={leave} />
        {(state.unsent || !published) && (
          <Button
            compact
            variant="outlined"
            label="Keep as a new draft"
            onPress={() => keepAsNew().catch((error) => toast.error(errorText(error)))}
          />
        )}
      </Row>
    </Notice>
  );
}

export function SavingNotice(props: SavingNoticeProps): ReactNode {
  const { session, state, onReview } = props;
  const online = useOnline();
  if (state.ended) return !state.ended.here && <EndedNotice {...props} />;
  if (state.rival) {
    return (
      <Notice
        tone="caution"
        title="Someone else is editing this draft"
        message={`You both changed ${counted(state.rival.clashes.length, "thing")}. Your edits stay on this device until you choose.`}
        action={{ label: "Compare", onPress: onReview }}
      />
    );
  }
  if (state.merged) {
    return (
      <Notice
        tone="changed"
        message="Someone else edited this draft. Their changes are shown with yours."
        action={{ label: "Got it", onPress: () => session.acknowledgeMerge() }}
      />
    );
  }
  if (!online || !state.unsent || !state.failure) return null;
  return (
    <Notice
      tone="caution"
      title="Saved only on this device"
      message={errorText(state.failure)}
      action={{ label: "Try again", onPress: () => session.save() }}
    />
  );
}
