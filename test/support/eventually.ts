/** Waits for something that another process or a socket brings about. */

import { setTimeout } from "node:timers/promises";

/** Gives the first truthy result of `look`. */
export async function eventually<Value>(
  what: string,
  look: () => Value | Promise<Value>,
  withinMs = 20_000,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + withinMs;
  while (Date.now() < deadline) {
    const value = await look();
    if (value) return value;
    await setTimeout(20);
  }
  throw new Error(`Gave up waiting for ${what}`);
}
