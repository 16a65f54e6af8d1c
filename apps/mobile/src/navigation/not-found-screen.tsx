/** For a link that leads to none of this person's screens. */

import { EmptyState } from "@wardwave/ui";
import type { ReactNode } from "react";
import { Page } from "../components/page";
import { useMe } from "../data/me";
import type { ScreenProps } from "./routes";

export function NotFoundScreen({ navigation }: ScreenProps<"NotFound">): ReactNode {
  return (
    <Page back title="Page not found">
      <EmptyState
        icon="link-variant-off"
        tone="waiting"
        title="This link leads nowhere"
        message={`It may be incomplete, or meant for an account other than ${useMe().email}.`}
        action={{ label: "Go to the start", onPress: () => navigation.popTo("Tabs") }}
      />
    </Page>
  );
}
