import { Column, is, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { selectScalar } from './sql';

/** PostgreSQL's own JSON form of a timestamp differs from the one that `instant` columns return. */
export function formatJsonField(field: Column | SQL): Column | SQL {
  const isInstant = is(field, Column) && field.getSQLType().startsWith('timestamp');
  return isInstant
    ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : field;
}

type JsonFields = Record<string, Column | SQL>;

function buildSelectList(fields: JsonFields): SQL {
  const aliasedFields = Object.entries(fields).map(
    ([name, field]) => sql`${formatJsonField(field)} as ${sql.identifier(name)}`,
  );
  return sql.join(aliasedFields, sql`, `);
}

/**
 * Selects `fields` as one JSON object. On a wide list, one `JSON.parse` for each row costs far less than
 * decoding each cell in the driver and again in Drizzle. A field's `mapWith` is not applied.
 */
export function selectJson<Fields extends JsonFields>(
  fields: Fields,
): SQL<SelectResultFields<Fields>> {
  return selectScalar(
    sql`select to_json(json_row) from (select ${buildSelectList(fields)}) json_row`,
  );
}

/** Like `selectJson`, for each row of `source`: a FROM clause, with any WHERE and ORDER BY. */
export function selectJsonArray<Fields extends JsonFields>(
  fields: Fields,
  source: SQL,
): SQL<SelectResultFields<Fields>[]> {
  return selectScalar(sql`
    select coalesce(json_agg(json_row), '[]')
    from (select ${buildSelectList(fields)} ${source}) json_row`);
}
