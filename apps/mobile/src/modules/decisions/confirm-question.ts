/** Asks before a confirm that does more than book the people chosen. */

import { counted, peopleLabel } from "@wardwave/core";
import type { ReviewedRequest } from "@wardwave/schemas";
import { confirm } from "@wardwave/ui";

function declineSentence(declined: ReviewedRequest[]): string {
  const names = [...new Set(declined.map(({ user }) => user.name))];
  return `This takes the last slot and declines ${counted(declined.length, "other request")}: ${peopleLabel(names)}.`;
}

export async function mayDecline(whom: string, declined: ReviewedRequest[]): Promise<boolean> {
  if (declined.length === 0) return true;
  return confirm({
    title: `Confirm ${whom}?`,
    message: declineSentence(declined),
    confirmLabel: `Confirm and decline ${declined.length}`,
  });
}

export function hasAgreed(name: string, declined: ReviewedRequest[]): Promise<boolean> {
  const terms =
    "The times or rate changed after they asked. Confirm only if they have agreed to the new terms with you.";
  return confirm({
    title: `Has ${name} agreed?`,
    message: declined.length > 0 ? `${terms}\n\n${declineSentence(declined)}` : terms,
    confirmLabel: "They agreed: confirm",
  });
}
