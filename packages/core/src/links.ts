/** Where a message leads. Email, SMS, push and the inbox all open the same place. */

export const APP_BASE_PATH = "/app";
export const APP_SCHEME = "wardwave";

export interface LinkTarget {
  shift_id?: string | null;
  list_id?: string | null;
  posting_id?: string | null;
}

/** A path under the app's base. Each role has its own screen at the same path. */
export function appPathFor(target: LinkTarget): string {
  if (target.shift_id) return `/shifts/${target.shift_id}`;
  // Only news of a claim is about neither a shift nor a list.
  return target.posting_id ? `/lists/${target.posting_id}` : "/verification";
}
