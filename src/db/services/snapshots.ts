import type { Reader, Transaction } from '../database';
import { snapshots } from '../schema';

export type Snapshot = typeof snapshots.$inferSelect;

export async function readSnapshot({ db }: Reader): Promise<Snapshot | undefined> {
  const [snapshot] = await db.select().from(snapshots);
  return snapshot;
}

export async function replaceSnapshot(
  { db, newId, now }: Transaction,
  filePath: string,
): Promise<void> {
  await db.delete(snapshots);
  await db
    .insert(snapshots)
    .values({ id: newId(), createdAt: now, reason: 'pre-restore', filePath });
}

export async function forgetSnapshot({ db }: Transaction): Promise<void> {
  await db.delete(snapshots);
}
