import { count, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Counts, Records } from '@/planning/records';
import { columns } from '../columns';
import type { Reader, Transaction } from '../database';
import { purchases, photos, lines, materials, projects, quotes } from '../schema';

const ROWS_PER_STATEMENT = 500;

export async function insertRows<Table extends SQLiteTable>(
  { db }: Transaction,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await db.insert(table).values(rows.slice(start, start + ROWS_PER_STATEMENT));
  }
}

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
  return {
    projects: await db.select(columns.projects).from(projects).orderBy(projects.seq),
    materials: await db.select(columns.materials).from(materials).orderBy(materials.seq),
    quotes: await db.select(columns.quotes).from(quotes).orderBy(quotes.seq),
    batches: await db.select(columns.purchases).from(purchases).orderBy(purchases.seq),
    lines: await db.select(columns.lines).from(lines).orderBy(lines.seq),
    images: await db.select(columns.photos).from(photos).orderBy(photos.seq),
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
