/** The schema, and opening either database. */

export * from "./database";
export * from "./embedded";
export * from "./failures";
export * from "./handle";
export { schemaVersion } from "./migrations";
export * from "./postgres";
export * from "./schema";
