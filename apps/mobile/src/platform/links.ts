/** Links that open the app. The latest is kept, so that it can be followed after signing in. */

import type { LinkingOptions } from "@react-navigation/native";
import { APP_BASE_PATH, APP_SCHEME } from "@wardwave/core";
import { Linking } from "react-native";
import { createStore } from "zustand";

export type LinkSource = Pick<LinkingOptions<object>, "prefixes" | "getInitialURL" | "subscribe">;

/** Undefined until a link follows the one that launched the app. */
const latest = createStore<{ url?: string | null }>(() => ({}));

Linking.addEventListener("url", ({ url }) => latest.setState({ url }));

export const linkSource: LinkSource = {
  prefixes: [`${APP_SCHEME}://`],
  getInitialURL() {
    const { url } = latest.getState();
    return url === undefined ? Linking.getInitialURL() : url;
  },
  subscribe: (follow) => latest.subscribe(({ url }) => url && follow(url)),
};

export function followPath(path: string): void {
  latest.setState({ url: `${APP_SCHEME}:/${APP_BASE_PATH}${path}` });
}

/** So that the next person to sign in starts at their own first tab. */
export function forgetLink(): void {
  latest.setState({ url: null });
}
