/** Posts what is left of a shift that started unfilled as urgent cover, in one tap. */

import { hoursLabel } from "@wardwave/core";
import { Button, type ButtonProps, toast } from "@wardwave/ui";
import type { ReactNode } from "react";
import { useWrite } from "../../data/use-write";
import { COVER_READS } from "./cover-reads";

export interface RepostButtonProps extends Pick<ButtonProps, "compact" | "hideReason" | "grow"> {
  shiftId: string;
}

export function RepostButton({ shiftId, ...look }: RepostButtonProps): ReactNode {
  const repost = useWrite("repostShift", {
    refreshes: COVER_READS,
    onSuccess: (rest) =>
      toast.success(`Posted ${hoursLabel(rest, rest.hospital.timezone)} as urgent cover`),
  });
  return (
    <Button
      {...look}
      label="Repost the rest"
      loading={repost.isPending}
      disabledReason={repost.disabledReason}
      onPress={() => repost.mutate({ id: shiftId })}
    />
  );
}
