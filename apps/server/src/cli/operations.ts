/** What a command can ask of the database, by name, so that a running server can do it instead. */

import { dumpRows, type RowBatch } from "@wardwave/db";
import * as accounts from "../services/operator/accounts";
import * as catalogue from "../services/operator/catalogue";
import type { OperatorContext } from "../services/operator/context";

/** Takes the rows of a dump, which are too many for one result. */
export type WriteBatch = (batch: RowBatch) => unknown;

/** Each checks its own input. */
type Operation = (context: OperatorContext, input: never, write: WriteBatch) => Promise<object>;

const OPERATIONS = {
  ...accounts,
  ...catalogue,
  dump: async ({ db }, _input, write) => ({ rows: await dumpRows(db, write) }),
} satisfies Record<string, Operation>;

export type OperationName = keyof typeof OPERATIONS;

export interface Order {
  name: OperationName;
  input?: object;
}

export function carryOut(
  context: OperatorContext,
  { name, input }: Order,
  write: WriteBatch,
): Promise<object> {
  const operation: Operation = OPERATIONS[name];
  return operation(context, input as never, write);
}
