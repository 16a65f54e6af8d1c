/** Verifying skills and admitting rights. */

import type { verificationEndpoints } from "@wardwave/schemas";
import { approveVerification, rejectVerification } from "../services/claims/verification";
import { listVerifications, readVerificationCard } from "../services/views/verifications";
import { changeThenRead } from "./change-then-read";
import type { Handlers } from "./handler";

const decide = changeThenRead(readVerificationCard);

export const verificationHandlers: Handlers<typeof verificationEndpoints> = {
  listVerifications: ({ context, caller, query }) => listVerifications(context, caller, query),
  approveVerification: (call) =>
    decide(call, (change, id) => approveVerification(change, id, call.body)),
  rejectVerification: (call) =>
    decide(call, (change, id) => rejectVerification(change, id, call.body)),
};
