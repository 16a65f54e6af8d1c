/** Steady work for a server that is about to be killed, noting each thing that it acknowledges. */

import { ApiError } from "@wardwave/api";
import { DAY, HOUR } from "@wardwave/core";
import { type Builders, clientFor } from "../../support/builders";
import { byId } from "../model/state";

export function createStories(build: Builders, { hospitals, skill, groups, admin, professionals }) {
  /** A table, a row's id, and a field that stays set from then on. */
  const acknowledged: [string, string, string][] = [];
  let started = 0;

  /** Two hospitals post in waves, and one shift is requested, confirmed, changed and released. */
  async function story(url: string) {
    const turn = started++;
    const manager = clientFor(url, admin.token);
    const shifts = [build.shift(skill, { starts_at: build.fromNow(3 * DAY + turn * 9 * HOUR) })];
    const { id, lists } = await manager.createPosting({
      body: {
        title: `Cover ${turn}`,
        deadline: build.fromNow(2 * DAY),
        lists: hospitals.map((hospital) => ({ hospital_id: hospital.id, shifts })),
      },
    });
    for (const list of lists) acknowledged.push(["shifts", list.shifts[0].id, "ward"]);

    const plans = lists.map((list, index) => ({ id: list.id, groups: [groups[index].id] }));
    await manager.publishPosting({ id, body: { lists: plans } });
    for (const list of lists) acknowledged.push(["lists", list.id, "published_at"]);

    await manager.editList({ id: lists[1].id, body: { wider_wave_at: build.fromNow(600) } }).then(
      () => acknowledged.push(["lists", lists[1].id, "opened_at"]),
      // On a slow machine that time has already passed.
      (error) => error.code === "invalid" || Promise.reject(error),
    );

    const shift_id = lists[0].shifts[0].id;
    const requests = [];
    for (const { token } of professionals.slice(0, 2)) {
      requests.push(await clientFor(url, token).requestShift({ body: { shift_id } }));
      acknowledged.push(["requests", requests.at(-1).id, "created_at"]);
    }
    await manager.confirmRequest({ id: requests[0].id });
    acknowledged.push(["requests", requests[0].id, "confirmed_at"]);
    await manager.editShift({ id: shift_id, body: { notes: "Use the side door" } });
    acknowledged.push(["shifts", shift_id, "notes"]);
    await manager.releaseRequest({ id: requests[0].id, body: { reason: "Ill", replace: true } });
    acknowledged.push(["requests", requests[0].id, "reason"]);
  }

  return {
    acknowledged,
    /** Resolves once the server stops answering. */
    async tellUntilKilled(url: string) {
      try {
        for (;;) await story(url);
      } catch (error) {
        const isCutOff = error instanceof ApiError && (error.status ?? 0) < 300;
        if (!isCutOff) throw error;
      }
    },
    lostFrom: (state) =>
      acknowledged.filter(([table, id, field]) => !byId(state[table], id)?.[field]),
  };
}
