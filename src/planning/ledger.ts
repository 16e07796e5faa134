import { decimal, sum, type Decimal } from './decimal';
import { groupBy, newestFirst } from './lists';
import type { Line, Purchase, PurchaseEntry } from './records';

// What is bought and paid, after returns. Every screen reads it from here.

export type PurchaseKind = Purchase['kind'];

type Packs = Pick<Line, 'materialId' | 'packsBought' | 'packSize'>;

/** A line, with its packs below zero where they went back. */
export type Movement<Of extends Packs = Line> = Of & { packs: number };

const movementsIn = <Of extends Packs>(
  purchases: readonly { kind: PurchaseKind; lines: readonly Of[] }[],
): Movement<Of>[] =>
  purchases.flatMap(({ kind, lines }) =>
    lines.map((line) => ({
      ...line,
      packs: kind === 'return' ? -line.packsBought : line.packsBought,
    })),
  );

export const movementsByMaterial = <Of extends Packs>(
  purchases: readonly { kind: PurchaseKind; lines: readonly Of[] }[],
): Map<string, Movement<Of>[]> => groupBy(movementsIn(purchases), ({ materialId }) => materialId);

export const quantityOf = (movements: readonly Movement<Packs>[] = []): Decimal =>
  sum(movements.map(({ packSize, packs }) => decimal(packSize).times(packs)));

export function moneyOf(purchases: readonly Purchase[]): { actual: Decimal; refunded: Decimal } {
  const total = (kind: PurchaseKind) =>
    sum(purchases.filter((purchase) => purchase.kind === kind).map(({ amountPaid }) => amountPaid));
  const refunded = total('return');
  return { actual: total('purchase').minus(refunded), refunded };
}

/** One pack of a material, over all the purchases that hold it. */
export interface BoughtPack extends Pick<Line, 'materialId' | 'quoteId' | 'packSize'> {
  bought: number;
  /** How many have not gone back. */
  kept: number;
  /** The last line of it that has a price. */
  priced: Line | undefined;
}

export const packKey = (
  line: Pick<Line, 'materialId' | 'quoteId'> & { packSize: unknown },
): string => [line.materialId, line.quoteId, line.packSize].join('\0');

/** The packs that can be returned. Prices in the purchase `preferredId` go before those of any other. */
export const returnablePacks = (
  purchases: readonly PurchaseEntry[],
  preferredId?: string,
): BoughtPack[] =>
  [...groupBy(movementsIn(purchases), packKey).values()].flatMap((movements) => {
    const buys = movements.filter(({ packs }) => packs > 0);
    const count = (lines: Movement[]) => sum(lines.map(({ packs }) => packs)).toNumber();
    if (!buys[0] || count(movements) <= 0) return [];
    const { materialId, quoteId, packSize } = buys[0];
    const priced = buys.filter(({ linePrice }) => linePrice !== null);
    return {
      materialId,
      quoteId,
      packSize,
      bought: count(buys),
      kept: count(movements),
      priced: priced.find(({ batchId }) => batchId === preferredId) ?? priced.at(-1),
    };
  });

export const latestPurchases = (purchases: readonly PurchaseEntry[]): PurchaseEntry[] =>
  newestFirst(purchases, (purchase) => purchase.date);

export const purchasesOf = (
  purchases: readonly PurchaseEntry[],
  materialId: string,
): PurchaseEntry[] =>
  latestPurchases(
    purchases.filter(({ lines }) => lines.some((line) => line.materialId === materialId)),
  );
