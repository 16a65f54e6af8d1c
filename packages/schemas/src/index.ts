/** The contract between the server and the app: every body, reply, route and live event. */

export * from "./admin-views";
export * from "./catalogue";
export * from "./endpoints";
export * from "./errors";
export * from "./limits";
export * from "./list-inputs";
export * from "./live";
export * from "./notifications";
export * from "./people";
export * from "./primitives";
export * from "./professional-views";
export * from "./records";
export * from "./states";
export * from "./waves";
