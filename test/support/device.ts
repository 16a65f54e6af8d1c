/** A phone or a desk in Chromium, with someone signed in to the app or nobody. */

import type { Browser, BrowserContext } from "@playwright/test";
import type { Actor } from "./builders";
import { findChromium } from "./chromium";

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ["--disable-gpu", "--disable-quic"],
};

const SIZES = {
  small: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  desk: { width: 1280, height: 800 },
};

export type Session = Pick<Actor, "id" | "token">;

export interface DeviceOptions {
  origin: string;
  size?: keyof typeof SIZES;
  theme?: "light" | "dark";
  timezone?: string;
  userAgent?: string;
  /** Pixels to a point. */
  scale?: number;
}

export function openDevice(
  browser: Browser,
  session: Session | null,
  { origin, size = "phone", timezone = "Europe/London", theme, userAgent, scale }: DeviceOptions,
): Promise<BrowserContext> {
  const state = { token: session?.token ?? null, userId: session?.id ?? null };
  const stored = { name: "wardwave.session", value: JSON.stringify({ state, version: 0 }) };
  return browser.newContext({
    baseURL: origin,
    viewport: SIZES[size],
    deviceScaleFactor: scale,
    colorScheme: theme,
    locale: "en-GB",
    timezoneId: timezone,
    userAgent,
    reducedMotion: "reduce",
    storageState: { cookies: [], origins: [{ origin, localStorage: [stored] }] },
  });
}
