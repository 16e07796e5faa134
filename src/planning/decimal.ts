import { Big } from 'big.js';

/** An exact decimal. Stored numbers become these before any arithmetic. */
export type Decimal = Big;
export type Numeric = Decimal | number;

export const decimal = (value: Numeric | string): Decimal => new Big(value);

export const ZERO = decimal(0);

export const sum = (values: readonly Numeric[]): Decimal =>
  values.reduce<Decimal>((total, value) => total.plus(value), ZERO);

export const max = (a: Numeric, b: Numeric): Decimal => decimal(decimal(a).gte(b) ? a : b);

const ROUNDING = { down: Big.roundDown, nearest: Big.roundHalfUp, up: Big.roundUp };

export type Rounding = keyof typeof ROUNDING;

// big.js reads a division's precision from the constructor, so division gets one of its own.
const Quotient = Big();

/** Divides, rounding once and from the exact remainder. */
export function divide(
  dividend: Numeric,
  divisor: Numeric,
  decimals: number,
  rounding: Rounding,
): Decimal {
  Quotient.DP = decimals;
  Quotient.RM = ROUNDING[rounding];
  return decimal(new Quotient(dividend).div(divisor));
}

export const fitsDecimals = (value: Decimal, decimals: number): boolean =>
  value.round(decimals).eq(value);

/** `part` of `whole` from 0 to 1, for drawing. */
export const share = (part: Numeric, whole: Numeric): number =>
  decimal(whole).gt(0) ? Math.min(1, divide(part, whole, 6, 'nearest').toNumber()) : 0;
