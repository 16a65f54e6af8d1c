/** Codes and tokens are kept and compared only as hashes. */

import { hash, timingSafeEqual } from "node:crypto";

export function hashSecret(secret: string): string {
  return hash("sha256", secret, "base64url");
}

export function matchesHash(secret: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashSecret(secret)), Buffer.from(expected));
}
