import { once } from "node:events";
import { connect, createServer } from "node:net";
import { HOUR } from "@wardwave/core";
import { shiftLists } from "@wardwave/db";
import { createSmtpSender } from "@wardwave/server";
import { eq, sql } from "drizzle-orm";
import { describe, expect, onTestFinished, test } from "vitest";
import { startStandIn } from "../stand-in";
import { clientFor, newAddress } from "../support/builders";
import { eventually } from "../support/eventually";
import { listenLive } from "../support/live-listener";
import { postgresPrograms, startCluster } from "../support/postgres";
import { startSmtpInbox } from "../support/smtp-inbox";
import { hasPostgres } from "../support/suites";
import { startFleet } from "./harness/fleet";
import { send } from "./harness/send";
import { timeout } from "./harness/size";
import { whileStalled } from "./harness/stall";
import { brokenInvariants } from "./model/invariants";
import { readState } from "./model/state";

const titled = (start) => (mail) => mail.subject.startsWith(start);

/** A preferred list with one request waiting, and someone whom only the wider wave will reach. */
async function waitingRequest(build) {
  const site = await build.site();
  const [favourite, outsider] = [await site.professional(), await site.professional()];
  const groups = [(await site.group([favourite])).id];
  const list = await site.publish(
    { shifts: [{ slots: 2 }] },
    { groups, wider_wave_at: build.fromNow(HOUR) },
  );
  const { id } = await favourite.api.requestShift({ body: { shift_id: list.shifts[0].id } });
  return {
    ...site,
    favourite,
    outsider,
    list,
    confirm: { name: "confirmRequest", as: site.admin, id },
    widen: { name: "publishList", as: site.admin, id: list.id, body: { wide: true } },
    hospitals: [site.hospital],
    people: [site.admin, favourite, outsider],
  };
}

describe.runIf(hasPostgres)("a process that stops in the middle of its work", { timeout }, () => {
  test("killed with a wave written but not committed, it leaves no trace of it", async () => {
    const fleet = await startFleet(1);
    onTestFinished(fleet.remove);
    const scene = await waitingRequest(fleet);
    await fleet.allDelivered();
    const before = await readState(fleet.db, scene);

    for (const table of ["history", "deliveries"]) {
      const server = fleet.servers.pop() ?? (await fleet.serve());
      await fleet.db.transaction(async (tx) => {
        await tx.execute(sql`lock table ${sql.raw(table)} in exclusive mode`);
        const reply = send(server.url, scene.widen).catch(() => "cut off");
        const stuckWithInvites = sql`granted and relation = 'invites'::regclass
          and mode = 'RowExclusiveLock' and cardinality(pg_blocking_pids(pid)) > 0`;
        await eventually("the wave", () => fleet.db.$count(sql`pg_locks`, stuckWithInvites));
        await server.stop("SIGKILL");
        expect(await reply).toBe("cut off");
      });
      expect(await readState(fleet.db, scene), table).toEqual(before);
    }

    expect((await send((await fleet.serve()).url, scene.widen)).status).toBe(200);
    await fleet.inbox.next(scene.outsider.email, titled("Invitation"));
  });

  test("on SIGTERM it takes no new call, and finishes the call and the email in flight", async () => {
    const fleet = await startFleet(1);
    onTestFinished(fleet.remove);
    const [server] = fleet.servers;
    fleet.inbox.delayMs = 1000;
    const scene = await waitingRequest(fleet);
    await fleet.allOnTheirWay();
    const sending = (await readState(fleet.db, scene)).notifications.at(-1);

    const endings = [];
    await whileStalled(fleet.db, async (untilStuck) => {
      endings.push(send(server.url, scene.confirm));
      await untilStuck(1);
      endings.push(server.stop("SIGTERM"));
      await eventually("new calls to be refused", () =>
        fetch(`${server.url}/health`).then(
          () => false,
          () => true,
        ),
      );
    });

    expect(await Promise.all(endings)).toMatchObject([{ body: { status: "confirmed" } }, 0]);
    const { notifications, deliveries } = await readState(fleet.db, scene);
    expect(notifications).toContainEqual({ ...sending, email_state: "sent" });
    expect(deliveries.filter(({ leased_until }) => leased_until)).toEqual([]);
  });
});

