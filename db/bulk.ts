import { getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { QueryBuilder } from './database';

// Lists are bound as one JSON parameter. The SQL text is then the same for every list length, so the prepared
// statement is reused, and SQLite's limit on the number of parameters does not apply.

export function isInJsonList(column: SQLiteColumn, valuesJson: string | Placeholder): SQL {
  return sql`${column} in (select value from json_each(${valuesJson}))`;
}

export function isInList(column: SQLiteColumn, values: readonly (string | number)[]): SQL {
  return isInJsonList(column, JSON.stringify(values));
}

/** Inserts complete rows, overwriting those whose primary key exists. `table` must have no blob column. */
export async function upsertRows<Table extends SQLiteTable>(
  db: QueryBuilder,
  table: Table,
  rows: readonly Table['$inferSelect'][]
): Promise<void> {
  const columns = Object.entries(getTableColumns<SQLiteTable>(table));
  const columnNames = columns.map(([, column]) => `"${column.name}"`);
  const extractions = columns.map((_, index) => `value ->> ${index}`);
  const assignments = columns
    .filter(([, column]) => !column.primary)
    .map(([, column]) => `"${column.name}" = excluded."${column.name}"`);
  const rowsJson = JSON.stringify(rows.map((row) => columns.map(([propertyName]) => row[propertyName])));

  // SQLite requires the WHERE clause to distinguish ON CONFLICT from a join condition.
  await db.run(sql`
    insert into ${table} (${sql.raw(columnNames.join())})
    select ${sql.raw(extractions.join())} from json_each(${rowsJson}) where true
    on conflict do update set ${sql.raw(assignments.join())}`);
}
