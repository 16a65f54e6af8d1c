/** An icon. Screen readers skip it, so words must go with it. */

import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { type Ink, useInk } from "../theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: Ink;
}

export function Icon({ name, size = 20, color = "text" }: IconProps): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useInk(color)} />;
}
