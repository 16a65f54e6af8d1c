/** The shape of most writes: change the record in the path, then answer with it as it now is. */

import type { Caller } from "../services/caller";
import type { Act } from "../services/change/change";
import { runChange } from "../services/change/run-change";
import type { ServiceContext } from "../services/context";

interface RecordCall {
  context: ServiceContext;
  caller: Caller;
  params: { id: string };
}

type Service = (change: Act, id: string) => Promise<unknown>;

export function changeThenRead<Reply>(
  read: (context: ServiceContext, caller: Caller, id: string) => Promise<Reply>,
): (call: RecordCall, service: Service) => Promise<Reply> {
  return async ({ context, caller, params: { id } }, service) => {
    await runChange(context, caller, (change) => service(change, id));
    return read(context, caller, id);
  };
}
