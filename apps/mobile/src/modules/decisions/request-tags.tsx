/** A request's outcome and warnings, as tags. */

import { outcomeLabel, type RequestWarning } from "@wardwave/core";
import type { RequestStatus, ReviewedRequest } from "@wardwave/schemas";
import { Tag, type Tone } from "@wardwave/ui";
import type { ReactNode } from "react";

const TONES: Partial<Record<RequestStatus, Tone>> = { pending: "waiting", confirmed: "good" };

export interface OutcomeTagProps {
  request: ReviewedRequest;
}

export function OutcomeTag({ request }: OutcomeTagProps): ReactNode {
  return <Tag label={outcomeLabel(request)} tone={TONES[request.status]} />;
}

export function toneOfWarning({ serious }: RequestWarning): Tone {
  return serious ? "urgent" : "caution";
}
