/** Tells a database that is away from a statement that is wrong. */

const AWAY_CODES = /^(08[0-9]{3}|57P0[1-3]|53300|25006)$/;
const NETWORK_CALLS = /^(connect|read|write|getaddrinfo)$/;
// node-postgres gives these no code.
const AWAY_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying|Client .* not queryable)/;

export function isDatabaseAway(error: unknown): boolean {
  if (error instanceof AggregateError) return error.errors.some(isDatabaseAway);
  if (!(error instanceof Error)) return false;
  const { code = "", syscall = "", message, cause } = error as NodeJS.ErrnoException;
  return (
    AWAY_CODES.test(code) ||
    NETWORK_CALLS.test(syscall) ||
    AWAY_MESSAGES.test(message) ||
    isDatabaseAway(cause)
  );
}
