import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '@/device/sqlite';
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
}

/** Brings the file up to this release's schema. On a failure it is closed, and nothing in it is lost. */
export async function openDatabase(
  connection: SqlConnection,
  newId: () => string,
): Promise<Database> {
  try {
    await migrate(connection, MIGRATIONS);
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw error;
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

  return {
    newId,
    read: (work) => enqueue(() => work({ db, queries })),
    write: (work) =>
      enqueue(() =>
        inTransaction(connection, () =>
          work({ db, queries, newId, now: new Date().toISOString() }),
        ),
      ),
  };
}
