/** Column types that tables share. Columns carry the API's names, so a row needs no mapping. */

import { customType, uuid } from "drizzle-orm/pg-core";

/** Stored in UTC to the millisecond, and read as ISO text, which sorts in time order. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

export function primaryId() {
  return uuid().primaryKey().defaultRandom();
}
