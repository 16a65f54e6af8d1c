/**
 * Plain HTTP, and the fields that each record promises. They are spelled out here, not taken from
 * the schemas, so that renaming a path or field that integrators rely on fails a test.
 */

import { expect } from "vitest";
import type { StandIn } from "../stand-in";

/** `call(201, "POST /lists", body)` checks the status and gives the reply. */
export function httpAs(server: StandIn, actor?: { token: string }) {
  return async (status: number, route: string, body?: unknown) => {
    const [method, path] = route.split(" ");
    const reply = await fetch(server.url + path, {
      method,
      body: typeof body === "string" ? body : JSON.stringify(body),
      headers: {
        ...(actor && { Authorization: `Bearer ${actor.token}` }),
        ...(body !== undefined && { "Content-Type": "application/json" }),
      },
    });
    const text = await reply.text();
    expect(reply.status, `${route} answered ${text.slice(0, 300)}`).toBe(status);
    return reply.headers.get("Content-Type")?.includes("json") ? JSON.parse(text) : text;
  };
}

const SHIFT =
  "id list_id ward skill_id starts_at ends_at slots filled notes status rate_note version";
const FIELDS = {
  User: "id auth_subject role name email mobile reg_number notify_email notify_sms notify_push push_token created_at",
  Hospital: "id name timezone",
  Skill: "id name",
  UserSkill: "user_id skill_id status reason",
  AdmittingRight: "user_id hospital_id status reason verified_by",
  Card: "id version user hospital_id right skills",
  Group: "id hospital_id name created_by members",
  List: "id hospital_id title deadline status wider_wave_at created_by published_at posting_id version instant_booking invited shifts",
  Shift: `${SHIFT} requests`,
  OfferedShift: `${SHIFT} hospital skill list my_request blocked_by`,
  Invite: "id list_id user_id wave sent_at",
  ShiftRequest: "id shift_id user_id status created_at decided_at",
  Notification:
    "id user_id kind shift_id list_id posting_id title body read created_at email_state sms_state push_state",
};

export function expectRecord(kind: keyof typeof FIELDS, record: object, values: object = {}) {
  const missing = FIELDS[kind].split(" ").filter((field) => !(field in record));
  expect(missing, `fields missing from a ${kind}`).toEqual([]);
  expect(record).toMatchObject(values);
}

/** Another person's User has these fields and no others. */
export function expectPerson(record: object, { id }: { id: string }) {
  expect(Object.keys(record).sort()).toEqual(["email", "id", "mobile", "name", "reg_number"]);
  expect(record).toMatchObject({ id });
}
