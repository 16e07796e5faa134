import { and, eq, max } from 'drizzle-orm';
import type { MaterialInput, Photo } from '@/planning/records';
import { Refusal } from '@/planning/Refusal';
import { checked, materialFields } from '@/planning/schemas';
import type { Transaction } from '../database';
import { lines, materials } from '../schema';
import { beginChange, found } from './guards';
import { replacePhotos } from './photos';
import { readProjectEntry } from './projects';

/** A project's materials, or just the one with this id. */
export const materialsOf = (projectId: string, id?: string) =>
  and(eq(materials.projectId, projectId), id === undefined ? undefined : eq(materials.id, id));

/** Updates the material with this id, or adds one at the end of the list. Returns its id. */
export async function saveMaterial(
  tx: Transaction,
  projectId: string,
  input: MaterialInput,
  id?: string,
): Promise<string> {
  const fields = checked(materialFields, input);
  await beginChange(tx, projectId);
  if (id === undefined) {
    id = tx.newId();
    const [last] = await tx.db
      .select({ order: max(materials.sortOrder) })
      .from(materials)
      .where(materialsOf(projectId));
    await tx.db
      .insert(materials)
      .values({ ...fields, id, projectId, sortOrder: (last?.order ?? -1) + 1 });
  } else {
    found(
      await tx.db.update(materials).set(fields).where(materialsOf(projectId, id)).returning(),
      'material',
    );
  }
  await replacePhotos(tx, { ownerType: 'material', ownerId: id }, input.photos);
  return id;
}

export async function changeMaterialPhotos(
  tx: Transaction,
  projectId: string,
  id: string,
  change: (photos: Photo[]) => Photo[],
): Promise<void> {
  await beginChange(tx, projectId);
  const entry = await readProjectEntry(tx, projectId);
  const { photos } = found([entry?.materials.find((material) => material.id === id)], 'material');
  await replacePhotos(tx, { ownerType: 'material', ownerId: id }, change(photos));
}

export async function deleteMaterial(
  tx: Transaction,
  projectId: string,
  id: string,
): Promise<void> {
  await beginChange(tx, projectId);
  const [line] = await tx.db
    .select({ id: lines.id })
    .from(lines)
    .where(eq(lines.materialId, id))
    .limit(1);
  if (line) throw new Refusal('This material is in a purchase. Remove its lines there first.');
  await tx.db.delete(materials).where(materialsOf(projectId, id));
}
