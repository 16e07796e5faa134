import { today } from '../days';
import { resumedValues } from '../drafts';
import { findFigures, type ProjectPlan } from '../projectPlan';
import type { LineInput, PurchaseEntry, PurchaseInput } from '../records';
import { purchaseInput } from '../schemas';
import { moneyIn, optional, PACKS_FIELD } from './fieldRules';
import { readNumbers, type AsTyped, type FormReader } from './form';
import { quoteRules } from './quoteForm';
import { fieldText, moneyText } from './readNumber';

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
  packSize: quoteRules(unit, currency).packSize,
  linePrice: optional(moneyIn(currency)),
});

export type ReadLine = ReturnType<typeof readLines>[number];

/** The lines with their numbers read, each pack size in its own material's unit. */
export function readLines(lines: readonly LineValues[], { project, materials }: ProjectPlan) {
  const units = new Map(materials.map(({ material }) => [material.id, material.unit]));
  return lines.map((line) => ({
    ...line,
    ...readNumbers(line, lineRules(units.get(line.materialId) ?? '', project.currencyCode)),
  }));
}

export const purchaseForm = (plan: ProjectPlan): FormReader<PurchaseValues, PurchaseInput> => ({
  schema: purchaseInput,
  read: (values) => ({
    ...values,
    ...readNumbers(values, purchaseRules(plan.project.currencyCode)),
    lines: readLines(values.lines, plan),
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

export const purchaseValues = (purchase?: PurchaseEntry): PurchaseValues => ({
  date: purchase?.date ?? today(),
  store: purchase?.store ?? '',
  amountPaid: moneyText(purchase?.amountPaid),
  note: purchase?.note ?? '',
  lines: (purchase?.lines ?? []).map((line) => ({
    materialId: line.materialId,
    quoteId: line.quoteId,
    packsBought: fieldText(line.packsBought),
    packSize: fieldText(line.packSize),
    linePrice: moneyText(line.linePrice),
  })),
});
