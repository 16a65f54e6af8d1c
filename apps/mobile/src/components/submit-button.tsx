/** A form's button, under any refusal that belongs to no one field. */

import { Button, type ButtonProps, Notice } from "@wardwave/ui";
import type { ReactNode } from "react";
import type { Submit } from "../lib/use-submit";

export type SubmitButtonProps = ButtonProps & Submit;

export function SubmitButton({ refusal, ...button }: SubmitButtonProps): ReactNode {
  return (
    <>
      {refusal ? <Notice tone="urgent" message={refusal} /> : null}
      <Button {...button} />
    </>
  );
}
