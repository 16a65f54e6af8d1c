/** Turns a batch of news into events for the sockets of this process that may hear them. */

import type { News } from "../services/change/news";
import type { ServiceContext } from "../services/context";
import { findListeners, type Listeners } from "./audience";
import { type LiveServer, sessionRoom } from "./sockets";

function unique<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

export async function broadcast(
  context: ServiceContext,
  io: LiveServer,
  batch: News[],
): Promise<void> {
  for (const id of batch.flatMap((news) => news.endedSessions ?? [])) {
    io.in(sessionRoom(id)).disconnectSockets(true);
  }
  const present = [...io.sockets.sockets.values()].map((socket) => socket.data);
  if (present.length === 0) return;

  const lists = batch.flatMap((news) => news.lists ?? []);
  const notifications = batch.flatMap((news) => news.notifications ?? []);
  const refreshes = batch
    .flatMap((news) => news.refresh ?? [])
    .map((news) => ({ ...news, subject: "user_id" in news ? news.user_id : news.hospital_id }));
  const forInvitees = lists.filter((list) => !list.adminsOnly);
  const named = new Set([
    ...notifications.map((news) => news.user_id),
    ...refreshes.map((news) => news.subject),
  ]);

  const found = await findListeners(context, unique(present.map((held) => held.sessionId)), {
    addressed: present.filter((held) => named.has(held.userId)).map((held) => held.sessionId),
    hospitalIds: unique(
      [...lists, ...refreshes].flatMap((news) => ("hospital_id" in news ? news.hospital_id : [])),
    ),
    listIds: unique(forInvitees.map((list) => list.list_id)),
    skillIds: unique(
      forInvitees.flatMap((list) => list.shifts).flatMap((shift) => shift.skill_ids),
    ),
  });
  const bySubject = new Map<string, Listeners[]>();
  for (const group of found) {
    bySubject.set(group.subject, [...(bySubject.get(group.subject) ?? []), group]);
  }
  const hearing = (subject: string): Listeners[] => bySubject.get(subject) ?? [];
  const to = (group: Listeners): ReturnType<LiveServer["to"]> =>
    io.to(group.session_ids.map(sessionRoom));

  for (const { hospital_id, adminsOnly, shifts, ...list } of lists) {
    const tell = (group: Listeners, shown: typeof shifts): void => {
      const figures = shown.map(({ skill_ids: _, ...shift }) => shift);
      to(group).emit("list_changed", { ...list, shifts: figures });
    };
    for (const admins of hearing(hospital_id)) tell(admins, shifts);
    for (const invitees of adminsOnly ? [] : hearing(list.list_id)) {
      const isTheirs = (skillId: string): boolean => invitees.skill_ids.includes(skillId);
      tell(
        invitees,
        shifts.filter((shift) => shift.skill_ids.some(isTheirs)),
      );
    }
  }
  for (const { id, kind, user_id } of notifications) {
    for (const owner of hearing(user_id)) to(owner).emit("notification", { id, kind });
  }
  for (const { subject, topic } of refreshes) {
    for (const group of hearing(subject)) to(group).emit("refresh", { topic });
  }
}
