/** What the device keeps for the person who is signed in. It goes when they do. */

import AsyncStorage from "@react-native-async-storage/async-storage";
import { onSessionEnd, useSession } from "./session";

export interface AccountStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

function keyOf(key: string, userId = useSession.getState().userId): string {
  return `wardwave.${userId}.${key}`;
}

export const accountStorage: AccountStorage = {
  getItem: (key) => AsyncStorage.getItem(keyOf(key)),
  async setItem(key, value) {
    // A delayed save can come after signing out.
    if (useSession.getState().userId) await AsyncStorage.setItem(keyOf(key), value);
  },
  removeItem: (key) => AsyncStorage.removeItem(keyOf(key)),
};

onSessionEnd(async (userId) => {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyOf("", userId))));
});
