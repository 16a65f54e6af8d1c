/** The editor's totals and buttons, under whatever stands in the way of publishing. */

import {
  counted,
  draftTotalsLabel,
  isBlankDraft,
  type LocatedProblem,
  locateProblems,
  shiftsOfDraft,
} from "@wardwave/core";
import { Button, Column, Notice, Row, Text, useIsWide } from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useOfflineReason } from "../../data/connectivity";
import type { DraftSession, DraftState } from "./saving/draft-session";
import { SavingNotice } from "./saving/saving-notice";
import { removeShifts } from "./shift-edits";
import type { Publishing } from "./use-publishing";

export interface EditorFooterProps {
  session: DraftSession;
  state: DraftState;
  publishing: Publishing;
  onMend: (problem: LocatedProblem) => void;
  onReview: () => void;
}

function RefusalNotice({ session, state, publishing, onMend }: EditorFooterProps): ReactNode {
  const located = locateProblems(state.draft, publishing.problems);
  const [first] = located;
  if (!first) return null;
  const refused = located.flatMap(({ section, shift }) =>
    section && shift ? { hospital: section.hospital, shift } : [],
  );
  return (
    <Notice
      tone="urgent"
      title={`Not published: ${counted(located.length, "thing")} to fix`}
      message={first.message}
    >
      <Row wrap>
        <Button
          compact
          variant="outlined"
          label={first.section ? "Fix it" : "Show me"}
          onPress={() => onMend(first)}
        />
        {refused.length > 1 && (
          <Button
            compact
            danger
            variant="text"
            label={`Remove ${counted(refused.length, "shift")}`}
            onPress={() => removeShifts(session, refused)}
          />
        )}
      </Row>
    </Notice>
  );
}

export function EditorFooter(props: EditorFooterProps): ReactNode {
  const { session, state, publishing, onReview } = props;
  const { draft, rival, ended } = state;
  const wide = useIsWide();
  const offline = useOfflineReason();
  const saving = <SavingNotice session={session} state={state} onReview={onReview} />;
  if (rival || (ended && !ended.here)) return saving;

  const empty = shiftsOfDraft(draft).length === 0;
  const firstStep =
    draft.sections.length > 0 ? "Add a shift to publish" : "Choose a hospital, then add its shifts";
  const blocked = offline ?? (empty ? firstStep : null);
  const Bar = wide ? Row : Column;
  return (
    <Column>
      {publishing.error ? <Notice tone="urgent" message={publishing.error} /> : saving}
      {Object.keys(publishing.problems).length > 0 && <RefusalNotice {...props} />}
      <Bar>
        <Text grow={wide} variant="small" color="muted" aria-live="polite">
          {[!empty && draftTotalsLabel(draft), blocked].filter(Boolean).join(" · ")}
        </Text>
        <Row style={wide && styles.deskButtons}>
          <Button
            grow
            hideReason
            variant="outlined"
            label="Save as draft"
            loading={publishing.busy === "save"}
            disabledReason={isBlankDraft(draft) ? "There is nothing to save yet" : null}
            onPress={() => publishing.run("save")}
          />
          <Button
            grow
            hideReason
            label="Publish"
            loading={publishing.busy === "publish"}
            disabledReason={blocked}
            onPress={() => publishing.run("publish")}
          />
        </Row>
      </Bar>
    </Column>
  );
}

const styles = StyleSheet.create({ deskButtons: { width: 380 } });
