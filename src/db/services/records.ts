import { count, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Counts, Records } from '@/planning/records';
import { columns } from '../columns';
import type { Reader, Transaction } from '../database';
import { insertRows, recordsFrom } from '../rows';
import { lines, materials, photos, projects, purchases, quotes } from '../schema';

export async function insertRecords(tx: Transaction, records: Records): Promise<void> {
  // A material and its selected quote refer to each other, so references are checked at the commit.
  await tx.db.run(sql`PRAGMA defer_foreign_keys = ON`);
  await insertRows(tx, projects, records.projects);
  await insertRows(tx, materials, records.materials);
  await insertRows(tx, quotes, records.quotes);
  await insertRows(tx, purchases, records.batches);
  await insertRows(tx, lines, records.lines);
  await insertRows(tx, photos, records.images);
}

export async function readRecords({ db }: Reader): Promise<Records> {
  async function all<Columns extends Record<string, SQLiteColumn>>(
    selected: Columns,
    table: SQLiteTable & { seq: SQLiteColumn },
  ) {
    const fields: Record<string, SQLiteColumn> = selected;
    return recordsFrom(selected, await db.select(fields).from(table).orderBy(table.seq).values());
  }
  return {
    projects: await all(columns.projects, projects),
    materials: await all(columns.materials, materials),
    quotes: await all(columns.quotes, quotes),
    batches: await all(columns.purchases, purchases),
    lines: await all(columns.lines, lines),
    images: await all(columns.photos, photos),
  };
}

export async function replaceRecords(tx: Transaction, records: Records): Promise<void> {
  await tx.db.delete(projects);
  // A snapshot goes back as it was taken, even with a value that damage has put out of range.
  await tx.db.run(sql`PRAGMA ignore_check_constraints = ON`);
  await insertRecords(tx, records).finally(() =>
    tx.db.run(sql`PRAGMA ignore_check_constraints = OFF`),
  );
}

export async function countRecords({ db }: Reader): Promise<Counts> {
  async function rowsIn(table: SQLiteTable) {
    const [result] = await db.select({ rows: count() }).from(table);
    return result?.rows ?? 0;
  }
  return {
    projects: await rowsIn(projects),
    materials: await rowsIn(materials),
    batches: await rowsIn(purchases),
    images: await rowsIn(photos),
  };
}
