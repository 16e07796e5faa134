import { useState } from 'react';
import type { FormSubject } from '@/planning/drafts';
import { useRuntime } from '@/store/hooks';

const NAMES: Record<FormSubject['kind'], { noun: string; whenNew: string }> = {
  project: { noun: 'Project', whenNew: 'New project' },
  material: { noun: 'Material', whenNew: 'New material' },
  quote: { noun: 'Quote', whenNew: 'New quote' },
  purchase: { noun: 'Purchase', whenNew: 'Record purchase' },
  return: { noun: 'Return', whenNew: 'Record return' },
};

export const nounOf = ({ kind }: Pick<FormSubject, 'kind'>): string => NAMES[kind].noun;

export const titleOf = ({ kind, isNew }: FormSubject): string =>
  isNew ? NAMES[kind].whenNew : `Edit ${kind}`;

/** The id that a form's route gives, or else the one that its new record will have. */
export function useRecordId(given: string | undefined) {
  const { device } = useRuntime();
  return useState(() => given ?? device.crypto.newId());
}
