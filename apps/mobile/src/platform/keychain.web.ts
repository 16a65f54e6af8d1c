/** A browser has no keychain, so the token is kept in the origin's own storage. */

import type { StateStorage } from "zustand/middleware";

export const keychain: StateStorage = localStorage;
