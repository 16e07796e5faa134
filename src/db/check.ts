import { getTableColumns, getTableName, type Column } from 'drizzle-orm';
import { DamagedData } from '@/device/failures';
import type { SqlConnection } from '@/device/sqlite';
import * as tables from './schema';

/** Reads every page, and rejects if the file is damaged. */
export async function checkDatabase({ query }: SqlConnection): Promise<void> {
  const findings = await query('PRAGMA quick_check', []);
  // One value out of range is a fault of its record, which an export names.
  if (findings.some(([finding]) => !/^(ok$|CHECK constraint)/.test(String(finding)))) {
    throw new DamagedData();
  }

  // SQLite takes a quoted name that it does not know for a string, so the names are tried bare.
  for (const table of Object.values(tables)) {
    const names = Object.values<Column>(getTableColumns(table)).map(({ name }) => name);
    await query(`select ${names.join()} from ${getTableName(table)} limit 0`, []);
  }
}
