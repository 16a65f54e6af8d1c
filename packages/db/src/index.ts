/** The schema, and opening either database. */

export * from "./database";
export * from "./dump";
export * from "./embedded";
export * from "./failures";
export { FolderInUse } from "./folder-lock";
export * from "./handle";
export { schemaVersion } from "./migrations";
export * from "./postgres";
export * from "./schema";