describe.runIf(postgresPrograms())("PostgreSQL restarts under two running servers", () => {
  test("calls get 503, then timers, deliveries and live events recover", { timeout }, async () => {
    const cluster = await startCluster();
    onTestFinished(cluster.remove);
    const fleet = await startFleet(2, { DATABASE_URL: cluster.url });
    onTestFinished(fleet.remove);
    const [url, otherUrl] = fleet.urls;
    const health = () =>
      Promise.all(fleet.urls.map(async (at) => (await fetch(`${at}/health`)).status));

    for (const mode of ["fast", "immediate"]) {
      const scene = await waitingRequest(fleet);
      const live = await listenLive(otherUrl, scene.admin);
      onTestFinished(live.close);
      const firstConnection = live.socket.id;
      await fleet.allDelivered();

      // It goes down in the middle of a confirm, a wave's timer and an email.
      fleet.inbox.delayMs = 700;
      await scene.admin.api.editShift({ id: scene.list.shifts[0].id, body: { ward: "Theatre 9" } });
      await fleet.allOnTheirWay();
      const cutOff = [];
      const stalled = whileStalled(fleet.db, async (untilStuck) => {
        await fleet.db
          .update(shiftLists)
          .set({ wider_wave_at: sql`now()` })
          .where(eq(shiftLists.id, scene.list.id));
        cutOff.push(send(url, scene.confirm));
        await untilStuck(3);
        await cluster.halt(mode);
      });
      await expect(stalled).rejects.toThrow("Failed query");

      // More of them than there are connections, in case a failure keeps one.
      for (let count = 0; count < 12; count++) cutOff.push(send(url, scene.confirm));
      const [interrupted, ...later] = await Promise.all(cutOff);
      const message = "Something went wrong, try again";
      // In an orderly stop the stall can end first, which lets the confirm through.
      expect(mode === "fast" ? [200, 503] : [503]).toContain(interrupted.status);
      for (const { status, body } of later) {
        expect([status, body]).toEqual([503, { code: "server_error", message }]);
      }
      expect(await health()).toEqual([503, 503]);
      await fleet.inbox.next(scene.favourite.email, titled("Changed"));

      fleet.inbox.delayMs = 0;
      await cluster.start();
      await eventually("both to recover", async () => String(await health()) === "200,200");
      await fleet.inbox.next(scene.outsider.email, titled("Invitation"));
      // A new connection is what makes an app fetch what it missed.
      await eventually("a reconnect", () => live.socket.id && live.socket.id !== firstConnection);
      expect((await send(url, scene.confirm)).status).toBe(200);
      const renamed = await scene.admin.api.editList({ id: scene.list.id, body: { title: mode } });
      await live.hears("list_changed", ({ seq }) => seq === renamed.seq);

      await fleet.allDelivered();
      const subjects = fleet.inbox.to(scene.favourite.email).map(({ subject }) => subject);
      expect(subjects.map((subject) => subject.split(":")[0])).toEqual([
        "Invitation",
        "Changed",
        "Confirmed",
      ]);
      expect(brokenInvariants(await readState(fleet.db, scene))).toEqual({});
    }
  });
});

test("an SMTP server that hangs holds up no call and no other channel", async () => {
  const inbox = await startSmtpInbox();
  onTestFinished(inbox.stop);
  const unanswered = [];
  let hanging = true;
  const gateway = createServer((socket) => {
    socket.on("error", () => {});
    if (hanging) return unanswered.push(socket.resume());
    const onward = connect(Number(new URL(inbox.settings.SMTP_URL).port), "127.0.0.1");
    socket.pipe(onward.on("error", () => {})).pipe(socket);
  });
  await once(gateway.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void gateway.close());
  const server = await startStandIn({
    database: hasPostgres ? "postgres" : "embedded",
    settings: { RETRY_BASE_MS: 0 },
    senders: {
      email: createSmtpSender(`smtp://127.0.0.1:${gateway.address().port}`, "a@example.org", 20),
    },
  });
  onTestFinished(server.stop);

  // More hanging sends than the database has connections, in case a send holds one.
  const scene = await waitingRequest(server);
  await Promise.all(Array.from({ length: 25 }, () => scene.professional()));
  expect((await send(server.url, scene.widen)).status).toBe(200);
  await eventually("every send to hang", () => unanswered.length >= 20);
  expect((await send(server.url, scene.confirm)).status).toBe(200);
  await clientFor(server.url).requestCode({ body: { email: newAddress() } });
  await eventually("the SMS", () =>
    server.senders.sms.sentTo(scene.favourite).some(({ title }) => title.startsWith("Confirmed")),
  );
  expect(
    unanswered.filter(({ closed }) => closed),
    "no send has timed out yet",
  ).toEqual([]);

  hanging = false;
  for (const socket of unanswered) socket.destroy();
  await inbox.next(scene.favourite.email, titled("Confirmed"));
  await inbox.next(scene.outsider.email, titled("Invitation"));
});
