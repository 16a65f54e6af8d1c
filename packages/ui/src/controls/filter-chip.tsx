/** A chip that narrows a list to one option, chosen from a menu. */

import type { ReactNode } from "react";
import { useMenu } from "../overlays/menu";
import { Chip } from "./chip";
import type { Option } from "./option";

export interface FilterChipProps<Value> {
  /** What is being chosen, such as "Hospital". */
  label: string;
  /** The choice that filters nothing, such as "All hospitals". */
  allLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const shown = options.find((option) => option.value === value)?.label ?? allLabel;
  const { anchor, open, menu } = useMenu(
    label,
    [{ value: undefined, label: allLabel }, ...options].map((option) => ({
      label: option.label,
      checked: option.value === value,
      onPress: () => onChange(option.value),
    })),
  );
  return (
    <>
      <Chip
        ref={anchor}
        dropdown
        label={shown}
        accessibilityLabel={`${label}: ${shown}`}
        selected={value !== undefined}
        onPress={open}
      />
      {menu}
    </>
  );
}
