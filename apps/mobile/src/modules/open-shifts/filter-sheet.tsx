/** All of the feed's filters together. Each applies as it is chosen. */

import { Button, Chip, ChipRow, type Option, Row, SectionLabel, Sheet } from "@wardwave/ui";
import type { ReactNode } from "react";
import { DateField } from "../../platform/date-field";
import { ANY_DATE, type FilterProps, NO_FILTERS, useFilterOptions } from "./filter-options";

interface OneOfProps {
  label: string;
  options: Option[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function OneOf({ label, options, value, onChange }: OneOfProps): ReactNode {
  if (options.length === 0) return null;
  return (
    <>
      <SectionLabel label={label} />
      <ChipRow wrap>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value === value ? undefined : option.value)}
          />
        ))}
      </ChipRow>
    </>
  );
}

export interface FilterSheetProps extends FilterProps {
  open: boolean;
  onClose: () => void;
  /** How many shifts match, as "14 shifts". */
  count: string;
}

export function FilterSheet({ filters, onChange, count, ...sheet }: FilterSheetProps): ReactNode {
  const { hospitals, skills, dates } = useFilterOptions(filters);
  const { from = "", to = "" } = filters;
  return (
    <Sheet
      {...sheet}
      title="Filters"
      footer={
        <Row>
          <Button variant="outlined" label="Clear all" onPress={() => onChange(NO_FILTERS)} />
          <Button grow label={`Show ${count}`} onPress={sheet.onClose} />
        </Row>
      }
    >
      <OneOf
        label="Hospital"
        options={hospitals}
        value={filters.hospital}
        onChange={(hospital) => onChange({ hospital })}
      />
      <SectionLabel label="Dates" />
      <ChipRow wrap>
        {dates.map(({ label, chosen, ...range }) => (
          <Chip
            key={label}
            label={label}
            selected={chosen}
            onPress={() => onChange(chosen ? ANY_DATE : range)}
          />
        ))}
      </ChipRow>
      <Row align="flex-start">
        <DateField
          grow
          label="From"
          value={from}
          onChange={(date) => onChange({ from: date || undefined })}
        />
        <DateField
          grow
          label="To"
          value={to}
          min={filters.from}
          error={to && to < from ? "Choose a date on or after the first" : undefined}
          onChange={(date) => onChange({ to: date || undefined })}
        />
      </Row>
      <OneOf
        label="Skill"
        options={skills}
        value={filters.skill}
        onChange={(skill) => onChange({ skill })}
      />
    </Sheet>
  );
}
