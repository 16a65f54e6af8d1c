/** Adds a confirmed shift to the calendar, and later offers to update or remove its event. */

import { Button, type ButtonProps, Divider } from "@wardwave/ui";
import type { ReactNode } from "react";
import type { ShiftProps } from "../offered-shifts/shift-props";
import { type CalendarNeed, useCalendar } from "./use-calendar";

const LOOKS: Record<CalendarNeed, Pick<ButtonProps, "label" | "icon" | "variant">> = {
  add: { label: "Add to calendar", icon: "calendar-plus" },
  update: { label: "Update calendar", icon: "calendar-sync" },
  remove: { label: "Remove from calendar", icon: "calendar-remove", variant: "outlined" },
  nothing: { label: "Added to calendar", icon: "calendar-check", variant: "outlined" },
};

export interface CalendarButtonProps extends ShiftProps {
  grow?: boolean;
  /** Drawn as the last line of a card. */
  inCard?: boolean;
}

export function CalendarButton({ shift, standing, grow, inCard }: CalendarButtonProps): ReactNode {
  const calendar = useCalendar(shift);
  if (!calendar || standing === "worked" || standing === "over") return null;

  const { need, ...action } = calendar;
  if (!inCard) return <Button {...action} {...LOOKS[need]} grow={grow} />;
  return (
    <>
      <Divider />
      <Button {...action} {...LOOKS[need]} variant="text" compact hideReason />
    </>
  );
}
