/** Says which columns and rows were passed over, and lets the administrator say which is which. */

import {
  COLUMN_ROLES,
  type ColumnRole,
  columnLabel,
  columnsNamedBy,
  counted,
  listed,
  ROWS_SEARCHED_FOR_HEADINGS,
  rowsLabel,
  withColumn,
} from "@wardwave/core";
import type { Worksheet } from "@wardwave/schemas";
import { Button, Card, Icon, ListRow, Select, Sheet } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import type { ImportReviewState } from "./use-import-review";

export interface ColumnsCardProps {
  sheet: Worksheet;
  review: ImportReviewState;
}

const IGNORED = "ignored";
const ROLE_OPTIONS = [
  { value: IGNORED, label: "Not imported" },
  ...COLUMN_ROLES.map((role) => ({ value: role, label: columnLabel(role) })),
];
const EXAMPLE_LENGTH = 48;

export function ColumnsCard({ sheet, review }: ColumnsCardProps): ReactNode {
  const [open, setOpen] = useState(false);
  const { columns, lacking, ignoredRows } = review.reading;
  const { layout } = review.choices;
  const ignored = columns.filter(({ role }) => !role).map(({ name }) => name);
  const passedOver = [
    ...ignored,
    ...(ignoredRows.length > 0 ? [rowsLabel(ignoredRows.map(({ row }) => row))] : []),
  ];
  const title =
    lacking.length > 0
      ? `Say which column holds ${listed(lacking.map(columnLabel))}`
      : `${counted(columns.length - ignored.length, "column")} matched`;

  const headingOptions = sheet.rows.slice(0, ROWS_SEARCHED_FOR_HEADINGS).map(({ row, cells }) => ({
    value: String(row),
    label: `Row ${row}: ${cells.filter(Boolean).join(", ").slice(0, EXAMPLE_LENGTH)}`,
  }));

  function moveHeadings(value: string): void {
    const headingRow = Number(value);
    const cells = sheet.rows.find(({ row }) => row === headingRow)?.cells ?? [];
    review.choose({ layout: { headingRow, columns: columnsNamedBy(cells) } });
  }

  function readAs(place: number, value: string): void {
    const role = value === IGNORED ? null : (value as ColumnRole);
    review.choose({ layout: withColumn(layout, place, role) });
  }

  return (
    <>
      <Card raised tone={lacking.length > 0 ? "caution" : undefined} onPress={() => setOpen(true)}>
        <ListRow
          icon="table-column"
          title={title}
          detail={passedOver.length > 0 ? `Not imported: ${passedOver.join(", ")}` : null}
          trailing={<Icon name="chevron-right" />}
        />
      </Card>
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Columns"
        subtitle="Say what each one holds."
        footer={<Button label="Done" onPress={() => setOpen(false)} />}
      >
        <Select
          label="Headings"
          options={[{ value: "0", label: "No row of headings" }, ...headingOptions]}
          value={String(layout.headingRow)}
          onChange={moveHeadings}
        />
        {columns.map(({ place, name, role, example }) => (
          <Select
            key={place}
            label={name.slice(0, EXAMPLE_LENGTH)}
            hint={example && `Such as: ${example.slice(0, EXAMPLE_LENGTH)}`}
            options={ROLE_OPTIONS}
            value={role ?? IGNORED}
            onChange={(value) => readAs(place, value)}
          />
        ))}
      </Sheet>
    </>
  );
}
