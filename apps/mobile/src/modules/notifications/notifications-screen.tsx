/** The inbox, newest first. */

import { EmptyState, IconButton } from "@wardwave/ui";
import type { ReactNode } from "react";
import { Page } from "../../components/page";
import { PageList } from "../../components/page-list";
import { usePages } from "../../data/use-read";
import { useWrite } from "../../data/use-write";
import { NotificationRow } from "./notification-row";
import { PushHint } from "./push-hint";
import { usePushState } from "./push-registration";

export function NotificationsScreen(): ReactNode {
  const inbox = usePages("listNotifications", {});
  const readAll = useWrite("readAllNotifications", { refreshes: ["listNotifications"] });
  const unread = inbox.data?.pages[0]?.unread ?? 0;
  const unasked = usePushState(({ permission }) => permission === "undetermined");

  return (
    <Page
      live
      title="Notifications"
      overline={unread > 0 ? `${unread} unread` : undefined}
      query={inbox}
      scroll={false}
      header={unasked && <PushHint />}
      actions={
        unread > 0 && (
          <IconButton
            icon="check-all"
            label="Mark all read"
            disabled={readAll.isPending || Boolean(readAll.disabledReason)}
            onPress={() => readAll.mutate({})}
          />
        )
      }
    >
      <PageList
        query={inbox}
        data={inbox.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        empty={
          <EmptyState
            icon="bell-outline"
            title="Nothing yet"
            message="Invitations, requests, decisions and reminders will arrive here."
          />
        }
      />
    </Page>
  );
}
