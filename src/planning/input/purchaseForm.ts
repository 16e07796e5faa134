import { today } from '../days';
import { resumedValues } from '../drafts';
import { findFigures, type ProjectPlan } from '../projectPlan';
import type { LineInput, PurchaseEntry, PurchaseInput } from '../records';
import { purchaseInput } from '../schemas';
import { moneyIn, optional, PACKS_FIELD, type DecimalMark } from './fieldRules';
import { fieldTexts, readNumbers, type AsTyped, type FormReader } from './form';
import { packSizeIn } from './quoteForm';

export type LineValues = AsTyped<LineInput>;
export type PurchaseValues = AsTyped<Omit<PurchaseInput, 'lines'>> & { lines: LineValues[] };

const BLANK_LINE: LineValues = {
  materialId: '',
  quoteId: '',
  packsBought: '',
  packSize: '',
  linePrice: '',
};

export const purchaseRules = (currency: string) => ({ amountPaid: moneyIn(currency) });

export const lineRules = (unit: string, currency: string) => ({
  packsBought: PACKS_FIELD,
  packSize: packSizeIn(unit),
  linePrice: optional(moneyIn(currency)),
});

export type ReadLine = ReturnType<typeof readLines>[number];

/** The lines with their numbers read, each pack size in its own material's unit. */
export function readLines(
  lines: readonly LineValues[],
  { project, materials }: ProjectPlan,
  mark: DecimalMark,
) {
  const units = new Map(materials.map(({ material }) => [material.id, material.unit]));
  return lines.map((line) => ({
    ...line,
    ...readNumbers(line, lineRules(units.get(line.materialId) ?? '', project.currencyCode), mark),
  }));
}

export const purchaseForm = (
  plan: ProjectPlan,
  saved: PurchaseEntry | undefined,
  lines: readonly NewLine[] = saved?.lines ?? [],
): FormReader<PurchaseValues, PurchaseInput> => ({
  start: (mark) => ({
    kind: 'purchase',
    date: saved?.date ?? today(),
    store: saved?.store ?? '',
    note: saved?.note ?? '',
    ...fieldTexts(saved, purchaseRules(plan.project.currencyCode), mark),
    lines: lines.map((line) => lineValues(line, mark)),
  }),
  schema: purchaseInput,
  read: (values, mark) => ({
    ...values,
    ...readNumbers(values, purchaseRules(plan.project.currencyCode), mark),
    lines: readLines(values.lines, plan, mark),
  }),
  refit: (values) => ({
    ...values,
    lines: values.lines.flatMap((typed) => {
      const line = resumedValues(BLANK_LINE, typed);
      const quotes = findFigures(plan, line.materialId)?.material.quotes;
      return quotes
        ? { ...line, quoteId: quotes.find(({ id }) => id === line.quoteId)?.id ?? null }
        : [];
    }),
  }),
});

/** A line whose pack size may be still to type. */
export type NewLine = Omit<LineInput, 'packSize'> & { packSize: number | null };

export const lineValues = (line: NewLine, mark: DecimalMark): LineValues => ({
  materialId: line.materialId,
  quoteId: line.quoteId,
  ...fieldTexts(line, lineRules('', ''), mark),
});
