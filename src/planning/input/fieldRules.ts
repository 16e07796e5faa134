import signOfCurrency from 'currency-symbol-map';
import type { Rounding } from '../decimal';
import { MONEY, PACKS, QUANTITY, WASTE, type NumberRule } from '../numberRules';
import { currencySymbol } from '../wording/format';

/** The phone's decimal mark. It decides only whether `2.131` is asked about. */
export type DecimalMark = '.' | ',';

/** How the text of one number field is read. */
export interface FieldRule extends NumberRule {
  /** Shown in messages that say what to type. */
  example: string;
  /** How a sum is rounded. A field without one takes plain numbers only. */
  rounding?: Rounding;
  /** The material's unit, in a quantity field. */
  unit?: string;
  /** The project's currency, in a money field. Empty while none is chosen. */
  currency?: string;
  /** Signs that may stand by a number and add nothing to it, such as €. */
  signs?: readonly string[];
  /** What the typed amount is multiplied by, before it is rounded. */
  factor?: number;
  /** Whether a blank field is no fault, but no number. */
  isOptional?: boolean;
}

export const WASTE_FIELD: FieldRule = { ...WASTE, example: '10', signs: ['%'] };
export const PACKS_FIELD: FieldRule = { ...PACKS, example: '4' };

/** A need rounds down and what meets it rounds up, so that rounding never adds a pack. */
export const quantityIn = (unit: string, rounding: 'down' | 'up'): FieldRule => ({
  ...QUANTITY,
  example: '2.5',
  unit: unit.trim(),
  rounding,
});

export function moneyIn(currency: string): FieldRule {
  const symbols = currency ? [currencySymbol(currency), signOfCurrency(currency) ?? ''] : [];
  // In Canada, CA$ is just $.
  const signs = [
    currency,
    ...symbols,
    ...symbols.map((symbol) => symbol.replace(/^[A-Z]+(?=[$¥£])/, '')),
  ];
  return { ...MONEY, example: '19.90', rounding: 'nearest', currency, signs };
}

export const optional = (rule: FieldRule): FieldRule => ({ ...rule, isOptional: true });
