/** What the administrator has chosen about a sheet, and the rows that follow from it. */

import {
  findLayout,
  type ImportCatalogue,
  type ImportChoices,
  type ReviewedRow,
  type RowDecision,
  readWorksheet,
  reviewRows,
  type WorksheetReading,
} from "@wardwave/core";
import type { Worksheet } from "@wardwave/schemas";
import { useCallback, useMemo, useState } from "react";

export interface ImportReviewState {
  choices: ImportChoices;
  choose: (changes: Partial<ImportChoices>) => void;
  decide: (row: number, decision: RowDecision) => void;
  reading: WorksheetReading;
  rows: ReviewedRow[];
  /** Whether leaving would lose rows that were mended by hand. */
  mended: boolean;
}

export function useImportReview(
  sheet: Worksheet,
  catalogue: ImportCatalogue,
  hospitalId?: string,
): ImportReviewState {
  const [choices, setChoices] = useState<ImportChoices>(() => ({
    layout: findLayout(sheet),
    matches: { hospital: hospitalId },
  }));
  const [decisions, setDecisions] = useState<Record<number, RowDecision>>({});

  const reading = useMemo(
    () => readWorksheet(sheet, catalogue, choices),
    [sheet, catalogue, choices],
  );
  const rows = useMemo(
    () => reviewRows(reading.rows, decisions, catalogue),
    [reading, decisions, catalogue],
  );
  const decide = useCallback((row: number, decision: RowDecision): void => {
    setDecisions((made) => ({ ...made, [row]: { ...made[row], ...decision } }));
  }, []);

  return {
    choices,
    choose: (changes) => setChoices((made) => ({ ...made, ...changes })),
    decide,
    reading,
    rows,
    mended: rows.some(({ edited }) => edited),
  };
}
