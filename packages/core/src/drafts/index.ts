/** The list editor's rules. */

export * from "./draft";
export * from "./draft-checks";
export * from "./draft-copies";
export * from "./draft-edits";
export * from "./draft-merge";
export * from "./draft-shift";
