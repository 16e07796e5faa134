import { decimal, type Decimal, type Numeric } from '../decimal';

/** A sum is worked out in these, so that a third stays a third until the one rounding. */
export interface Fraction {
  top: Decimal;
  bottom: Decimal;
}

export const fraction = (top: Numeric | string, bottom: Numeric | string = 1): Fraction => ({
  top: decimal(top),
  bottom: decimal(bottom),
});

export const plus = (a: Fraction, b: Fraction): Fraction =>
  fraction(a.top.times(b.bottom).plus(b.top.times(a.bottom)), a.bottom.times(b.bottom));

export const minus = (a: Fraction, b: Fraction): Fraction =>
  plus(a, fraction(b.top.neg(), b.bottom));

export const times = (a: Fraction, b: Fraction): Fraction =>
  fraction(a.top.times(b.top), a.bottom.times(b.bottom));

export const over = (a: Fraction, b: Fraction): Fraction => times(a, fraction(b.bottom, b.top));
