/** Calls an endpoint that changes something. */

import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import type { CallOf } from "@wardwave/api";
import type { EndpointName, ReplyOf } from "@wardwave/schemas";
import { toast } from "@wardwave/ui";
import { send } from "./api";
import { refresh } from "./cache";
import { useOfflineReason } from "./connectivity";
import { errorText } from "./error-text";
import { useSession } from "./session";

export interface WriteOptions<Name extends EndpointName> {
  /** Also read again after a refusal, which often means that the screen was behind. */
  refreshes?: readonly EndpointName[];
  onSuccess?: (reply: ReplyOf<Name>, call: CallOf<Name>) => unknown;
  /** The caller shows a failure itself, so there is no toast. */
  quiet?: boolean;
}

export type Write<Name extends EndpointName> = UseMutationResult<
  ReplyOf<Name>,
  Error,
  CallOf<Name>
> & { disabledReason: string | null };

export function useWrite<Name extends EndpointName>(
  name: Name,
  { refreshes = [], onSuccess, quiet }: WriteOptions<Name> = {},
): Write<Name> {
  const { token } = useSession();
  // A reply can come after its sender has been signed out.
  const stillHere = (): boolean => useSession.getState().token === token;

  const mutation = useMutation({
    mutationKey: [name],
    mutationFn: (call: CallOf<Name>) => send(name, call),
    async onSuccess(reply, call) {
      if (!stillHere()) return;
      await onSuccess?.(reply, call);
      await refresh(...refreshes);
    },
    onError(error) {
      if (!stillHere()) return;
      if (!quiet) toast.error(errorText(error));
      void refresh(...refreshes);
    },
  });
  return { ...mutation, disabledReason: useOfflineReason() };
}
