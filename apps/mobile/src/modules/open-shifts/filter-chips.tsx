/** The feed's three filters, each one tap from its choices. */

import { Chip, ChipRow, FilterChip, useMenu } from "@wardwave/ui";
import type { ReactNode } from "react";
import { ANY_DATE, type FilterProps, rangeLabel, useFilterOptions } from "./filter-options";

export interface FilterChipsProps extends FilterProps {
  onChooseDates: () => void;
}

export function FilterChips({ filters, onChange, onChooseDates }: FilterChipsProps): ReactNode {
  const { hospitals, skills, dates } = useFilterOptions(filters);
  const range = dates.find(({ chosen }) => chosen)?.label ?? rangeLabel(filters);
  const { anchor, open, menu } = useMenu("Dates", [
    ...dates.map(({ label, chosen, from, to }) => ({
      label,
      checked: chosen,
      onPress: () => onChange({ from, to }),
    })),
    { label: "Choose dates", checked: false, onPress: onChooseDates },
  ]);

  return (
    <ChipRow>
      <FilterChip
        label="Hospital"
        allLabel="All hospitals"
        options={hospitals}
        value={filters.hospital}
        onChange={(hospital) => onChange({ hospital })}
      />
      <Chip
        ref={anchor}
        dropdown
        label={range ?? "Any date"}
        accessibilityLabel={`Dates: ${range ?? "Any date"}`}
        selected={Boolean(range)}
        onPress={open}
        onClear={range ? () => onChange(ANY_DATE) : undefined}
      />
      <FilterChip
        label="Skill"
        allLabel="All skills"
        options={skills}
        value={filters.skill}
        onChange={(skill) => onChange({ skill })}
      />
      {menu}
    </ChipRow>
  );
}
