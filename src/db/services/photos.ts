import { eq } from 'drizzle-orm';
import type { PhotoOwner, Photo } from '@/planning/records';
import { checked, photoList } from '@/planning/schemas';
import type { Reader, Transaction } from '../database';
import { photos } from '../schema';
import { insertRows } from './records';

/** Makes these the owner's photos. Files are left to the sweep. */
export async function replacePhotos(
  tx: Transaction,
  owner: PhotoOwner,
  list: Photo[],
): Promise<void> {
  const rows = checked(photoList, list).map((photo) => ({ ...photo, ...owner }));
  const ownerColumn = owner.ownerType === 'material' ? photos.materialId : photos.batchId;
  await tx.db.delete(photos).where(eq(ownerColumn, owner.ownerId));
  await insertRows(tx, photos, rows);
}

export async function readPhotoFileNames({ db }: Reader): Promise<string[]> {
  const rows = await db.selectDistinct({ fileName: photos.fileName }).from(photos);
  return rows.map((row) => row.fileName);
}
