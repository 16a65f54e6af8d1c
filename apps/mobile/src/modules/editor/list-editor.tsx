/** The List editor: a heading, then a section for each hospital. On a desk they sit side by side. */

import { CommonActions, useNavigation } from "@react-navigation/native";
import { draftShiftOf, isBlankDraft, reachQuestionOf, shiftsOfDraft } from "@wardwave/core";
import { LIMITS } from "@wardwave/schemas";
import { Button, Column, Menu, Row, SPACE, toast, useIsWide } from "@wardwave/ui";
import { type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Page } from "../../components/page";
import { useOfflineReason } from "../../data/connectivity";
import { useMe } from "../../data/me";
import { newId } from "../../lib/new-id";
import { ImportShifts } from "../spreadsheets/import-shifts";
import { useReach } from "../waves/use-reach";
import { DraftHeading, DraftOptions } from "./draft-fields";
import { EditorFooter } from "./editor-footer";
import { type EditorTask, taskToMend } from "./editor-task";
import { SectionList, type SectionListHandle } from "./rows/section-list";
import type { DraftStart } from "./saving/draft-session";
import { saveLabel } from "./saving/save-label";
import { useDraftSession } from "./saving/use-draft-session";
import { TaskSheet } from "./sheets/task-sheet";
import { addShifts, UNDO_TOAST } from "./shift-edits";
import { useDraftWording } from "./use-draft-wording";
import { usePublishing } from "./use-publishing";

export interface ListEditorProps {
  start: DraftStart;
  /** An earlier posting to offer as the starting point. */
  copyOf?: string;
}

export function ListEditor({ start, copyOf }: ListEditorProps): ReactNode {
  const navigation = useNavigation();
  const wide = useIsWide();
  const offline = useOfflineReason();
  const { hospitals } = useMe();
  const wording = useDraftWording();
  const session = useDraftSession(start, wording);
  const state = useStore(session.store);
  const { draft } = state;
  const { sections } = draft;
  const publishing = usePublishing(session, draft, wording);
  const { problems } = publishing;
  const reachAt = useReach(useMemo(() => sections.map(reachQuestionOf), [sections]));
  const list = useRef<SectionListHandle>(null);
  const [task, setTask] = useState<EditorTask | null>(
    copyOf ? { kind: "earlier", postingId: copyOf } : null,
  );
  const close = (): void => setTask(null);

  // Once there is something to come back to, the address names it, so a reload finds it.
  const exists = state.base !== null || !isBlankDraft(draft);
  useEffect(() => {
    if (!exists) return;
    navigation.dispatch(CommonActions.setParams({ postingId: draft.id, copyOf: undefined }));
  }, [navigation, exists, draft.id]);
  useEffect(() => () => void toast.dismiss(UNDO_TOAST), []);

  if (task?.kind === "import") {
    return (
      <ImportShifts
        hospitalId={sections.length === 1 ? sections[0]?.hospital.id : undefined}
        room={LIMITS.shiftsPerPosting - shiftsOfDraft(draft).length}
        onClose={close}
        onAdd={(rows) => {
          const placed = rows.flatMap((row) => {
            const hospital = hospitals.find(({ id }) => id === row.hospital_id);
            return hospital ? { hospital, shift: draftShiftOf(newId(), row) } : [];
          });
          addShifts(session, placed);
          close();
        }}
      />
    );
  }

  const heading = <DraftHeading session={session} draft={draft} problems={problems} />;
  const options = <DraftOptions session={session} draft={draft} onOpen={setTask} />;

  return (
    <Page
      back
      scroll={false}
      width={wide ? "full" : "readable"}
      overline={saveLabel(state, offline !== null)}
      title={start.base ? "Edit list" : "New list"}
      actions={
        <>
          <Button
            compact
            variant="text"
            icon="file-table-outline"
            label="Import"
            onPress={() => setTask({ kind: "import" })}
          />
          {exists && (
            <Menu
              label="More actions"
              items={[
                {
                  label: "Delete draft",
                  icon: "trash-can-outline",
                  danger: true,
                  disabledReason: state.base && offline,
                  onPress: publishing.deleteDraft,
                },
              ]}
            />
          )}
        </>
      }
      footer={
        <EditorFooter
          session={session}
          state={state}
          publishing={publishing}
          onReview={() => setTask({ kind: "clashes" })}
          onMend={(problem) => {
            const mending = taskToMend(problem);
            if (mending) setTask(mending);
            else list.current?.scrollToOffset({ offset: 0 });
          }}
        />
      }
    >
      <Row grow gap="none" align="stretch">
        {wide && (
          <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
            {heading}
            {options}
          </ScrollView>
        )}
        <Column grow>
          <SectionList
            ref={list}
            session={session}
            sections={sections}
            problems={problems}
            wording={wording}
            reachAt={reachAt}
            onOpen={setTask}
            header={wide ? null : heading}
            footer={wide ? null : options}
          />
        </Column>
      </Row>
      {task && <TaskSheet task={task} session={session} draft={draft} onClose={close} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  side: { width: 380, flexGrow: 0, flexShrink: 0 },
  sideContent: { gap: SPACE.sm, paddingLeft: SPACE.lg, paddingBottom: SPACE.lg },
});
