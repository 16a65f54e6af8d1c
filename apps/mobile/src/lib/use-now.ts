/** One clock for every countdown, so that they all move together. */

import { SECOND } from "@wardwave/core";
import { AppState } from "react-native";
import { create } from "zustand";

const TICK = 15 * SECOND;

const useClock = create<number>(() => Date.now());

/** Runs until the returned function is called. */
export function runClock(): () => void {
  const tick = (): void => useClock.setState(Date.now());
  const timer = setInterval(tick, TICK);
  const foreground = AppState.addEventListener("change", tick);
  tick();
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

export function useNow(): number {
  return useClock();
}
