/** The rules and wording behind the screens on which administrators decide. */

export * from "./consequences";
export * from "./cover-board";
export * from "./progress";
export * from "./requesters";
export * from "./rival-edits";
export * from "./roster";
export * from "./steady-layout";
