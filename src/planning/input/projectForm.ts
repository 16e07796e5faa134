import * as v from 'valibot';
import type { Project, ProjectInput } from '../records';
import { projectFields } from '../schemas';
import { currencyName } from './currencies';
import { moneyIn, optional } from './fieldRules';
import { fieldTexts, readNumbers, type AsTyped, type FormReader } from './form';

export type ProjectValues = AsTyped<ProjectInput>;

export const projectRules = (typedCurrency: string) => ({
  budget: optional(moneyIn(currencyName(typedCurrency) ? typedCurrency.trim().toUpperCase() : '')),
});

/** The saved code stays valid even outside ISO 4217: a backup may have brought it. */
export const projectForm = (
  saved: Project | undefined,
  usualCurrency: string,
): FormReader<ProjectValues, ProjectInput> => ({
  start: (mark) => ({
    name: saved?.name ?? '',
    currencyCode: saved?.currencyCode ?? usualCurrency,
    ...fieldTexts(saved, projectRules(''), mark),
  }),
  schema: v.object({
    ...projectFields.entries,
    currencyCode: v.pipe(
      projectFields.entries.currencyCode,
      v.check(
        (code) => code === saved?.currencyCode || !!currencyName(code),
        'Enter a known currency code, such as EUR',
      ),
    ),
  }),
  read: (values, mark) => ({
    ...values,
    ...readNumbers(values, projectRules(values.currencyCode), mark),
  }),
});
