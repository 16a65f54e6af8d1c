/** Every row of one sheet as it was understood, under the questions that the sheet raises. */

import { counted, type ImportCatalogue, type ImportRow, rowsLabel } from "@wardwave/core";
import type { ImportedShift, Worksheet } from "@wardwave/schemas";
import { Button, Chip, ChipRow, Column, confirm, EmptyState, Text } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { Page } from "../../components/page";
import { PageList } from "../../components/page-list";
import { ColumnsCard } from "./columns-card";
import { ImportQuestions } from "./import-questions";
import { ImportRowCard } from "./import-row-card";
import { MendRowSheet } from "./mend-row-sheet";
import { useImportReview } from "./use-import-review";

export interface SheetReviewProps {
  fileName: string;
  sheet: Worksheet;
  catalogue: ImportCatalogue;
  /** Fills in for a missing Hospital column. */
  hospitalId?: string;
  /** How many more shifts the list can hold. */
  room: number;
  onAdd: (shifts: ImportedShift[]) => void;
  onBack: () => void;
  children?: ReactNode;
}

function whyNotAdd(ready: number, room: number): string | null {
  if (ready === 0) return "No row is ready yet";
  return ready > room ? `This list has room for only ${counted(room, "more shift")}` : null;
}

export function SheetReview({
  fileName,
  sheet,
  catalogue,
  hospitalId,
  room,
  onAdd,
  onBack,
  children,
}: SheetReviewProps): ReactNode {
  const review = useImportReview(sheet, catalogue, hospitalId);
  const { rows, decide } = review;
  const [problemsFirst, setProblemsFirst] = useState(false);
  const [mending, setMending] = useState<ImportRow | null>(null);

  const ready = rows.flatMap(({ state, reading }) => (state === "ready" && reading.shift) || []);
  const problems = rows.filter(({ state }) => state === "problem");
  const leftOut = rows.length - ready.length - problems.length;
  const onlyProblems = problemsFirst && problems.length > 0;

  async function add(): Promise<void> {
    const question = {
      title: `Leave out ${counted(problems.length, "row")}?`,
      message: `${rowsLabel(problems.map(({ reading }) => reading.row))} could not be read, and will not be added.`,
      confirmLabel: `Add the other ${counted(ready.length, "shift")}`,
    };
    if (problems.length === 0 || (await confirm(question))) onAdd(ready);
  }

  async function leave(): Promise<void> {
    const question = {
      title: "Discard this import?",
      message: "The rows that you changed here have not been added.",
      confirmLabel: "Discard",
      danger: true,
    };
    if (!review.mended || (await confirm(question))) onBack();
  }

  const tally = [
    `${ready.length.toLocaleString("en")} of ${counted(rows.length, "row")} ready`,
    problems.length > 0 && `${problems.length} to fix`,
    leftOut > 0 && `${leftOut} left out`,
  ];
  const footer = (
    <Column>
      <Text variant="small" color="muted" role="status">
        {tally.filter(Boolean).join(" · ")}
      </Text>
      <Button
        label={ready.length > 0 ? `Add ${counted(ready.length, "shift")}` : "Add shifts"}
        onPress={add}
        disabledReason={whyNotAdd(ready.length, room)}
      />
    </Column>
  );
  const header = (
    <Column>
      {children}
      <ColumnsCard sheet={sheet} review={review} />
      {review.reading.lacking.length === 0 && (
        <ImportQuestions catalogue={catalogue} review={review} />
      )}
      {problems.length > 0 && problems.length < rows.length && (
        <ChipRow>
          <Chip label="All rows" selected={!onlyProblems} onPress={() => setProblemsFirst(false)} />
          <Chip
            label={`${problems.length} to fix`}
            selected={onlyProblems}
            onPress={() => setProblemsFirst(true)}
          />
        </ChipRow>
      )}
    </Column>
  );

  return (
    <Page back={leave} overline={fileName} title="Check the rows" footer={footer} scroll={false}>
      <PageList
        data={onlyProblems ? problems : rows}
        keyExtractor={({ reading }) => String(reading.row)}
        renderItem={({ item }) => <ImportRowCard {...item} onMend={setMending} onDecide={decide} />}
        ListHeaderComponent={header}
        empty={<EmptyState icon="table-off" title="There are no shifts under the headings." />}
      />
      {mending && (
        <MendRowSheet
          row={mending}
          onSave={(edited) => decide(mending.row, { edited, leftOut: false })}
          onClose={() => setMending(null)}
        />
      )}
    </Page>
  );
}
