import { and, eq } from 'drizzle-orm';
import { MAX_PHOTOS } from '@/planning/limits';
import type { Photo, PhotoOwner } from '@/planning/records';
import { Refusal } from '@/planning/Refusal';
import { checked, photoRecord } from '@/planning/schemas';
import type { Reader, Transaction } from '../database';
import { materials, photos, purchases } from '../schema';
import { beginChange } from './guards';

const OWNERS = {
  material: { table: materials, column: photos.materialId },
  batch: { table: purchases, column: photos.batchId },
};

const photosOf = ({ ownerType, ownerId }: PhotoOwner) => eq(OWNERS[ownerType].column, ownerId);

export async function isOwnerSaved({ db }: Reader, owner: PhotoOwner): Promise<boolean> {
  const { table } = OWNERS[owner.ownerType];
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.id, owner.ownerId), eq(table.projectId, owner.projectId)));
  return rows.length > 0;
}

export async function addPhotos(
  tx: Transaction,
  owner: PhotoOwner,
  added: readonly Photo[],
): Promise<void> {
  if (added.length === 0) return;
  const { projectId, ...ownerFields } = owner;
  await beginChange(tx, projectId);
  const present = await tx.db.select({ id: photos.id }).from(photos).where(photosOf(owner));
  if (present.length + added.length > MAX_PHOTOS) {
    throw new Refusal(`Keep at most ${MAX_PHOTOS} photos`);
  }
  await tx.db
    .insert(photos)
    .values(added.map((photo) => checked(photoRecord, { ...photo, ...ownerFields })));
}

/** Its file is left to the sweep. */
export async function deletePhoto(tx: Transaction, owner: PhotoOwner, id: string): Promise<void> {
  await beginChange(tx, owner.projectId);
  await tx.db.delete(photos).where(and(photosOf(owner), eq(photos.id, id)));
}

export async function readPhotoFileNames({ db }: Reader): Promise<string[]> {
  const rows = await db.selectDistinct({ fileName: photos.fileName }).from(photos);
  return rows.map((row) => row.fileName);
}
