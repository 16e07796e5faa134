import { eq, sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { columns } from './columns';
import type { relationalSchema } from './relations';
import { lines, materials, photos, projects, purchases, quotes } from './schema';

export type Queries = ReturnType<typeof prepareQueries>;

const RECORD = { seq: false } as const;
const PHOTO = { id: true, fileName: true, width: true, height: true, createdAt: true } as const;

/** The two reads that follow every write. Each is one statement, built once. */
export function prepareQueries(db: SqliteRemoteDatabase<typeof relationalSchema>) {
  const itsPhotos = { columns: PHOTO, orderBy: photos.seq };
  return {
    projects: db.select(columns.projects).from(projects).orderBy(projects.seq).prepare(),
    projectEntry: db.query.projects
      .findMany({
        where: eq(projects.id, sql.placeholder('id')),
        columns: RECORD,
        with: {
          materials: {
            columns: RECORD,
            orderBy: [materials.sortOrder, materials.seq],
            with: { quotes: { columns: RECORD, orderBy: quotes.seq }, photos: itsPhotos },
          },
          purchases: {
            columns: RECORD,
            orderBy: purchases.seq,
            with: { lines: { columns: RECORD, orderBy: lines.seq }, photos: itsPhotos },
          },
        },
      })
      .prepare(),
  };
}
