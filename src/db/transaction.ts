import type { SqlConnection } from '@/device/sqlite';

export async function inTransaction<T>(
  connection: SqlConnection,
  work: () => Promise<T>,
): Promise<T> {
  try {
    await connection.exec('BEGIN IMMEDIATE');
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back by itself, and this failure would hide that one.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
