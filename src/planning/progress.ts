import { decimal, divide, max, sum, ZERO, type Decimal } from './decimal';
import { TOLERANCE } from './packs';
import type { Line } from './records';

export interface Progress {
  needed: Decimal;
  purchased: Decimal;
  shortage: Decimal;
  extra: Decimal;
  isCovered: boolean;
}

export const quantityOf = (lines: readonly Pick<Line, 'packsBought' | 'packSize'>[]): Decimal =>
  sum(lines.map((line) => decimal(line.packSize).times(line.packsBought)));

export function progressOf(needed: Decimal, purchased: Decimal): Progress {
  const gap = needed.minus(purchased);
  const isCovered = gap.lte(needed.times(TOLERANCE));
  return {
    needed,
    purchased,
    isCovered,
    shortage: isCovered ? ZERO : gap,
    extra: max(ZERO, gap.neg()),
  };
}

/** Rounded down, so that 100 always means covered. */
export const percentBought = ({ needed, purchased, isCovered }: Progress): number =>
  isCovered ? 100 : divide(purchased.times(100), needed, 0, 'down').toNumber();
