/** The app's only way to the server. */

export * from "./api-error";
export * from "./client";
export * from "./live";
export * from "./pages";
