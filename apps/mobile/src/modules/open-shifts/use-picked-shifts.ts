/** The shifts ticked on an invitation, and what came of requesting them. */

import { counted } from "@wardwave/core";
import { LIMITS, type OfferedShift, type ReplyOf } from "@wardwave/schemas";
import type { ButtonAction } from "@wardwave/ui";
import { confirm } from "@wardwave/ui";
import { useCallback, useState } from "react";
import { useWrite } from "../../data/use-write";
import { ALL_READS, showReplies } from "../offered-shifts/shift-cache";

export type RequestResult = ReplyOf<"requestShifts">["items"][number] & { shift: OfferedShift };

export interface Picking {
  /** Each as it was when it was ticked, so that a later edit is refused and not agreed to. */
  picked: ReadonlyMap<string, OfferedShift>;
  pick: (shift: OfferedShift, picked: boolean) => void;
  pickOnly: (shifts: readonly OfferedShift[]) => void;
  send: ButtonAction;
  results: RequestResult[];
  closeResults: () => void;
}

const NONE_PICKED = "Tick the shifts you can work";

function sendLabel(bookings: number, requests: number): string {
  if (bookings + requests === 0) return NONE_PICKED;
  if (bookings === 0) return `Request ${counted(requests, "shift")}`;
  return requests === 0
    ? `Book ${counted(bookings, "shift")} now`
    : `Book ${bookings} and request ${requests}`;
}

function countProblem(count: number): string | null {
  if (count === 0) return NONE_PICKED;
  return count > LIMITS.batchSize ? `At most ${LIMITS.batchSize} at a time` : null;
}

export function usePickedShifts(): Picking {
  const [picked, setPicked] = useState(new Map<string, OfferedShift>());
  const [results, setResults] = useState<RequestResult[]>([]);
  const write = useWrite("requestShifts", { refreshes: ALL_READS, onSuccess: show });

  const pick = useCallback((shift: OfferedShift, isPicked: boolean) => {
    setPicked((before) => {
      const after = new Map(before);
      if (isPicked) after.set(shift.id, shift);
      else after.delete(shift.id);
      return after;
    });
  }, []);

  const shifts = [...picked.values()].sort((one, other) =>
    one.starts_at.localeCompare(other.starts_at),
  );
  const bookings = shifts.filter(({ instant }) => instant).length;

  function show({ items }: ReplyOf<"requestShifts">): void {
    showReplies(items.flatMap(({ request }) => request ?? []));
    setResults(
      items.flatMap((item) => {
        const shift = item.request?.shift ?? picked.get(item.shift_id);
        return shift ? { ...item, shift } : [];
      }),
    );
    setPicked(new Map());
  }

  async function send(): Promise<void> {
    const agreed =
      bookings === 0 ||
      (await confirm({
        title: `Book ${counted(bookings, "shift")} now?`,
        message: "A booking is confirmed at once, and only the hospital can release you from it.",
        confirmLabel: "Book now",
      }));
    if (!agreed) return;
    const requests = shifts.map(({ id, version }) => ({ shift_id: id, version }));
    write.mutate({ body: { requests } });
  }

  return {
    picked,
    pick,
    pickOnly: (chosen) => setPicked(new Map(chosen.map((shift) => [shift.id, shift]))),
    send: {
      label: sendLabel(bookings, shifts.length - bookings),
      onPress: send,
      loading: write.isPending,
      disabledReason: write.disabledReason ?? countProblem(shifts.length),
    },
    results,
    closeResults: () => setResults([]),
  };
}
