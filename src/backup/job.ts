import { pause } from '@/device/pause';

/** How the screen follows, and stops, a long export or import. */
export interface Job {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(share: number): void;
}

export class Cancelled extends Error {}

const YIELD_EVERY_MS = 50;

/** Returns what long work calls between pieces. It reports, lets the screen draw, and stops on Cancel. */
export function progressReporter({ signal, onProgress }: Job): (share: number) => Promise<void> {
  let lastYield = -Infinity;
  return async (share) => {
    if (performance.now() - lastYield >= YIELD_EVERY_MS) {
      onProgress(share);
      await pause();
      lastYield = performance.now();
    }
    if (signal.aborted) throw new Cancelled();
  };
}
