import { eq } from 'drizzle-orm';
import type { ImageOwner, Photo } from '@/planning/records';
import { checked, photoList } from '@/planning/schemas';
import type { Reader, Transaction } from '../database';
import { images } from '../schema';
import { insertRows } from './records';

/** Makes these the owner's images. Files are left to the sweep. */
export async function replaceImages(
  tx: Transaction,
  owner: ImageOwner,
  photos: Photo[],
): Promise<void> {
  const rows = checked(photoList, photos).map((photo) => ({ ...photo, ...owner }));
  const ownerColumn = owner.ownerType === 'material' ? images.materialId : images.batchId;
  await tx.db.delete(images).where(eq(ownerColumn, owner.ownerId));
  await insertRows(tx, images, rows);
}

export async function readImageFileNames({ db }: Reader): Promise<string[]> {
  const rows = await db.selectDistinct({ fileName: images.fileName }).from(images);
  return rows.map((row) => row.fileName);
}
