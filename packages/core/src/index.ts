/** Pure rules and wording that the server and the app share. */

export * from "./calendar-entry";
export * from "./deciding";
export * from "./drafts";
export * from "./durations";
export * from "./feed";
export * from "./hospital-time";
export * from "./links";
export * from "./own-claims";
export * from "./plan-steps";
export * from "./plans";
export * from "./request-progress";
export * from "./sentences";
export * from "./shift-news";
export * from "./shift-standing";
export * from "./shift-times";
export * from "./spreadsheets";
export * from "./surroundings";
export * from "./terms";
export * from "./time-labels";
export * from "./timeline";
export * from "./urgency";
export * from "./urgent-times";
