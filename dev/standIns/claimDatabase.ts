import { Refusal } from '@/planning/Refusal';

/** Long enough for the page before a reload to let go. */
const PATIENCE_MS = 2000;

let isClaimed = false;

/** A browser's SQLite file opens in one tab only. The claim lasts until this one closes. */
export function claimDatabase(): Promise<void> {
  if (isClaimed) return Promise.resolve();
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('wholepack-database', { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
        isClaimed = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new Refusal('Wholepack is open in another tab. Close that one first.')));
  });
}
