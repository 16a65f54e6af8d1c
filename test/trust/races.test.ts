import { HOUR } from "@wardwave/core";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { hasPostgres } from "../support/suites";
import { startFleet } from "./harness/fleet";
import { send } from "./harness/send";
import { isLong, seed, timeout } from "./harness/size";
import { whileStalled } from "./harness/stall";
import { selectNotificationsRequiringEmail } from "./model/expected-emails";
import { brokenInvariants, mismatches } from "./model/invariants";
import { readState, where } from "./model/state";
import { createContest } from "./traffic/contest";
import { sendMixedCalls } from "./traffic/mixed-calls";
import { createRegion } from "./traffic/region";

/** Two calls, then what the later one gets when they come in that order, and in the other. */
const RACES = [
  ["confirm", "confirm", "ok", "ok"],
  ["confirm", "confirmRival", "full", "full"],
  ["confirm", "assignRival", "full", "full"],
  ["confirm", "confirmElsewhere", "overlap", "overlap"],
  ["confirm", "withdraw", "not_pending", "not_pending"],
  ["confirm", "decline", "not_pending", "not_pending"],
  ["confirm", "cancelShift", "ok", "not_pending"],
  ["confirm", "cancelList", "ok", "not_pending"],
  ["confirm", "releaseColleague", "ok", "ok"],
  ["confirm", "lowerSlots", "below_filled", "full"],
  ["confirm", "moveTimes", "ok", "unacknowledged"],
  ["confirm", "moveOtherShiftOver", "overlap", "overlap"],
  ["confirm", "takeRightBack", "ok", "not_pending"],
  ["confirm", "takeSkillBackElsewhere", "ok", "not_pending"],
  ["confirm", "changeRegistration", "ok", "not_pending"],
  ["confirm", "request", "full", "ok"],
  ["request", "cancelShift", "ok", "not_open"],
  ["releaseColleague", "releaseColleague", "ok", "ok"],
  ["request", "request", "ok", "ok"],
  ["publishWide", "publishWide", "ok", "ok"],
  ["publishWide", "verifyRight", "ok", "ok"],
  ["publishWide", "verifySkillElsewhere", "ok", "ok"],
  ["publishToGroup", "joinGroup", "ok", "ok"],
].flatMap(([one, other, forwards, backwards]) => [
  [one, other, forwards],
  ...(one === other ? [] : [[other, one, backwards]]),
]);

/** Each timer's column, and the kind and number of the notifications that it sends. */
const TIMERS = [
  ["a later group's wave", "wave_steps.due_at", "invite", 1],
  ["the wider wave", "shift_lists.wider_wave_at", "invite", 2],
  ["the invitees' reminder", "invites.remind_at", "reminder", 1],
  ["the administrator's reminder", "shift_lists.remind_at", "reminder", 1],
  ["a confirmed shift's reminder", "shift_requests.remind_at", "reminder", 1],
  ["a shift's start", "shifts.starts_at", "declined", 1],
];

