/** The bundled fonts, under the names that the look uses. */

import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Fraunces_400Regular } from "@expo-google-fonts/fraunces/400Regular";
import { Fraunces_400Regular_Italic } from "@expo-google-fonts/fraunces/400Regular_Italic";
import { InterTight_400Regular } from "@expo-google-fonts/inter-tight/400Regular";
import { InterTight_600SemiBold } from "@expo-google-fonts/inter-tight/600SemiBold";
import { JetBrainsMono_400Regular } from "@expo-google-fonts/jetbrains-mono/400Regular";
import { JetBrainsMono_600SemiBold } from "@expo-google-fonts/jetbrains-mono/600SemiBold";
import { FONT } from "@wardwave/ui";
import type { FontSource } from "expo-font";

export const FONT_FILES: Record<string, FontSource> = {
  ...MaterialCommunityIcons.font,
  [FONT.text]: InterTight_400Regular,
  [FONT.textStrong]: InterTight_600SemiBold,
  [FONT.serif]: Fraunces_400Regular,
  [FONT.serifItalic]: Fraunces_400Regular_Italic,
  [FONT.mono]: JetBrainsMono_400Regular,
  [FONT.monoStrong]: JetBrainsMono_600SemiBold,
};
