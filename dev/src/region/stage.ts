/** The words that the stories are told in. Each acts through the API, as the app would. */

import { addDays, HOUR, instantsAt, iso, localDate, millis } from "@wardwave/core";
import type { NewPosting, NewShift, Plan, Posting } from "@wardwave/schemas";
import { HOSPITALS, PLACES, type Place, type SkillName } from "./places";
import type { Actor, Region } from "./populate";

/** Days from today and a time on the hospital's clock, or an instant. */
export type When = [day: number, time: string] | number;

export interface PlannedShift {
  id: string;
  place: Place;
  body: NewShift;
}

interface Heading extends Pick<NewPosting, "title" | "instant_booking"> {
  deadline: When;
}

/** Yields each moment that it waits for, so that stories can share one clock. */
export type Story = AsyncGenerator<number, void>;

const USUAL_RATE: Partial<Record<SkillName, string>> = {
  Anaesthetics: "£95/h",
  "Scrub nursing": "£42/h",
  "Intensive care": "£110/h",
  "Emergency medicine": "£90/h",
  Midwifery: "£45/h",
};

export class Stage {
  constructor(
    readonly region: Region,
    /** The real time, at which the stories end. */
    readonly now: number,
  ) {}

  /** The top of an hour near now. */
  hour(ahead: number): number {
    return (Math.round(this.now / HOUR) + ahead) * HOUR;
  }

  instant(when: When, place: Place = "northgate"): string {
    if (typeof when === "number") return iso(when);
    const date = addDays(localDate(this.now, HOSPITALS.northgate.timezone), when[0]);
    return String(instantsAt(date, when[1], HOSPITALS[place].timezone)[0]);
  }

  shift(
    [place, ward, skill]: readonly [Place, string, SkillName],
    start: When,
    hours: number,
    details: Partial<NewShift> = {},
  ): PlannedShift {
    const id = crypto.randomUUID();
    const starts_at = this.instant(start, place);
    const ends_at = iso(millis(starts_at) + hours * HOUR);
    const usual = { skill_id: this.region.skills[skill], slots: 1, rate_note: USUAL_RATE[skill] };
    return { id, place, body: { id, ward, starts_at, ends_at, ...usual, ...details } };
  }

  draft({ deadline, ...heading }: Heading, shifts: PlannedShift[]): Promise<Posting> {
    const lists = PLACES.map((place) => ({
      hospital_id: this.region.hospitals[place],
      shifts: shifts.filter((shift) => shift.place === place).map(({ body }) => body),
    })).filter((list) => list.shifts.length > 0);
    const body = { ...heading, deadline: this.instant(deadline), lists };
    return this.region.cast.helen.createPosting({ body });
  }

  async publish(
    heading: Heading,
    shifts: PlannedShift[],
    planAt: (place: Place) => Plan = () => ({ wide: true }),
  ): Promise<Posting> {
    const posting = await this.draft(heading, shifts);
    const lists = this.listsOf(posting).map(({ id, place }) => ({ id, ...planAt(place) }));
    return this.region.cast.helen.publishPosting({ id: posting.id, body: { lists } });
  }

  listsOf({ lists }: Posting): { id: string; place: Place }[] {
    return PLACES.flatMap((place) =>
      lists
        .filter((list) => list.hospital_id === this.region.hospitals[place])
        .map(({ id }) => ({ id, place })),
    );
  }

  readonly toBothGroups = (place: Place): Plan => ({
    groups: [this.region.core[place].id, this.region.regulars[place].id],
  });

  /** Gives the request's id. */
  async request(who: Actor, shift: PlannedShift, note?: string): Promise<string> {
    return (await who.requestShift({ body: { shift_id: shift.id, note } })).id;
  }

  /** They request the shifts, and are confirmed. */
  async book(who: Actor, ...shifts: PlannedShift[]): Promise<void> {
    const requests = shifts.map((shift) => ({ id: crypto.randomUUID(), shift_id: shift.id }));
    await who.requestShifts({ body: { requests } });
    const ids = requests.map(({ id }) => id);
    const { items } = await this.region.cast.helen.confirmRequests({ body: { ids } });
    const refusal = items.find(({ error }) => error)?.error;
    if (refusal) throw new Error(`A sample booking was refused: ${refusal.message}`);
  }
}
