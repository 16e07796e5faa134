import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { DamagedData, isCorruption } from '@/device/failures';
import type { SqlConnection } from '@/device/sqlite';
import { checkDatabase } from './check';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';
import { prepareQueries, type Queries } from './queries';
import { relationalSchema } from './relations';
import { inTransaction } from './transaction';

/** What a service needs to read. */
export interface Reader {
  db: Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct'>;
  queries: Queries;
}

/** What a service needs to write. Only `Database.write` hands one out. */
export interface Transaction extends Reader {
  db: Reader['db'] & Pick<SqliteRemoteDatabase, 'insert' | 'update' | 'delete' | 'run'>;
  query: SqlConnection['query'];
  newId(): string;
  /** When the transaction began, as an ISO instant. */
  now: string;
}

/** All work takes its turn on one connection, so a read never sees half a write. */
export interface Database {
  newId(): string;
  read<T>(work: (reader: Reader) => Promise<T>): Promise<T>;
  /** Runs the work as one transaction. If it rejects, nothing was written. */
  write<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  /** Looks, once, for damage that no query has met yet. */
  check(): Promise<void>;
  close(): Promise<void>;
}

interface Options {
  newId(): string;
  /** Whether other files show that there has been data. A database with no schema is then damaged, and not new. */
  hasHadData(): Promise<boolean>;
  /** Called once, when work on the open database finds it damaged. All later work is refused. */
  onDamage(): void;
}

const asDamage = (error: unknown) => (isCorruption(error) ? new DamagedData() : error);

/** Brings the file up to this release's schema. On a failure it is closed, and nothing in it is lost. */
export async function openDatabase(
  connection: SqlConnection,
  { newId, hasHadData, onDamage }: Options,
): Promise<Database> {
  try {
    await migrate(connection, MIGRATIONS, hasHadData);
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw asDamage(error);
  }

  const db = drizzle(
    async (statement, params) => ({ rows: await connection.query(statement, params) }),
    { schema: relationalSchema },
  );
  const queries = prepareQueries(db);

  let last: Promise<unknown> = Promise.resolve();
  function enqueue<T>(work: () => Promise<T>): Promise<T> {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  }

  let damage: DamagedData | undefined;
  const whileSound = <T>(work: () => Promise<T>) =>
    enqueue(async () => {
      if (damage) throw damage;
      return work().catch((error: unknown) => {
        const failure = asDamage(error);
        if (failure instanceof DamagedData) {
          damage = failure;
          onDamage();
        }
        throw failure;
      });
    });

  let isChecked = false;
  async function check() {
    if (!isChecked) await checkDatabase(connection);
    isChecked = true;
  }

  return {
    newId,
    check: () => whileSound(check),
    close: () => enqueue(connection.close).catch(() => undefined),
    read: (work) => whileSound(() => work({ db, queries })),
    write: (work) =>
      whileSound(() =>
        inTransaction(connection, () =>
          work({ db, queries, query: connection.query, newId, now: new Date().toISOString() }),
        ),
      ),
  };
}
