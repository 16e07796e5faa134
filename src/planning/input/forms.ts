import * as z from 'zod/mini';
import { today } from '../days';
import {
  MONEY,
  moneyIn,
  PACKS,
  QUANTITY,
  quantityIn,
  WASTE,
  type NumberRule,
} from '../numberRules';
import type { MaterialEntry, Project, PurchaseEntry, Quote } from '../records';
import {
  lineFields,
  materialFields,
  photoList,
  projectFields,
  purchaseFields,
  quoteFields,
} from '../schemas';
import { currencyName } from './currencies';
import { fieldText, moneyText, readNumber } from './readNumber';

// A form holds text. Its schema is the record's own, with each number read from what was typed.

function read(text: string, rule: NumberRule, { issues }: z.core.ParsePayload): number {
  const { value, fault } = readNumber(text, rule);
  if (fault === undefined) return value;
  issues.push({ code: 'custom', message: fault, input: text });
  return z.NEVER;
}

const typed = (rule: NumberRule) =>
  z.pipe(
    z.string(),
    z.transform((text, payload) => read(text, rule, payload)),
  );

const typedOrBlank = (rule: NumberRule) =>
  z.pipe(
    z.string(),
    z.transform((text, payload) => (text.trim() === '' ? null : read(text, rule, payload))),
  );

export type ProjectValues = z.input<ReturnType<typeof projectForm>>;
export type MaterialValues = z.input<ReturnType<typeof materialForm>>;
export type QuoteValues = z.input<ReturnType<typeof quoteForm>>;
export type PurchaseValues = z.input<ReturnType<typeof purchaseForm>>;
export type LineValues = PurchaseValues['lines'][number];

export const budgetIn = (typedCurrency: string): NumberRule =>
  currencyName(typedCurrency) ? moneyIn(typedCurrency.trim().toUpperCase()) : MONEY;

/** The saved code stays valid even outside ISO 4217: a backup may have brought it. */
export const projectForm = (typedCurrency: string, savedCurrency?: string) =>
  z.extend(projectFields, {
    currencyCode: projectFields.shape.currencyCode.check(
      z.refine(
        (code) => code === savedCurrency || currencyName(code),
        'Enter a known currency code, such as EUR',
      ),
    ),
    budget: typedOrBlank(budgetIn(typedCurrency)),
  });

export const projectValues = (
  project: Project | undefined,
  usualCurrency: string,
): ProjectValues => ({
  name: project?.name ?? '',
  currencyCode: project?.currencyCode ?? usualCurrency,
  budget: moneyText(project?.budget),
});

export const materialForm = (typedUnit: string) =>
  z.extend(materialFields, {
    requiredQty: typed(quantityIn(typedUnit)),
    wastePct: typed(WASTE),
    photos: photoList,
  });

export const materialValues = (material?: MaterialEntry): MaterialValues => ({
  name: material?.name ?? '',
  requiredQty: fieldText(material?.requiredQty),
  unit: material?.unit ?? '',
  wastePct: fieldText(material?.wastePct ?? 0),
  notes: material?.notes ?? '',
  photos: material?.photos ?? [],
});

export const quoteForm = (unit: string, currency: string) =>
  z.extend(quoteFields, { packSize: typed(quantityIn(unit)), packPrice: typed(moneyIn(currency)) });

export const quoteValues = (quote?: Quote): QuoteValues => ({
  label: quote?.label ?? '',
  packSize: fieldText(quote?.packSize),
  packPrice: moneyText(quote?.packPrice),
  note: quote?.note ?? '',
});

export const purchaseForm = (currency: string) =>
  z.extend(purchaseFields, {
    amountPaid: typed(moneyIn(currency)),
    lines: z.array(
      z.extend(lineFields, {
        packsBought: typed(PACKS),
        packSize: typed(QUANTITY),
        linePrice: typedOrBlank(moneyIn(currency)),
      }),
    ),
    photos: photoList,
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
  photos: purchase?.photos ?? [],
});
