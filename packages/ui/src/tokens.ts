/** Every colour, size and typeface of the look. */

import type { TextStyle } from "react-native";

export const SPACE = { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = { sm: 6, md: 8, lg: 12 } as const;

/** The least height and width of anything that can be pressed. */
export const TARGET = 44;

/** From this window width the tabs are a side rail, and sheets are centred. */
export const WIDE_FROM = 1000;

/** The names under which the app loads its bundled fonts. */
export const FONT = {
  text: "InterTight_400Regular",
  textStrong: "InterTight_600SemiBold",
  serif: "Fraunces_400Regular",
  serifItalic: "Fraunces_400Regular_Italic",
  mono: "JetBrainsMono_400Regular",
  monoStrong: "JetBrainsMono_600SemiBold",
} as const;

export const TYPE = {
  display: { fontFamily: FONT.serif, fontSize: 40, lineHeight: 46 },
  title: { fontFamily: FONT.serif, fontSize: 28, lineHeight: 35 },
  figure: { fontFamily: FONT.serif, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: FONT.textStrong, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONT.textStrong, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT.text, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: FONT.text, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: FONT.textStrong, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT.text, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: FONT.mono,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.4,
    textTransform: "uppercase",
  },
  mono: { fontFamily: FONT.mono, fontSize: 13, lineHeight: 18 },
  monoStrong: { fontFamily: FONT.monoStrong, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPE;

export type Tone = "neutral" | "good" | "changed" | "caution" | "urgent" | "waiting";

export interface Colors {
  primary: string;
  onPrimary: string;
  text: string;
  muted: string;
  background: string;
  raised: string;
  hairline: string;
  outline: string;
  /** Marks what is unread or changed. It is too pale for text. */
  accent: string;
  onAccent: string;
  danger: string;
  scrim: string;
  tones: Record<Tone, { fill: string; text: string }>;
}

export const LIGHT: Colors = {
  primary: "#1F4332",
  onPrimary: "#FFFFFF",
  text: "#0F1412",
  muted: "#55625B",
  background: "#FFFFFF",
  raised: "#F7F8F6",
  hairline: "#E7EBE8",
  outline: "#7F8C85",
  accent: "#B8924A",
  onAccent: "#0F1412",
  danger: "#7A0C1A",
  scrim: "rgba(15, 20, 18, 0.4)",
  tones: {
    neutral: { fill: "#ECEFEC", text: "#0F1412" },
    good: { fill: "#E4EDE9", text: "#0D2417" },
    changed: { fill: "#F3EAD6", text: "#553E15" },
    caution: { fill: "#FBE9C7", text: "#7A4F0A" },
    urgent: { fill: "#F5D3D8", text: "#7A0C1A" },
    waiting: { fill: "#DDE6EA", text: "#1D4054" },
  },
};

export const DARK: Colors = {
  primary: "#8FCFAE",
  onPrimary: "#0D2417",
  text: "#E8ECE9",
  muted: "#A3B0A9",
  background: "#0A0D0B",
  raised: "#151B18",
  hairline: "#252E29",
  outline: "#6E7B74",
  accent: "#B8924A",
  onAccent: "#0F1412",
  danger: "#F7B8C0",
  scrim: "rgba(0, 0, 0, 0.65)",
  tones: {
    neutral: { fill: "#202823", text: "#E8ECE9" },
    good: { fill: "#1B3328", text: "#CFE8DA" },
    changed: { fill: "#3A2E14", text: "#F0D9A8" },
    caution: { fill: "#3D2C0C", text: "#F5CF8A" },
    urgent: { fill: "#43141B", text: "#F7B8C0" },
    waiting: { fill: "#16303D", text: "#B5D3E3" },
  },
};
