/** Picks the sheet of a file to review, once the names to match it against are known. */

import { findLayout, listed, sheetsWithShifts, sizeProblem } from "@wardwave/core";
import { EmptyState, Notice, Select } from "@wardwave/ui";
import { type ReactNode, useMemo, useState } from "react";
import { Page } from "../../components/page";
import { QueryState } from "../../components/query-state";
import { useSkills } from "../../data/catalogue";
import { useMe } from "../../data/me";
import type { ImportedFile } from "./import-source";
import { SheetReview, type SheetReviewProps } from "./sheet-review";

export interface ImportReviewProps
  extends Pick<SheetReviewProps, "hospitalId" | "room" | "onAdd" | "onBack"> {
  file: ImportedFile;
}

export function ImportReview({ file, ...review }: ImportReviewProps): ReactNode {
  const { hospitals } = useMe();
  const skills = useSkills();
  const catalogue = useMemo(
    () => skills.data && { hospitals, skills: skills.data },
    [hospitals, skills.data],
  );
  const withShifts = useMemo(() => sheetsWithShifts(file.sheets), [file]);
  const [sheetName, setSheetName] = useState((withShifts[0] ?? file.sheets[0])?.name ?? "");
  const sheet = file.sheets.find(({ name }) => name === sheetName);
  const tooLarge = sheet && sizeProblem(sheet, findLayout(sheet));
  const unread = withShifts.filter((each) => each !== sheet).map(({ name }) => `"${name}"`);

  const sheetChoice = file.sheets.length > 1 && (
    <>
      <Select
        label="Sheet"
        options={file.sheets.map(({ name }) => ({ value: name, label: name }))}
        value={sheetName}
        onChange={setSheetName}
      />
      {unread.length > 0 && (
        <Notice
          tone="caution"
          message={`There are also shifts on ${listed(unread)}. Import each sheet in turn.`}
        />
      )}
    </>
  );

  if (sheet && catalogue && !tooLarge) {
    return (
      <SheetReview key={sheetName} {...review} {...{ sheet, catalogue }} fileName={file.name}>
        {sheetChoice}
      </SheetReview>
    );
  }
  return (
    <Page back={review.onBack} overline={file.name} title="Check the rows">
      {sheetChoice}
      <QueryState query={skills}>
        {() => <EmptyState icon="table-large" tone="caution" title={tooLarge ?? ""} />}
      </QueryState>
    </Page>
  );
}
