import * as z from 'zod/mini';
import type { Project, ProjectInput } from '../records';
import { projectFields } from '../schemas';
import { currencyName } from './currencies';
import { moneyIn, optional } from './fieldRules';
import { readNumbers, type AsTyped, type FormReader } from './form';
import { moneyText } from './readNumber';

export type ProjectValues = AsTyped<ProjectInput>;

export const projectRules = (typedCurrency: string) => ({
  budget: optional(moneyIn(currencyName(typedCurrency) && typedCurrency.trim().toUpperCase())),
});

/** The saved code stays valid even outside ISO 4217: a backup may have brought it. */
export const projectForm = (savedCurrency?: string): FormReader<ProjectValues, ProjectInput> => ({
  schema: z.extend(projectFields, {
    currencyCode: projectFields.shape.currencyCode.check(
      z.refine(
        (code) => code === savedCurrency || currencyName(code),
        'Enter a known currency code, such as EUR',
      ),
    ),
  }),
  read: (values) => ({ ...values, ...readNumbers(values, projectRules(values.currencyCode)) }),
});

export const projectValues = (
  project: Project | undefined,
  usualCurrency: string,
): ProjectValues => ({
  name: project?.name ?? '',
  currencyCode: project?.currencyCode ?? usualCurrency,
  budget: moneyText(project?.budget),
});
