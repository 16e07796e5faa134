import { decimal, divide, max, ZERO, type Decimal, type Numeric } from './decimal';
import type { Material, Quote } from './records';

export type Need = Pick<Material, 'requiredQty' | 'wastePct' | 'alreadyHave'>;
export type Pack = Pick<Quote, 'packSize' | 'packPrice'>;

/** What it takes to cover a quantity with whole packs of one size. */
export interface Cover {
  packs: number;
  /** What those packs hold together. */
  held: Decimal;
  cost: Decimal;
  surplus: Decimal;
}

/** A gap of less than this share is no gap. */
const TOLERANCE = decimal('1e-9');

export const neededFor = ({ requiredQty, wastePct }: Need): Decimal =>
  decimal(wastePct).times(0.01).plus(1).times(requiredQty);

/** What is still missing of the wanted quantity. A gap within the tolerance is none. */
export function shortOf(wanted: Decimal, had: Numeric): Decimal {
  const gap = wanted.minus(had);
  return gap.gt(wanted.times(TOLERANCE)) ? gap : ZERO;
}

/** The need less what is already in hand. Packs, cost, surplus and shortage all start from this. */
export const toBuyFor = (need: Need): Decimal =>
  need.alreadyHave ? shortOf(neededFor(need), need.alreadyHave) : neededFor(need);

/** ceil(quantity ÷ packSize − tolerance), and at least one for any quantity above zero. */
export function packsFor(quantity: Decimal, packSize: number): number {
  if (quantity.lte(0)) return 0;
  const forgiven = TOLERANCE.times(packSize);
  return Math.max(1, divide(quantity.minus(forgiven), packSize, 0, 'up').toNumber());
}

export function cover(quantity: Decimal, { packSize, packPrice }: Pack): Cover {
  const packs = packsFor(quantity, packSize);
  const held = decimal(packSize).times(packs);
  return {
    packs,
    held,
    cost: decimal(packPrice).times(packs),
    surplus: max(ZERO, held.minus(quantity)),
  };
}

export interface OneFewer {
  packs: number;
  shortage: Decimal;
  /** The highest waste allowance that these packs cover. Null when they miss even the bare quantity. */
  coversWastePct: Decimal | null;
}

/** What leaving out the last pack would mean. Null when it is the only one. */
export function withOneFewer(need: Need, packSize: number): OneFewer | null {
  const toBuy = toBuyFor(need);
  const packs = packsFor(toBuy, packSize) - 1;
  if (packs < 1) return null;
  const held = decimal(packSize).times(packs);
  const spare = held.plus(need.alreadyHave ?? 0).minus(need.requiredQty);
  return {
    packs,
    shortage: toBuy.minus(held),
    coversWastePct: spare.gte(0) ? divide(spare.times(100), need.requiredQty, 2, 'down') : null,
  };
}