describe.runIf(hasPostgres)("three processes on one PostgreSQL", () => {
  let fleet: Awaited<ReturnType<typeof startFleet>>;
  beforeAll(async () => {
    fleet = await startFleet(3);
  });
  afterAll(() => fleet?.remove());

  test.each(RACES)("%s is about to commit when %s arrives: %s", async (first, second, outcome) => {
    const contest = await createContest(fleet);
    const calls = [await contest.call(first), await contest.call(second)];
    const replies = [];
    await whileStalled(fleet.db, async (untilStuck) => {
      for (const call of calls) {
        replies.push(send(fleet.urls[replies.length + 1], call));
        await untilStuck(replies.length);
      }
    });
    expect((await Promise.all(replies)).map((reply) => reply.outcome)).toEqual(["ok", outcome]);
    expect(brokenInvariants(await readState(fleet.db, contest))).toEqual({});
  });

  test("of twenty confirms at once for one slot, one succeeds", async () => {
    const site = await fleet.site();
    const people = await Promise.all(Array.from({ length: 20 }, () => site.professional()));
    const body = { shift_id: (await site.publish()).shifts[0].id };
    const requests = await Promise.all(people.map(({ api }) => api.requestShift({ body })));
    const replies = await Promise.all(
      requests.map(({ id }, index) =>
        send(fleet.urls[index % 3], { name: "confirmRequest", as: site.admin, id }),
      ),
    );
    expect(replies.map(({ outcome }) => outcome).sort()).toEqual([...Array(19).fill("full"), "ok"]);
    const scope = { hospitals: [site.hospital], people: [site.admin, ...people] };
    expect(brokenInvariants(await readState(fleet.db, scope))).toEqual({});
  });

  test.each(TIMERS)("three schedulers run %s once", async (_timer, column, kind, count) => {
    const site = await fleet.site();
    const people = await Promise.all(Array.from({ length: 5 }, () => site.professional()));
    const [booked, waiting, silent, later] = people;
    const list = await site.publish(
      { shifts: [{ slots: 2 }] },
      {
        groups: [(await site.group([booked, waiting, silent])).id],
        later: [{ groups: [(await site.group([later])).id], at: fleet.fromNow(HOUR) }],
      },
    );
    await site.admin.api.assignShift({ id: list.shifts[0].id, body: { user_id: booked.id } });
    await waiting.api.requestShift({ body: { shift_id: list.shifts[0].id } });
    const scope = { hospitals: [site.hospital], people: [site.admin, ...people] };
    const before = await readState(fleet.db, scope);

    const [table, field] = column.split(".");
    const key = table === "shift_lists" ? "id" : "list_id";
    await whileStalled(fleet.db, async (untilStuck) => {
      await fleet.db.execute(
        sql`update ${sql.raw(table)} set ${sql.raw(field)} = now() where ${sql.raw(key)} = ${list.id}`,
      );
      await untilStuck(3);
    });

    const after = await readState(fleet.db, scope);
    const sent = after.notifications.slice(before.notifications.length);
    expect(where(sent, { kind })).toHaveLength(count);
    expect(brokenInvariants(after)).toEqual({});
  });

  const [rounds, callsEach] = isLong ? [20, 500] : [1, 300];
  test(`${rounds * callsEach} mixed calls break nothing (seed ${seed})`, { timeout }, async () => {
    const outcomes = {};
    let supersededCount = 0;
    for (let round = 0; round < rounds; round++) {
      const region = await createRegion(fleet);
      const replies = await sendMixedCalls(fleet, region, callsEach, seed + round);
      expect(fleet.errorsLogged()).toEqual([]);
      expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
      for (const { outcome } of replies) outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;

      // With its lists cancelled, no timer adds to the mail while it is counted.
      for (const { id } of (await readState(fleet.db, region)).lists) {
        await region.chief.api.cancelList({ id });
      }
      await fleet.allDelivered();
      const state = await readState(fleet.db, region);
      expect(brokenInvariants(state)).toEqual({});
      const expectedEmails = selectNotificationsRequiringEmail(state);
      supersededCount += state.notifications.length - expectedEmails.length;
      for (const { id, email } of region.people) {
        const subjects = fleet.inbox.to(email).map(({ subject }) => [subject]);
        const titles = where(expectedEmails, { user_id: id }).map(({ title }) => [title]);
        expect(mismatches(subjects, titles), "each notification is emailed once").toEqual([]);
      }
    }
    expect(outcomes.ok).toBeGreaterThan((rounds * callsEach) / 3);
    // A deadlock is retried, so only PostgreSQL's own count shows locks taken out of order.
    const deadlocked = sql`datname = current_database() and deadlocks > 0`;
    expect(await fleet.db.$count(sql`pg_stat_database`, deadlocked), "deadlocks").toBe(0);
    if (isLong) console.info({ outcomes, emails: fleet.inbox.mails.length, supersededCount });
  });
});
