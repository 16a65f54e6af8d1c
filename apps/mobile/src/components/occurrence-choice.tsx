/** Asks which is meant of a time that happens twice, on the night when the clocks go back. */

import type { Occurrence } from "@wardwave/core";
import { Column, Segmented, Text } from "@wardwave/ui";
import type { ReactNode } from "react";

export interface OccurrenceChoiceProps {
  time: string;
  value: Occurrence | undefined;
  onChange: (value: Occurrence) => void;
}

export function OccurrenceChoice({ time, value, onChange }: OccurrenceChoiceProps): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="small" color="caution">
        The clocks go back that night, so {time} happens twice. Which do you mean?
      </Text>
      <Segmented<Occurrence>
        label={`Which ${time}`}
        options={[
          { value: "first", label: `First ${time}` },
          { value: "second", label: `Second ${time}` },
        ]}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}
