/** Work that is being filled as the demo starts. */

import { DAY, HOUR, MINUTE } from "@wardwave/core";
import { POSTS } from "./posts";
import type { Stage, Story } from "./stage";

/** Three hospitals on a ladder of waves, whose last step is still to come. */
export async function* theatres(stage: Stage): Story {
  const { core, regulars } = stage.region;
  const { helen, amara, tomas, mei, priya, siobhan, owen } = stage.region.cast;
  const notes = "Six short cases. The team brief is at 07:50.";
  const morning = stage.shift(POSTS.daySurgery, [4, "08:00"], 5, { slots: 2, notes });
  const scrub = stage.shift(POSTS.scrub, [5, "08:00"], 8, { slots: 2 });
  const general = stage.shift(POSTS.general, [5, "08:00"], 8, { slots: 2 });
  const scopes = stage.shift(POSTS.endoscopy, [6, "13:00"], 5);
  const sections = stage.shift(POSTS.obstetric, [6, "08:00"], 10, {
    slots: 2,
    rate_note: "£100/h",
  });

  yield stage.hour(-3);
  const posting = await stage.publish(
    { title: "Theatres, next week", deadline: [3, "18:00"] },
    [morning, scrub, general, scopes, sections],
    (place) => ({
      groups: [core[place].id],
      later: [{ groups: [regulars[place].id], at: stage.instant(stage.hour(-2)) }],
      wider_wave_at: stage.instant(stage.hour(2)),
    }),
  );
  yield stage.hour(-3) + 20 * MINUTE;
  await stage.book(amara, morning);
  await stage.book(priya, scrub);
  await stage.book(tomas, scopes);
  await owen.withdrawRequest({ id: await stage.request(owen, general) });
  await helen.readAllNotifications();
  await stage.request(tomas, morning);
  await stage.request(siobhan, scrub);

  yield stage.hour(-2);
  yield stage.now - HOUR;
  await stage.request(mei, morning, "Can stay until 14:00");
  await stage.request(amara, general);
  for (const { id, place } of stage.listsOf(posting)) {
    const lookers = [...core[place].extras, ...regulars[place].extras].slice(1, 6);
    for (const who of lookers) await who.markListsSeen({ body: { list_ids: [id] } });
    for (const who of lookers.slice(0, 2)) await who.passList({ id });
  }
}

/** Open to everyone, with a rate that rose after people had seen it. */
export async function* icuNights(stage: Stage): Story {
  const { daniel, amara, owen, jonas } = stage.region.cast;
  const notes = "Ten beds, two ventilated. Handover in the seminar room at 19:45.";
  const first = stage.shift(POSTS.icu, [1, "20:00"], 12, { slots: 2, notes });
  const second = stage.shift(POSTS.icu, [2, "20:00"], 12, { notes });
  const third = stage.shift(POSTS.icu, [4, "20:00"], 12, { slots: 2, notes });

  yield stage.now - 2 * DAY;
  await stage.publish({ title: "ICU nights", deadline: [1, "17:00"] }, [first, second, third]);
  yield stage.now - DAY;
  await stage.book(owen, first, second);
  await stage.request(jonas, first);
  await stage.request(jonas, third, "Happy to do either night, or both");
  const { version } = await amara.getShift({ id: first.id });
  await amara.markShiftSeen({ id: first.id, body: { version } });
  await daniel.declineRequest({
    id: await stage.request(amara, third),
    body: { reason: "We need someone who can also stay for the morning round" },
  });

  yield stage.now - 40 * MINUTE;
  await daniel.editShift({ id: first.id, body: { rate_note: "£125/h" } });
}

export async function* instantBooking(stage: Stage): Story {
  const day = stage.shift(POSTS.labour, [7, "07:30"], 12, { slots: 2 });
  const cover = [2, 7, 9].map((ahead) =>
    stage.shift(POSTS.obstetric, [ahead, "16:00"], 6, { rate_note: "£100/h" }),
  );
  yield stage.now - 2 * DAY;
  await stage.publish(
    { title: "Maternity cover", deadline: [6, "12:00"], instant_booking: "everyone" },
    [day, ...cover],
  );
  yield stage.now - DAY;
  await stage.request(stage.region.cast.grace, day);
}

/** A shift that has begun one person short, so the rest of it can be reposted. */
export async function* startedShort(stage: Stage): Story {
  const { hospitals, cast } = stage.region;
  const shift = stage.shift(POSTS.emergency, stage.hour(-1), 10, { slots: 2 });
  yield stage.now - 5 * HOUR;
  await cast.helen.postUrgentCover({
    body: { hospital_id: hospitals.northgate, shift: shift.body },
  });
  await stage.book(cast.fatima, shift);
}

export async function* urgentCover(stage: Stage): Story {
  const { hospitals, cast, core } = stage.region;
  const details = { slots: 2, rate_note: "£110/h", notes: "The trauma list is overrunning." };
  const shift = stage.shift(POSTS.trauma, stage.hour(4), 6, details);
  yield stage.now - 25 * MINUTE;
  const plan = { groups: [core.northgate.id], later: [], wider: { after_minutes: 15 } };
  await cast.helen.postUrgentCover({
    body: { hospital_id: hospitals.northgate, shift: shift.body, plan },
  });
  yield stage.now - 4 * MINUTE;
  await stage.request(cast.jonas, shift, "I am ten minutes away");
}
