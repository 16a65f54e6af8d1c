/** Where the session's token is kept between launches. */

import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { StateStorage } from "zustand/middleware";

export const keychain: StateStorage = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value),
  removeItem: (key) => deleteItemAsync(key),
};
