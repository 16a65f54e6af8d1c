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

interface Topic {
  kind: NotificationKind;
  /** Titles a notification whose notices have different titles. */
  together(count: number, from?: string): string;
}

const TOPICS = {
  invite: { kind: "invite", together: shiftsThat("that you can request") },
  requested: {
    kind: "request_received",
    together: (count, from) => `${from} asked for ${counted(count, "shift")}`,
  },
  confirmed: { kind: "confirmed", together: shiftsThat("confirmed") },
  declined: { kind: "declined", together: (count) => `${counted(count, "request")} declined` },
  cancelled: { kind: "cancelled", together: shiftsThat("cancelled") },
  changed: { kind: "changed", together: shiftsThat("changed") },
  reminder: { kind: "reminder", together: (count) => `Reminder about ${counted(count, "shift")}` },
  uncovered: { kind: "reminder", together: shiftsThat("started unfilled") },
  claims: { kind: "verification", together: () => "Claims to verify" },
  ineligible: { kind: "verification", together: shiftsThat("to check") },
} as const satisfies Record<string, Topic>;

export interface Wording {
  title: string;
  line: string;
  /** Follows the lines once when the notices agree on it, and otherwise follows its own line. */
  footer?: string;
}

export interface Notice extends Wording {
  topic: keyof typeof TOPICS;
  userIds: readonly string[];
  list?: { id: string; posting_id: string };
  shiftId?: string;
  /** How many shifts its line stands for, when that is more than one. */
  shiftCount?: number;
  /** The name of the person whose request it reports. */
  from?: string;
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

function bodyOf(notices: Notice[]): string {
  const footers = distinct(notices, (notice) => notice.footer);
  const shown = notices.slice(0, LINES_SHOWN);
  const more = notices.length > shown.length ? [`And ${notices.length - shown.length} more.`] : [];
  const lines =
    footers.length > 1
      ? [...shown.map(({ line, footer }) => (footer ? `${line} ${footer}` : line)), ...more]
      : [...shown.map(({ line }) => line), ...more, ...footers];
  return lines.join("\n");
}

function messageFor({ notices, userIds }: Bundle): Message {
  const [first] = notices;
  const { kind, together }: Topic = TOPICS[first.topic];
  const shiftIds = distinct(notices, (notice) => notice.shiftId);
  const shiftCount = notices.reduce((sum, notice) => sum + (notice.shiftCount ?? 1), 0);
  const sameTitle = notices.every(({ title }) => title === first.title);
  // A professional's own shifts are not in the list's feed, so news of them opens the first one.
  const opensShift = notices.length === 1 || ["confirmed", "declined", "cancelled"].includes(kind);
  return {
    user_ids: userIds,
    kind,
    title: sameTitle ? first.title : together(shiftCount, first.from),
    body: bodyOf(notices),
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
