/** Push goes only to the phone apps. */

import type { Push } from "./push";

export const push: Push = {
  permission: async () => "unavailable",
  ask: async () => "unavailable",
  token: async () => null,
  followTaps: () => () => undefined,
  forget: async () => undefined,
};
