/** Shortens a message so that its title, a separator, its body and its link fit two SMS segments. */

const GSM_BASIC =
  "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?" +
  "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà";
/** Each of these takes two places. */
const GSM_EXTENDED = "^{}\\[~]|€\f";

// Two segments hold 2 × 153 GSM places, or 2 × 67 UTF-16 units. A character of two cannot be split
// between segments, which may waste one.
const GSM_ROOM = 305;
const UNICODE_ROOM = 133;

/** One typographic mark would make the whole message Unicode, and more than halve its room. */
const PLAIN_MARKS: [RegExp, string][] = [
  [/[‐-―·•]/g, "-"],
  [/[‘’]/g, "'"],
  [/[“”]/g, '"'],
  [/…/g, "..."],
  [/→/g, "->"],
  [/×/g, "x"],
  [/[^\S\n]/g, " "],
];

/** A title is cut no shorter than this while any of the body is left. */
const SHORT_TITLE = 24;

export interface Wording {
  title: string;
  body: string;
}

function fitsTwoSegments(text: string): boolean {
  let places = 0;
  for (const character of text) {
    if (GSM_BASIC.includes(character)) places += 1;
    else if (GSM_EXTENDED.includes(character)) places += 2;
    else return text.length <= UNICODE_ROOM;
  }
  return places <= GSM_ROOM;
}

function plainMarks(text: string): string {
  return PLAIN_MARKS.reduce((plain, [marks, stand]) => plain.replace(marks, stand), text);
}

/** Drops the accents that GSM lacks, as in "Clínica". */
function plainLetters(text: string): string {
  return text.replace(/\p{Script=Latin}\p{M}*/gu, (letter) =>
    GSM_BASIC.includes(letter) ? letter : letter.normalize("NFD").charAt(0),
  );
}

function cut(text: string, length: number): string {
  const characters = [...text];
  if (characters.length <= length) return text;
  return length > 3
    ? `${characters
        .slice(0, length - 3)
        .join("")
        .trimEnd()}...`
    : "";
}

/** Ever shorter wordings, from the whole message down to nothing. */
function* shortenings(whole: Wording): Generator<Wording> {
  yield whole;
  const title = cut(plainLetters(whole.title), GSM_ROOM);
  const body = cut(plainLetters(whole.body), GSM_ROOM);
  // The body names the hospital and the times, so a long title gives way first.
  for (let length = title.length; length > SHORT_TITLE; length--) {
    yield { title: cut(title, length), body };
  }
  for (let length = body.length; length > 0; length--) {
    yield { title: cut(title, SHORT_TITLE), body: cut(body, length) };
  }
  for (let length = SHORT_TITLE; length > 0; length--) {
    yield { title: cut(title, length), body: "" };
  }
}

export function fitSms({ title, body }: Wording, link: string): Wording {
  for (const short of shortenings({ title: plainMarks(title), body: plainMarks(body) })) {
    const linked = `${short.body}\n${link}`.trimStart();
    if (fitsTwoSegments(`${short.title}: ${linked}`)) return { title: short.title, body: linked };
  }
  return { title: "", body: link };
}
