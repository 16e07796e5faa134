import { MONEY, PACKS, QUANTITY, WASTE, type NumberRule } from '../numberRules';
import { currencySymbol } from '../wording/format';

/** How the text of one number field is read. */
export interface FieldRule extends NumberRule {
  /** Shown in messages that say what to type. */
  example: string;
  /** Signs that may be typed before or after the number, such as € or kg. */
  signs?: readonly string[];
  /** Whether a blank field is no fault, but no number. */
  isOptional?: boolean;
}

export const WASTE_FIELD: FieldRule = { ...WASTE, example: '10', signs: ['%'] };
export const PACKS_FIELD: FieldRule = { ...PACKS, example: '4' };

export const quantityIn = (unit: string): FieldRule => ({
  ...QUANTITY,
  example: '2.5',
  signs: [unit],
});

export function moneyIn(currency: string | undefined): FieldRule {
  const symbol = currency ? currencySymbol(currency) : '';
  // In Canada, CA$ is just $.
  return {
    ...MONEY,
    example: '19.90',
    signs: [currency ?? '', symbol, symbol.replace(/^[A-Z]+/, '')],
  };
}

export const optional = (rule: FieldRule): FieldRule => ({ ...rule, isOptional: true });
