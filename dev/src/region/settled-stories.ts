/** Work that needs little more from anyone: past, filled, cancelled or still a draft. */

import { DAY, HOUR } from "@wardwave/core";
import { APPLICANTS, type Character } from "./people";
import { POSTS } from "./posts";
import type { Stage, Story } from "./stage";

export async function* pastWork(stage: Stage): Story {
  const { amara, tomas, mei, siobhan, priya, owen } = stage.region.cast;
  const rota = [
    { who: tomas, post: POSTS.daySurgery, days: [19, 18, 15, 12, 11, 8, 5, 4] },
    { who: amara, post: POSTS.trauma, days: [17, 10, 3] },
    { who: mei, post: POSTS.daySurgery, days: [16, 9] },
    { who: siobhan, post: POSTS.scrub, days: [19, 17, 15, 12, 10, 8, 5] },
    { who: priya, post: POSTS.scrub, days: [18, 11, 4] },
    { who: owen, post: POSTS.icu, days: [14, 7] },
    { who: amara, post: POSTS.general, days: [13, 6, 1] },
  ].map(({ who, post, days }) => ({
    who,
    shifts: days.map((day) => stage.shift(post, [-day, "08:00"], 8)),
  }));

  yield stage.now - 23 * DAY;
  await stage.publish(
    { title: "Waiting-list catch-up", deadline: [-20, "17:00"] },
    rota.flatMap(({ shifts }) => shifts),
    stage.toBothGroups,
  );
  yield stage.now - 22 * DAY;
  for (const { who, shifts } of rota) await stage.book(who, ...shifts);
}

export async function* leaveCover(stage: Stage): Story {
  const { helen, amara, mei, owen, grace, priya, tomas } = stage.region.cast;
  const late = stage.shift(POSTS.trauma, [2, "14:00"], 8, { notes: "Trauma list, then on call." });
  const evening = stage.shift(POSTS.general, [3, "16:00"], 8);
  const icu = stage.shift(POSTS.icu, [0, "08:00"], 12);
  const scrub = stage.shift(POSTS.scrub, [1, "13:00"], 8);
  const births = [0, 1, 3].map((day) => stage.shift(POSTS.labour, [day, "07:30"], 12));
  const sections = stage.shift(POSTS.obstetric, [2, "08:00"], 8);

  yield stage.now - 6 * DAY;
  await stage.publish(
    { title: "Annual leave cover", deadline: [-1, "17:00"] },
    [late, evening, icu, scrub, sections, ...births],
    stage.toBothGroups,
  );
  yield stage.now - 5 * DAY;
  await stage.request(tomas, late);
  await stage.book(amara, late);
  await stage.book(mei, evening);
  await stage.book(owen, icu);
  await stage.book(grace, ...births);
  await helen.assignShift({ id: sections.id, body: { user_id: tomas.id } });
  const { id } = await helen.confirmRequest({ id: await stage.request(priya, scrub) });

  yield stage.now - 2 * HOUR;
  await helen.releaseRequest({ id, body: { reason: "Off sick", replace: true } });
  await helen.editShift({ id: late.id, body: { ward: "Theatre 1" } });
}

export async function* calledOff(stage: Stage): Story {
  const { daniel, amara, tomas } = stage.region.cast;
  const first = stage.shift(POSTS.endoscopy, [8, "08:00"], 5);
  const second = stage.shift(POSTS.endoscopy, [9, "08:00"], 5);

  yield stage.now - 5 * DAY;
  const heading = { title: "Extra endoscopy lists", deadline: stage.hour(6 * 24) };
  const { id } = await stage.publish(heading, [first, second], stage.toBothGroups);
  await stage.book(amara, first);
  await stage.request(tomas, second);
  yield stage.now - DAY;
  await daniel.cancelPosting({ id, body: { reason: "The suite is closed for repairs" } });
}

export async function* planningAhead(stage: Stage): Story {
  const shifts = [POSTS.daySurgery, POSTS.scrub, POSTS.general].flatMap((post) =>
    [21, 22, 23, 28].map((day) => stage.shift(post, [day, "08:00"], 8)),
  );
  yield stage.now - DAY;
  await stage.draft({ title: "Study leave cover", deadline: [18, "17:00"] }, shifts);
}

export async function* applications(stage: Stage): Story {
  const { cast, hospitals, skills } = stage.region;
  yield stage.now - 5 * HOUR;
  for (const reader of [cast.helen, cast.daniel, cast.amara, cast.jonas]) {
    await reader.readAllNotifications();
  }

  for (const who of ["carmen", "idris", "zoe"] as const) {
    const applicant: Required<Character> = APPLICANTS[who];
    await cast[who].editMe({
      body: {
        hospital_ids: applicant.places.map((place) => hospitals[place]),
        skill_ids: applicant.skills.map((name) => skills[name]),
      },
    });
  }
  const { items } = await cast.daniel.listVerifications({ query: { q: APPLICANTS.carmen.name } });
  const reason = "We have no record of your induction. Please call the site office.";
  for (const { id } of items) await cast.daniel.rejectVerification({ id, body: { reason } });
}
