import type { SqlConnection } from '@/device/sqlite';
import { Refusal } from '@/planning/Refusal';
import { inTransaction } from './transaction';

/** Runs each migration that the file has not had, and leaves foreign keys switched on. */
export async function migrate(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.query('PRAGMA user_version', []);
  let schema = Number(row?.[0]);
  if (schema > migrations.length) {
    throw new Refusal(
      'Your projects were saved by a newer version of Wholepack. Update the app to open them.',
    );
  }

  for (const script of migrations.slice(schema)) {
    // With foreign keys on, rebuilding a table would delete the rows that refer to it.
    await connection.exec('PRAGMA foreign_keys = OFF');
    await inTransaction(connection, async () => {
      await connection.exec(script);
      await connection.exec(`PRAGMA user_version = ${++schema}`);
      const dangling = await connection.query('PRAGMA foreign_key_check', []);
      if (dangling.length > 0) throw new Error(`schema ${schema} would leave broken references`);
    });
  }
  await connection.exec('PRAGMA foreign_keys = ON');
}
