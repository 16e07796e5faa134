import { getTableColumns } from 'drizzle-orm';
import { lines, materials, photos, projects, purchases, quotes } from './schema';

const withoutSeq = <Columns extends { seq: unknown }>({ seq, ...rest }: Columns) => rest;
const { materialId, batchId, ...photoColumns } = getTableColumns(photos);

/** The columns to select for each kind of record: all but the table's own bookkeeping. */
export const columns = {
  projects: withoutSeq(getTableColumns(projects)),
  materials: withoutSeq(getTableColumns(materials)),
  quotes: withoutSeq(getTableColumns(quotes)),
  purchases: withoutSeq(getTableColumns(purchases)),
  lines: withoutSeq(getTableColumns(lines)),
  photos: withoutSeq(photoColumns),
};
