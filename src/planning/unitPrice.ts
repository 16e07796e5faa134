import { decimal, divide, type Decimal } from './decimal';
import { least } from './lists';
import type { Pack } from './packs';

/** A price for `basis` units, to the cent. */
export interface UnitPrice {
  amount: Decimal;
  basis: number;
  isExact: boolean;
  /** Not free, but less than 0.01. */
  isUnderACent: boolean;
}

/** Compares by cross-multiplying, so nothing is rounded. */
export const byUnitPrice = (a: Pack, b: Pack): number =>
  decimal(a.packPrice).times(b.packSize).cmp(decimal(b.packPrice).times(a.packSize));

/** The first of 1, 100 and 1,000 units at which the lowest price above zero reaches 0.10. */
export function unitBasis(packs: readonly Pack[]): number {
  const lowest = least(
    packs.filter((pack) => pack.packPrice > 0),
    byUnitPrice,
  );
  if (!lowest) return 1;
  return (
    [1, 100].find((basis) => byUnitPrice(lowest, { packSize: basis, packPrice: 0.1 }) >= 0) ?? 1000
  );
}

export function unitPriceOf({ packSize, packPrice }: Pack, basis: number): UnitPrice {
  const price = decimal(packPrice).times(basis);
  const amount = divide(price, packSize, 2, 'nearest');
  return {
    amount,
    basis,
    isExact: amount.times(packSize).eq(price),
    isUnderACent: price.gt(0) && price.times(100).lt(packSize),
  };
}
