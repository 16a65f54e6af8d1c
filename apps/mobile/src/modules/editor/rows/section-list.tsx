/** Every hospital's section in one virtual list. A long list of several starts folded. */

import type { FlashListRef } from "@shopify/flash-list";
import {
  type DraftProblems,
  type DraftSection,
  type DraftWording,
  shiftsOfDraft,
  timesProblem,
  uncoveredWarning,
} from "@wardwave/core";
import { Button, EmptyState, SPACE } from "@wardwave/ui";
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useCallback,
  useMemo,
  useState,
} from "react";
import { StyleSheet } from "react-native";
import { PageBand } from "../../../components/page-layout";
import { useNow } from "../../../lib/use-now";
import type { ReachLookup } from "../../waves/use-reach";
import type { OpenTask } from "../editor-task";
import type { DraftSession } from "../saving/draft-session";
import { removeSection } from "../shift-edits";
import { CardSlice } from "./card-slice";
import { type EditorRow, editorRows } from "./editor-rows";
import { RowList } from "./row-list";
import { SectionHead } from "./section-head";
import { ShiftRow } from "./shift-row";

const FOLD_ABOVE = 60;

export type SectionListHandle = FlashListRef<EditorRow>;

export interface SectionListProps {
  ref: Ref<SectionListHandle>;
  session: DraftSession;
  sections: DraftSection[];
  problems: DraftProblems;
  wording: DraftWording;
  reachAt: ReachLookup;
  onOpen: OpenTask;
  header: ReactElement | null;
  footer: ReactElement | null;
}

const NO_HOSPITAL = (
  <EmptyState
    icon="hospital-building"
    title="Choose a hospital to add shifts"
    message="Or import a spreadsheet, or start from an earlier list."
  />
);

export function SectionList({
  ref,
  session,
  sections,
  problems,
  wording,
  reachAt,
  onOpen,
  header,
  footer,
}: SectionListProps): ReactNode {
  const now = useNow();
  const { paddingHorizontal } = use(PageBand);
  const [folds, setFolds] = useState<Record<string, boolean>>({});
  const alone = sections.length === 1;
  const rows = useMemo(() => {
    const long = shiftsOfDraft({ sections }).length > FOLD_ABOVE;
    return editorRows(
      sections,
      ({ hospital, shifts }) => !alone && shifts.length > 0 && (folds[hospital.id] ?? long),
    );
  }, [sections, folds, alone]);

  const fold = useCallback(
    (hospitalId: string, folded: boolean) => setFolds((all) => ({ ...all, [hospitalId]: folded })),
    [],
  );
  // The section being worked in stays open, however long the list grows.
  const open: OpenTask = useCallback(
    (task) => {
      if (task.kind === "shift" || task.kind === "copy") fold(task.hospital.id, false);
      onOpen(task);
    },
    [fold, onOpen],
  );
  const remove = useCallback((section: DraftSection) => removeSection(session, section), [session]);

  const renderRow = useCallback(
    ({ item: row }: { item: EditorRow }): ReactElement => {
      if (row.type === "head") {
        return (
          <SectionHead
            section={row.section}
            reach={reachAt(row.section.hospital.id)}
            problem={problems[row.section.id]}
            alone={alone}
            folded={row.folded}
            onFold={fold}
            onRemove={remove}
            onOpen={open}
          />
        );
      }
      const { hospital } = row;
      if (row.type === "foot") {
        return (
          <CardSlice last>
            <Button
              variant="text"
              icon="plus"
              label="Add shift"
              accessibilityLabel={alone ? undefined : `Add shift at ${hospital.name}`}
              onPress={() => open({ kind: "shift", hospital })}
            />
          </CardSlice>
        );
      }
      const { shift } = row;
      const skillName = wording.skill(shift.skill_id);
      const uncovered = reachAt(hospital.id)?.uncovered_skill_ids.includes(shift.skill_id);
      return (
        <ShiftRow
          hospital={hospital}
          shift={shift}
          skillName={skillName}
          problem={timesProblem(shift, now) ?? problems[shift.id]}
          warning={uncovered ? uncoveredWarning(hospital.name, skillName) : undefined}
          onOpen={open}
        />
      );
    },
    [reachAt, problems, alone, fold, remove, open, wording, now],
  );

  return (
    <RowList
      ref={ref}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[{ paddingHorizontal }, styles.content]}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListEmptyComponent={header ? null : NO_HOSPITAL}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.lg },
  header: { paddingBottom: SPACE.sm },
});
