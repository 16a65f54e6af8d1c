/** The editor's saving, against the real server: two administrators, and replies that get lost. */

import { randomUUID } from "node:crypto";
import { type Api, ApiError } from "@wardwave/api";
import {
  blankDraft,
  DAY,
  draftShiftOf,
  shiftsOfDraft,
  withoutSection,
  withShifts,
} from "@wardwave/core";
import { describe, expect, it } from "vitest";
import {
  DraftSession,
  serverCopyOf,
} from "../../apps/mobile/src/modules/editor/saving/draft-session";
import { sharedStandIn } from "../support/suites";

const server = sharedStandIn();
const wording = { skill: () => "Anaesthetics", plan: () => "A plan" };

/** The first call of this name reaches the server, and its reply never arrives. */
function losingReplyOf(name: "createPosting" | "saveDraft", api: Api): Api {
  let lost = false;
  async function call(request: never) {
    const reply = await api[name](request);
    if (lost) return reply;
    lost = true;
    throw new ApiError(null, undefined, "lost");
  }
  return { ...api, [name]: call };
}

async function editor(connection = (api: Api) => api) {
  const { hospital, skill, admin } = await server.site();
  const id = randomUUID();
  const draft = { ...blankDraft(id), title: "March", deadline: server.fromNow(DAY) };
  const mine = new DraftSession(
    connection(admin.api),
    { draft, base: null, unsent: true },
    wording,
  );
  const add = (session: DraftSession, ward: string) => {
    const shift = draftShiftOf(randomUUID(), server.shift(skill, { ward }));
    session.edit((current) => withShifts(current, [{ hospital, shift }], randomUUID));
  };
  add(mine, "ICU");
  await mine.save();

  return {
    mine,
    add,
    stored: async () => (await admin.api.getPosting({ id })).lists[0],
    async colleague() {
      const { api } = await server.admin([hospital]);
      const base = serverCopyOf(await api.getPosting({ id }));
      return new DraftSession(api, { draft: base.draft, base, unsent: false }, wording);
    },
  };
}

function retitle(session: DraftSession, title: string) {
  session.edit((draft) => ({ ...draft, title }));
  return session.save();
}

const wardsOf = (shifts: { ward: string }[] = []) => shifts.map((shift) => shift.ward).sort();

describe("two administrators on one draft", () => {
  it("keep each other's separate edits", async () => {
    const { mine, add, colleague, stored } = await editor();
    const theirs = await colleague();
    add(theirs, "Theirs");
    await theirs.save();
    add(mine, "Mine");
    await mine.save();
    expect(wardsOf((await stored())?.shifts)).toEqual(["ICU", "Mine", "Theirs"]);
    expect(mine.state).toMatchObject({ merged: true, unsent: false, rival: null });
  });

  it.each([
    ["mine", "My title"],
    ["theirs", "Their title"],
  ] as const)("overwrite nothing in a clash until one chooses %s", async (side, title) => {
    const { mine, colleague, stored } = await editor();
    await retitle(await colleague(), "Their title");
    await retitle(mine, "My title");
    expect(mine.state.rival?.clashes).toEqual([
      { label: "Title", mine: "My title", theirs: "Their title" },
    ]);
    expect(await stored()).toMatchObject({ title: "Their title" });
    mine.settleClashes(side);
    await mine.save();
    expect(await stored()).toMatchObject({ title });
  });

  it("never publish a shift that they have not seen", async () => {
    const { mine, add, colleague, stored } = await editor();
    const theirs = await colleague();
    add(theirs, "Theirs");
    await theirs.save();
    expect(await mine.publish(mine.state.draft, Date.now())).toBeNull();
    expect(await stored()).toMatchObject({ status: "draft" });
    expect(wardsOf(shiftsOfDraft(mine.state.draft))).toEqual(["ICU", "Theirs"]);
    await mine.publish(mine.state.draft, Date.now());
    expect(await stored()).toMatchObject({ status: "open" });
  });

  it.each(["published", "deleted"])("keep their edits when the other has %s it", async (as) => {
    const { mine, colleague } = await editor();
    const theirs = await colleague();
    await (as === "deleted" ? theirs.discard() : theirs.publish(theirs.state.draft, Date.now()));
    await retitle(mine, "Too late");
    expect(mine.state).toMatchObject({ ended: { as }, unsent: true, draft: { title: "Too late" } });
  });
});

describe("one administrator", () => {
  it.each(["createPosting", "saveDraft"] as const)(
    "is not their own rival after the reply to %s is lost",
    async (name) => {
      const { mine, stored } = await editor((api) => losingReplyOf(name, api));
      await retitle(mine, "March, week ");
      await retitle(mine, "March, week 2");
      expect(mine.state).toMatchObject({
        rival: null,
        merged: false,
        unsent: false,
        failure: null,
      });
      expect(await stored()).toMatchObject({ title: "March, week 2" });
    },
  );

  it("can publish after removing a hospital and adding it again", async () => {
    const { mine, add, stored } = await editor();
    mine.edit((draft) => withoutSection(draft, draft.sections[0]?.id ?? ""));
    add(mine, "Recovery");
    await mine.publish(mine.state.draft, Date.now());
    expect(await stored()).toMatchObject({ status: "open", shifts: [{ ward: "Recovery" }] });
  });
});
