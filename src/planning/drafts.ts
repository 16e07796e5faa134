import type { InferOutput } from 'valibot';
import type { unfinished } from './draftSchema';
import { isActive } from './lifecycle';
import { findFigures, type ProjectPlan } from './projectPlan';

export type Unfinished = InferOutput<typeof unfinished>;
/** A changed form: what it edits, what was typed, and the photos of a record not saved yet. */
export type Draft = NonNullable<Unfinished['draft']>;
/** Photos on their way from the camera or the library. */
export type Picking = NonNullable<Unfinished['picking']>;
export type FormSubject = Omit<Draft, 'values' | 'photos'>;

function isSaved({ kind, id, materialId }: FormSubject, plan: ProjectPlan): boolean {
  const hasId = (record: { id: string }) => record.id === id;
  switch (kind) {
    case 'project':
      return true;
    case 'material':
      return !!findFigures(plan, id);
    case 'quote':
      return !!findFigures(plan, materialId)?.material.quotes.some(hasId);
    default:
      return plan.purchases.some(hasId);
  }
}

/** Whether the form can still be saved, and has not been already. */
export function canResume(subject: FormSubject, plan: ProjectPlan | undefined): boolean {
  if (!plan) return subject.kind === 'project' && subject.isNew;
  if (subject.kind === 'quote' && !findFigures(plan, subject.materialId)) return false;
  return isActive(plan.project) && isSaved(subject, plan) !== subject.isNew;
}

/** Each field as it was typed, or as it starts where the draft holds no value of its kind. */
export function resumedValues<Values extends object>(initial: Values, typed: unknown): Values {
  const kindOf = (value: unknown) => Object.prototype.toString.call(value);
  const fields: Record<string, unknown> = Object(typed);
  return Object.fromEntries(
    Object.entries(initial).map(([name, start]) => [
      name,
      kindOf(fields[name]) === kindOf(start) ? fields[name] : start,
    ]),
  ) as Values;
}
