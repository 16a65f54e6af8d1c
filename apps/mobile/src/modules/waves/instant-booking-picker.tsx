/** Who may book a list's shifts without waiting for a decision. */

import { INSTANT_BOOKING, type InstantBooking } from "@wardwave/schemas";
import { Column, Segmented, Text } from "@wardwave/ui";
import type { ReactNode } from "react";

const CHOICES: Record<InstantBooking, { label: string; effect: string }> = {
  off: { label: "Off", effect: "You confirm each request." },
  preferred: { label: "Preferred", effect: "People in the invited groups are confirmed at once." },
  everyone: { label: "Everyone", effect: "Anyone invited is confirmed at once." },
};

const OPTIONS = INSTANT_BOOKING.map((value) => ({ value, label: CHOICES[value].label }));

export interface InstantBookingPickerProps {
  value: InstantBooking;
  onChange: (value: InstantBooking) => void;
}

export function InstantBookingPicker({ value, onChange }: InstantBookingPickerProps): ReactNode {
  return (
    <Column>
      <Text variant="overline">Instant booking</Text>
      <Segmented label="Instant booking" options={OPTIONS} value={value} onChange={onChange} />
      <Text variant="small" color="muted">
        {CHOICES[value].effect}
      </Text>
    </Column>
  );
}
