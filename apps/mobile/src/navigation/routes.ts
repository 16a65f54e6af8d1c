/** Every route, with its params and its path. Both roles share the names. */

import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { BoardShiftsQuery, Segment } from "@wardwave/schemas";
import type { ComponentType } from "react";

export type TabParams = {
  OpenShifts: { hospital?: string; skill?: string; from?: string; to?: string } | undefined;
  MyShifts: { segment?: Segment } | undefined;
  Lists: { selected?: string; hospital?: string } | undefined;
  Groups: undefined;
  Verification: undefined;
  Notifications: undefined;
  Profile: undefined;
};

export type DetailParams = {
  Shift: { id: string };
  Posting: { postingId: string; hospital?: string };
  Queue: { hospital?: string } | undefined;
  BoardCell: Pick<BoardShiftsQuery, "hospital" | "from" | "to" | "only"> | undefined;
  Editor: { postingId?: string; copyOf?: string } | undefined;
  Group: { id: string };
};

export type TabName = keyof TabParams;
export type DetailName = keyof DetailParams;

export const PATHS: Record<TabName | DetailName, string> = {
  OpenShifts: "open",
  MyShifts: "my-shifts",
  Lists: "lists",
  Groups: "groups",
  Verification: "verification",
  Notifications: "notifications",
  Profile: "profile",
  Shift: "shifts/:id",
  Posting: "lists/:postingId",
  Queue: "queue",
  BoardCell: "board",
  Editor: "editor/:postingId?",
  Group: "groups/:id",
};

export type StackParams = DetailParams & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends TabName> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

/** The part of the app that one role has. */
export interface RoleScreens {
  tabs: { [Name in TabName]?: ComponentType<TabProps<Name>> };
  details: { [Name in DetailName]?: ComponentType<ScreenProps<Name>> };
  /** Keeps the role's shifts and lists current, for as long as they are signed in. */
  useNews?: () => void;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
