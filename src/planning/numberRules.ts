import { fitsDecimals, type Decimal } from './decimal';
import { currencySymbol, formatExact } from './wording/format';

/** What one kind of number may be. Forms, storage and the backup reader all check against these. */
export interface NumberRule {
  decimals: number;
  max: number;
  allowsZero: boolean;
  /** Shown in messages that say what to type. */
  example: string;
  /** Signs that may be typed before or after the number, such as € or kg. */
  signs?: readonly string[];
}

export const QUANTITY: NumberRule = { decimals: 4, max: 1e9, allowsZero: false, example: '2.5' };
export const MONEY: NumberRule = { decimals: 2, max: 1e9, allowsZero: true, example: '19.90' };
export const WASTE: NumberRule = {
  decimals: 2,
  max: 100,
  allowsZero: true,
  example: '10',
  signs: ['%'],
};
export const PACKS: NumberRule = { decimals: 0, max: 1e6, allowsZero: false, example: '4' };

export const quantityIn = (unit: string): NumberRule => ({ ...QUANTITY, signs: [unit] });

export const moneyIn = (currency: string): NumberRule => {
  const symbol = currencySymbol(currency);
  // In Canada, CA$ is just $.
  return { ...MONEY, signs: [currency, symbol, symbol.replace(/^[A-Z]+/, '')] };
};

/** What to type instead, or null when the value keeps the rule. */
export function faultIn(value: Decimal, rule: NumberRule): string | null {
  if (rule.allowsZero ? value.lt(0) : value.lte(0)) {
    return rule.allowsZero ? 'Enter 0 or more' : 'Enter a number above 0';
  }
  if (value.gt(rule.max)) return `Enter at most ${formatExact(rule.max)}`;
  if (fitsDecimals(value, rule.decimals)) return null;
  return rule.decimals === 0 ? 'Enter a whole number' : `Use at most ${rule.decimals} decimals`;
}
