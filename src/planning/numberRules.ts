import { fitsDecimals, type Decimal } from './decimal';

/** What one kind of number may be. Forms, storage and the backup reader all check against these. */
export interface NumberRule {
  decimals: number;
  max: number;
  allowsZero: boolean;
}

export const QUANTITY: NumberRule = { decimals: 4, max: 1e9, allowsZero: false };
export const IN_HAND: NumberRule = { ...QUANTITY, allowsZero: true };
export const MONEY: NumberRule = { decimals: 2, max: 1e9, allowsZero: true };
export const WASTE: NumberRule = { decimals: 2, max: 100, allowsZero: true };
export const PACKS: NumberRule = { decimals: 0, max: 1e6, allowsZero: false };

/** What to type instead, or null when the value keeps the rule. */
export function faultIn(value: Decimal, rule: NumberRule): string | null {
  if (rule.allowsZero ? value.lt(0) : value.lte(0)) {
    return rule.allowsZero ? 'Enter 0 or more' : 'Enter a number above 0';
  }
  if (value.gt(rule.max)) return `Enter at most ${rule.max.toLocaleString('en-US')}`;
  if (fitsDecimals(value, rule.decimals)) return null;
  return rule.decimals === 0 ? 'Enter a whole number' : `Use at most ${rule.decimals} decimals`;
}
