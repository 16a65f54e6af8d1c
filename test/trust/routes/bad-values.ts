/** Values that a field must refuse, and odd ones that it must survive, read off its JSON Schema. */

import { z } from "zod";

export const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

/** JSON that `JSON.stringify` cannot write. Each name is replaced with its text on the way out. */
const VERBATIM = {
  "<deep list>": "[".repeat(9_000) + "]".repeat(9_000),
  "<deep object>": `${'{"a":'.repeat(9_000)}0${"}".repeat(9_000)}`,
  "<infinity>": "1e999",
};

export function toJson(value: unknown) {
  return JSON.stringify(value).replace(/"(<[a-z ]+>)"/g, (_, name) => VERBATIM[name]);
}

const OF_EACH_TYPE = {
  string: "text",
  integer: 7,
  boolean: true,
  null: null,
  array: "<deep list>",
  object: "<deep object>",
};

const BAD_FORMATS = {
  uuid: ["", "1 or 1=1", `${UNKNOWN_ID}0`],
  date: ["0000-01-01", "9999-12-31", "2032-02-30", "18/07/2032", "infinity"],
  "date-time": [
    "0000-01-01T00:00:00Z",
    "9999-12-31T23:59:59Z",
    "+275760-09-13T00:00:00Z",
    "2032-02-30T08:00:00Z",
    "2032-07-18T08:00:00",
    "2032-07-18T08:00:00+99:00",
  ],
};

const ODD_FORMATS = {
  uuid: [UNKNOWN_ID],
  date: ["2000-01-01", "2199-12-31"],
  "date-time": ["2000-01-01T00:00:00+23:59", "2199-12-31T23:59:59.999999999-23:59"],
};

const ODD_TEXT = ["'\"\\; -- %_ $1 {a,b} \u0001\u001b\u007f\u202e\uffff😀", "\u0085", " "];

function formsOf(schema) {
  return (schema.anyOf ?? schema.oneOf)?.flatMap(formsOf) ?? [schema];
}

/** The least that a schema accepts, to fill in around a field that an example leaves out. */
function simplest(schema) {
  const [form] = formsOf(schema);
  const byFormat = { uuid: UNKNOWN_ID, "date-time": "2132-07-18T08:00:00Z" };
  if (form.type === "array") return form.minItems ? [simplest(form.items)] : [];
  if (form.type === "object") {
    return Object.fromEntries(
      (form.required ?? []).map((key) => [key, simplest(form.properties[key])]),
    );
  }
  return form.const ?? form.enum?.[0] ?? byFormat[form.format] ?? OF_EACH_TYPE[form.type];
}

/** Every list as long as its own limit allows, and nothing in them valid. */
function crammed(schema) {
  const [{ type, items, maxItems, properties = {} }] = formsOf(schema);
  if (type === "array") return Array(maxItems).fill(crammed(items));
  if (type !== "object") return 0;
  const list = Object.keys(properties).find((key) => properties[key].type === "array");
  return list ? { [list]: crammed(properties[list]) } : {};
}

function outOfBounds(form) {
  if (form.type === "integer") return [form.minimum - 1, form.maximum + 1, 1.5, "<infinity>"];
  if (form.type === "array") return [Array(form.maxItems + 1).fill(simplest(form.items))];
  if (form.type !== "string") return [];
  const tooLong = form.maxLength ? ["x".repeat(form.maxLength + 1)] : [];
  return ["a\0b", "a\ud800b", ...tooLong, ...(BAD_FORMATS[form.format] ?? [])];
}

function odd(form) {
  if (form.type === "integer") return [form.minimum, form.maximum];
  if (form.type === "array") return [[], Array(2).fill(simplest(form.items))];
  if (form.type !== "string") return form.type === "null" ? [null] : [];
  return form.enum ?? ODD_FORMATS[form.format] ?? [...ODD_TEXT, "ﷺ".repeat(form.maxLength ?? 1)];
}

/** `place` gives the whole input with a value put in this field. */
function* fieldsOf(schema, example, path = [], place = (value) => value) {
  const forms = formsOf(schema);
  const wrongTypes = Object.entries(OF_EACH_TYPE).flatMap(([type, value]) =>
    forms.some((form) => form.type === type) ? [] : [value],
  );
  const name = path.join(".");
  yield {
    name,
    place,
    wrongTypes,
    outOfBounds: forms.flatMap(outOfBounds),
    odd: forms.flatMap(odd),
  };

  for (const form of forms) {
    if (form.type === "array") {
      yield* fieldsOf(form.items, example?.[0], [...path, 0], (value) => place([value]));
    }
    if (form.type !== "object") continue;
    const around = { ...simplest(form), ...(forms.length === 1 && example) };
    const children = form.properties ?? { [UNKNOWN_ID]: form.additionalProperties };
    for (const [key, child] of Object.entries(children)) {
      yield* fieldsOf(child, around[key], [...path, key], (value) =>
        place({ ...around, [key]: value }),
      );
    }
  }
}

const describe = (schema: z.ZodType) => z.toJSONSchema(schema, { io: "input" });

export const everyField = (schema: z.ZodType, example) => [...fieldsOf(describe(schema), example)];
export const crammedBody = (schema: z.ZodType) => crammed(describe(schema));
