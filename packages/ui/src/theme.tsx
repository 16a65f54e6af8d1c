/** Provides the light or dark tokens to Wardwave's components and to React Native Paper. */

import { createContext, type PropsWithChildren, type ReactNode, use } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import {
  configureFonts,
  DefaultTheme,
  type MD3Theme,
  ThemeProvider as PaperThemeProvider,
} from "react-native-paper";
import { type Colors, DARK, FONT, LIGHT, type Tone, WIDE_FROM } from "./tokens";

/** A colour that text or an icon can take. */
export type Ink = "text" | "muted" | "primary" | "onPrimary" | "danger" | Tone;

const ColorsContext = createContext<Colors>(LIGHT);

export function useColors(): Colors {
  return use(ColorsContext);
}

function isTone(ink: Ink): ink is Tone {
  return ink in LIGHT.tones;
}

export function useInk(ink: Ink): string {
  const colors = useColors();
  return isTone(ink) ? colors.tones[ink].text : colors[ink];
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

// Both grow from the default, since importing Paper's dark theme would bundle all of Paper.
function paperTheme(colors: Colors): MD3Theme {
  return {
    ...DefaultTheme,
    dark: colors === DARK,
    fonts: configureFonts({ config: { fontFamily: FONT.text } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.background,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      error: colors.danger,
      backdrop: colors.scrim,
    },
  };
}

const PAPER_LIGHT = paperTheme(LIGHT);
const PAPER_DARK = paperTheme(DARK);

export function usePaperTheme(): MD3Theme {
  return useColors() === DARK ? PAPER_DARK : PAPER_LIGHT;
}

/** The app's only subscriber to the system colour scheme. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const isDark = useColorScheme() === "dark";
  return (
    <ColorsContext value={isDark ? DARK : LIGHT}>
      <PaperThemeProvider theme={isDark ? PAPER_DARK : PAPER_LIGHT}>{children}</PaperThemeProvider>
    </ColorsContext>
  );
}
