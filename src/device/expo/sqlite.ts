import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../sqlite';

export async function connectExpoSqlite(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('wholepack.db');
  return {
    exec: (script) => database.execAsync(script),
    close: () => database.closeAsync(),
    async query(source, params) {
      const statement = await database.prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        // Finalizing a failed statement fails too, which would hide the first error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
