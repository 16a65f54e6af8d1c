/** The three switches for how messages reach someone outside the app. */

import type { Channel } from "@wardwave/schemas";
import { Card, SwitchRow, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { storeMe, useMe } from "../../data/me";
import { useWrite } from "../../data/use-write";
import { PushHint } from "../notifications/push-hint";

export function ChannelsCard(): ReactNode {
  const { email, mobile } = useMe();
  return (
    <Card overline="Notify me by">
      <ChannelSwitch channel="email" label="Email" detail={email} />
      <ChannelSwitch channel="sms" label="SMS" detail={mobile ?? undefined} />
      <ChannelSwitch channel="push" label="Push" detail="In the Wardwave phone app" />
      <PushHint />
      <Text variant="small" color="muted">
        In-app messages cannot be switched off.
      </Text>
    </Card>
  );
}

interface ChannelSwitchProps {
  channel: Channel;
  label: string;
  detail?: string;
}

function ChannelSwitch({ channel, label, detail }: ChannelSwitchProps): ReactNode {
  const field = `notify_${channel}` as const;
  const saved = useMe()[field];
  const edit = useWrite("editMe", { onSuccess: storeMe, refreshes: ["getMe"] });
  const sending = edit.isPending ? edit.variables.body?.[field] : undefined;
  return (
    <SwitchRow
      label={label}
      detail={edit.disabledReason ?? detail}
      value={sending ?? saved}
      disabled={Boolean(edit.disabledReason)}
      onChange={(on) => edit.mutate({ body: { [field]: on } })}
    />
  );
}
