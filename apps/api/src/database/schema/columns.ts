import { customType, pgEnum, type PgEnum } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written as an ISO 8601 string, as the contracts expect. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytea = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** Declares a PostgreSQL enum with the values, and so the sort order, of a contract's enum. */
export function defineEnum<Value extends string>(
  name: string,
  schema: { options: Value[] },
): PgEnum<[Value, ...Value[]]> {
  return pgEnum(name, schema.options as [Value, ...Value[]]);
}
