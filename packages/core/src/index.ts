/** Pure rules and wording that the server and the app share. */

export * from "./durations";
export * from "./hospital-time";
export * from "./links";
export * from "./plans";
export * from "./sentences";
export * from "./shift-times";
export * from "./spreadsheets";
export * from "./terms";
export * from "./time-labels";
export * from "./urgency";
