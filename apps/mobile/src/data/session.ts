/** Who is signed in on this device. */

import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { keychain } from "../platform/keychain";

interface SessionState {
  token: string | null;
  userId: string | null;
}

const NOBODY: SessionState = { token: null, userId: null };

export const useSession = create(
  persist(() => NOBODY, {
    name: "wardwave.session",
    storage: createJSONStorage(() => keychain),
    skipHydration: true,
  }),
);

export function endSession(): void {
  useSession.setState(NOBODY);
}

/** For whatever holds a person's data, so that the next person sees none of it. */
export function onSessionEnd(listener: (userId: string) => void): void {
  useSession.subscribe((now, before) => {
    if (before.userId && before.userId !== now.userId) listener(before.userId);
  });
}
