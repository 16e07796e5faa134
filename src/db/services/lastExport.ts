import type { Reader, Transaction } from '../database';
import { lastExport } from '../schema';

/** Null when there has been no export. */
export async function readLastExport({ db }: Reader): Promise<string | null> {
  const [row] = await db.select().from(lastExport);
  return row?.exportedAt ?? null;
}

export async function noteExport({ db, now }: Transaction): Promise<void> {
  await db.delete(lastExport);
  await db.insert(lastExport).values({ exportedAt: now });
}
