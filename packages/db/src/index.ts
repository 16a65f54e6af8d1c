/** The schema, and opening either database. */

export * from "./database";
export * from "./schema";
