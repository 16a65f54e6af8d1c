/** True while something is too new on the screen for anyone to have aimed a finger at it. */

import { useEffect, useState } from "react";

const TIME_TO_AIM_MS = 600;

/** `key` names what is showing, and is null for something that was always there. */
export function useJustAppeared(key: string | null): boolean {
  const [familiar, setFamiliar] = useState<string | null>(null);
  useEffect(() => {
    if (key === null) return;
    const timer = setTimeout(() => setFamiliar(key), TIME_TO_AIM_MS);
    return () => clearTimeout(timer);
  }, [key]);
  return key !== null && key !== familiar;
}
