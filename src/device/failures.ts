import { Refusal } from '@/planning/Refusal';

/** How SQLite, Android and iOS each report a full disk. */
const DISK_FULL = /disk is full|ENOSPC|no space left|enough space|out of space/i;

/** How SQLite reports a file that is not whole. */
const CORRUPT =
  /malformed|not a database|unsupported file format|no such (table|column)|no column named|duplicate column/i;

/** The stored data cannot be trusted. The app shows a screen of its own for this. */
export class DamagedData extends Refusal {
  constructor() {
    super('The data on this device is damaged.');
  }
}

/** For work that is tried again when it is needed, so that only damage need stop the app. */
export function ignoreUnlessDamage(error: unknown): void {
  if (error instanceof DamagedData) throw error;
}

export const isCorruption = (error: unknown): boolean => CORRUPT.test(rootMessage(error));

/** The innermost message: outer ones repeat the query, and with it what the user typed. */
function rootMessage(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined ? error.message : rootMessage(error.cause);
}

/** Why something failed, in words for the user. */
export function explain(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (DISK_FULL.test(rootMessage(error))) {
    return 'This device is out of storage. Free some space, then try again.';
  }
  return `Something went wrong (${rootMessage(error)}). Try again.`;
}
