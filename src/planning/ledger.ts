import { decimal, sum, type Decimal } from './decimal';
import { groupBy, newestFirst } from './lists';
import type { Line, Purchase, PurchaseEntry } from './records';

// What is bought and paid, after returns. Every screen reads it from here.

export const PURCHASE_KINDS = ['purchase', 'return'] as const;

export type PurchaseKind = (typeof PURCHASE_KINDS)[number];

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

/** One size of pack of a material, over all the purchases that hold it. */
export interface BoughtPack extends Pick<Line, 'materialId' | 'quoteId' | 'packSize'> {
  bought: number;
  /** How many have not gone back. */
  kept: number;
  /** The line whose price a refund goes by, if one has any. */
  priced: Line | undefined;
}

export const packKey = (line: { materialId: string; packSize: unknown }): string =>
  `${line.packSize} ${line.materialId}`;

/** The packs that can be returned. Their quote and price are those in the purchase `fromId`, or else the latest. */
export const returnablePacks = (
  purchases: readonly PurchaseEntry[],
  fromId?: string,
): BoughtPack[] =>
  [...groupBy(movementsIn(purchases), packKey).values()].flatMap((movements) => {
    const buys = movements.filter(({ packs }) => packs > 0);
    const count = (lines: Movement[]) => sum(lines.map(({ packs }) => packs)).toNumber();
    const own = buys.filter(({ batchId }) => batchId === fromId);
    const sources = own.length > 0 ? own : buys;
    const latest = sources.at(-1);
    if (!latest || count(movements) <= 0) return [];
    const { materialId, quoteId, packSize } = latest;
    return {
      materialId,
      quoteId,
      packSize,
      bought: count(buys),
      kept: count(movements),
      priced: sources.filter(({ linePrice }) => linePrice !== null).at(-1),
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
