/** An id for a new record. Sending it makes a create safe to repeat. */

import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

// A browser has randomUUID only over https, and a small site may run without it.
export function newId(): string {
  return v4({ random: getRandomBytes(16) });
}
