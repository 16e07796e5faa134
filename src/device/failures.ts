import { Refusal } from '@/planning/Refusal';

/** How SQLite, Android and iOS each report a full disk. */
const DISK_FULL = /disk is full|ENOSPC|no space left|enough space|out of space/i;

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
