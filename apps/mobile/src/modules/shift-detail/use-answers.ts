/** What a professional can say to one shift: request it, withdraw, or accept its new terms. */

import { ApiError } from "@wardwave/api";
import { millis } from "@wardwave/core";
import type { OfferedShift, OwnRequest } from "@wardwave/schemas";
import { type ButtonAction, confirm } from "@wardwave/ui";
import { errorText } from "../../data/error-text";
import { useWrite } from "../../data/use-write";
import { useNow } from "../../lib/use-now";
import { refusalText } from "../offered-shifts/refusal-text";
import { ALL_READS, showReplies } from "../offered-shifts/shift-cache";
import { keepNote, useNote } from "./unsent-notes";

export interface Answers {
  request: ButtonAction;
  withdraw: ButtonAction;
  acknowledge: ButtonAction;
  /** Why the last request failed. */
  refusal: { code: string; text: string } | null;
}

const SHOW_REPLY = {
  refreshes: ALL_READS,
  onSuccess: (reply: OwnRequest) => showReplies([reply]),
};

function refusalOf(error: Error): Answers["refusal"] {
  const code = error instanceof ApiError ? error.code : "server_error";
  return { code, text: refusalText({ code, message: errorText(error) }) };
}

export function useAnswers(shift: OfferedShift): Answers {
  const { version } = shift;
  const id = shift.my_request?.id ?? "";
  const hasClosed = millis(shift.list.deadline) <= useNow();
  const note = useNote(shift.id);

  const withdraw = useWrite("withdrawRequest", SHOW_REPLY);
  const acknowledge = useWrite("acknowledgeChange", SHOW_REPLY);
  const request = useWrite("requestShift", {
    refreshes: ALL_READS,
    quiet: true,
    onSuccess(reply) {
      showReplies([reply]);
      keepNote(shift.id, undefined);
    },
  });
  const { error, disabledReason } = request;

  // Withdraw takes the place of Request shift, so a double tap must not undo the request.
  async function askToWithdraw(): Promise<void> {
    const agreed = await confirm({
      title: "Withdraw your request?",
      message: hasClosed
        ? "Requests have closed, so you won't be able to request this shift again."
        : "You can request this shift again while it is open.",
      confirmLabel: "Withdraw request",
      cancelLabel: "Keep it",
    });
    if (agreed) withdraw.mutate({ id });
  }

  return {
    request: {
      label: shift.instant ? "Book now" : "Request shift",
      onPress: () => request.mutate({ body: { shift_id: shift.id, version, note } }),
      loading: request.isPending,
      disabledReason,
    },
    withdraw: {
      label: "Withdraw",
      onPress: askToWithdraw,
      loading: withdraw.isPending,
      disabledReason,
    },
    acknowledge: {
      label: "Acknowledge change",
      onPress: () => acknowledge.mutate({ id, body: { version } }),
      loading: acknowledge.isPending,
      disabledReason,
    },
    refusal: error && refusalOf(error),
  };
}
