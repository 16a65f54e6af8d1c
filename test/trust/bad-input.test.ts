import { gzipSync } from "node:zlib";
import { ERROR_STATUS, endpoints, LIMITS } from "@wardwave/schemas";
import { unzipSync, zipSync } from "fflate";
import { beforeAll, expect, test } from "vitest";
import { sample } from "../support/sample-sheets";
import { hasPostgres, sharedStandIn } from "../support/suites";
import { send } from "./harness/send";
import { timeout } from "./harness/size";
import { brokenInvariants } from "./model/invariants";
import { readState } from "./model/state";
import { crammedBody, everyField, toJson, UNKNOWN_ID } from "./routes/bad-values";
import { exampleCalls } from "./routes/examples";
import { createScene } from "./routes/scene";

const server = sharedStandIn({ database: hasPostgres ? "postgres" : "embedded" });
const examples = [];
const scope = {};
beforeAll(async () => {
  const { home, colleague } = await createScene(server);
  const { signOut: _, ...calls } = exampleCalls(server, home);
  examples.push(...Object.values(calls));
  Object.assign(scope, {
    hospitals: [home.hospital],
    people: [home.admin, home.person, colleague],
  });
});

/** The variants that `vary` makes of the example of each endpoint that has this part. */
function across(part: string, vary) {
  const calls = examples
    .filter(({ name }) => endpoints[name][part])
    .flatMap((call) =>
      vary(endpoints[call.name][part], call).map((each) => ({ ...call, ...each })),
    );
  expect(calls).not.toEqual([]);
  return calls;
}

/** Sends each call, and describes those whose reply is not as it should be. */
async function misanswered(calls, isRight) {
  const wrong = [];
  for (const call of calls) {
    const reply = await send(server.url, call);
    if (isRight(reply, call)) continue;
    const sent = JSON.stringify(call.value ?? call.query ?? call.id)?.slice(0, 60);
    wrong.push(
      `${call.name} ${call.field ?? ""} ${sent}: ${reply.status} ${reply.text.slice(0, 150)}`,
    );
  }
  return wrong;
}

/** Each call carries its `code`, and the `field` or the `words` that name the cause. */
async function expectRefused(calls) {
  const before = await readState(server.db, scope);
  const isRight = ({ status, body }, { code = "invalid", field, words = "" }) =>
    status === ERROR_STATUS[code] &&
    body.code === code &&
    body.message.includes(words) &&
    // Where a field has two forms, the cause is the field as a whole.
    (field === undefined ||
      Object.keys(body.fields).some((named) => `${field || "body"}.`.startsWith(`${named}.`)));
  expect(await misanswered(calls, isRight)).toEqual([]);
  expect(await readState(server.db, scope)).toEqual(before);
}

const inBodies = (valuesOf) =>
  across("body", (schema, { body }) =>
    everyField(schema, body).flatMap((field) =>
      valuesOf(field).map((value) => ({
        field: field.name,
        value,
        bytes: toJson(field.place(value)),
      })),
    ),
  );

const inQueries = (valuesOf) =>
  across("query", (schema, { query }) =>
    everyField(schema, query)
      .slice(1)
      .flatMap((field) =>
        valuesOf(field).map((value) => ({ field: field.name, value, query: field.place(value) })),
      ),
  );

test("a wrong type, or deep nesting, in any field is refused by name", { timeout }, () =>
  expectRefused(inBodies((field) => field.wrongTypes)),
);

test("a NUL, lone surrogate, extreme date or value past a limit is too", { timeout }, () =>
  expectRefused(inBodies((field) => field.outOfBounds)),
);

test("so is a bad or repeated query parameter", () =>
  // A blank filter is no filter, and a URL cannot carry half of a surrogate pair.
  expectRefused(
    inQueries((field) => [
      ...field.outOfBounds.filter((value) => value !== "" && `${value}`.isWellFormed()),
      [1, 2],
    ]),
  ));

test("a made-up cursor is refused", () => {
  const keys = [{}, [], [null], [1e30], ["a\0", UNKNOWN_ID], ["0000-01-01T00:00:00.000Z", "x"]];
  const cursors = ["cursor", ...keys.map((key) => JSON.stringify(key)), "[".repeat(1400)];
  return expectRefused(
    across("query", ({ shape }) =>
      (shape.cursor ? cursors : []).map((text) => ({
        field: "cursor",
        query: { cursor: Buffer.from(text).toString("base64url") },
      })),
    ),
  );
});

test("an id in the path that names nothing is not found", () =>
  expectRefused(
    across("path", (path) =>
      (path.includes(":id") ? [UNKNOWN_ID, "0", "%00", "%ED%A0%80", "%", "'--"] : []).map((id) => ({
        id,
        code: "not_found",
        words: "There is no such",
      })),
    ),
  ));

test("a body that is not JSON in UTF-8 is malformed", () => {
  const bodies = [
    { bytes: '{"title":' },
    { bytes: "\0" },
    { bytes: Buffer.from('{"title":"Zoë"}', "latin1") },
    { bytes: "{}", headers: { "content-encoding": "gzip" } },
    { bytes: "{}", headers: { "content-type": "application/json; charset=ebcdic" } },
  ];
  return expectRefused(
    across("body", () => bodies.map((body) => ({ ...body, code: "malformed", words: "JSON" }))),
  );
});

test("an oversized body is refused with the limit, also when it is compressed", () => {
  const past = (limit: number) => {
    const bytes = Buffer.alloc(limit + 1, " ");
    const refusal = { code: "too_large", words: `${limit / 2 ** 20} MB` };
    return [
      { ...refusal, bytes },
      { ...refusal, bytes: gzipSync(bytes), headers: { "content-encoding": "gzip" } },
    ];
  };
  const [json, file] = [past(LIMITS.jsonBytes), past(LIMITS.importBytes)];
  return expectRefused([...across("body", () => json), ...across("upload", () => file)]);
});

test("full lists within full lists are refused before their items are checked", () =>
  expectRefused(
    across("body", (schema) => {
      const bytes = JSON.stringify(crammedBody(schema));
      return bytes.split(",").length > LIMITS.itemsPerCall
        ? [{ bytes, words: "10,000 items" }]
        : [];
    }),
  ));

test("a workbook that unpacks hugely is refused with the limit", () => {
  const bytes = zipSync({
    ...unzipSync(sample("workbook.xlsx")),
    "xl/sharedStrings.xml": [new Uint8Array(LIMITS.unpackedImportBytes), { level: 1 }],
  });
  return expectRefused(across("upload", () => [{ bytes, code: "too_large", words: "50 MB" }]));
});

// These calls can succeed and change the records, so they come last.
test("an odd value that its schema allows never causes a server error", { timeout }, async () => {
  const calls = [...inQueries((field) => field.odd), ...inBodies((field) => field.odd)];
  expect(await misanswered(calls, ({ status }) => status < 500)).toEqual([]);
  await server.settle();
  expect(brokenInvariants(await readState(server.db, scope), +server.clock.now())).toEqual({});
});
