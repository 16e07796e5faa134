import {
  getTableColumns,
  getTableName,
  type Column,
  type InferColumnsDataTypes,
} from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqlConnection, SqlValue } from '@/device/sqlite';

// Drizzle inspects every single value on its way in and out, which is most of the time that
// thousands of rows take. These two go by the columns instead.

const ROWS_PER_STATEMENT = 500;

/** The records of a select's raw values, which come in the order of its columns. */
export function recordsFrom<Columns extends Record<string, Column>>(
  selected: Columns,
  rows: unknown[][],
): InferColumnsDataTypes<Columns>[] {
  const entries = Object.entries(selected);
  return rows.map((row) => {
    const record: Record<string, unknown> = {};
    entries.forEach(([key, column], index) => {
      record[key] = row[index] === null ? null : column.mapFromDriverValue(row[index]);
    });
    return record as InferColumnsDataTypes<Columns>;
  });
}

/** Every row must have the fields that the first one has. */
export async function insertRows<Table extends SQLiteTable>(
  { query }: Pick<SqlConnection, 'query'>,
  table: Table,
  rows: (Table['$inferInsert'] & Record<string, unknown>)[],
): Promise<void> {
  const entries = Object.entries<Column>(getTableColumns(table)).filter(
    ([key]) => key in (rows[0] ?? {}),
  );
  const head = `insert into "${getTableName(table)}" (${entries.map(([, { name }]) => `"${name}"`).join()}) values `;
  const tuple = `(${entries.map(() => '?').join()})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const piece = rows.slice(start, start + ROWS_PER_STATEMENT);
    const params = piece.flatMap((row) =>
      entries.map(([key, column]) => column.mapToDriverValue(row[key]) as SqlValue),
    );
    await query(head + piece.map(() => tuple).join(), params);
  }
}
