/** A message that stays on the page, with at most one thing to do about it. */

import type { ReactNode } from "react";
import { Icon, type IconName } from "../basics/icon";
import { Column, Row } from "../basics/stacks";
import { Text } from "../basics/text";
import { Button, type ButtonAction } from "../controls/button";
import type { Tone } from "../tokens";
import { Card } from "./card";

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "information-outline",
  good: "check-circle-outline",
  changed: "pencil-outline",
  caution: "alert-outline",
  urgent: "alert-circle-outline",
  waiting: "information-outline",
};

export interface NoticeProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  children?: ReactNode;
}

export function Notice({
  title,
  message,
  tone = "waiting",
  icon,
  action,
  children,
}: NoticeProps): ReactNode {
  return (
    <Card tone={tone}>
      <Row align="flex-start" role={tone === "urgent" ? "alert" : "status"}>
        <Icon name={icon ?? TONE_ICONS[tone]} size={18} color={tone} />
        <Column gap="xs" grow>
          {title ? (
            <Text variant="strong" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="small" color={tone}>
              {message}
            </Text>
          ) : null}
          {children}
          {action && (
            <Row>
              <Button {...action} variant="outlined" compact />
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}
