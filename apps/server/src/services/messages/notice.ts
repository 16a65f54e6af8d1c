/**
 * A notice is one thing to tell some people. All that one change tells a person on one topic
 * becomes a single notification, however many shifts, lists and hospitals it covers.
 */

import { counted } from "@wardwave/core";
import type { NotificationKind } from "@wardwave/schemas";

const LINES_SHOWN = 12;

const shiftsThat =
  (words: string) =>
  (count: number): string =>
    `${counted(count, "shift")} ${words}`;

/** `together` titles a notification whose notices have different titles. */
const TOPICS = {
  invite: { kind: "invite", together: shiftsThat("that you can request") },
  requested: { kind: "request_received", together: shiftsThat("requested") },
  confirmed: { kind: "confirmed", together: shiftsThat("confirmed") },
  declined: { kind: "declined", together: (count) => `${counted(count, "request")} declined` },
  cancelled: { kind: "cancelled", together: shiftsThat("cancelled") },
  changed: { kind: "changed", together: shiftsThat("changed") },
  reminder: { kind: "reminder", together: (count) => `Reminder about ${counted(count, "shift")}` },
  uncovered: { kind: "reminder", together: shiftsThat("started unfilled") },
  claims: { kind: "verification", together: () => "Claims to verify" },
  ineligible: { kind: "verification", together: shiftsThat("to check") },
} as const satisfies Record<string, { kind: NotificationKind; together(count: number): string }>;

export interface Wording {
  title: string;
  line: string;
  /** Follows the lines, once however many notices carry it. */
  footer?: string;
}

export interface Notice extends Wording {
  topic: keyof typeof TOPICS;
  userIds: readonly string[];
  list?: { id: string; posting_id: string };
  shiftId?: string;
  /** How many shifts its line stands for, when that is more than one. */
  shiftCount?: number;
}

/** One text, and everyone who gets exactly that text. */
export interface Message {
  user_ids: string[];
  kind: NotificationKind;
  title: string;
  body: string;
  shift_id: string | null;
  list_id: string | null;
  posting_id: string | null;
  shift_ids: string[];
}

interface Bundle {
  notices: [Notice, ...Notice[]];
  userIds: string[];
}

function distinct(notices: Notice[], read: (notice: Notice) => string | undefined): string[] {
  return [...new Set(notices.flatMap((notice) => read(notice) ?? []))];
}

function messageFor({ notices, userIds }: Bundle): Message {
  const [first] = notices;
  const { kind, together } = TOPICS[first.topic];
  const lines = notices.map((notice) => notice.line);
  const more = lines.length > LINES_SHOWN ? [`And ${lines.length - LINES_SHOWN} more.`] : [];
  const footers = distinct(notices, (notice) => notice.footer);
  const shiftIds = distinct(notices, (notice) => notice.shiftId);
  const shiftCount = notices.reduce((sum, notice) => sum + (notice.shiftCount ?? 1), 0);
  // A professional's own shifts are not in the list's feed, so news of them opens the first one.
  const opensShift = notices.length === 1 || ["confirmed", "declined", "cancelled"].includes(kind);
  return {
    user_ids: userIds,
    kind,
    title: notices.every(({ title }) => title === first.title) ? first.title : together(shiftCount),
    body: [...lines.slice(0, LINES_SHOWN), ...more, ...(footers.length === 1 ? footers : [])].join(
      "\n",
    ),
    shift_id: opensShift ? (first.shiftId ?? null) : null,
    list_id: first.list?.id ?? null,
    posting_id: first.list?.posting_id ?? null,
    shift_ids: shiftIds,
  };
}

/** Groups people by the notices that they get, so that a wave's text is composed a few times. */
function bundle(notices: readonly Notice[]): Bundle[] {
  const byPerson = new Map<string, { key: string; notices: Bundle["notices"] }>();
  notices.forEach((notice, index) => {
    for (const userId of notice.userIds) {
      const theirs = byPerson.get(userId);
      if (theirs) {
        theirs.key += `,${index}`;
        theirs.notices.push(notice);
      } else {
        byPerson.set(userId, { key: `${index}`, notices: [notice] });
      }
    }
  });
  const bundles = new Map<string, Bundle>();
  for (const [userId, theirs] of byPerson) {
    const shared = bundles.get(theirs.key) ?? { notices: theirs.notices, userIds: [] };
    shared.userIds.push(userId);
    bundles.set(theirs.key, shared);
  }
  return [...bundles.values()];
}

export function composeMessages(notices: readonly Notice[]): Message[] {
  return [...new Set(notices.map((notice) => notice.topic))]
    .flatMap((topic) => bundle(notices.filter((notice) => notice.topic === topic)))
    .map(messageFor);
}
