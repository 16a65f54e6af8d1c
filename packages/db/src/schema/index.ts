export * from "./auth";
export * from "./deliveries";
export * from "./lists";
export * from "./messages";
export * from "./people";
export * from "./requests";
