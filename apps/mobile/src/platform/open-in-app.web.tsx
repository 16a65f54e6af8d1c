/** Offers the installed app on the page that a link opened in a phone's browser. */

import { APP_BASE_PATH, APP_SCHEME, appPathFor } from "@wardwave/core";
import { Button } from "@wardwave/ui";
import type { ReactNode } from "react";
import type { OpenInAppProps } from "./open-in-app";

const linkedPath = location.pathname;
const isPhone = /Android|iPhone|iPad/.test(navigator.userAgent);

export function OpenInApp({ target }: OpenInAppProps): ReactNode {
  const linked = target
    ? linkedPath === `${APP_BASE_PATH}${appPathFor(target)}`
    : linkedPath !== `${APP_BASE_PATH}/` && linkedPath === location.pathname;
  if (!isPhone || !linked) return null;
  return (
    <Button
      variant="outlined"
      compact
      icon="cellphone"
      label="Open in the app"
      onPress={() => location.assign(`${APP_SCHEME}:/${linkedPath}`)}
    />
  );
}
