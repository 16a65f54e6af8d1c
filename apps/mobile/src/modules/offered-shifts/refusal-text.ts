/** Why a request that looked possible was refused. */

const OVERTAKEN: Record<string, string> = {
  full: "Someone else got the last slot just before you.",
  stale: "The hospital has just changed this shift. Check the new terms, then try again.",
};

export function refusalText({ code, message }: { code: string; message: string }): string {
  return OVERTAKEN[code] ?? message;
}
