import type { ReviewedRequest } from "@wardwave/schemas";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { aManagedShift, aRequester as request } from "../../test/admin-records";
import { freshLayout, ROOM, type ShiftBlock, steadyLayout } from "./steady-layout";

const shift = (id: string, ...requests: ReviewedRequest[]) => ({
  shift: aManagedShift({ id, requests }),
});

type Block = ShiftBlock<ReturnType<typeof shift>>;

/** Everything that takes up height, from the top down. */
const outline = (blocks: Block[]) =>
  blocks.flatMap(({ entry, seats }) => [
    entry.shift.id,
    ...seats.map((seat) => `${seat.request.id}:${seat.room}`),
  ]);

describe("a steady layout", () => {
  const monday = shift("monday", request("ana"));
  const tuesday = shift("tuesday", request("ben"));
  const shown = freshLayout([monday, tuesday]).blocks;

  it("starts with confirmed people first, and leaves out ended requests", () => {
    const { blocks } = freshLayout([
      shift(
        "monday",
        request("ana"),
        request("ben", { status: "withdrawn" }),
        request("cho", { status: "confirmed" }),
      ),
    ]);
    expect(outline(blocks)).toEqual(["monday", "cho:0", "ana:1"]);
  });

  it("holds a request and a shift that would push a Confirm button down", () => {
    const latest = [shift("sunday"), shift("monday", request("ana"), request("cho")), tuesday];
    const layout = steadyLayout(shown, latest, "tuesday");
    expect(outline(layout.blocks)).toEqual(outline(shown));
    expect(layout.held).toEqual([
      { kind: "shift", shiftId: "sunday" },
      { kind: "request", shiftId: "monday" },
    ]);

    const unguarded = steadyLayout(layout.blocks, latest, null);
    expect(outline(unguarded.blocks)).toEqual(outline(freshLayout(latest).blocks));
    expect(unguarded.held).toEqual([]);
  });

  it("adds rows under the last Confirm button at once", () => {
    const latest = [monday, shift("tuesday", request("ben"), request("cho")), shift("friday")];
    const layout = steadyLayout(shown, latest, "tuesday");
    expect(outline(layout.blocks)).toEqual([...outline(shown), "cho:1", "friday"]);
    expect(layout.held).toEqual([]);
  });

  it("tells of a withdrawal in place, without closing the gap", () => {
    const latest = [shift("monday", request("ana", { status: "withdrawn" })), tuesday];
    const [first] = steadyLayout(shown, latest, null).blocks;
    expect(first?.seats).toMatchObject([{ room: ROOM.buttons, request: { status: "withdrawn" } }]);
  });

  it("keeps a shift that the server no longer lists, and marks it", () => {
    const [first] = steadyLayout(shown, [tuesday], "tuesday").blocks;
    expect(first).toMatchObject({ gone: true, seats: [{ gone: true }] });
  });

  it("leaves untouched seats identical, so that they do not render", () => {
    const latest = [shift("monday", request("ana", { status: "confirmed" })), tuesday];
    const { blocks } = steadyLayout(shown, latest, "tuesday");
    expect(blocks[0]?.seats).not.toBe(shown[0]?.seats);
    expect(blocks[1]?.seats).toBe(shown[1]?.seats);
  });

  it("moves nothing down to the guarded shift and loses nothing, whatever arrives", () => {
    const anyRequest = fc.record({
      id: fc.constantFrom("ana", "ben", "cho", "dev"),
      status: fc.constantFrom("pending", "confirmed", "withdrawn"),
      unacknowledged: fc.boolean(),
    });
    const byId = { selector: ({ id }: { id: string }) => id, maxLength: 4 };
    const anyShift = fc.record({
      id: fc.constantFrom("mon", "tue", "wed", "thu", "fri"),
      requests: fc.uniqueArray(anyRequest, byId),
    });
    const anyList = fc
      .uniqueArray(anyShift, { ...byId, minLength: 1 })
      .map((shifts) =>
        shifts.map(({ id, requests }) => shift(id, ...requests.map((r) => request(r.id, r)))),
      );

    fc.assert(
      fc.property(anyList, fc.array(fc.tuple(anyList, fc.nat())), (first, updates) => {
        let { blocks } = freshLayout(first);
        for (const [latest, pick] of updates) {
          const guard = pick % blocks.length;
          const guarded = outline(blocks.slice(0, guard + 1));
          const next = steadyLayout(blocks, latest, blocks[guard]?.entry.shift.id ?? null);
          blocks = next.blocks;
          expect(outline(blocks).slice(0, guarded.length)).toEqual(guarded);

          for (const { entry, seats } of freshLayout(latest).blocks) {
            if (next.held.some(({ shiftId }) => shiftId === entry.shift.id)) continue;
            const drawn = blocks.find((block) => block.entry === entry)?.seats;
            expect(drawn?.map((seat) => seat.request)).toEqual(
              expect.arrayContaining(seats.map((seat) => seat.request)),
            );
          }
        }
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});
