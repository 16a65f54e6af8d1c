/** The typed client, carrying the session's token. */

import { type Api, type CallOf, createApi } from "@wardwave/api";
import type { EndpointName, ReplyOf } from "@wardwave/schemas";
import { serverUrl } from "../platform/server-url";
import { noteServerReached } from "./connectivity";
import { isOutage } from "./error-text";
import { endSession, useSession } from "./session";

export const api: Api = createApi({
  baseUrl: serverUrl(),
  token: () => useSession.getState().token,
  onSettled(error, token) {
    noteServerReached(!error || !isOutage(error));
    // A late reply to the last person must not sign out the next.
    if (error?.code === "unauthenticated" && token === useSession.getState().token) endSession();
  },
});

/** For callers that have an endpoint's name in a variable. */
export function send<Name extends EndpointName>(
  name: Name,
  call: CallOf<Name>,
): Promise<ReplyOf<Name>> {
  return (api[name] as (call: CallOf<Name>) => Promise<ReplyOf<Name>>)(call);
}
