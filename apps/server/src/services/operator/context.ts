/** What the operator's services need, which a command has with no server running. */

import type { ServiceContext } from "../context";

export type OperatorContext = Pick<ServiceContext, "db" | "clock" | "announce">;
