import { getTableColumns } from 'drizzle-orm';
import { batches, images, lines, materials, projects, quotes } from './schema';

const withoutSeq = <Columns extends { seq: unknown }>({ seq, ...rest }: Columns) => rest;
const { materialId, batchId, ...imageColumns } = getTableColumns(images);

/** The columns to select for each kind of record: all but the table's own bookkeeping. */
export const columns = {
  projects: withoutSeq(getTableColumns(projects)),
  materials: withoutSeq(getTableColumns(materials)),
  quotes: withoutSeq(getTableColumns(quotes)),
  batches: withoutSeq(getTableColumns(batches)),
  lines: withoutSeq(getTableColumns(lines)),
  images: withoutSeq(imageColumns),
};
