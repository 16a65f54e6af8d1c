/** The server as a library. The `wardwave` program, in cli/, is built from the same parts. */

export { TIMERS } from "./jobs/timers";
export { createLog } from "./log";
export { handlers } from "./routes";
export type * from "./senders/sender";
export { createSmtpSender } from "./senders/smtp";
export * from "./server";
export { createAuthenticator, openSession } from "./services/accounts/sessions";
export * from "./services/context";
export * from "./services/operator/accounts";
export * from "./services/operator/catalogue";
export type * from "./services/operator/context";
export * from "./settings";
