import { DamagedData } from '@/device/failures';
import type { SqlConnection } from '@/device/sqlite';
import { Refusal } from '@/planning/Refusal';
import { inTransaction } from './transaction';

/** Runs each migration that the file has not had, and leaves foreign keys switched on. */
export async function migrate(
  connection: SqlConnection,
  migrations: readonly string[],
  hasHadData?: () => Promise<boolean>,
): Promise<void> {
  const [row] = await connection.query('PRAGMA user_version', []);
  const found = Number(row?.[0]);
  let schema = found;
  if (schema === 0 && (await hasHadData?.())) throw new DamagedData();
  if (schema > migrations.length) {
    throw new Refusal(
      'Your projects were saved by a newer version of Wholepack. Update the app to open them.',
    );
  }

  const countBrokenReferences = async () =>
    (await connection.query('PRAGMA foreign_key_check', [])).length;

  for (const script of migrations.slice(schema)) {
    // With foreign keys on, rebuilding a table would delete the rows that refer to it.
    await connection.exec('PRAGMA foreign_keys = OFF');
    await inTransaction(connection, async () => {
      const brokenBefore = await countBrokenReferences();
      await connection.exec(script);
      await connection.exec(`PRAGMA user_version = ${++schema}`);
      if ((await countBrokenReferences()) > brokenBefore) {
        throw new Error(`schema ${schema} would break references`);
      }
    });
  }
  // Schema 1 left deleted records readable. On a full disk they stay until their pages are used again.
  if (found === 1) await connection.exec('VACUUM').catch(() => undefined);
  await connection.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
}
