import { customType } from "drizzle-orm/pg-core";

/** A `timestamptz` column that is read and written as epoch milliseconds, like the API. */
export const epochTimestamp = customType({
  dataType: () => "timestamp with time zone",
  toDriver: (epochMs) => new Date(epochMs).toISOString(),
  fromDriver: (text) => new Date(text).getTime(),
});
