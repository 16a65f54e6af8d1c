/** Keeps the newest live news of each shift, and lays it over records that were read before it. */

import type { ListChanged, ListStatus, OfferedShift, ShiftNews } from "@wardwave/schemas";

type Newest<Value> = Map<string, { seq: number; value: Value }>;

function keepNewest<Value>(newest: Newest<Value>, id: string, seq: number, value: Value): boolean {
  const isNewer = seq > (newest.get(id)?.seq ?? -1);
  if (isNewer) newest.set(id, { seq, value });
  return isNewer;
}

function heardSince<Value>(newest: Newest<Value>, id: string, seq: number): Value | undefined {
  const heard = newest.get(id);
  return heard && heard.seq > seq ? heard.value : undefined;
}

export class NewsLedger {
  private readonly shifts: Newest<ShiftNews> = new Map();
  private readonly lists: Newest<ListStatus> = new Map();

  /** Gives the shifts of the event that later news has not overtaken. */
  hear(event: ListChanged): ShiftNews[] {
    keepNewest(this.lists, event.list_id, event.seq, event.status);
    return event.shifts.filter((news) => keepNewest(this.shifts, news.id, event.seq, news));
  }

  /**
   * The same object when there is nothing to change. The version is never patched: it stands for
   * the terms in the record, and a request that names it must be refused once they are old.
   */
  patch(shift: OfferedShift): OfferedShift {
    const { list } = shift;
    const { slots, filled, status } = heardSince(this.shifts, shift.id, list.seq) ?? shift;
    const listStatus = heardSince(this.lists, list.id, list.seq) ?? list.status;
    const sameCounts = slots === shift.slots && filled === shift.filled && status === shift.status;
    return sameCounts && listStatus === list.status
      ? shift
      : { ...shift, slots, filled, status, list: { ...list, status: listStatus } };
  }

  /** The shift was edited after this record was read, which no patch can mend. */
  isOutdated(shift: OfferedShift): boolean {
    return (this.shifts.get(shift.id)?.value.version ?? 0) > shift.version;
  }

  clear(): void {
    this.shifts.clear();
    this.lists.clear();
  }
}
