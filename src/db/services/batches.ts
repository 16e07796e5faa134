import { and, eq, ne, or } from 'drizzle-orm';
import { groupBy } from '@/planning/lists';
import type { BatchEntry, BatchInput, LineInput } from '@/planning/records';
import { Refusal } from '@/planning/Refusal';
import { batchFields, checked, lineFields } from '@/planning/schemas';
import { columns } from '../columns';
import type { Reader, Transaction } from '../database';
import { batches, images, lines, materials, projects, quotes } from '../schema';
import { beginChange, found } from './guards';
import { replaceImages } from './images';
import { insertRows } from './records';

/** A project's batches, or just the one with this id. */
const batchesOf = (projectId: string, id?: string) =>
  and(eq(batches.projectId, projectId), id === undefined ? undefined : eq(batches.id, id));

export async function readBatches(
  { db }: Reader,
  projectId: string,
  id?: string,
): Promise<BatchEntry[]> {
  const scope = batchesOf(projectId, id);
  const [rows, lineRows, imageRows] = await Promise.all([
    db.select(columns.batches).from(batches).where(scope).orderBy(batches.seq),
    db
      .select(columns.lines)
      .from(lines)
      .innerJoin(batches, eq(batches.id, lines.batchId))
      .where(scope)
      .orderBy(lines.seq),
    db
      .select(columns.images)
      .from(images)
      .innerJoin(batches, eq(batches.id, images.batchId))
      .where(scope)
      .orderBy(images.seq),
  ]);
  const linesOf = groupBy(lineRows, (line) => line.batchId);
  const photosOf = groupBy(imageRows, (image) => image.ownerId);
  return rows.map((row) => ({
    ...row,
    lines: linesOf.get(row.id) ?? [],
    photos: photosOf.get(row.id) ?? [],
  }));
}

export async function hasBatches({ db }: Reader, projectId: string): Promise<boolean> {
  const rows = await db
    .select({ id: batches.id })
    .from(batches)
    .where(batchesOf(projectId))
    .limit(1);
  return rows.length > 0;
}

async function replaceLines(
  tx: Transaction,
  projectId: string,
  batchId: string,
  inputs: LineInput[],
): Promise<void> {
  const rows = inputs.map((input) => ({ ...checked(lineFields, input), id: tx.newId(), batchId }));
  await tx.db.delete(lines).where(eq(lines.batchId, batchId));
  await insertRows(tx, lines, rows);

  // Foreign keys prove that the material and the quote exist, but not whose they are.
  const [stray] = await tx.db
    .select({ id: lines.id })
    .from(lines)
    .innerJoin(materials, eq(materials.id, lines.materialId))
    .leftJoin(quotes, eq(quotes.id, lines.quoteId))
    .where(
      and(
        eq(lines.batchId, batchId),
        or(ne(materials.projectId, projectId), ne(quotes.materialId, lines.materialId)),
      ),
    );
  if (stray) throw new Refusal('A line uses a material or a quote that does not belong here.');
}

/** Updates the batch with this id, or adds one. Returns its id. */
export async function saveBatch(
  tx: Transaction,
  projectId: string,
  input: BatchInput,
  id?: string,
): Promise<string> {
  const fields = checked(batchFields, input);
  const { status } = await beginChange(tx, projectId);
  if (status === 'planning') {
    await tx.db.update(projects).set({ status: 'purchasing' }).where(eq(projects.id, projectId));
  }
  const saved =
    id === undefined
      ? await tx.db
          .insert(batches)
          .values({ ...fields, id: tx.newId(), projectId })
          .returning()
      : await tx.db.update(batches).set(fields).where(batchesOf(projectId, id)).returning();
  const batch = found(saved, 'purchase');
  await replaceLines(tx, projectId, batch.id, input.lines);
  await replaceImages(tx, { ownerType: 'batch', ownerId: batch.id }, input.photos);
  return batch.id;
}

export async function deleteBatch(tx: Transaction, projectId: string, id: string): Promise<void> {
  await beginChange(tx, projectId);
  await tx.db.delete(batches).where(batchesOf(projectId, id));
}
