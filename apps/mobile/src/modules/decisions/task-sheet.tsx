/** A sheet that makes one change: what it asks, any refusal, and its button. */

import { Button, Notice, Sheet, type SheetProps } from "@wardwave/ui";
import type { ReactNode } from "react";
import { useOfflineReason } from "../../data/connectivity";
import { errorText } from "../../data/error-text";

export interface TaskSheetProps extends Omit<SheetProps, "open" | "footer"> {
  write: { isPending: boolean; error: Error | null };
  submitLabel: string;
  onSubmit: () => void;
  danger?: boolean;
  disabledReason?: string | null;
  /** Stays in view above the button. */
  notice?: ReactNode;
}

export function TaskSheet({
  write,
  submitLabel,
  onSubmit,
  danger,
  disabledReason,
  notice,
  ...sheet
}: TaskSheetProps): ReactNode {
  const offline = useOfflineReason();
  const footer = (
    <>
      {write.error ? <Notice tone="urgent" message={errorText(write.error)} /> : notice}
      <Button
        label={submitLabel}
        danger={danger}
        loading={write.isPending}
        disabledReason={offline ?? disabledReason}
        onPress={onSubmit}
      />
    </>
  );
  return <Sheet open footer={footer} {...sheet} />;
}
