import { and, eq, inArray, max, sql } from 'drizzle-orm';
import type { MaterialMark } from '@/planning/marks';
import type { MaterialInput } from '@/planning/records';
import { Refusal } from '@/planning/Refusal';
import { checked, materialFields } from '@/planning/schemas';
import type { Transaction } from '../database';
import { lines, materials } from '../schema';
import { beginChange, found } from './guards';

/** A project's materials, or just the one with this id. */
export const materialsOf = (projectId: string, id?: string) =>
  and(eq(materials.projectId, projectId), id === undefined ? undefined : eq(materials.id, id));

/** Updates the material with this id, or adds it at the end of the list. */
export async function saveMaterial(
  tx: Transaction,
  projectId: string,
  id: string,
  input: MaterialInput,
): Promise<void> {
  const fields = checked(materialFields, input);
  await beginChange(tx, projectId);
  const last = tx.db
    .select({ order: max(materials.sortOrder) })
    .from(materials)
    .where(materialsOf(projectId));
  found(
    await tx.db
      .insert(materials)
      .values({ ...fields, id, projectId, sortOrder: sql`coalesce(${last} + 1, 0)` })
      .onConflictDoUpdate({ target: materials.id, set: fields, setWhere: materialsOf(projectId) })
      .returning({ id: materials.id }),
    'material',
  );
}

export async function markMaterials(
  tx: Transaction,
  projectId: string,
  ids: readonly string[],
  marks: Partial<Record<MaterialMark, boolean>>,
): Promise<void> {
  if (ids.length === 0) return;
  await beginChange(tx, projectId);
  await tx.db
    .update(materials)
    .set(marks)
    .where(and(materialsOf(projectId), inArray(materials.id, ids)));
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
