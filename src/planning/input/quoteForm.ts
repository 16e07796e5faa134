import type { Quote, QuoteInput } from '../records';
import { quoteFields } from '../schemas';
import { moneyIn, quantityIn } from './fieldRules';
import { readNumbers, type AsTyped, type FormReader } from './form';
import { fieldText, moneyText } from './readNumber';

export type QuoteValues = AsTyped<QuoteInput>;

export const quoteRules = (unit: string, currency: string) => ({
  packSize: quantityIn(unit),
  packPrice: moneyIn(currency),
});

export const quoteForm = (unit: string, currency: string): FormReader<QuoteValues, QuoteInput> => ({
  schema: quoteFields,
  read: (values) => ({ ...values, ...readNumbers(values, quoteRules(unit, currency)) }),
});

export const quoteValues = (quote?: Quote): QuoteValues => ({
  label: quote?.label ?? '',
  packSize: fieldText(quote?.packSize),
  packPrice: moneyText(quote?.packPrice),
  note: quote?.note ?? '',
});
