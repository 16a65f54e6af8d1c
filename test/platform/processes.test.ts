/** Two `wardwave serve` processes on one PostgreSQL, by the real clock. */

import { SECOND } from "@wardwave/core";
import { describe, expect, onTestFinished, test } from "vitest";
import { clientFor, newAddress, refusalOf } from "../support/builders";
import { eventually } from "../support/eventually";
import { listenLive } from "../support/live-listener";
import { hasPostgres } from "../support/suites";
import { buildersFor, installationForTest } from "./program-checks";

async function startTwo() {
  const installation = await installationForTest("postgres");
  const servers = await Promise.all([installation.serve(), installation.serve()]);
  return { installation, urls: servers.map(({ url }) => url) };
}

async function screenOf(url, person) {
  const screen = await listenLive(url, person);
  onTestFinished(screen.close);
  return screen;
}

describe.runIf(hasPostgres)("with two processes", () => {
  test("a change through one reaches clients of the other, if they may hear it", async () => {
    const { installation, urls } = await startTwo();
    const build = await buildersFor(installation, urls[0]);
    const site = await build.site();
    const people = await Promise.all([1, 2, 3].map(() => site.professional()));
    const former = await build.admin([site.hospital]);
    const group = await site.group(people.slice(0, 2));
    const [invited, signedOut, uninvited, revoked, admin] = await Promise.all(
      [...people, former, site.admin].map((person) => screenOf(urls[1], person)),
    );

    await people[1].api.signOut();
    await eventually("the connection to end", () => signedOut.socket.disconnected);
    await expect(listenLive(urls[1], people[1])).rejects.toThrow("unauthenticated");
    const link = ["--email", former.email, "--hospital", site.hospital.id];
    await installation.operate("admin", "revoke", ...link);

    // This many shifts make an event that is too large for one NOTIFY.
    const list = await site.publish({ shifts: Array(150).fill({}) }, { groups: [group.id] });
    for (const screen of [invited, admin]) {
      const event = await screen.hears("list_changed", ({ status }) => status === "preferred");
      expect(event.list_id).toBe(list.id);
      expect(event.shifts).toHaveLength(150);
    }
    expect((await invited.hears("notification")).kind).toBe("invite");

    // A connection keeps its order, so anything sent to them would have come before this.
    for (const [person, screen] of [
      [people[2], uninvited],
      [former, revoked],
    ]) {
      screen.heard.refresh.length = 0;
      await person.api.editMe({ body: { name: "Renamed" } });
      await screen.hears("refresh");
    }
    for (const { heard } of [signedOut, uninvited, revoked]) {
      expect(heard).toMatchObject({ list_changed: [], notification: [] });
    }

    const wider_wave_at = build.fromNow(3 * SECOND);
    await site.admin.api.editList({ id: list.id, body: { wider_wave_at } });
    expect((await uninvited.hears("list_changed")).status).toBe("open");
    const { items } = await people[2].api.listNotifications();
    expect(items).toMatchObject([{ kind: "invite" }]);
    expect(items[0].created_at >= wider_wave_at).toBe(true);
  });

  test("sign-in limits hold for guesses made together through both", async () => {
    const { installation, urls } = await startTwo();
    const email = newAddress();
    const through = (turn) => clientFor(urls[turn % 2]);
    const guess = async (code, turn) =>
      (await refusalOf(through(turn).signUp({ body: { email, code } }))).code;
    async function newCode(turn) {
      await through(turn).requestCode({ body: { email } });
      return installation.inbox.nextCode(email);
    }

    for (const round of [1, 2, 3, 4]) {
      const code = await newCode(round);
      const wrong = code === "000000" ? "000001" : "000000";
      await Promise.all(Array(16).fill(wrong).map(guess));
      // Only five of the sixteen were judged, so the day's twenty last until the fourth code.
      expect(await guess(code, round)).toBe(round < 4 ? "bad_code" : "rate_limited");
    }
    expect(await guess(await newCode(5), 0)).toBe("rate_limited");
    for (const turn of [0, 1]) expect((await refusalOf(newCode(turn))).code).toBe("rate_limited");
  });
});
