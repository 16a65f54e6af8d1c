/** The write behind a task sheet: it says that it is done, and the sheet closes. */

import type { EndpointName, ReplyOf } from "@wardwave/schemas";
import { toast } from "@wardwave/ui";
import { useWrite, type Write } from "../../data/use-write";
import { COVER_READS } from "./cover-reads";

export function useTask<Name extends EndpointName>(
  name: Name,
  outcome: string | ((reply: ReplyOf<Name>) => string),
  onDone: () => void,
): Write<Name> {
  return useWrite(name, {
    refreshes: COVER_READS,
    quiet: true,
    onSuccess(reply) {
      toast.success(typeof outcome === "string" ? outcome : outcome(reply));
      onDone();
    },
  });
}
