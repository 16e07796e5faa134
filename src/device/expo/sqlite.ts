import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../sqlite';

/** Statements with more parameters are bulk inserts, whose text seldom comes again. */
const MOST_PARAMS_TO_KEEP = 16;

export async function connectExpoSqlite(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  // Each call crosses to native code, and a kept statement needs half as many.
  const kept = new Map<string, SQLiteStatement>();
  return {
    exec: (script) => database.execAsync(script),
    async close() {
      await Promise.allSettled([...kept.values()].map((statement) => statement.finalizeAsync()));
      kept.clear();
      await database.closeAsync();
    },
    async query(source, params) {
      const idle = kept.get(source);
      kept.delete(source);
      const statement = idle ?? (await database.prepareAsync(source));
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        const rows = await result.getAllAsync();
        if (params.length <= MOST_PARAMS_TO_KEEP && !kept.has(source)) kept.set(source, statement);
        return rows;
      } finally {
        // Finalizing a failed statement fails too, which would hide the first error.
        if (kept.get(source) !== statement) await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
