import { decimal, sum, type Decimal } from './decimal';
import type { Line } from './records';

export const quantityOf = (lines: readonly Pick<Line, 'packsBought' | 'packSize'>[]): Decimal =>
  sum(lines.map((line) => decimal(line.packSize).times(line.packsBought)));
