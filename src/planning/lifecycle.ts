import { MAX_LENGTH } from './limits';

export const STATUSES = ['planning', 'purchasing', 'completed', 'archived'] as const;

export type Status = (typeof STATUSES)[number];
export type Transition = 'complete' | 'archive' | 'reopen';

/** Active projects can be changed. The others are read-only until reopened. */
export const isActive = ({ status }: { status: Status }): boolean =>
  status === 'planning' || status === 'purchasing';

const ALLOWED: Record<Status, readonly Transition[]> = {
  planning: ['complete', 'archive'],
  purchasing: ['complete', 'archive'],
  completed: ['reopen', 'archive'],
  archived: ['reopen'],
};

export const allows = (status: Status, transition: Transition): boolean =>
  ALLOWED[status].includes(transition);

export function statusAfter(transition: Transition, hasPurchases: boolean): Status {
  if (transition === 'reopen') return hasPurchases ? 'purchasing' : 'planning';
  return transition === 'complete' ? 'completed' : 'archived';
}

const COPY_SUFFIX = ' (copy)';

export const nameOfCopy = (name: string): string =>
  [...name]
    .slice(0, MAX_LENGTH.name - COPY_SUFFIX.length)
    .join('')
    .trimEnd() + COPY_SUFFIX;
